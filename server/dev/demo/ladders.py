from datetime import datetime, timedelta

import time_machine

from dev.demo.context import SeedContext
from dev.demo.match_simulation import DEMO_OPTIONS, confirm_demo_match, submit_demo_match
from rallybook.challenges.models import Challenge
from rallybook.challenges.rivals import add_rival
from rallybook.challenges.services.endings import expire_overdue_challenges
from rallybook.challenges.services.replies import accept_challenge, decline_challenge, withdraw_challenge
from rallybook.challenges.services.sending import send_challenge
from rallybook.common.choices import Sport
from rallybook.ladders.models import Ladder
from rallybook.ladders.services import add_players, create_ladder
from rallybook.matches.choices import ContextType
from rallybook.notifications.models import Notification

_SQUASH_ORDER = (
    "james tom daniel priya kenji oliver sofia lucas maya marcus aisha elena hannah zoe sam grace alexandria"
)
# Days ago, challenger, defender, and whether the challenger wins. They leave Maya sixth.
_SQUASH_RESULTS = [
    (44, "tom", "james", True),
    (42, "maya", "sofia", False),
    (40, "elena", "marcus", True),
    (38, "kenji", "priya", False),
    (36, "grace", "hannah", True),
    (34, "maya", "lucas", True),
    (32, "daniel", "james", False),
    (30, "elena", "maya", False),
    (28, "alexandria", "zoe", False),
    (26, "oliver", "priya", False),
    (24, "sam", "hannah", True),
    (22, "aisha", "marcus", True),
    (20, "kenji", "daniel", False),
    (18, "sofia", "oliver", False),
    (16, "james", "tom", False),
    (9, "maya", "oliver", True),
    (8, "maya", "priya", False),
    (5, "aisha", "lucas", True),
    (3, "daniel", "james", True),
]


def seed_ladders(context: SeedContext) -> None:
    squash = _seed_ladder(context, "Winter squash ladder", Sport.SQUASH, _SQUASH_ORDER, days_ago=50)
    _seed_ladder(context, "Tennis singles ladder", Sport.TENNIS, "daniel priya kenji sofia tom marcus", days_ago=55)
    for days_ago, challenger, defender, is_won in _SQUASH_RESULTS:
        _play_challenge(context, squash, challenger, defender, context.now - timedelta(days=days_ago), is_won=is_won)
    _seed_ended_challenges(context)
    Notification.objects.filter(created_at__lt=context.now - timedelta(days=4), read_at=None).update(
        read_at=context.now
    )
    _seed_open_challenges(context, squash)
    for key in ("tom", "daniel", "priya"):
        add_rival(user=context.users["maya"], user_id=context.users[key].id)


def _seed_ladder(context: SeedContext, name: str, sport: Sport, order: str, *, days_ago: int) -> Ladder:
    organiser = context.users["priya"]
    with time_machine.travel(context.now - timedelta(days=days_ago)):
        ladder = create_ladder(
            organiser=organiser,
            club_id=context.clubs["riverside"].id,
            name=name,
            sport=sport,
            options=DEMO_OPTIONS[sport],
        )
        add_players(organiser=organiser, ladder_id=ladder.id, user_ids=[context.users[key].id for key in order.split()])
    return ladder


def _play_challenge(
    context: SeedContext, ladder: Ladder, challenger: str, defender: str, at: datetime, *, is_won: bool
) -> None:
    sent_at = at - timedelta(days=1)
    challenge = _send_challenge(context, challenger, defender, ladder.sport, sent_at, lead_days=1, ladder=ladder)
    with time_machine.travel(sent_at):
        accept_challenge(user=challenge.recipient, challenge_id=challenge.id, now=sent_at)
    match = submit_demo_match(
        context,
        ladder.sport,
        [challenger],
        [defender],
        started_at=challenge.proposed_at,
        winner="A" if is_won else "B",
        context_type=ContextType.CHALLENGE,
        context_id=challenge.id,
    )
    confirm_demo_match(match)


def _seed_ended_challenges(context: SeedContext) -> None:
    sent_at = context.now - timedelta(days=13)
    declined = _send_challenge(context, "maya", "daniel", Sport.TENNIS, sent_at, lead_days=2)
    withdrawn = _send_challenge(context, "lucas", "maya", Sport.PADEL, sent_at, lead_days=3)
    expired = _send_challenge(context, "maya", "grace", Sport.BADMINTON, sent_at, lead_days=4)
    with time_machine.travel(sent_at):
        decline_challenge(user=declined.recipient, challenge_id=declined.id, now=sent_at)
        withdraw_challenge(user=withdrawn.sender, challenge_id=withdrawn.id, now=sent_at)
    with time_machine.travel(expired.expires_at):
        expire_overdue_challenges(now=expired.expires_at)


def _seed_open_challenges(context: SeedContext, squash: Ladder) -> None:
    sent_at = context.now - timedelta(hours=20)
    message = "Court 2 is free. That sixth place looks comfortable."
    _send_challenge(context, "sofia", "maya", Sport.SQUASH, sent_at, lead_days=4, ladder=squash, message=message)
    _send_challenge(context, "maya", "wei", Sport.BADMINTON, sent_at, lead_days=6)
    for challenge in (
        _send_challenge(context, "maya", "tom", Sport.TENNIS, sent_at, lead_days=3, message="Loser buys the coffee."),
        _send_challenge(context, "hannah", "grace", Sport.SQUASH, sent_at, lead_days=2, ladder=squash),
    ):
        accept_challenge(user=challenge.recipient, challenge_id=challenge.id, now=context.now)


def _send_challenge(
    context: SeedContext,
    sender: str,
    recipient: str,
    sport: str,
    sent_at: datetime,
    *,
    lead_days: int,
    ladder: Ladder | None = None,
    message: str = "",
) -> Challenge:
    with time_machine.travel(sent_at):
        return send_challenge(
            sender=context.users[sender],
            recipient_id=context.users[recipient].id,
            sport=sport,
            proposed_at=(sent_at + timedelta(days=lead_days)).replace(hour=18, minute=30, second=0, microsecond=0),
            message=message,
            ladder_id=ladder.id if ladder else None,
            now=sent_at,
        )
