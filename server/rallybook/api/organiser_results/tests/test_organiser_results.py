from functools import partial

import pytest
from django.utils import timezone

from rallybook.accounts.tests.factories import UserFactory
from rallybook.clubs.models import ClubRole
from rallybook.clubs.tests.factories import ClubFactory, ClubMembershipFactory
from rallybook.common.tests.concurrency import run_concurrently
from rallybook.matches.errors import MatchConfirmedError
from rallybook.matches.models import Match
from rallybook.matches.scoring.tests.notation import parse_score
from rallybook.matches.services.confirmation import dispute_match
from rallybook.matches.services.setup import MatchContext
from rallybook.notifications.models import Notification
from rallybook.ratings.models import RatingChange
from rallybook.workflows.tests.helpers import OPTIONS, confirm_as_opponent, play_match, submit_match

SIDE_A_WINS = {"sets": parse_score(OPTIONS["sets"], "6-0 6-0")}
SIDE_B_WINS = {"sets": parse_score(OPTIONS["sets"], "3-6 4-6")}


@pytest.fixture
def ana(db):
    return UserFactory()


@pytest.fixture
def ben(db):
    return UserFactory()


@pytest.fixture
def club(user, ana, ben):
    """The `user` fixture is its only organiser."""
    return ClubFactory(members=[user, ana, ben])


@pytest.fixture
def submit_club_match(club):
    return partial(submit_match, context_type="club", context_id=club.id)


@pytest.fixture
def submit_event_match(club, monkeypatch):
    """Submit a match of an event that accepts any players, so that these tests need no ladder or tournament."""
    monkeypatch.setattr("rallybook.workflows.sync_match.resolve_context", lambda **_: MatchContext(club_id=club.id))
    monkeypatch.setattr(Match, "is_in_event", True)
    return submit_match


@pytest.fixture
def confirmed_match(submit_club_match, ana, ben):
    return confirm_as_opponent(submit_club_match(ana, ben))


@pytest.fixture
def post_action(api_client):
    def post(action, match, **body):
        match.refresh_from_db()
        return api_client.post(f"/matches/{match.id}/{action}", {"revision": match.revision, **body}).json()

    return post


def get_ratings(*players):
    return [player.ratings.values_list("rating", flat=True).first() for player in players]


def test_result_entered_by_an_organiser_counts_at_once(submit_event_match, user, ana, ben):
    match = submit_event_match(ana, ben, scorer=user)

    assert (match.status, match.organiser, get_ratings(ana, ben)) == ("confirmed", user, [1220, 1180])


def test_outside_an_event_an_organiser_cannot_settle(submit_club_match, post_action, user, ana, ben):
    match = submit_club_match(ana, ben, scorer=user)

    assert match.status == "awaitingConfirm"
    assert post_action("settle", match)["code"] == "organiser_action_unavailable"


def test_settling_confirms_the_submitted_result(submit_event_match, post_action, ana, ben):
    reply = post_action("settle", submit_event_match(ana, ben))

    assert (reply["status"], get_ratings(ana, ben)) == ("confirmed", [1220, 1180])


def test_settling_a_dispute_replaces_the_score_and_tells_the_players(submit_event_match, post_action, ana, ben):
    match = submit_event_match(ana, ben)
    dispute_match(user=ben, match_id=match.id, revision=1, reason="I won")

    reply = post_action("settle", match, result=SIDE_B_WINS)

    assert (reply["winner"], reply["disputeReason"], get_ratings(ana, ben)) == ("B", "", [1180, 1220])
    assert {row.user for row in Notification.objects.filter(kind="resultSettled")} == {ana, ben}


def test_dispute_in_an_event_alerts_the_organiser(submit_event_match, user, ana, ben):
    dispute_match(user=ben, match_id=submit_event_match(ana, ben).id, revision=1)

    assert Notification.objects.get(kind="resultToSettle").user == user


def test_live_match_is_settled_only_with_a_score(submit_event_match, post_action, ana, ben):
    match = submit_event_match(ana, ben, status="live", log="A*5")

    assert post_action("settle", match)["code"] == "result_not_pending"
    assert post_action("settle", match, result=SIDE_B_WINS)["status"] == "confirmed"


def test_only_organiser_settles_their_own_match_unrated(submit_event_match, post_action, user, ana):
    reply = post_action("settle", submit_event_match(user, ana))

    assert (reply["status"], reply["rated"], get_ratings(user)) == ("confirmed", False, [None])


