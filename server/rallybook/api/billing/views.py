from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle

from rallybook.api.billing.serializers import MembershipStatusSerializer, ReceiptSerializer
from rallybook.api.views import AuthenticatedRequest, AuthenticatedView
from rallybook.billing.selectors import get_membership_status
from rallybook.billing.services import redeem_receipt


class MembershipView(AuthenticatedView):
    @extend_schema(operation_id="getMembership", responses=MembershipStatusSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return self.build_response(MembershipStatusSerializer, get_membership_status(request.user))


class ReceiptView(AuthenticatedView):
    throttle_classes = (ScopedRateThrottle,)
    throttle_scope = "receipt"

    @extend_schema(operation_id="redeemReceipt", request=ReceiptSerializer, responses=MembershipStatusSerializer)
    def post(self, request: AuthenticatedRequest) -> Response:
        user = redeem_receipt(user=request.user, **self.validate_body(ReceiptSerializer), now=timezone.now())
        return self.build_response(MembershipStatusSerializer, get_membership_status(user))
