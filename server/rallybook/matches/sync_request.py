"""The validated input of a sync."""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from rallybook.common.choices import Side
from rallybook.matches.choices import UNSUBMITTED_STATUSES, ContextType, EndReason
from rallybook.matches.logs import Log
from rallybook.matches.scoring import ScoringOptions, SetScore


@dataclass(frozen=True)
class PlayerRef:
    """A registered player or a guest. A stored player with neither field is a deleted account."""

    user_id: UUID | None = None
    guest_name: str = ""


@dataclass(frozen=True, kw_only=True)
class MatchSetup:
    sport: str
    format: str
    options: ScoringOptions
    side_a: list[PlayerRef]
    side_b: list[PlayerRef]
    context_type: str = ContextType.NONE
    context_id: UUID | None = None

    @property
    def sides(self) -> dict[Side, list[PlayerRef]]:
        return {Side.A: self.side_a, Side.B: self.side_b}


@dataclass(frozen=True, kw_only=True)
class SyncRequest:
    """`end_reason`, `winner`, `sets` and `ended_at` are read only from a submission."""

    match_id: UUID
    setup: MatchSetup
    status: str
    started_at: datetime
    ended_at: datetime | None = None
    revision: int = 0
    is_friendly: bool = False
    end_reason: str = EndReason.COMPLETED
    winner: str = ""
    sets: list[SetScore] = field(default_factory=list)
    events: Log = field(default_factory=list)

    @property
    def is_submission(self) -> bool:
        return self.status not in UNSUBMITTED_STATUSES

    @property
    def is_typed(self) -> bool:
        return self.is_submission and bool(self.sets) and not self.events
