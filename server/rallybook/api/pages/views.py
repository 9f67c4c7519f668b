from http import HTTPStatus
from uuid import UUID

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils import timezone
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import ValidationError
from rest_framework.parsers import FormParser
from rest_framework.request import Request
from rest_framework.throttling import ScopedRateThrottle

from rallybook.accounts.errors import CodeExpiredError, InvalidCodeError, MailUnavailableError, SignInLockedError
from rallybook.accounts.sign_in import DELETION_MAIL, request_code
from rallybook.api.accounts.serializers import RequestCodeSerializer, VerifyCodeSerializer
from rallybook.api.views import PublicView
from rallybook.common.errors import ApplicationError, RateLimitedError
from rallybook.workflows.delete_account import delete_account_by_code

_INVALID_EMAIL_TEXT = "Enter an email address, like you@example.com."
_INVALID_CODE_TEXT = "Enter the six digits from the email."
_ERROR_TEXTS = {
    InvalidCodeError.code: "That code isn’t right. Check the email and try again.",
    CodeExpiredError.code: "That code no longer works. Start again to get a new one.",
    SignInLockedError.code: "Too many wrong codes today. Try again tomorrow.",
    RateLimitedError.code: "We’ve sent several codes to this address. Try again in an hour.",
    MailUnavailableError.code: "We couldn’t send the email. Please try again shortly.",
}


@require_safe
def render_page(request: HttpRequest, page_name: str) -> HttpResponse:
    return _render_template(request, page_name)


@require_safe
def render_challenge_page(request: HttpRequest, challenge_id: UUID) -> HttpResponse:
    """Chat apps make only web links tappable. The page hands over to the app, and does not look the challenge up."""
    return render(request, "pages/challenge.html", {"challenge_id": challenge_id})


@extend_schema(exclude=True)
class DeletionPageView(PublicView):
    """Two forms: an address, then the code that was mailed to it. No cookie authorises it, so CSRF does not apply."""

    parser_classes = (FormParser,)
    throttle_classes = (ScopedRateThrottle,)
    throttle_scope = "signIn"

    def get(self, request: Request) -> HttpResponse:
        return _render_template(request, "deletion_email")

    def post(self, request: Request) -> HttpResponse:
        has_code = "code" in request.data
        try:
            return self._delete_account() if has_code else self._send_code()
        except (ValidationError, ApplicationError) as error:
            page_name, text = (
                ("deletion_code", _INVALID_CODE_TEXT) if has_code else ("deletion_email", _INVALID_EMAIL_TEXT)
            )
            status = HTTPStatus.BAD_REQUEST
            if isinstance(error, ApplicationError):
                status, text = error.status, _ERROR_TEXTS.get(error.code, text)
            return _render_template(request, page_name, status, email=request.POST.get("email", ""), error=text)

    def _send_code(self) -> HttpResponse:
        email = self.validate_body(RequestCodeSerializer)["email"]
        request_code(email=email, now=timezone.now(), mail=DELETION_MAIL)
        return _render_template(self.request, "deletion_code", email=email)

    def _delete_account(self) -> HttpResponse:
        had_account = delete_account_by_code(**self.validate_body(VerifyCodeSerializer), now=timezone.now())
        return _render_template(self.request, "deletion_done" if had_account else "deletion_unknown")


def _render_template(
    request: HttpRequest, page_name: str, status: HTTPStatus = HTTPStatus.OK, **context: object
) -> HttpResponse:
    operator = {"operator_name": settings.OPERATOR_NAME, "support_email": settings.SUPPORT_EMAIL}
    return render(request, f"pages/{page_name}.html", operator | context, status=status)
