import pytest

from tests.helpers import Device, get_error, refresh_tokens, sign_in


@pytest.fixture
def tokens(client, mailer):
    return sign_in(client, mailer)


def sign_out(client, tokens):
    return client.post("/auth/sign-out", json={"refreshToken": tokens["refreshToken"]})


def test_refresh_replaces_expired_access_token(client, clock, tokens):
    clock.advance(hours=1)

    new_tokens = refresh_tokens(client, tokens).json()

    assert Device(client, new_tokens).pull_page().status_code == 200


def test_refresh_rotates_refresh_token(client, tokens):
    assert refresh_tokens(client, tokens).json()["refreshToken"] != tokens["refreshToken"]


def test_refresh_can_be_retried_after_lost_response(client, tokens):
    refresh_tokens(client, tokens)

    retried_tokens = refresh_tokens(client, tokens).json()

    assert refresh_tokens(client, retried_tokens).status_code == 200


def test_token_is_rejected_once_its_successor_is_used(client, tokens):
    second_tokens = refresh_tokens(client, tokens).json()
    refresh_tokens(client, second_tokens)

    assert get_error(refresh_tokens(client, tokens)) == (401, "unauthorized")


def test_reuse_of_superseded_token_revokes_chain(client, tokens):
    second_tokens = refresh_tokens(client, tokens).json()
    third_tokens = refresh_tokens(client, second_tokens).json()

    refresh_tokens(client, tokens)

    assert get_error(refresh_tokens(client, third_tokens)) == (401, "unauthorized")


def test_only_one_successor_of_a_token_can_be_used(client, tokens):
    first_successor = refresh_tokens(client, tokens).json()
    second_successor = refresh_tokens(client, tokens).json()

    refresh_tokens(client, first_successor).raise_for_status()

    assert get_error(refresh_tokens(client, second_successor)) == (401, "unauthorized")


@pytest.mark.parametrize(("age_days", "expected_status"), [(89, 200), (90, 401)])
def test_refresh_token_expires_after_90_days(client, clock, tokens, age_days, expected_status):
    clock.advance(days=age_days)

    assert refresh_tokens(client, tokens).status_code == expected_status


def test_rotation_restarts_lifetime(client, clock, tokens):
    clock.advance(days=89)
    new_tokens = refresh_tokens(client, tokens).json()
    clock.advance(days=89)

    assert refresh_tokens(client, new_tokens).status_code == 200


def test_access_token_is_not_a_refresh_token(client, tokens):
    response = refresh_tokens(client, {"refreshToken": tokens["accessToken"]})

    assert get_error(response) == (401, "unauthorized")


def test_sign_out_revokes_chain(client, tokens):
    new_tokens = refresh_tokens(client, tokens).json()

    assert sign_out(client, tokens).status_code == 204
    assert get_error(refresh_tokens(client, new_tokens)) == (401, "unauthorized")


def test_sign_out_keeps_other_devices_signed_in(client, mailer, clock, tokens):
    clock.advance(minutes=1)
    tablet_tokens = sign_in(client, mailer)

    sign_out(client, tokens)

    assert refresh_tokens(client, tablet_tokens).status_code == 200


def test_sign_out_succeeds_with_invalid_token(client):
    assert sign_out(client, {"refreshToken": "not.a.jwt"}).status_code == 204
