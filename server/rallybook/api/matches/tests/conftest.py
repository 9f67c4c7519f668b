from uuid import uuid4

import pytest
from django.utils import timezone

from rallybook.clubs.tests.factories import ClubFactory
from rallybook.matches.scoring.tests.notation import parse_score
from rallybook.workflows.tests.helpers import OPTIONS, build_events


class MatchClient:
    """Requests about one tennis match of `scorer` (side A) against `opponent` (side B)."""

    def __init__(self, scorer, opponent, create_client):
        self.id = str(uuid4())
        self.url = f"/matches/{self.id}"
        self.scorer_client = create_client(scorer)
        self.opponent_client = create_client(opponent)
        self.fields = {
            "id": self.id,
            "sport": "tennis",
            "format": "singles",
            "sideA": [{"userId": str(scorer.id)}],
            "sideB": [{"userId": str(opponent.id)}],
            "options": OPTIONS["sets"],
            "status": "live",
            "startedAt": timezone.now().isoformat(),
        }

    def sync(self, log="", *, from_seq=1, device="phone", events=None, client=None, **fields):
        events = build_events(log, device)[from_seq - 1 :] if events is None else events
        return (client or self.scorer_client).post("/matches/sync", {"match": self.fields | fields, "events": events})

    def submit(self, log="A*48", **arguments):
        return self.sync(log, status="awaitingConfirm", **arguments)

    def submit_typed(self, score, **fields):
        return self.submit("", sets=parse_score(OPTIONS["sets"], score), **fields)

    def confirm(self, revision=1, client=None):
        return (client or self.opponent_client).post(f"{self.url}/confirm", {"revision": revision})

    def dispute(self, revision=1, client=None, **body):
        return (client or self.opponent_client).post(f"{self.url}/dispute", {"revision": revision, **body})

    def delete(self):
        return self.scorer_client.delete(self.url)

    def get(self):
        return self.scorer_client.get(self.url).json()


@pytest.fixture
def club(user, opponent):
    return ClubFactory(members=[user, opponent])


@pytest.fixture
def match(user, opponent, club, create_client):
    return MatchClient(user, opponent, create_client)
