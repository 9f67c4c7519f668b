"""The stand-in store's data. It lives in the memory of the process that serves dev/store/urls.py."""

import secrets
from dataclasses import dataclass, field
from datetime import datetime
from typing import Literal

PurchaseState = Literal["active", "cancelled", "gracePeriod", "onHold", "expired", "refunded"]


@dataclass
class FakePurchase:
    product_id: str
    account_token: str | None
    # In the grace period, the end of that period.
    expires_at: datetime
    state: PurchaseState = "active"
    app_id: str = "app.rallybook"
    is_sandbox: bool = False
    is_acknowledged: bool = False
    linked_purchase_id: str | None = None
    id: str = field(default_factory=lambda: str(secrets.randbits(52)))


@dataclass
class FakeStore:
    purchases: dict[str, FakePurchase] = field(default_factory=dict)
    # Operation name ("production", "sandbox", "token", "get" or "acknowledge") to the status that it fails with.
    failure_statuses: dict[str, int] = field(default_factory=dict)

    def add_purchase(self, purchase: FakePurchase) -> FakePurchase:
        self.purchases[purchase.id] = purchase
        return purchase


fake_store = FakeStore()
