import pytest
from rest_framework.test import APIClient

from dev import push
from rallybook.accounts.models import DeviceKind
from rallybook.accounts.sessions import start_session
from rallybook.accounts.tests.factories import UserFactory


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def opponent(db):
    return UserFactory()


@pytest.fixture
def create_client(db):
    """Return a function that makes an API client with a real session of the given user."""

    def create(user, device_kind=DeviceKind.PHONE):
        token = start_session(user=user, device_kind=device_kind)
        return APIClient(headers={"Authorization": f"Bearer {token}"})

    return create


@pytest.fixture
def api_client(create_client, user):
    """An API client signed in as the `user` fixture."""
    return create_client(user)


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def push_messages():
    """The messages that the push gateway received during the test."""
    push.sent_messages.clear()
    return push.sent_messages
