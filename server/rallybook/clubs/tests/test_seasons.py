from datetime import date

import pytest

from rallybook.clubs.models import Club
from rallybook.clubs.selectors import get_season_start


@pytest.mark.parametrize(
    ("season_start", "today", "expected"),
    [
        (None, date(2027, 6, 1), date(2027, 1, 1)),
        (date(2026, 9, 1), date(2027, 8, 31), date(2026, 9, 1)),
        (date(2026, 9, 1), date(2027, 9, 1), date(2027, 9, 1)),
        (date(2027, 4, 1), date(2027, 1, 11), date(2026, 4, 1)),
        (date(2024, 2, 29), date(2027, 6, 1), date(2027, 3, 1)),
    ],
)
def test_season_starts_on_the_latest_anniversary(season_start, today, expected):
    assert get_season_start(Club(season_start=season_start), today) == expected
