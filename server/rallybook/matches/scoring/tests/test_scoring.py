import json
from operator import itemgetter
from pathlib import Path

import pytest

from rallybook.matches.scoring import (
    drop_empty_set,
    find_leader,
    find_score_errors,
    get_effective_events,
    replay_match,
)

from .notation import parse_log, parse_score

REPOSITORY_ROOT = Path(__file__).parents[5]
VECTORS = json.loads((REPOSITORY_ROOT / "test" / "scoring-vectors.json").read_text())


@pytest.mark.parametrize("vector", VECTORS["logs"], ids=itemgetter("name"))
def test_replay_derives_sets_and_winner(vector):
    config = VECTORS["configs"][vector["config"]]

    result = replay_match(
        sport=config["sport"], match_format=config["format"], options=config["options"], events=parse_log(vector["log"])
    )

    assert (result.sets, result.winner) == (parse_score(config["options"], vector["score"]), vector["winner"])


@pytest.mark.parametrize("vector", VECTORS["typedScores"], ids=itemgetter("name"))
def test_typed_score_errors(vector):
    options = VECTORS["configs"][vector["config"]]["options"]
    sets = parse_score(options, vector["score"])

    assert find_score_errors(options=options, sets=sets, is_partial=vector["isPartial"]) == vector["errors"]


@pytest.mark.parametrize("vector", VECTORS["leaders"], ids=itemgetter("name"))
def test_leader_of_a_partial_score(vector):
    options = VECTORS["configs"][vector["config"]]["options"]

    assert find_leader(options=options, sets=parse_score(options, vector["score"])) == vector["leader"]


def test_undo_removes_the_point_and_later_serve_events_but_keeps_timeouts():
    events = parse_log("serve:B A B serve:A timeout:A undo")

    assert get_effective_events(events) == parse_log("serve:B A timeout:A")


@pytest.mark.parametrize(("score", "expected_count"), [("6-2 0-0", 1), ("6-2 0-1", 2), ("", 0)])
def test_drop_empty_set_removes_only_a_set_without_a_score(score, expected_count):
    sets = parse_score(VECTORS["configs"]["tennis"]["options"], score)

    assert len(drop_empty_set(sets)) == expected_count
