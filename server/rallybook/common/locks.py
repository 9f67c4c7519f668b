from django.db import connection


def acquire_advisory_lock(key: str) -> None:
    """Wait for the PostgreSQL advisory lock named `key`, and hold it until the transaction ends."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [key])


def acquire_deletion_lock() -> None:
    """Run account and club deletions one at a time, because their cascades lock rows in no fixed order."""
    acquire_advisory_lock("deletion")
