"""A player's matches as a spreadsheet."""

import csv
from collections import defaultdict
from collections.abc import Mapping
from datetime import datetime
from io import StringIO
from typing import Any, NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models.fields.json import KeyTextTransform

from rallybook.accounts.models import User
from rallybook.common.choices import Sport
from rallybook.common.columns import JsonColumn, TimestampColumn
from rallybook.matches.choices import UNSUBMITTED_STATUSES, EndReason, MatchFormat, MatchStatus, OrganiserAction
from rallybook.matches.models import FORMER_PLAYER_NAME, Participant
from rallybook.matches.scoring import SetScore
from rallybook.ratings.display import get_visible_rating

# Keyed by match id and side.
_NamesBySide = dict[tuple[UUID, str], list[str]]

_COLUMNS = (
    "Date",
    "Time",
    "Sport",
    "Format",
    "Club",
    "Your side",
    "Opponents",
    "Score",
    "Result",
    "Ending",
    "Status",
    "Rating change",
    "Rating after",
)
_LABELS = {choice.value: choice.label.capitalize() for choice in (*Sport, *MatchFormat, *EndReason, *MatchStatus)}
# A spreadsheet reads a cell that starts with one of these as a formula, a number or a date.
_NON_TEXT_PREFIXES = tuple("=+-@＝＋－＠0123456789")  # noqa: RUF001 (Excel accepts the full-width forms too)


class _MatchRow(NamedTuple):
    """The lookups on the user's Participant rows. Model instances would be most of the cost of a long history."""

    match_id: UUID
    side: str
    started_at: datetime
    sport: str
    status: str
    match__format: str
    match__club__name: str | None
    scoring_kind: str
    sets: list[SetScore]
    match__winner: str
    match__end_reason: str
    match__organiser_action: str


def export_matches(user: User) -> str:
    """Return CSV with a row for each finished match, hidden ones included, oldest first and in the user's time zone."""
    participations = (
        user.participations.exclude(status__in=UNSUBMITTED_STATUSES)
        .annotate(
            started_at=TimestampColumn("played_at"),
            scoring_kind=KeyTextTransform("kind", "match__options"),
            sets=JsonColumn("match__sets"),
        )
        .order_by("played_at", "match_id")
    )
    names, rating_cells, time_zone = _get_player_names(user), _get_rating_cells(user), ZoneInfo(user.time_zone)
    output = StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(_COLUMNS)
    for row in map(_MatchRow._make, participations.values_list(*_MatchRow._fields)):
        writer.writerow([*_describe_match(row, names, time_zone), *rating_cells.get(row.match_id, ("", ""))])
    return output.getvalue()


def _get_player_names(user: User) -> _NamesBySide:
    players = Participant.objects.filter(match__in=user.participations.values("match_id")).order_by("position")
    rows = players.values_list("match_id", "side", "user__display_name", "guest_name")
    names = defaultdict(list)
    for match_id, side, display_name, guest_name in rows:
        names[match_id, side].append(display_name or guest_name or FORMER_PLAYER_NAME)
    return names


def _get_rating_cells(user: User) -> dict[UUID, tuple[int, int]]:
    """Return the cells Rating change and Rating after, by match id."""
    is_member = user.is_member
    return {
        match_id: (change, get_visible_rating(before + change, is_member=is_member))
        for match_id, before, change in user.rating_changes.values_list("match_id", "rating_before", "change")
    }


def _describe_match(row: _MatchRow, names: _NamesBySide, time_zone: ZoneInfo) -> list[object]:
    """Return the cells from Date to Status."""
    started_at = row.started_at.astimezone(time_zone)
    is_voided = row.match__organiser_action == OrganiserAction.VOIDED
    return [
        started_at.date().isoformat(),
        started_at.time().isoformat("minutes"),
        _LABELS[row.sport],
        _LABELS[row.match__format],
        _escape_formula(row.match__club__name or ""),
        _join_names(names[row.match_id, row.side]),
        _join_names(names[row.match_id, _get_other_side(row.side)]),
        " ".join([_format_set(set_score, row.side, row.scoring_kind) for set_score in row.sets]),
        row.match__winner and ("Won" if row.match__winner == row.side else "Lost"),
        row.match__end_reason and _LABELS[row.match__end_reason],
        "Voided" if is_voided else _LABELS[row.status],
    ]


def _get_other_side(side: str) -> str:
    return "B" if side == "A" else "A"


def _format_set(set_score: Mapping[str, Any], side: str, scoring_kind: str) -> str:
    """`side` comes first. The en dash stops a spreadsheet from reading 6-4 as a date."""
    other_side = _get_other_side(side)
    games = f"{set_score['games' + side]}–{set_score['games' + other_side]}"
    points = f"{set_score['points' + side]}–{set_score['points' + other_side]}"
    if scoring_kind != "sets":
        return points
    return f"{games}({points})" if set_score["tiebreak"] else games


def _join_names(names: list[str]) -> str:
    return _escape_formula(" & ".join(names))


def _escape_formula(text: str) -> str:
    return f"'{text}" if text.startswith(_NON_TEXT_PREFIXES) else text
