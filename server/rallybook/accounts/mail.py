import logging
from collections.abc import Mapping
from smtplib import SMTPRecipientsRefused

from django.core.mail import send_mail
from django.template.loader import render_to_string

from rallybook.accounts.errors import MailUnavailableError
from rallybook.common.errors import InvalidInputError

logger = logging.getLogger(__name__)


def send_templated_mail(*, email: str, subject: str, template_name: str, context: Mapping[str, object]) -> None:
    """Send `<template_name>.txt` with `<template_name>.html` as its alternative."""
    text = render_to_string(f"{template_name}.txt", context)
    html = render_to_string(f"{template_name}.html", context)
    try:
        send_mail(subject, text, from_email=None, recipient_list=[email], html_message=html)
    except SMTPRecipientsRefused as error:
        raise InvalidInputError(fields={"email": ["The mail server refused this address."]}) from error
    except OSError as error:
        # The exception's text can hold the address, so only its type is logged.
        logger.error("Sending mail failed with %s", type(error).__name__)
        raise MailUnavailableError from error
