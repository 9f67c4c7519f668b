from uuid import UUID

from rallybook.challenges.models import Challenge
from rallybook.challenges.notifications import publish_challenge_change
from rallybook.ladders.services import lock_ladder


def lock_challenge(challenge_id: UUID) -> Challenge | None:
    """Lock the challenge's ladder, if it has one, and then the challenge."""
    challenges = Challenge.objects.filter(id=challenge_id)
    if ladder_id := challenges.values_list("ladder_id", flat=True).first():
        lock_ladder(ladder_id)
    return challenges.select_for_update().first()


def save_challenge(challenge: Challenge) -> None:
    challenge.save()
    publish_challenge_change(challenge)
