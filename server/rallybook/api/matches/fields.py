from functools import cached_property
from typing import Any, ClassVar

from rest_framework import serializers

Json = dict[str, Any]


class UnionField(serializers.Field[Json, Any, Json, Any]):
    """A JSON object that the serializer named by its `discriminator` key validates. Stored and returned as is."""

    discriminator: ClassVar[str]
    variants: ClassVar[dict[str, type[serializers.Serializer[Any]]]]

    def to_internal_value(self, data: object) -> Json:
        variant_name = data.get(self.discriminator) if isinstance(data, dict) else None
        if not isinstance(variant_name, str) or variant_name not in self.variants:
            raise serializers.ValidationError({self.discriminator: [f"Must be one of: {', '.join(self.variants)}."]})
        if variant_name not in self._serializers:
            self._serializers[variant_name] = self.variants[variant_name]()
        return dict(self._serializers[variant_name].run_validation(data))

    def to_representation(self, value: Json) -> Json:
        return value

    @cached_property
    def _serializers(self) -> dict[str, serializers.Serializer[Any]]:
        """Building a serializer costs more than running it, so a list of events shares one per variant."""
        return {}


class BlankAsNullChoiceField(serializers.ChoiceField):
    """Returns null for a choice column that is blank."""

    def get_attribute(self, instance: object) -> str | None:
        return super().get_attribute(instance) or None
