from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Barrier

from django.core.mail.backends.locmem import EmailBackend
from rest_framework.test import APIClient

from rallybook.accounts import sign_in
from rallybook.common.tests.concurrency import run_concurrently


def post_code_request(index):
    return APIClient().post("/auth/request", {"email": f"player{index}@example.com"})


def test_code_request_takes_no_connection_while_others_wait_for_smtp(
    transactional_db, monkeypatch, django_assert_num_queries
):
    mail_count = sign_in.MAX_CONCURRENT_MAIL_COUNT
    start_barrier, end_barrier = (Barrier(mail_count + 1, timeout=30) for _ in range(2))
    monkeypatch.setattr(EmailBackend, "send_messages", lambda *arguments: (start_barrier.wait(), end_barrier.wait()))
    monkeypatch.setattr(sign_in, "MAIL_QUEUE_TIMEOUT_SECONDS", 0)

    with ThreadPoolExecutor() as executor:
        blocked = executor.submit(run_concurrently, [partial(post_code_request, index) for index in range(mail_count)])
        start_barrier.wait()
        with django_assert_num_queries(0):
            refused_response = post_code_request(mail_count)
        end_barrier.wait()

    assert refused_response.json()["code"] == "mail_unavailable"
    assert [response.status_code for response in blocked.result()] == [204] * mail_count
