"""A player's matches as a spreadsheet."""

import csv
from collections.abc import Mapping
from io import StringIO
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from rallybook.accounts.models import User
from rallybook.matches.choices import UNSUBMITTED_STATUSES
from rallybook.matches.models import Match, Participant
from rallybook.matches.selectors import prefetch_players
from rallybook.ratings.display import get_visible_rating
from rallybook.ratings.models import RatingChange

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


def export_matches(user: User) -> str:
    """Return CSV with a row for each finished match, hidden ones included, oldest first and in the user's time zone."""
    matches = Match.objects.filter(participants__user=user).exclude(status__in=UNSUBMITTED_STATUSES)
    changes: dict[UUID, RatingChange] = {change.match_id: change for change in user.rating_changes.all()}
    output = StringIO()
    writer = csv.DictWriter(output, _COLUMNS, quoting=csv.QUOTE_NONNUMERIC)
    writer.writeheader()
    for match in prefetch_players(matches.select_related("club").order_by("started_at", "id")):
        writer.writerow(_describe_match(match, user) | _describe_rating_change(changes.get(match.id), user))
    return output.getvalue()


def _describe_match(match: Match, user: User) -> dict[str, object]:
    side = next(player.side for player in match.players if player.user_id == user.id)
    started_at = match.started_at.astimezone(ZoneInfo(user.time_zone))
    return {
        "Date": f"{started_at:%Y-%m-%d}",
        "Time": f"{started_at:%H:%M}",
        "Sport": match.get_sport_display().capitalize(),
        "Format": match.get_format_display(),
        "Club": _keep_as_text(match.club.name if match.club else ""),
        "Your side": _join_names([player for player in match.players if player.side == side]),
        "Opponents": _join_names([player for player in match.players if player.side != side]),
        "Score": " ".join(_format_set(set_score, side, match.options["kind"]) for set_score in match.sets),
        "Result": match.winner and ("Won" if match.winner == side else "Lost"),
        "Ending": match.get_end_reason_display().capitalize(),
        "Status": "Voided" if match.is_voided else match.get_status_display().capitalize(),
    }


def _describe_rating_change(change: RatingChange | None, user: User) -> dict[str, object]:
    if change is None:
        return {}
    rating = get_visible_rating(change.rating_after, is_member=user.is_member)
    return {"Rating change": change.change, "Rating after": rating}


def _format_set(set_score: Mapping[str, Any], side: str, scoring_kind: str) -> str:
    """`side` comes first. The en dash stops a spreadsheet from reading 6-4 as a date."""
    order = (side, "B" if side == "A" else "A")
    games, points = ("–".join(str(set_score[unit + each]) for each in order) for unit in ("games", "points"))
    if scoring_kind != "sets":
        return points
    return f"{games}({points})" if set_score["tiebreak"] else games


def _join_names(players: list[Participant]) -> str:
    return _keep_as_text(" & ".join(player.display_name for player in players))


def _keep_as_text(text: str) -> str:
    return f"'{text}" if text.startswith(_NON_TEXT_PREFIXES) else text
