from datetime import UTC, datetime, timedelta

import pytest
from celery.beat import ScheduleEntry
from django.conf import settings

from config.celery import app


@pytest.mark.parametrize("job_name", settings.CELERY_BEAT_SCHEDULE)
def test_job_runs_although_beat_restarts_every_ten_minutes_without_its_state(job_name, time_machine):
    due_count = 0
    for restart_index in range(12):
        time_machine.move_to(datetime(2027, 1, 11, 9, 3, tzinfo=UTC) + timedelta(minutes=10 * restart_index))
        entry = ScheduleEntry(name=job_name, app=app, **settings.CELERY_BEAT_SCHEDULE[job_name])
        time_machine.shift(timedelta(minutes=9))
        due_count += entry.is_due().is_due

    assert due_count >= 2
