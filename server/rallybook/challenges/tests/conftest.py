import pytest

from rallybook.ladders.tests.factories import create_named_users


@pytest.fixture
def players(db):
    return dict(zip("ABCDE", create_named_users("ABCDE"), strict=True))