def test_one_of_two_organisers_cannot_settle_their_own_match(submit_event_match, post_action, club, user, ana):
    ClubMembershipFactory(club=club, role=ClubRole.ORGANISER)

    assert post_action("settle", submit_event_match(user, ana))["code"] == "own_match"


@pytest.mark.parametrize("action", ["correct", "void"])
def test_organiser_cannot_change_their_own_confirmed_match(submit_club_match, post_action, user, ana, action):
    match = confirm_as_opponent(submit_club_match(ana, user))

    assert post_action(action, match, result=SIDE_B_WINS)["code"] == "own_match"


def test_correction_uses_the_pre_match_ratings(confirmed_match, post_action, ana, ben):
    play_match(ana, UserFactory())

    reply = post_action("correct", confirmed_match, result=SIDE_B_WINS)

    rating = ana.ratings.get()
    assert sorted(row["change"] for row in reply["ratingChanges"]) == [-20, 20]
    assert (rating.rating, rating.peak, rating.matches_played, rating.wins) == (1199, 1200, 2, 1)
    assert get_ratings(ben) == [1220]


def test_correction_with_the_same_winner_keeps_the_ratings(confirmed_match, post_action, ana, ben):
    reply = post_action("correct", confirmed_match, result=SIDE_A_WINS)

    assert (reply["sets"], get_ratings(ana, ben)) == (SIDE_A_WINS["sets"], [1220, 1180])


def test_correction_to_an_early_ending_and_back_removes_and_restores_the_ratings(confirmed_match, post_action, ana):
    post_action("correct", confirmed_match, result={"sets": [], "endReason": "walkover", "winner": "A"})
    assert get_ratings(ana) == [None]

    post_action("correct", confirmed_match, result=SIDE_A_WINS)
    assert get_ratings(ana) == [1220]


def test_correction_names_the_organiser_to_the_players(confirmed_match, post_action, create_client, user, ana, ben):
    post_action("correct", confirmed_match, result=SIDE_B_WINS)

    review = create_client(ben).get(f"/matches/{confirmed_match.id}/organiser-review").json()
    assert (review["lastAction"], review["organiserName"]) == ("corrected", user.display_name)
    assert review["availableActions"] == []
    assert {row.user for row in Notification.objects.filter(kind="resultCorrected")} == {ana, ben}


@pytest.mark.parametrize(
    ("result", "code"),
    [
        ({"sets": parse_score(OPTIONS["sets"], "6-5 6-4")}, "invalid_score"),
        ({"sets": [], "endReason": "walkover"}, "invalid_input"),
        ({"sets": [], "endReason": "abandoned"}, "invalid_input"),
    ],
)
def test_invalid_correction_changes_nothing(confirmed_match, post_action, ana, result, code):
    assert post_action("correct", confirmed_match, result=result)["code"] == code
    assert get_ratings(ana) == [1220]


def test_void_reverses_the_ratings_and_the_record(confirmed_match, post_action, ana, ben):
    reply = post_action("void", confirmed_match)

    assert (reply["status"], reply["winner"], reply["rated"]) == ("abandoned", None, False)
    assert reply["confirmedAt"] is not None
    assert (get_ratings(ana, ben), RatingChange.objects.count()) == ([None, None], 0)
    assert ana.participations.get().outcome == ""


def test_scorer_cannot_revive_or_delete_a_voided_match(
    confirmed_match, post_action, submit_club_match, create_client, ana, ben
):
    revision = post_action("void", confirmed_match)["revision"]

    with pytest.raises(MatchConfirmedError):
        submit_club_match(ana, ben, match_id=confirmed_match.id, revision=revision, now=timezone.now())
    assert create_client(ana).delete(f"/matches/{confirmed_match.id}").status_code == 409


@pytest.mark.django_db(transaction=True)
def test_concurrent_corrections_apply_once(confirmed_match, create_client, user, ana, ben):
    body = {"revision": 1, "result": SIDE_B_WINS}
    url = f"/matches/{confirmed_match.id}/correct"

    responses = run_concurrently([partial(create_client(user).post, url, body) for _ in range(3)])

    assert sorted(response.status_code for response in responses) == [200, 409, 409]
    assert get_ratings(ana, ben) == [1180, 1220]
