from functools import partial

import pytest
from django.apps import apps
from django.core import serializers
from django.core.files.storage import default_storage
from django.utils import timezone

from rallybook.accounts.addresses import hash_email
from rallybook.accounts.models import DeviceKind, User
from rallybook.accounts.services import get_or_create_player
from rallybook.accounts.sign_in import request_code
from rallybook.accounts.tests.factories import UserFactory
from rallybook.billing.models import Subscription
from rallybook.challenges.models import Challenge
from rallybook.challenges.tests.helpers import arrange_challenge, send_test_challenge, submit_challenge_result
from rallybook.clubs.friend_services import send_friend_request
from rallybook.clubs.models import Club, ClubRole
from rallybook.clubs.tests.factories import ClubFactory
from rallybook.common.images import replace_image
from rallybook.common.tests.concurrency import run_concurrently
from rallybook.common.tests.images import encode_image
from rallybook.fixtures.tests.factories import create_test_fixture
from rallybook.ladders.tests.factories import create_named_users, create_test_ladder, get_order
from rallybook.matches.models import FormerPlayer, Match
from rallybook.tournaments.tests.factories import create_running_tournament
from rallybook.workflows.delete_account import delete_account
from rallybook.workflows.dispute_result import dispute_result
from rallybook.workflows.tests.helpers import play_match, submit_match

pytestmark = pytest.mark.django_db

EMAIL = "zoe@example.com"
NAME = "Zoë O'Neil"


@pytest.fixture
def deleted_user():
    return UserFactory(email=EMAIL, contact_email=EMAIL, display_name=NAME)


def dump_database():
    """Return every row as JSON, except the bare ids of deleted accounts."""
    models = [model for model in apps.get_models() if model is not FormerPlayer]
    return "".join(serializers.serialize("json", model.objects.all()) for model in models)


def test_winner_keeps_the_rating_against_a_former_player(user, api_client, deleted_user, create_client):
    match = play_match(user, deleted_user)

    assert create_client(deleted_user).delete("/me").status_code == 204

    assert api_client.get("/me").json()["ratings"][0]["rating"] == 1220
    assert api_client.get(f"/matches/{match.id}").json()["sideB"][0]["displayName"] == "Former player"


def test_ladder_closes_the_gap_and_open_challenges_end():
    first, second, third = create_named_users("ABC")
    ladder = create_test_ladder([first, second, third])
    send_test_challenge(third, second, ladder)

    delete_account(user=second)

    assert get_order(ladder) == "AC"
    assert not Challenge.objects.exists()


def test_no_row_holds_the_name_the_address_the_id_or_a_message(user, deleted_user):
    club = ClubFactory(members=[deleted_user, user])
    play_match(deleted_user, user)
    play_match([user, deleted_user], ["Guest 1", "Guest 2"])
    send_friend_request(sender=deleted_user, user_id=user.id)
    challenge = arrange_challenge(deleted_user, user, create_test_ladder([user, deleted_user], club))
    submit_challenge_result(challenge, deleted_user)
    create_test_fixture(deleted_user, user, club)
    create_running_tournament([deleted_user, user, "Guest 1", "Guest 2"], organiser=deleted_user, club=club)
    match = submit_match(user, deleted_user)
    dispute_result(user=deleted_user, match_id=match.id, revision=match.revision, reason="That ball was out")
    request_code(email=EMAIL, now=timezone.now())
    personal_texts = [NAME, EMAIL, hash_email(EMAIL), str(deleted_user.id), "That ball was out"]
    assert all(text in dump_database() for text in personal_texts)

    delete_account(user=deleted_user)

    database = dump_database()
    assert [text for text in personal_texts if text in database] == []


def test_match_with_only_guests_is_deleted(user, deleted_user):
    play_match(deleted_user, "Guest 1")
    shared_match = play_match([deleted_user, user], ["Guest 1", "Guest 2"])

    delete_account(user=deleted_user)

    assert list(Match.objects.all()) == [shared_match]


def test_former_name_is_erased_from_other_inboxes(user, deleted_user):
    submit_match(deleted_user, user)
    User.objects.filter(id=deleted_user.id).update(display_name="Renamed")

    delete_account(user=deleted_user)

    assert not user.notifications.exists()


def test_notification_about_a_namesake_is_kept(user, deleted_user):
    submit_match(UserFactory(display_name=NAME), user)

    delete_account(user=deleted_user)

    assert NAME in user.notifications.get().body


def test_every_session_ends(deleted_user, create_client):
    phone, other_phone, watch = (
        create_client(deleted_user),
        create_client(deleted_user),
        create_client(deleted_user, DeviceKind.WATCH),
    )

    phone.delete("/me")

    assert [client.post("/auth/sign-out").status_code for client in (phone, other_phone, watch)] == [401, 401, 401]


def test_photo_is_deleted_from_storage(deleted_user, django_capture_on_commit_callbacks):
    replace_image(deleted_user.photo, encode_image())
    file_name = deleted_user.photo.name

    with django_capture_on_commit_callbacks(execute=True):
        delete_account(user=deleted_user)

    assert not default_storage.exists(file_name)


def test_club_passes_to_the_organiser(user, deleted_user):
    club = ClubFactory(members=[deleted_user, UserFactory(), user])
    club.memberships.filter(user=user).update(role=ClubRole.ORGANISER)

    delete_account(user=deleted_user)

    assert club.memberships.get(role=ClubRole.OWNER).user == user


def test_club_without_other_members_is_deleted(deleted_user):
    ClubFactory(members=[deleted_user])

    delete_account(user=deleted_user)

    assert not Club.objects.exists()


def test_unconfirmed_match_of_the_scorer_is_abandoned(user, deleted_user):
    match = submit_match(deleted_user, user)

    delete_account(user=deleted_user)

    match.refresh_from_db()
    assert (match.status, match.winner, match.is_rated) == ("abandoned", "", False)


def test_tournament_opponent_advances_by_walkover(user, deleted_user):
    tournament = create_running_tournament([deleted_user, *UserFactory.create_batch(2), user])
    fixture = tournament.fixtures.get(seed_a=1)
    submit_match(deleted_user, user, context_type="tournament", context_id=fixture.id)

    delete_account(user=deleted_user)

    fixture.refresh_from_db()
    assert (fixture.winner_seed, fixture.match) == (4, None)
    assert user.notifications.get(kind="tournamentWalkoverWon").body.startswith("You beat Former player")


def test_purchase_is_kept_without_its_owner(deleted_user):
    Subscription.objects.create(user=deleted_user, store="appStore", purchase_id="1", expires_at=timezone.now())

    delete_account(user=deleted_user)

    assert Subscription.objects.get().user is None


def test_address_starts_a_new_account(deleted_user):
    delete_account(user=deleted_user)

    assert get_or_create_player(email=EMAIL).display_name == ""


@pytest.mark.django_db(transaction=True)
def test_concurrent_deletions_both_succeed(user, deleted_user):
    play_match(user, deleted_user)
    ClubFactory(members=[deleted_user, user])
    copies = [User.objects.get(id=deleted_user.id) for _ in range(2)]

    run_concurrently([partial(delete_account, user=copy) for copy in copies])

    assert not User.objects.filter(id=deleted_user.id).exists()
