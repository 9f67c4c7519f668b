"""A player's matches as a spreadsheet."""

import csv
from collections import defaultdict
from collections.abc import Mapping
from datetime import datetime
from io import StringIO
from typing import Any, NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from rallybook.accounts.models import User
from rallybook.common.choices import Sport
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
# A spreadsheet reads a cell that starts with one of these as a formula, a number or a date.
_NON_TEXT_PREFIXES = tuple("=+-@＝＋－＠0123456789")  # noqa: RUF001 (Excel accepts the full-width forms too)


class _MatchRow(NamedTuple):
    """The lookups on the user's Participant rows. Model instances would be most of the cost of a long history."""

    match_id: UUID
    side: str
    played_at: datetime
    sport: str
    status: str
    match__format: str
    match__club__name: str | None
    match__options__kind: str
    match__sets: list[SetScore]
    match__winner: str
    match__end_reason: str
    match__organiser_action: str


def export_matches(user: User) -> str:
    """Return CSV with a row for each finished match, hidden ones included, oldest first and in the user's time zone."""
    participations = user.participations.exclude(status__in=UNSUBMITTED_STATUSES).order_by("played_at", "match_id")
    names = _get_player_names(user)
    changes = _get_rating_columns(user)
    output = StringIO()
    writer = csv.DictWriter(output, _COLUMNS, quoting=csv.QUOTE_NONNUMERIC)
    writer.writeheader()
    for row in map(_MatchRow._make, participations.values_list(*_MatchRow._fields)):
        writer.writerow(_describe_match(row, names, user) | changes.get(row.match_id, {}))
    return output.getvalue()


def _get_player_names(user: User) -> _NamesBySide:
    players = Participant.objects.filter(match__participants__user=user).order_by("position")
    rows = players.values_list("match_id", "side", "user__display_name", "guest_name")
    names = defaultdict(list)
    for match_id, side, display_name, guest_name in rows:
        names[match_id, side].append(display_name or guest_name or FORMER_PLAYER_NAME)
    return names


def _get_rating_columns(user: User) -> dict[UUID, dict[str, object]]:
    is_member = user.is_member
    return {
        match_id: {"Rating change": change, "Rating after": get_visible_rating(before + change, is_member=is_member)}
        for match_id, before, change in user.rating_changes.values_list("match_id", "rating_before", "change")
    }


def _describe_match(row: _MatchRow, names: _NamesBySide, user: User) -> dict[str, object]:
    started_at = row.played_at.astimezone(ZoneInfo(user.time_zone))
    is_voided = row.match__organiser_action == OrganiserAction.VOIDED
    return {
        "Date": f"{started_at:%Y-%m-%d}",
        "Time": f"{started_at:%H:%M}",
        "Sport": Sport(row.sport).label.capitalize(),
        "Format": MatchFormat(row.match__format).label,
        "Club": _escape_formula(row.match__club__name or ""),
        "Your side": _join_names(names[row.match_id, row.side]),
        "Opponents": _join_names(names[row.match_id, _get_other_side(row.side)]),
        "Score": " ".join(_format_set(set_score, row.side, row.match__options__kind) for set_score in row.match__sets),
        "Result": row.match__winner and ("Won" if row.match__winner == row.side else "Lost"),
        "Ending": row.match__end_reason and EndReason(row.match__end_reason).label.capitalize(),
        "Status": "Voided" if is_voided else MatchStatus(row.status).label.capitalize(),
    }


def _get_other_side(side: str) -> str:
    return "B" if side == "A" else "A"


def _format_set(set_score: Mapping[str, Any], side: str, scoring_kind: str) -> str:
    """`side` comes first. The en dash stops a spreadsheet from reading 6-4 as a date."""
    order = (side, _get_other_side(side))
    games, points = ("–".join(str(set_score[unit + each]) for each in order) for unit in ("games", "points"))
    if scoring_kind != "sets":
        return points
    return f"{games}({points})" if set_score["tiebreak"] else games


def _join_names(names: list[str]) -> str:
    return _escape_formula(" & ".join(names))


def _escape_formula(text: str) -> str:
    return f"'{text}" if text.startswith(_NON_TEXT_PREFIXES) else text
