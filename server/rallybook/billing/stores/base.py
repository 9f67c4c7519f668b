import logging
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime

import jwt
import requests
from google.auth.exceptions import GoogleAuthError

from rallybook.billing.errors import StoreUnavailableError

# A receipt takes up to three store requests, and the app's own request times out after 15 s.
REQUEST_TIMEOUT_SECONDS = 4

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class StorePurchase:
    """A membership purchase as its store reports it."""

    purchase_id: str
    product_id: str
    account_token: str | None
    # None unless the purchase is in a state that grants access.
    access_until: datetime | None
    will_renew: bool
    replaced_purchase_id: str | None = None
    needs_acknowledgement: bool = False

    def grants_access(self, now: datetime) -> bool:
        return self.access_until is not None and self.access_until > now


@contextmanager
def convert_store_failures() -> Iterator[None]:
    """Raise StoreUnavailableError for a failed request or a reply that lacks the documented fields."""
    try:
        yield
    except (requests.RequestException, GoogleAuthError, jwt.PyJWTError, KeyError, TypeError, ValueError) as error:
        logger.error("A store request failed: %r", error)
        raise StoreUnavailableError from error
