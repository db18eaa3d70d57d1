import pytest

from tests.helpers import Device, build_record, count_rows, get_error, sign_in
from tonecase.jobs import delete_expired_rows


@pytest.fixture
def run_cleanup_after(client, mailer, clock, run_job):
    """Advances the clock, runs the job, and returns a device whose access token is still valid."""

    def run_cleanup(**duration):
        clock.advance(**duration)
        run_job(delete_expired_rows)
        return Device(client, sign_in(client, mailer))

    return run_cleanup


def push_separately(device, *record_ids):
    for record_id in record_ids:
        device.push_records(build_record(id=record_id)).raise_for_status()


def test_cleanup_keeps_one_push_per_idle_account(
    device, other_account_device, run_cleanup_after, database
):
    push_separately(device, "first", "second", "third")
    push_separately(other_account_device, "first", "second")

    run_cleanup_after(days=90)

    assert count_rows(database, "pushes") == 2


def test_cursor_of_idle_account_stays_valid(device, run_cleanup_after):
    push_separately(device, "first", "second")
    cursor = device.pull_cursor()

    device = run_cleanup_after(days=1000)

    assert device.pull_ids(cursor) == []


def test_cursor_stays_valid_for_89_days_after_the_next_push(device, run_cleanup_after):
    push_separately(device, "first")
    cursor = device.pull_cursor()
    device = run_cleanup_after(days=1000)
    push_separately(device, "second", "third")

    device = run_cleanup_after(days=89)

    assert device.pull_ids(cursor) == ["second", "third"]


def test_cursor_is_unknown_90_days_after_the_next_push(device, run_cleanup_after):
    push_separately(device, "first")
    cursor = device.pull_cursor()
    push_separately(device, "second")

    device = run_cleanup_after(days=90)

    assert get_error(device.pull_page(cursor)) == (410, "unknown_cursor")


def test_cleanup_keeps_records_and_tombstones(device, run_cleanup_after):
    device.push_records(build_record(id="deleted", deleted=True, data={}))
    push_separately(device, "first", "second")

    device = run_cleanup_after(days=90)

    assert device.pull_ids() == ["deleted", "first", "second"]
