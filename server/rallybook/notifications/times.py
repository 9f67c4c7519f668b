from datetime import datetime
from zoneinfo import ZoneInfo


def format_local_time(at: datetime, time_zone: str) -> str:
    """Return `at` as a notification shows it, such as "Tue 30 Mar 19:00"."""
    local_time = at.astimezone(ZoneInfo(time_zone))
    return f"{local_time:%a} {local_time.day} {local_time:%b %H:%M}"
