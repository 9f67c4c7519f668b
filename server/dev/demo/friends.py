from dev.demo.context import SeedContext
from rallybook.clubs.friend_services import accept_friend_request, send_friend_request
from rallybook.clubs.models import ReportReason
from rallybook.clubs.moderation import create_report

_FRIENDS = {"maya": "priya tom daniel sofia zoe wei", "tom": "james oliver priya"}
_UNANSWERED_REQUESTS = (("hannah", "maya"), ("maya", "kenji"))


def seed_friends(context: SeedContext) -> None:
    users = context.users
    for key, friend_keys in _FRIENDS.items():
        for friend_key in friend_keys.split():
            send_friend_request(sender=users[key], user_id=users[friend_key].id)
            accept_friend_request(recipient=users[friend_key], sender_id=users[key].id)
    for sender_key, recipient_key in _UNANSWERED_REQUESTS:
        send_friend_request(sender=users[sender_key], user_id=users[recipient_key].id)
    create_report(
        reporter=users["ravi"],
        user_id=users["callum"].id,
        reason=ReportReason.FALSE_RESULTS,
        details="Entered a match that we never played.",
    )
