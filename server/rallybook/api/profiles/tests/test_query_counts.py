from copy import copy
from uuid import uuid4

from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from rallybook.accounts.tests.factories import UserFactory
from rallybook.clubs.tests.factories import ClubFactory
from rallybook.matches.models import Match, MatchLog, Participant
from rallybook.ratings.models import RatingChange
from rallybook.workflows.player_records import rebuild_player_records
from rallybook.workflows.tests.helpers import confirm_as_opponent, play_match, submit_match


def copy_row(row, **fields):
    duplicate = copy(row)
    vars(duplicate).update(fields)
    return duplicate


def repeat_match(match, count):
    """Store `count` copies of a confirmed match in bulk, and bring its players' records up to date."""
    matches = Match.objects.bulk_create(copy_row(match, id=uuid4()) for _ in range(count))
    MatchLog.objects.bulk_create(MatchLog(match=duplicate) for duplicate in matches)
    for model in (Participant, RatingChange):
        rows = list(model.objects.filter(match=match))
        model.objects.bulk_create(
            copy_row(row, id=None, match_id=duplicate.id) for duplicate in matches for row in rows
        )
    rebuild_player_records(match=match, now=timezone.now())


def count_queries(function):
    with CaptureQueriesContext(connection) as queries:
        function()
    return len(queries)


def test_reads_and_a_confirmation_take_as_many_queries_at_2000_matches_as_at_20(create_client):
    user, partner, *opponents = UserFactory.create_batch(4, paying=True)
    club = ClubFactory(members=[user, partner])
    client = create_client(user)
    profile_url = f"/players/{user.id}"
    urls = [profile_url, f"{profile_url}/standings?clubId={club.id}", f"{profile_url}/rating-history?sport=tennis"]
    urls += ["/matches", "/matches/opponents", "/streak", "/achievements"]

    def measure_query_counts():
        pending = submit_match([user, partner], opponents, is_friendly=True)
        confirmation_count = count_queries(lambda: confirm_as_opponent(pending))
        return [confirmation_count, *(count_queries(lambda url=url: client.get(url)) for url in urls)]

    match = play_match([user, partner], opponents)
    repeat_match(match, 18)
    counts_at_20 = measure_query_counts()
    repeat_match(match, 1979)
    counts_at_2000 = measure_query_counts()

    assert client.get(profile_url).json()["sports"][0]["wins"] == 2000
    assert counts_at_2000 == counts_at_20
