import pytest
from django.contrib import admin
from django.core.management import call_command
from django.urls import reverse

from rallybook.accounts.models import User
from rallybook.accounts.tests.factories import UserFactory
from rallybook.clubs.tests.factories import ClubFactory


@pytest.fixture
def operator_client(db, client):
    call_command("createsuperuser", username="operator", interactive=False, verbosity=0)
    client.force_login(User.objects.get(username="operator"))
    return client


def test_every_list_page_renders_with_a_search(operator_client):
    for model in admin.site._registry:
        url = reverse(f"admin:{model._meta.app_label}_{model._meta.model_name}_changelist")
        assert operator_client.get(url, {"q": "maya"}).status_code == 200, url


def test_operator_finds_a_player_by_sign_in_address(operator_client):
    maya = UserFactory(email="maya@example.com")

    response = operator_client.get(reverse("admin:accounts_user_changelist"), {"q": "Maya@example.com"})

    assert list(response.context["cl"].result_list) == [maya]


def test_operator_renames_a_club(operator_client):
    club = ClubFactory()

    operator_client.post(reverse("admin:clubs_club_change", args=[club.id]), {"kind": "club", "name": "Riverside"})

    club.refresh_from_db()
    assert club.name == "Riverside"
