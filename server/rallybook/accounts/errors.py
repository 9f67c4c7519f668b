from rallybook.common.errors import ForbiddenError, InvalidInputError, RateLimitedError, ServiceUnavailableError


class InvalidCodeError(InvalidInputError):
    code = "invalid_code"
    message = "The sign-in code is incorrect."


class CodeExpiredError(InvalidInputError):
    code = "code_expired"
    message = "The address has no valid sign-in code. Request a new one."


class SignInLockedError(RateLimitedError):
    code = "sign_in_locked"
    message = "The address has reached its daily limit of incorrect codes."


class AccountSuspendedError(ForbiddenError):
    code = "account_suspended"
    message = "An operator has suspended the account."


class ContactEmailMismatchError(InvalidInputError):
    code = "contact_email_mismatch"
    message = "contactEmail must equal the sign-in address."


class MailUnavailableError(ServiceUnavailableError):
    code = "mail_unavailable"
    message = "The mail server is unavailable."
