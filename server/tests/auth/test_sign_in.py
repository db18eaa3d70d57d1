import pytest

from tests.helpers import (
    count_rows,
    create_wrong_code,
    get_error,
    obtain_code,
    request_code,
    run_concurrently,
    sign_in,
    verify_code,
)


def test_verify_returns_account_id_and_tokens(client, mailer):
    response = verify_code(client, obtain_code(client, mailer))

    assert response.status_code == 200
    assert list(response.json()) == ["accountId", "accessToken", "refreshToken"]


@pytest.mark.parametrize("email", ["owner@example.com", "unknown@example.com"])
def test_request_code_does_not_reveal_whether_account_exists(client, device, clock, email):
    clock.advance(minutes=1)

    response = request_code(client, email)

    assert (response.status_code, response.content) == (202, b"")


def test_request_code_creates_no_account(client, database):
    request_code(client)

    assert count_rows(database, "accounts") == 0


@pytest.mark.parametrize(
    "email",
    [
        "",
        "owner",
        "owner@example.com, other@example.com",
        "owner@example.com\r\nBcc: other@example.com",
        "owner\x00@example.com",
        "=?utf-8?q?other?=@example.com",
        "x" * 250 + "@example.com",
    ],
)
def test_request_code_rejects_invalid_address(client, mailer, email):
    assert get_error(request_code(client, email)) == (422, "invalid_request")
    assert mailer.messages == []


@pytest.mark.parametrize(
    "email", ["owner+gear@example.com", "o'neil@example.com", "jø@example.com"]
)
def test_email_is_addressed_to_requester(client, mailer, email):
    request_code(client, email)

    assert mailer.messages[0]["To"] == email


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_email_body_states_code_and_lifetime(client, mailer, subtype):
    code = obtain_code(client, mailer)

    body = mailer.messages[0].get_body((subtype,)).get_content()

    assert code in body
    assert "expires in 10 minutes" in body


def test_address_case_and_padding_select_same_account(client, mailer, clock, device):
    clock.advance(minutes=1)

    tokens = sign_in(client, mailer, " Owner@Example.COM ")

    assert tokens["accountId"] == device.tokens["accountId"]


def test_code_keeps_leading_zeros(client, mailer, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _limit: 42)

    assert obtain_code(client, mailer) == "000042"


def test_code_is_not_stored_in_plain_text(client, mailer, database):
    code = obtain_code(client, mailer)

    assert code not in database.execute("SELECT * FROM sign_in_codes").fetchone()


def test_verify_rejects_wrong_code(client, mailer):
    code = obtain_code(client, mailer)

    assert get_error(verify_code(client, create_wrong_code(code))) == (400, "invalid_code")


def test_verify_rejects_code_of_another_address(client, mailer):
    code = obtain_code(client, mailer)

    assert get_error(verify_code(client, code, "other@example.com")) == (400, "invalid_code")


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_code_expires_after_10_minutes(client, mailer, clock, age_seconds, expected_status):
    code = obtain_code(client, mailer)
    clock.advance(seconds=age_seconds)

    assert verify_code(client, code).status_code == expected_status


def test_new_code_invalidates_previous_code(client, mailer, clock, monkeypatch):
    random_numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _limit: next(random_numbers))
    previous_code = obtain_code(client, mailer)
    clock.advance(minutes=1)

    obtain_code(client, mailer)

    assert get_error(verify_code(client, previous_code)) == (400, "invalid_code")


def test_code_works_once_even_when_submitted_concurrently(client, mailer):
    code = obtain_code(client, mailer)

    statuses = run_concurrently(lambda _index: verify_code(client, code).status_code, 4)

    assert sorted(statuses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_5_attempts(client, mailer, failure_count, expected_status):
    code = obtain_code(client, mailer)
    for _ in range(failure_count):
        verify_code(client, create_wrong_code(code))

    assert verify_code(client, code).status_code == expected_status


def test_concurrent_guesses_get_only_5_attempts(client, mailer, database):
    wrong_code = create_wrong_code(obtain_code(client, mailer))

    run_concurrently(lambda _index: verify_code(client, wrong_code), 30)

    assert database.execute("SELECT attempt_count FROM sign_in_codes").fetchall() == [(5,)]
