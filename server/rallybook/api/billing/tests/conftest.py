import json
import threading
from datetime import timedelta
from wsgiref.simple_server import make_server

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from django.core.handlers.wsgi import WSGIHandler
from django.utils import timezone

from dev.store.keys import export_private_key
from dev.store.state import FakePurchase, fake_store
from rallybook.billing.models import Store


@pytest.fixture(scope="session")
def store_url():
    """The address of the stand-in store, served over HTTP on a loopback port."""
    with make_server("127.0.0.1", 0, WSGIHandler()) as server:
        threading.Thread(target=server.serve_forever, daemon=True).start()
        yield f"http://127.0.0.1:{server.server_port}/dev/store"
        server.shutdown()


@pytest.fixture(scope="session")
def service_account_key():
    return export_private_key(rsa.generate_private_key(public_exponent=65537, key_size=2048))


@pytest.fixture(autouse=True)
def configure_stores(settings, store_url, service_account_key, request):
    fake_store.purchases.clear()
    fake_store.failure_statuses.clear()
    settings.ROOT_URLCONF = "dev.urls"
    settings.APP_STORE_URL = f"{store_url}/apple/production"
    settings.APP_STORE_SANDBOX_URL = f"{store_url}/apple/sandbox"
    settings.PLAY_STORE_URL = f"{store_url}/google"
    settings.PLAY_STORE_SERVICE_ACCOUNT = json.dumps(
        {
            "client_email": "billing@example.com",
            "private_key": service_account_key,
            # Unique, so that no test reuses the access token cached by another.
            "private_key_id": request.node.nodeid,
            "token_uri": f"{store_url}/google/token",
        }
    )


@pytest.fixture(params=Store.values)
def store(request):
    return request.param


@pytest.fixture
def create_purchase(api_client):
    """Return a function that adds a purchase to the stand-in store, by default the `user` fixture's for 30 days."""
    defaults = {
        "product_id": "membership.monthly",
        "account_token": api_client.get("/membership").json()["accountToken"],
        "expires_at": timezone.now().replace(microsecond=0) + timedelta(days=30),
    }
    return lambda **overrides: fake_store.add_purchase(FakePurchase(**defaults | overrides))


@pytest.fixture
def send_receipt(api_client):
    def send(store, purchase_id, client=api_client):
        return client.post("/membership/receipt", {"store": store, "purchaseId": purchase_id})

    return send
