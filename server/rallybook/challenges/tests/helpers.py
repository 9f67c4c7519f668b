from datetime import timedelta

from django.utils import timezone

from rallybook.challenges.services.replies import accept_challenge
from rallybook.challenges.services.sending import send_challenge
from rallybook.workflows.tests.helpers import confirm_as_opponent, submit_match


def send_test_challenge(sender, recipient, ladder=None, now=None, **arguments):
    """Challenge `recipient` to tennis, one day after `now`."""
    now = now or timezone.now()
    return send_challenge(
        sender=sender,
        recipient_id=recipient.id,
        sport="tennis",
        proposed_at=now + timedelta(days=1),
        ladder_id=ladder and ladder.id,
        now=now,
        **arguments,
    )


def arrange_challenge(sender, recipient, ladder=None):
    challenge = send_test_challenge(sender, recipient, ladder)
    return accept_challenge(user=recipient, challenge_id=challenge.id, now=timezone.now())


def submit_challenge_result(challenge, winner, **arguments):
    loser = challenge.get_opponent(winner.id)
    return submit_match(winner, loser, context_type="challenge", context_id=challenge.id, **arguments)


def play_challenge(challenge, winner):
    return confirm_as_opponent(submit_challenge_result(challenge, winner))


def get_status(challenge):
    challenge.refresh_from_db()
    return challenge.status
