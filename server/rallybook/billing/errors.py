from rallybook.common.errors import ConflictError, InvalidInputError, ServiceUnavailableError


class InvalidReceiptError(InvalidInputError):
    code = "invalid_receipt"
    message = "purchaseId does not identify a membership purchase made in this app."


class SubscriptionInactiveError(InvalidInputError):
    code = "subscription_inactive"
    message = "The subscription is expired, refunded, replaced or unpaid."


class PurchaseOwnedByOtherAccountError(ConflictError):
    code = "purchase_owned_by_other_account"
    message = "The purchase belongs to another account."


class StoreUnavailableError(ServiceUnavailableError):
    code = "store_unavailable"
    message = "The store is not configured or did not return a valid reply."
