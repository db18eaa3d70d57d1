import pytest

from tests.helpers import build_jpeg, build_record, compute_key, run_concurrently
from tonecase.jobs import delete_unreferenced_media

PHOTO = build_jpeg(100)
PHOTO_RECORD = build_record(updatedAt=1, mediaKeys=[compute_key(PHOTO)])
TOMBSTONE = build_record(updatedAt=2, deleted=True, data={})


@pytest.fixture(autouse=True)
def upload_photo(device):
    device.upload_file(PHOTO).raise_for_status()


@pytest.fixture
def run_cleanup(run_job, clock):
    """Runs the job on a later day, then resets the clock so that access tokens stay valid."""

    def run_cleanup(day):
        clock.advance(days=day)
        run_job(delete_unreferenced_media)
        clock.advance(days=-day)

    return run_cleanup


def get_media_byte_count(database):
    return database.execute("SELECT media_byte_count FROM accounts").fetchone()[0]


@pytest.mark.parametrize(("day", "expected_status"), [(29, 200), (30, 404)])
def test_unreferenced_file_is_deleted_after_30_days(device, run_cleanup, day, expected_status):
    run_cleanup(day=0)
    run_cleanup(day=day)

    assert device.download_file(PHOTO).status_code == expected_status


def test_referenced_file_is_kept(device, run_cleanup):
    device.push_records(PHOTO_RECORD)

    run_cleanup(day=0)
    run_cleanup(day=365)

    assert device.download_file(PHOTO).status_code == 200


@pytest.mark.parametrize(("day", "expected_status"), [(129, 200), (130, 404)])
def test_retention_starts_when_reference_is_removed(device, run_cleanup, day, expected_status):
    device.push_records(PHOTO_RECORD)
    run_cleanup(day=0)
    device.push_records(TOMBSTONE)

    run_cleanup(day=100)
    run_cleanup(day=day)

    assert device.download_file(PHOTO).status_code == expected_status


def test_reference_between_cleanups_restarts_retention(device, run_cleanup):
    run_cleanup(day=0)
    device.push_records(PHOTO_RECORD)
    device.push_records(TOMBSTONE)

    run_cleanup(day=30)

    assert device.download_file(PHOTO).status_code == 200


def test_repeated_upload_restarts_retention(device, run_cleanup):
    run_cleanup(day=0)
    device.upload_file(PHOTO)

    run_cleanup(day=30)

    assert device.download_file(PHOTO).status_code == 200


def test_reference_from_another_account_is_ignored(device, other_account_device, run_cleanup):
    other_account_device.push_records(PHOTO_RECORD)

    run_cleanup(day=0)
    run_cleanup(day=30)

    assert device.download_file(PHOTO).status_code == 404


def test_concurrent_cleanups_release_quota_once(run_job, clock, database):
    run_job(delete_unreferenced_media)
    clock.advance(days=30)

    run_concurrently(lambda _index: run_job(delete_unreferenced_media), 2)

    assert get_media_byte_count(database) == 0


def test_file_without_row_is_counted_against_quota(run_cleanup, database):
    database.execute("DELETE FROM media_files")
    database.execute("UPDATE accounts SET media_byte_count = 0")

    run_cleanup(day=0)

    assert get_media_byte_count(database) == 100
