from datetime import timedelta

import pytest
from django.conf import settings
from django.utils import timezone
from django.utils.module_loading import import_string

from rallybook.accounts.tests.factories import UserFactory
from rallybook.challenges.tests.helpers import get_status, send_test_challenge
from rallybook.clubs.tests.factories import ClubFactory
from rallybook.common.tests.concurrency import run_concurrently
from rallybook.fixtures.tests.factories import create_test_fixture
from rallybook.matches.models import Match
from rallybook.workflows.tests.helpers import submit_match

pytestmark = pytest.mark.usefixtures("transactional_db")


def run_every_job_on_two_workers():
    for entry in settings.CELERY_BEAT_SCHEDULE.values():
        run_concurrently([import_string(entry["task"]).run] * 2)


def test_jobs_catch_up_once_after_a_week(time_machine):
    winner, loser = UserFactory.create_batch(2)
    ClubFactory(members=[winner, loser])
    submit_match(winner, loser)
    challenge = send_test_challenge(winner, loser)
    create_test_fixture(winner, loser, starts_at=timezone.now() + timedelta(days=1, hours=12))
    time_machine.move_to(timezone.now() + timedelta(days=8))

    run_every_job_on_two_workers()

    kinds = list(loser.notifications.values_list("kind", flat=True))
    assert (winner.ratings.get().rating, loser.ratings.get().rating) == (1220, 1180)
    assert get_status(challenge) == "expired"
    assert Match.objects.filter(status="draft").count() == 1
    assert len(kinds) == len(set(kinds))
