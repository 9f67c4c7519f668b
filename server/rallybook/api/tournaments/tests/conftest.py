from uuid import uuid4

import pytest
from django.utils import timezone

from rallybook.accounts.tests.factories import UserFactory
from rallybook.matches.scoring.tests.notation import parse_score
from rallybook.tournaments.tests.factories import create_running_tournament
from rallybook.workflows.tests.helpers import build_events


class DrawClient:
    """Requests about one tournament, by default as its organiser. A fixture is named by (round, position)."""

    def __init__(self, tournament, organiser_client):
        self.tournament = tournament
        self.url = f"/tournaments/{tournament.id}"
        self.client = organiser_client

    def get(self):
        return self.client.get(self.url).json()

    def get_fixture(self, key):
        return next(item for item in self.get()["fixtures"] if (item["round"], item["position"]) == key)

    def get_seeds(self, key):
        fixture = self.get_fixture(key)
        return fixture["seedA"], fixture["seedB"]

    def get_slot(self, key):
        fixture = self.get_fixture(key)
        return fixture["scheduledAt"][11:16], fixture["court"]

    def find_key(self, *seeds):
        fixture = next(item for item in self.get()["fixtures"] if {item["seedA"], item["seedB"]} == set(seeds))
        return fixture["round"], fixture["position"]

    def build_match(self, key):
        draw, fixture = self.get(), self.get_fixture(key)
        side_a, side_b = (
            [
                {"userId": player["userId"]} if player["userId"] else {"guestName": player["displayName"]}
                for player in draw["entrants"][fixture[seed_field] - 1]["players"]
            ]
            for seed_field in ("seedA", "seedB")
        )
        return {
            **{name: draw["tournament"][name] for name in ("sport", "format", "options")},
            "id": str(uuid4()),
            "sideA": side_a,
            "sideB": side_b,
            "status": "live",
            "startedAt": timezone.now().isoformat(),
            "contextType": "tournament",
            "contextId": fixture["id"],
        }

    def sync(self, match, log="", client=None):
        return (client or self.client).post("/matches/sync", {"match": match, "events": build_events(log)})

    def submit(self, key, score="6-3 6-4", client=None, **fields):
        sets = parse_score(self.tournament.options, score)
        return self.sync(self.build_match(key) | {"status": "awaitingConfirm", "sets": sets} | fields, client=client)

    def correct(self, match, score):
        body = {"revision": match["revision"], "result": {"sets": parse_score(self.tournament.options, score)}}
        return self.client.post(f"/matches/{match['id']}/correct", body)

    def set_walkover(self, key, absent_sides):
        return self.client.put(
            f"{self.url}/fixtures/{self.get_fixture(key)['id']}/walkover", {"absentSides": absent_sides}
        )

    def move(self, key, time, court, swap_key=None):
        body = {"scheduledAt": f"2027-01-16T{time}:00Z", "court": court}
        if swap_key:
            body["swapFixtureId"] = self.get_fixture(swap_key)["id"]
        return self.client.put(f"{self.url}/fixtures/{self.get_fixture(key)['id']}/slot", body)

    def withdraw(self, seed, client=None):
        return (client or self.client).post(f"{self.url}/entrants/{self.get()['entrants'][seed - 1]['id']}/withdraw")


@pytest.fixture
def players(db):
    """Four players, in seed order. The `user` fixture organises and does not play."""
    return UserFactory.create_batch(4)


@pytest.fixture
def start_draw(user, api_client):
    def start(entrants, **setup):
        return DrawClient(create_running_tournament(entrants, organiser=user, **setup), api_client)

    return start


@pytest.fixture
def knockout(start_draw, players):
    """Semi-finals 1 v 4 at (1, 0) and 2 v 3 at (1, 1), both at 10:00; the final at (2, 0) at 10:30 on court 1."""
    return start_draw(players)


@pytest.fixture
def round_robin(start_draw, players):
    return start_draw(players, type="roundRobin")
