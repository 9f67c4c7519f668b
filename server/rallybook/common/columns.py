"""Expressions for a query of hundreds of rows. Each selects a column as text and parses that in native code."""

from datetime import datetime

import orjson
from django.db.models import Func, TextField


class _TextColumn(Func):
    template = "(%(expressions)s)::text"
    output_field = TextField()


class JsonColumn(_TextColumn):
    """Parses in half the time of JSONField."""

    def convert_value(self, value: str | None, expression: object, connection: object) -> object:
        return None if value is None else orjson.loads(value)


class TimestampColumn(_TextColumn):
    """Parses in a tenth of the time of Django's loader for `timestamptz`, which is written in Python."""

    def convert_value(self, value: str | None, expression: object, connection: object) -> datetime | None:
        return None if value is None else datetime.fromisoformat(value)
