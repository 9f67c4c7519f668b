"""The only code that changes positions. Each function takes a locked ladder."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from django.db.models import F

from rallybook.ladders.models import Ladder, LadderEntry, LadderMove, MoveReason
from rallybook.ladders.notifications import CLIMBED, DROPPED, notify_entrant, publish_ladder_change
from rallybook.matches.models import Match


def append_entries(ladder: Ladder, user_ids: Sequence[UUID]) -> list[LadderEntry]:
    """Add the users at the bottom, in order, and return the new entries. One who is on the ladder stays put."""
    entered_ids = set(ladder.entries.values_list("user_id", flat=True))
    new_ids = [user_id for user_id in dict.fromkeys(user_ids) if user_id not in entered_ids]
    publish_ladder_change(ladder)
    return LadderEntry.objects.bulk_create(
        LadderEntry(ladder=ladder, user_id=user_id, position=position)
        for position, user_id in enumerate(new_ids, start=len(entered_ids) + 1)
    )


def delete_entry(ladder: Ladder, entry: LadderEntry) -> None:
    entry.delete()
    ladder.entries.filter(position__gt=entry.position).update(position=F("position") - 1)
    publish_ladder_change(ladder)


def move_entry(
    ladder: Ladder,
    entry: LadderEntry,
    position: int,
    *,
    reason: MoveReason,
    now: datetime,
    opponent_id: UUID | None = None,
    match: Match | None = None,
) -> None:
    """Put `entry` at `position`, shift the entries between by one, and record the move."""
    LadderMove.objects.create(
        ladder=ladder,
        reason=reason,
        player_id=entry.user_id,
        opponent_id=opponent_id,
        match=match,
        from_position=entry.position,
        to_position=position,
        created_at=now,
    )
    _set_position(ladder, entry, position, moved_at=now)


def promote_challenger(
    ladder: Ladder, *, challenger_id: UUID, defender_id: UUID, match: Match | None, now: datetime
) -> None:
    """Give the challenger the defender's position, for a won `match` or, without one, for a forfeit.

    Nothing moves if the ladder is closed, either player has left it, or the challenger is already above.
    """
    entries = {entry.user_id: entry for entry in ladder.entries.filter(user_id__in=[challenger_id, defender_id])}
    challenger, defender = entries.get(challenger_id), entries.get(defender_id)
    if ladder.is_closed or not challenger or not defender or challenger.position < defender.position:
        return
    reason = MoveReason.WIN if match else MoveReason.FORFEIT
    move_entry(ladder, challenger, defender.position, reason=reason, now=now, opponent_id=defender_id, match=match)
    defender.refresh_from_db()
    notify_entrant(ladder, challenger, CLIMBED)
    notify_entrant(ladder, defender, DROPPED)


def revert_forfeit(ladder: Ladder, *, challenger_id: UUID, defender_id: UUID, since: datetime) -> None:
    """Undo and delete the pair's forfeit, if it happened at or after `since` and the challenger has not moved again."""
    forfeits = ladder.moves.filter(reason=MoveReason.FORFEIT, player_id=challenger_id, opponent_id=defender_id)
    forfeit = forfeits.filter(created_at__gte=since).first()
    if forfeit is None or ladder.is_closed:
        return
    if challenger := ladder.entries.filter(user_id=challenger_id, position=forfeit.to_position).first():
        _set_position(ladder, challenger, min(forfeit.from_position, ladder.entries.count()), moved_at=None)
        forfeit.delete()


def _set_position(ladder: Ladder, entry: LadderEntry, position: int, *, moved_at: datetime | None) -> None:
    """With `moved_at` None, no entry shows the shift as a recent change."""
    shift = 1 if position < entry.position else -1
    displaced_entries = ladder.entries.filter(position__range=sorted((position, entry.position))).exclude(id=entry.id)
    displaced_entries.update(position=F("position") + shift, last_change=-shift, moved_at=moved_at)
    entry.position, entry.last_change, entry.moved_at = position, entry.position - position, moved_at
    entry.save()
    publish_ladder_change(ladder)
