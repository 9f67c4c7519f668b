"""Lets end-to-end tests read the sign-in code that was mailed to an address."""

import re
from collections.abc import Sequence

from django.conf import settings
from django.core.cache import caches
from django.core.mail import EmailMessage, get_connection
from django.core.mail.backends.base import BaseEmailBackend
from django.http import Http404, HttpRequest, JsonResponse

from rallybook.accounts.addresses import hash_email
from rallybook.accounts.sign_in import CODE_DIGIT_COUNT

_CODE_PATTERN = re.compile(rf"\d{{{CODE_DIGIT_COUNT}}}")


class RecordingEmailBackend(BaseEmailBackend):
    """Delivers each message, then records its code in a file cache that every process shares."""

    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        sent_count: int = get_connection(settings.DEV_DELIVERY_EMAIL_BACKEND).send_messages(email_messages)
        for message in email_messages:
            if code := _CODE_PATTERN.match(str(message.subject)):
                caches["dev_mail"].set_many({hash_email(email): code.group() for email in message.to})
        return sent_count


def get_latest_code(request: HttpRequest) -> JsonResponse:
    code = caches["dev_mail"].get(hash_email(request.GET.get("to", "")))
    if code is None:
        raise Http404
    return JsonResponse({"code": code})
