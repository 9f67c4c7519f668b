from rest_framework import serializers

from rallybook.accounts.models import Session
from rallybook.accounts.watch_pairing import PairingOffer, WatchCredentials


class PairingOfferSerializer(serializers.Serializer[PairingOffer]):
    code = serializers.CharField()
    secret = serializers.CharField()


class PollPairingSerializer(serializers.Serializer[None]):
    secret = serializers.CharField(max_length=100)


class WatchCredentialsSerializer(serializers.Serializer[WatchCredentials]):
    accountId = serializers.UUIDField(source="account_id")
    token = serializers.CharField()


class PairingStatusSerializer(serializers.Serializer[dict[str, WatchCredentials | None]]):
    credentials = WatchCredentialsSerializer(allow_null=True, help_text="Null until the user approves the code.")


class PairWatchSerializer(serializers.Serializer[None]):
    code = serializers.CharField(max_length=32, help_text="Case, spaces and dashes are ignored.")


class WatchSerializer(serializers.Serializer[Session]):
    id = serializers.UUIDField()
    pairedAt = serializers.DateTimeField(source="created_at")
