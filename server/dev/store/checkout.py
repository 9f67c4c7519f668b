import json
from datetime import timedelta

from django.http import HttpRequest, JsonResponse
from django.utils import timezone
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from dev.store.state import FakePurchase, fake_store


@csrf_exempt
@require_POST
def create_purchase(request: HttpRequest) -> JsonResponse:
    """Stands in for the store's payment sheet. The dev entry's Billing calls it and receives a receipt."""
    order = json.loads(request.body)
    duration = timedelta(days=365 if order["period"] == "year" else 30)
    purchase = fake_store.add_purchase(
        FakePurchase(order["productId"], order["accountToken"], expires_at=timezone.now() + duration)
    )
    return JsonResponse({"store": "appStore", "purchaseId": purchase.id})
