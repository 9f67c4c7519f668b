from rest_framework import serializers


def build_client_id_field(source: str) -> serializers.UUIDField:
    return serializers.UUIDField(
        source=source, required=False, help_text="Chosen by the client. A retry with the same id creates nothing."
    )
