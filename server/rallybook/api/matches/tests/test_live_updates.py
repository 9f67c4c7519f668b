from unittest import mock

import pytest


@pytest.fixture
def publish_change():
    with mock.patch("rallybook.matches.notifications.publish_change") as publish_mock:
        yield publish_mock


def test_point_publishes_only_the_score_of_the_match(match, publish_change):
    match.sync("A")
    publish_change.reset_mock()

    reply = match.sync("ABABABA").json()

    expected_data = {"sets": reply["sets"], "events": match.get()["events"][2:]}
    publish_change.assert_called_once_with(f"match.{match.id}", "score", expected_data)


def test_confirmation_reaches_the_match_its_players_and_its_club(match, user, opponent, club, publish_change):
    match.submit(contextType="club", contextId=str(club.id))
    publish_change.reset_mock()

    match.confirm()

    topics = {call.args[0] for call in publish_change.call_args_list}
    assert topics == {f"match.{match.id}", f"user.{user.id}", f"user.{opponent.id}", f"club.{club.id}"}
