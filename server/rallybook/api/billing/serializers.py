from rest_framework import serializers

from rallybook.billing.models import PURCHASE_ID_MAX_LENGTH, Store
from rallybook.billing.selectors import MembershipStatus


class ReceiptSerializer(serializers.Serializer[None]):
    store = serializers.ChoiceField(Store.choices)
    # The id becomes one segment of a store URL, so the pattern excludes separators and dot segments.
    purchaseId = serializers.RegexField(
        r"^[A-Za-z0-9_-][A-Za-z0-9._-]*$",
        source="purchase_id",
        max_length=PURCHASE_ID_MAX_LENGTH,
        help_text="Apple's transaction id, or Google's purchase token.",
    )


class MembershipStatusSerializer(serializers.Serializer[MembershipStatus]):
    isMember = serializers.BooleanField(source="is_member")
    memberUntil = serializers.DateTimeField(source="member_until", allow_null=True)
    store = serializers.ChoiceField(Store.choices, allow_null=True)
    willRenew = serializers.BooleanField(source="will_renew")
    accountToken = serializers.UUIDField(source="account_token", help_text="Attach it to every store purchase.")
