"""How a batch of events combines with the stored log. Two logs are never interleaved.

A log holds consecutive `seq` values from 1, and a batch holds consecutive values from anywhere.
"""

from rallybook.accounts.models import DeviceKind
from rallybook.matches import scoring

MAX_EVENT_COUNT = 5000


class LoggedEvent(scoring.ScoreEvent):
    seq: int
    device: str
    at: str


Log = list[LoggedEvent]


def merge_batch(stored: Log, batch: Log) -> Log | None:
    """Return the log after an unsubmitted `batch`, or None if the batch is refused."""
    if _agrees_with_log(stored, batch):
        return stored + [event for event in batch if event["seq"] > len(stored)]
    if batch[0]["seq"] == 1 and _get_rank(batch) > _get_rank(stored):
        return batch
    return None


def restore_sender_log(stored: Log, batch: Log) -> Log | None:
    """Return the whole log of the device that sent `batch`, or None if `stored` lacks its start."""
    if not batch:
        return stored
    offset = batch[0]["seq"] - 1
    return stored[:offset] + batch if offset == 0 or _agrees_with_log(stored, batch) else None


def contains_batch(stored: Log, batch: Log) -> bool:
    return not batch or stored[batch[0]["seq"] - 1 : batch[-1]["seq"]] == batch


def _agrees_with_log(stored: Log, batch: Log) -> bool:
    if not batch:
        return True
    offset = batch[0]["seq"] - 1
    if stored and offset == len(stored):
        # No overlap to compare: only the device that wrote the last event is known to hold this log.
        return batch[0]["device"] == stored[-1]["device"]
    return offset <= len(stored) and all(old == new for old, new in zip(stored[offset:], batch, strict=False))


def _get_rank(log: Log) -> tuple[int, bool]:
    """The highest `seq` wins; at equal `seq` the phone wins over the watch."""
    return log[-1]["seq"], log[-1]["device"] == DeviceKind.PHONE
