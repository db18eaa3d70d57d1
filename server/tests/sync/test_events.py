import pytest

from tests.helpers import build_jpeg, build_record

CHANGED_EVENT = {"type": "changed"}
UNAUTHORIZED_CLOSE = {"type": "websocket.close", "code": 1008, "reason": "unauthorized"}


@pytest.fixture
def change_event(client, device):
    """The event that a change to the account of `device` sets."""
    listener = client.app.state.context.change_listener
    with listener.subscribe_to_account(device.tokens["accountId"]) as event:
        yield event


def push_and_await_event(device):
    """Notifications arrive in order, so on return every earlier one has been delivered too."""
    with device.subscribe_to_events() as websocket:
        device.push_records(build_record())
        websocket.receive_json()


def test_subscription_starts_with_event(client, device):
    with client.websocket_connect("/sync/events") as websocket:
        websocket.send_json({"accessToken": device.tokens["accessToken"]})

        assert websocket.receive_json() == CHANGED_EVENT


def test_push_notifies_every_subscriber(device):
    with device.subscribe_to_events() as first, device.subscribe_to_events() as second:
        device.push_records(build_record())

        assert [first.receive_json(), second.receive_json()] == [CHANGED_EVENT, CHANGED_EVENT]


def test_upload_notifies_subscriber(device):
    with device.subscribe_to_events() as websocket:
        device.upload_file(build_jpeg())

        assert websocket.receive_json() == CHANGED_EVENT


def test_account_deletion_notifies_subscriber(device):
    with device.subscribe_to_events() as websocket:
        device.send_request("DELETE", "/account")

        assert websocket.receive_json() == CHANGED_EVENT


def test_push_of_another_account_sends_no_event(other_account_device, change_event):
    push_and_await_event(other_account_device)

    assert not change_event.is_set()


@pytest.mark.parametrize(("records", "expected"), [([], False), ([build_record()], True)])
def test_only_a_push_that_writes_sends_an_event(
    device, other_account_device, change_event, records, expected
):
    device.push_records(*records).raise_for_status()
    push_and_await_event(other_account_device)

    assert change_event.is_set() is expected


def test_events_resume_after_database_connections_are_lost(device, database):
    with device.subscribe_to_events() as websocket:
        database.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND usename = user AND pid <> pg_backend_pid()"
        )
        reconnect_event = websocket.receive_json()
        device.push_records(build_record()).raise_for_status()

        assert [reconnect_event, websocket.receive_json()] == [CHANGED_EVENT, CHANGED_EVENT]


def test_connection_closes_when_token_expires(device, clock):
    clock.advance(minutes=14, seconds=59)

    with device.subscribe_to_events() as websocket:
        assert websocket.receive() == UNAUTHORIZED_CLOSE


@pytest.mark.parametrize("message", ["", "{", "{}", '{"accessToken": "not.a.jwt"}'])
def test_connection_closes_on_invalid_first_message(client, message):
    with client.websocket_connect("/sync/events") as websocket:
        websocket.send_text(message)

        assert websocket.receive() == UNAUTHORIZED_CLOSE


def test_connection_closes_on_binary_first_message(client):
    with client.websocket_connect("/sync/events") as websocket:
        websocket.send_bytes(b"\xff")

        assert websocket.receive() == UNAUTHORIZED_CLOSE


def test_connection_closes_without_first_message(client, monkeypatch):
    monkeypatch.setattr("tonecase.sync.websocket.SUBSCRIBE_TIMEOUT_SECONDS", 0.01)

    with client.websocket_connect("/sync/events") as websocket:
        assert websocket.receive() == UNAUTHORIZED_CLOSE
