import pytest

pytestmark = pytest.mark.urls("dev.urls")


@pytest.fixture(autouse=True)
def record_mail(settings, tmp_path):
    settings.EMAIL_BACKEND = "dev.mail.RecordingEmailBackend"
    settings.DEV_DELIVERY_EMAIL_BACKEND = "django.core.mail.backends.locmem.EmailBackend"
    settings.CACHES = settings.CACHES | {"dev_mail": settings.CACHES["dev_mail"] | {"LOCATION": tmp_path}}


def test_latest_code_is_the_delivered_one(anonymous_client, mailoutbox):
    anonymous_client.post("/auth/request", {"email": "maya@example.com"})
    anonymous_client.post("/auth/request", {"email": "maya@example.com"})

    response = anonymous_client.get("/dev/mail/latest", {"to": "maya@example.com"})

    assert response.json() == {"code": mailoutbox[1].subject[:6]}


def test_address_without_mail_is_not_found(anonymous_client):
    assert anonymous_client.get("/dev/mail/latest", {"to": "maya@example.com"}).status_code == 404
