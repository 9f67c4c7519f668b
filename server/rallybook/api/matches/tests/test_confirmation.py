import pytest

from rallybook.accounts.tests.factories import UserFactory
from rallybook.api.matches.tests.replies import get_error, get_ratings
from rallybook.clubs.tests.factories import ClubMembershipFactory


@pytest.fixture
def club_mates(club):
    return [membership.user for membership in ClubMembershipFactory.create_batch(2, club=club)]


def build_side(*users):
    return [{"userId": str(user.id)} for user in users]


def test_confirmed_win_moves_new_players_to_1220_and_1180(match, user, opponent):
    match.submit()

    reply = match.confirm().json()

    assert reply["status"] == "confirmed"
    assert {row["userId"]: row["change"] for row in reply["ratingChanges"]} == {str(user.id): 20, str(opponent.id): -20}
    assert (get_ratings(match.scorer_client), get_ratings(match.opponent_client)) == ([1220], [1180])


def test_repeated_confirmation_applies_once(match):
    match.submit()

    assert [match.confirm().status_code, match.confirm().status_code] == [200, 200]
    assert get_ratings(match.scorer_client) == [1220]


def test_dispute_freezes_ratings_until_the_edited_result_is_confirmed(match, opponent):
    match.submit()

    reply = match.dispute(reason="I won").json()

    assert (reply["status"], reply["disputeReason"], reply["disputedBy"]) == ("disputed", "I won", str(opponent.id))
    assert get_error(match.confirm()) == (409, "result_not_pending")
    assert get_ratings(match.scorer_client) == []

    assert match.submit_typed("3-6 4-6", revision=1).json()["disputeReason"] == ""
    match.confirm(revision=2)
    assert get_ratings(match.scorer_client) == [1180]


def test_repeated_dispute_notifies_the_scorer_once(match, user):
    match.submit()

    assert [match.dispute().status_code, match.dispute().status_code] == [200, 200]
    assert [notification.kind for notification in user.notifications.all()] == ["resultDisputed"]


def test_confirmation_notifies_everyone_but_the_confirmer(match, user, opponent):
    match.submit()

    match.confirm()

    assert user.notifications.filter(kind="resultConfirmed").count() == 1
    assert not opponent.notifications.filter(kind="resultConfirmed").exists()


def test_old_revision_cannot_be_confirmed_or_disputed(match):
    match.submit()
    match.submit_typed("6-3 6-4", revision=1)

    assert get_error(match.confirm(revision=1)) == (409, "stale_revision")
    assert get_error(match.dispute(revision=1)) == (409, "stale_revision")


def test_live_match_cannot_be_confirmed(match):
    match.sync("A")

    assert get_error(match.confirm(revision=0)) == (409, "result_not_pending")


def test_confirmed_match_cannot_be_disputed(match):
    match.submit()
    match.confirm()

    assert get_error(match.dispute()) == (409, "match_confirmed")


def test_scorer_and_teammate_cannot_confirm_or_dispute(match, user, opponent, club_mates, create_client):
    teammate, other_opponent = club_mates
    match.submit("B*48", format="doubles", sideA=build_side(user, teammate), sideB=build_side(opponent, other_opponent))

    for client in (match.scorer_client, create_client(teammate)):
        assert get_error(match.confirm(client=client)) == (403, "not_match_opponent")
        assert get_error(match.dispute(client=client)) == (403, "not_match_opponent")


def test_losing_side_confirms_when_the_scorer_did_not_play(match, club_mates, create_client):
    winner_client = create_client(club_mates[0])
    match.submit(sideA=build_side(club_mates[0]))

    assert get_error(match.confirm(client=winner_client)) == (403, "not_match_opponent")
    assert match.confirm().status_code == 200


def test_unrelated_user_gets_not_found_on_every_route(match, create_client):
    match.submit()
    client = create_client(UserFactory())

    responses = [
        client.get(match.url),
        client.delete(match.url),
        match.sync("A", client=client),
        match.confirm(client=client),
        match.dispute(client=client),
    ]

    assert {get_error(response) for response in responses} == {(404, "not_found")}


def test_reply_lists_what_each_viewer_may_do(match):
    match.submit()

    replies = [client.get(match.url).json() for client in (match.scorer_client, match.opponent_client)]

    assert [{key for key, value in reply.items() if key.startswith("can") and value} for reply in replies] == [
        {"canEdit", "canReopen", "canDelete"},
        {"canConfirm", "canDispute"},
    ]
