"""Keeps `SportRecord` rows in step with confirmed matches. The caller has locked the users' rows."""

from collections.abc import Sequence
from uuid import UUID

from django.db.models import Prefetch

from rallybook.accounts.models import User
from rallybook.achievements.models import SportRecord, StoredBest
from rallybook.achievements.performances import BestKind, Performance, measure_performance
from rallybook.matches.choices import EndReason, Outcome
from rallybook.matches.models import Match, Participant
from rallybook.matches.selectors import PLAYERS_PROPERTY, get_log
from rallybook.ratings.models import RATING_CHANGE_FIELDS, RatingChange

_REBUILD_CHUNK_SIZE = 200
# What `measure_performance` reads of a match. Reading any other field costs a query for each match.
_MEASURED_FIELDS = (
    "sport",
    "format",
    "options",
    "context_type",
    "sets",
    "winner",
    "end_reason",
    "started_at",
    "ended_at",
    "log__events",
)
_TOTAL_FIELDS = ["win_count", "loss_count", "win_run", "bests", "tag_counts", "partner_results"]


def add_match_to_records(
    *, match: Match, users: Sequence[User], rating_changes: Sequence[RatingChange]
) -> list[SportRecord]:
    """Add a newly confirmed match, and return the records of `users` in every sport."""
    records = {(record.user_id, record.sport): record for record in SportRecord.objects.filter(user__in=users)}
    if match.end_reason == EndReason.WALKOVER:
        return list(records.values())

    events = get_log(match) if match.highest_seq else []
    for user in users:
        record = records.setdefault((user.id, match.sport), SportRecord(user=user, sport=match.sport))
        _add_performance(
            record, measure_performance(match=match, user=user, events=events, rating_changes=rating_changes)
        )
    SportRecord.objects.bulk_create(
        [record for record in records.values() if record.sport == match.sport],
        update_conflicts=True,
        unique_fields=["user", "sport"],
        update_fields=_TOTAL_FIELDS,
    )
    return list(records.values())


def rebuild_records(*, user: User) -> list[SportRecord]:
    """Replace the user's records by replaying their confirmed matches in order of confirmation."""
    played_matches = Match.objects.filter(participants__user=user, participants__outcome__in=Outcome.values)
    players = Participant.objects.only("match", "user", "side")
    rating_changes = RatingChange.objects.only(*RATING_CHANGE_FIELDS)
    matches = (
        played_matches.select_related("log")
        .only(*_MEASURED_FIELDS)
        .prefetch_related(
            Prefetch("participants", players, to_attr=PLAYERS_PROPERTY),
            Prefetch("rating_changes", rating_changes, to_attr="ledger_rows"),
        )
    )
    records: dict[str, SportRecord] = {}
    for match in matches.order_by("confirmed_at", "created_at").iterator(_REBUILD_CHUNK_SIZE):
        performance = measure_performance(
            match=match, user=user, events=match.log.events, rating_changes=match.ledger_rows
        )
        _add_performance(records.setdefault(match.sport, SportRecord(user=user, sport=match.sport)), performance)
    user.records.all().delete()
    return SportRecord.objects.bulk_create(records.values())


def get_partner_ids(user: User) -> set[UUID]:
    return {UUID(partner_id) for record in user.records.all() for partner_id in record.partner_results}


def delete_partnerships(user: User) -> None:
    """Remove the id of `user` from the records of their doubles partners, whose user rows the caller has locked."""
    for record in SportRecord.objects.filter(user_id__in=get_partner_ids(user)):
        record.partner_results.pop(str(user.id), None)
        record.save(update_fields=["partner_results"])


def _add_performance(record: SportRecord, performance: Performance) -> None:
    is_win = performance.is_win
    record.win_count += is_win
    record.loss_count += not is_win
    record.win_run = record.win_run + 1 if is_win else 0

    for kind, value in {**performance.values, BestKind.WIN_RUN: record.win_run}.items():
        if value > record.get_best_value(kind):
            record.bests[kind] = StoredBest(value=value, matchId=str(performance.match_id))
    for tag in performance.tags:
        record.tag_counts[tag] = record.tag_counts.get(tag, 0) + 1
    if performance.partner_id:
        win_count, loss_count = record.partner_results.get(str(performance.partner_id), (0, 0))
        record.partner_results[str(performance.partner_id)] = [win_count + is_win, loss_count + (not is_win)]
