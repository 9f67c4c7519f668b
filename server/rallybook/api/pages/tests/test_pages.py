import re
from unittest.mock import patch
from uuid import uuid4

import pytest
from django.core import mail
from django.core.mail.backends.locmem import EmailBackend
from django.utils.http import urlencode

from rallybook.accounts.models import User
from rallybook.accounts.tests.factories import UserFactory

pytestmark = pytest.mark.django_db

EMAIL = "maya@example.com"


@pytest.fixture
def post_form(client):
    def post(**fields):
        return client.post("/delete-account", urlencode(fields), content_type="application/x-www-form-urlencoded")

    return post


def get_mailed_code():
    return re.search(r"\d{6}", mail.outbox[-1].body)[0]


@pytest.mark.parametrize("path", ["/privacy", "/terms", "/support"])
def test_page_names_the_operator_as_text(client, settings, path):
    settings.OPERATOR_NAME, settings.SUPPORT_EMAIL = "Smith & <Sons>", "help@example.org"

    page = client.get(path).text

    assert "Smith &amp; &lt;Sons&gt;" in page
    assert 'href="mailto:help@example.org"' in page


def test_inbox_page_opens_the_app(client):
    assert 'href="rallybook://notifications"' in client.get("/inbox").text


def test_deletion_page_asks_for_an_address(client):
    assert 'name="email"' in client.get("/delete-account", headers={"Accept": "text/html,*/*;q=0.8"}).text


def test_mailed_code_deletes_the_account(post_form):
    UserFactory(email=EMAIL)
    post_form(email=" Maya@Example.COM ")
    code = get_mailed_code()
    assert "delete" in mail.outbox[-1].subject

    page = post_form(email=EMAIL, code=f"{code[:3]} {code[3:]}").text

    assert "Your account is deleted" in page
    assert not User.objects.exists()


@pytest.mark.parametrize(("code", "expected_text"), [("000000", "isn’t right"), ("12", "six digits")])
def test_bad_code_keeps_the_account(post_form, code, expected_text):
    UserFactory(email=EMAIL)
    with patch("secrets.randbelow", return_value=123456):
        post_form(email=EMAIL)

    response = post_form(email=EMAIL, code=code)

    assert (response.status_code, User.objects.count()) == (400, 1)
    assert expected_text in response.text


def test_code_of_another_address_is_refused(post_form):
    UserFactory(email=EMAIL)
    post_form(email="tom@example.com")

    response = post_form(email=EMAIL, code=get_mailed_code())

    assert (response.status_code, User.objects.count()) == (400, 1)


def test_first_step_does_not_reveal_whether_an_account_exists(post_form):
    page_without_account = post_form(email=EMAIL).text
    UserFactory(email=EMAIL)

    assert post_form(email=EMAIL).text == page_without_account


def test_address_without_an_account_creates_none(post_form):
    post_form(email=EMAIL)

    assert "No account found" in post_form(email=EMAIL, code=get_mailed_code()).text
    assert not User.objects.exists()


def test_invalid_address_is_shown_again_as_text(post_form):
    page = post_form(email='"><b>Al</b>').text

    assert 'value="&quot;&gt;&lt;b&gt;Al&lt;/b&gt;"' in page
    assert "Enter an email address" in page


def test_mail_failure_is_explained(post_form):
    with patch.object(EmailBackend, "send_messages", side_effect=ConnectionRefusedError):
        response = post_form(email=EMAIL)

    assert response.status_code == 503
    assert "couldn’t send the email" in response.text


def test_challenge_page_links_to_the_app(client):
    challenge_id = uuid4()

    assert f'href="rallybook://challenges/{challenge_id}"' in client.get(f"/challenge/{challenge_id}").text
