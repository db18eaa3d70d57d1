import pytest

from tests.helpers import (
    Device,
    build_jpeg,
    build_record,
    count_rows,
    get_error,
    list_file_names,
    refresh_tokens,
    sign_in,
)


@pytest.fixture
def device(device):
    device.push_records(build_record()).raise_for_status()
    device.upload_file(build_jpeg()).raise_for_status()
    return device


def delete_account(device):
    assert device.send_request("DELETE", "/account").status_code == 204


@pytest.mark.parametrize(
    "table_name", ["accounts", "records", "pushes", "media_files", "refresh_token_chains"]
)
def test_deletion_removes_rows(device, database, table_name):
    delete_account(device)

    assert count_rows(database, table_name) == 0


def test_deletion_removes_files(device, settings):
    delete_account(device)

    assert list_file_names(settings.media_directory) == []


def test_deletion_invalidates_access_token(device):
    delete_account(device)

    assert get_error(device.pull_page()) == (401, "unauthorized")


def test_deletion_invalidates_refresh_token(client, device):
    delete_account(device)

    assert get_error(refresh_tokens(client, device.tokens)) == (401, "unauthorized")


def test_deletion_keeps_data_of_other_accounts(device, other_account_device):
    delete_account(other_account_device)

    assert device.pull_ids() == ["guitar"]
    assert device.download_file(build_jpeg()).status_code == 200


def test_sign_in_after_deletion_creates_empty_account(client, mailer, clock, device):
    delete_account(device)
    clock.advance(minutes=1)

    new_device = Device(client, sign_in(client, mailer))

    assert new_device.tokens["accountId"] != device.tokens["accountId"]
    assert new_device.pull_records() == []
