"""PostgreSQL sees a killed API process as it sees its own restart: the connection ends inside a transaction."""

import pytest
from django.db import connection

from rallybook.accounts.tests.factories import UserFactory
from rallybook.workflows.tests.helpers import submit_match

pytestmark = pytest.mark.usefixtures("transactional_db")


def terminate_connection_after(statement_prefix):
    def execute_statement(execute, sql, params, many, context):
        result = execute(sql, params, many, context)
        if sql.startswith(statement_prefix):
            execute("SELECT pg_terminate_backend(pg_backend_pid())", None, False, context)
        return result

    return connection.execute_wrapper(execute_statement)


@pytest.mark.parametrize(
    "statement_prefix",
    ['UPDATE "matches_match"', 'INSERT INTO "ratings_ratingchange"', 'INSERT INTO "notifications_notification"'],
)
def test_interrupted_confirm_changes_nothing_and_its_retry_applies_once(statement_prefix, user, api_client):
    match = submit_match(UserFactory(), user)
    url = f"/matches/{match.id}/confirm"

    with terminate_connection_after(statement_prefix):
        assert api_client.post(url, {"revision": 1}).status_code == 503

    assert api_client.get(f"/matches/{match.id}").json()["status"] == "awaitingConfirm"
    assert not user.ratings.exists()

    assert [api_client.post(url, {"revision": 1}).status_code for _ in range(2)] == [200, 200]
    assert (user.ratings.get().rating, user.records.get().loss_count) == (1180, 1)
