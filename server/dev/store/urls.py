from django.urls import path

from dev.store import app_store, checkout, play_store

_PLAY_PURCHASES = "google/androidpublisher/v3/applications/<package_name>/purchases"

urlpatterns = [
    path("purchases", checkout.create_purchase),
    path("apple/<environment>/inApps/v1/subscriptions/<transaction_id>", app_store.get_subscription_statuses),
    path("google/token", play_store.issue_access_token),
    path(f"{_PLAY_PURCHASES}/subscriptionsv2/tokens/<token>", play_store.get_subscription),
    path(
        f"{_PLAY_PURCHASES}/subscriptions/<product_id>/tokens/<token>:acknowledge", play_store.acknowledge_subscription
    ),
]
