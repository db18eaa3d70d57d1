from collections import Counter

import pytest
from fastapi.testclient import TestClient

from tests.helpers import (
    create_wrong_code,
    get_error,
    obtain_code,
    request_code,
    run_concurrently,
    verify_code,
)
from tonecase.app import create_app


def fail_verification_10_times(client, mailer, clock):
    for _ in range(2):
        wrong_code = create_wrong_code(obtain_code(client, mailer))
        for _ in range(5):
            verify_code(client, wrong_code)
        clock.advance(minutes=1)


def test_second_send_within_a_minute_is_limited(client, clock):
    request_code(client)
    clock.advance(seconds=20)

    response = request_code(client)

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "40"


def test_limited_send_does_not_extend_limit(client, clock):
    request_code(client)
    clock.advance(seconds=59)
    request_code(client)
    clock.advance(seconds=1)

    assert request_code(client).status_code == 202


def test_limited_send_keeps_previous_code_valid(client, mailer):
    code = obtain_code(client, mailer)

    request_code(client)

    assert verify_code(client, code).status_code == 200


def test_sixth_send_within_an_hour_reports_longest_delay(client, clock):
    for _ in range(5):
        clock.advance(minutes=1)
        request_code(client).raise_for_status()

    assert request_code(client).headers["Retry-After"] == "3360"


def test_concurrent_requests_send_one_email(client, mailer):
    run_concurrently(lambda _index: request_code(client), 10)

    assert len(mailer.messages) == 1


def test_client_gets_60_sends_per_hour(client):
    responses = run_concurrently(lambda index: request_code(client, f"{index}@example.com"), 62)

    assert Counter(response.status_code for response in responses) == {202: 60, 429: 2}


@pytest.mark.parametrize(
    ("first_ip", "second_ip", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 202),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 202),
    ],
)
def test_client_limit_applies_per_network(settings, mailer, first_ip, second_ip, expected_status):
    with TestClient(create_app(settings, mailer), client=(first_ip, 50000)) as client:
        for index in range(60):
            request_code(client, f"{index}@example.com")

    with TestClient(create_app(settings, mailer), client=(second_ip, 50000)) as client:
        assert request_code(client).status_code == expected_status


def test_10_failures_block_even_a_correct_code(client, mailer, clock):
    fail_verification_10_times(client, mailer, clock)

    assert get_error(verify_code(client, obtain_code(client, mailer))) == (429, "rate_limited")


def test_failure_limit_expires_after_a_day(client, mailer, clock):
    fail_verification_10_times(client, mailer, clock)
    clock.advance(days=1)

    assert verify_code(client, obtain_code(client, mailer)).status_code == 200


def test_concurrent_guesses_get_only_10_failures(client, mailer):
    wrong_code = create_wrong_code(obtain_code(client, mailer))

    statuses = run_concurrently(lambda _index: verify_code(client, wrong_code).status_code, 30)

    assert Counter(statuses) == {400: 10, 429: 20}
