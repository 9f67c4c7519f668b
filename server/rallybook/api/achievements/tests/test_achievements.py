from rallybook.achievements.rules import RULES
from rallybook.workflows.tests.helpers import play_match


def test_every_rule_is_listed_with_its_progress_and_unlocking_match(api_client, user):
    first_match = play_match(user, "Sam")
    play_match(user, "Sam")

    achievements = {row["rule"]["code"]: row for row in api_client.get("/achievements").json()["results"]}

    assert len(achievements) == len(RULES)
    assert (achievements["matches10"]["progress"], achievements["matches10"]["unlock"]) == (2, None)
    assert achievements["firstMatch"]["progress"] == 1
    assert achievements["firstMatch"]["unlock"]["matchId"] == str(first_match.id)
