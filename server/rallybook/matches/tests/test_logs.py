import pytest

from rallybook.matches.logs import contains_batch, merge_batch, restore_sender_log
from rallybook.workflows.tests.helpers import build_events

PHONE = build_events("AABB")
WATCH = build_events("BBAA", device="watch")


@pytest.mark.parametrize(
    ("stored", "batch", "expected"),
    [
        pytest.param([], PHONE, PHONE, id="first batch"),
        pytest.param(PHONE, [], PHONE, id="empty batch"),
        pytest.param(PHONE, PHONE, PHONE, id="repeat"),
        pytest.param(PHONE, PHONE[:2], PHONE, id="late batch"),
        pytest.param(PHONE[:2], PHONE[1:], PHONE, id="overlap"),
        pytest.param(PHONE[:2], PHONE[2:], PHONE, id="no overlap, same device"),
        pytest.param(PHONE[:2], PHONE[1:2] + WATCH[2:], PHONE[:2] + WATCH[2:], id="handover"),
        pytest.param(PHONE[:2], WATCH[2:], None, id="no overlap, other device"),
        pytest.param(PHONE[:2], PHONE[3:], None, id="gap"),
        pytest.param([], PHONE[1:], None, id="gap at the start"),
        pytest.param(PHONE[:2], WATCH[1:], None, id="disagreement not from seq 1"),
        pytest.param(PHONE[:3], WATCH, WATCH, id="higher seq wins"),
        pytest.param(WATCH, PHONE[:3], None, id="lower seq loses"),
        pytest.param(WATCH, PHONE, PHONE, id="phone wins at equal seq"),
        pytest.param(PHONE, WATCH, None, id="watch loses at equal seq"),
        pytest.param(PHONE, build_events("ABAB"), None, id="stored log stays between two phones"),
    ],
)
def test_merge_batch(stored, batch, expected):
    assert merge_batch(stored, batch) == expected


@pytest.mark.parametrize(
    ("stored", "batch", "expected"),
    [
        pytest.param(PHONE, WATCH[:1], WATCH[:1], id="from seq 1"),
        pytest.param(PHONE, PHONE[1:3], PHONE[:3], id="shorter than the stored log"),
        pytest.param(PHONE, [], PHONE, id="empty batch"),
        pytest.param(PHONE, WATCH[2:], None, id="start unknown"),
    ],
)
def test_restore_sender_log(stored, batch, expected):
    assert restore_sender_log(stored, batch) == expected


@pytest.mark.parametrize(("batch", "expected"), [(PHONE[1:3], True), (PHONE[2:], False), (WATCH[:1], False)])
def test_contains_batch(batch, expected):
    assert contains_batch(PHONE[:3], batch) is expected
