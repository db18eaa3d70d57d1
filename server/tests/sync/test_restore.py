"""Behaviour after the database is restored from a backup."""

from tests.helpers import build_record, build_records, get_error, refresh_tokens
from tonecase.database import Base


def back_up_database(database):
    for table in Base.metadata.sorted_tables:
        database.execute(f"CREATE TEMPORARY TABLE backup_{table} AS TABLE {table}")


def restore_database(database):
    for table in Base.metadata.sorted_tables:
        database.execute(f"DELETE FROM {table}")
        database.execute(f"INSERT INTO {table} TABLE backup_{table}")


def test_cursor_from_before_backup_stays_valid(device, database):
    device.push_records(build_record())
    cursor = device.pull_cursor()
    back_up_database(database)
    device.push_records(build_record(id="lost"))

    restore_database(database)
    device.push_records(build_record(id="new"))

    assert device.pull_ids(cursor) == ["new"]


def test_cursor_from_after_backup_is_unknown(device, database):
    back_up_database(database)
    device.push_records(build_record(id="lost"))
    cursor = device.pull_cursor()

    restore_database(database)

    assert get_error(device.pull_page(cursor)) == (410, "unknown_cursor")


def test_cursor_stays_unknown_when_its_sequence_is_reused(device, database):
    back_up_database(database)
    device.push_records(build_record(id="lost"))
    cursor = device.pull_cursor()

    restore_database(database)
    device.push_records(build_record(id="new"))

    assert get_error(device.pull_page(cursor)) == (410, "unknown_cursor")


def test_cursor_is_unknown_when_restore_reverts_a_record_that_its_page_omitted(device, database):
    device.push_records(build_record(id="edited", updatedAt=1))
    device.push_records(*build_records(500))
    back_up_database(database)
    device.push_records(build_record(id="edited", updatedAt=2))
    first_page_cursor = device.pull_cursor()

    restore_database(database)

    assert get_error(device.pull_page(first_page_cursor)) == (410, "unknown_cursor")


def test_device_that_refreshed_after_backup_stays_signed_in(client, device, database):
    back_up_database(database)
    second_tokens = refresh_tokens(client, device.tokens).json()
    third_tokens = refresh_tokens(client, second_tokens).json()

    restore_database(database)

    assert refresh_tokens(client, third_tokens).status_code == 200
