"""Makes creation safe to retry after a lost reply: the client chooses the id, and sends it with every attempt."""

from typing import TypeVar
from uuid import UUID

from django.db.models import QuerySet

from rallybook.common.errors import InvalidInputError
from rallybook.common.locks import acquire_advisory_lock
from rallybook.common.models import UUIDModel

Row = TypeVar("Row", bound=UUIDModel)


def find_created_row(own_rows: QuerySet[Row], row_id: UUID | None) -> Row | None:
    """Return the row of `own_rows` that an earlier attempt created. Raises if any other row has `row_id`.

    Call it in the transaction that creates the row: it waits for any running attempt with the same `row_id`.
    """
    if row_id is None:
        return None
    acquire_advisory_lock(f"creation.{row_id}")
    row = own_rows.filter(id=row_id).first()
    if row is None and QuerySet(own_rows.model).filter(id=row_id).exists():
        raise InvalidInputError(fields={"id": ["Must be a new UUID."]})
    return row
