import errno

import pytest

from tests.helpers import (
    MEBIBYTE,
    build_jpeg,
    compute_key,
    count_rows,
    get_error,
    list_file_names,
    run_concurrently,
)

PHOTO = build_jpeg(100)
PHOTO_PATH = f"/media/{compute_key(PHOTO)}"


@pytest.mark.parametrize("byte_count", [100, 10 * MEBIBYTE])
def test_uploaded_file_is_downloaded_unchanged(device, byte_count):
    photo = build_jpeg(byte_count)

    assert device.upload_file(photo).status_code == 204
    assert device.download_file(photo).content == photo


def test_head_describes_existing_file(device):
    device.upload_file(PHOTO)

    response = device.send_request("HEAD", PHOTO_PATH)

    assert response.status_code == 200
    assert response.headers["Content-Type"] == "image/jpeg"
    assert response.headers["Content-Length"] == "100"


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_missing_file_is_not_found(device, method):
    assert device.send_request(method, PHOTO_PATH).status_code == 404


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_file_of_another_account_is_not_found(device, other_account_device, method):
    device.upload_file(PHOTO)

    assert other_account_device.send_request(method, PHOTO_PATH).status_code == 404


@pytest.mark.parametrize("method", ["PUT", "GET", "HEAD"])
@pytest.mark.parametrize("key", ["a" * 63, "a" * 65, "A" * 64, "a" * 64 + "%0A", "%2E%2E"])
def test_malformed_key_is_rejected(device, method, key):
    assert device.send_request(method, f"/media/{key}", files={"file": PHOTO}).status_code == 422


def test_upload_rejects_key_that_is_not_the_hash(device, settings):
    response = device.upload_file(PHOTO, key="a" * 64)

    assert get_error(response) == (422, "invalid_request")
    assert list_file_names(settings.media_directory) == []


@pytest.mark.parametrize("content", [b"", b"\xff\xd8", b"\x89PNG\r\n\x1a\n"])
def test_upload_rejects_file_that_is_not_jpeg(device, content):
    assert get_error(device.upload_file(content)) == (415, "unsupported_media_type")


def test_upload_rejects_file_above_10_mebibytes(device):
    response = device.upload_file(build_jpeg(10 * MEBIBYTE + 1))

    assert get_error(response) == (413, "payload_too_large")


def test_upload_requires_file_field(device):
    response = device.send_request("PUT", PHOTO_PATH, files={"photo": PHOTO})

    assert get_error(response) == (422, "invalid_request")


def test_upload_above_quota_stores_nothing(device, settings):
    settings.max_account_media_bytes = 200
    device.upload_file(PHOTO)

    response = device.upload_file(build_jpeg(101))

    assert get_error(response) == (413, "quota_exceeded")
    assert list_file_names(settings.media_directory) == [compute_key(PHOTO)]


def test_repeated_upload_counts_once_against_quota(device, settings):
    settings.max_account_media_bytes = 150

    statuses = [device.upload_file(photo).status_code for photo in (PHOTO, PHOTO, build_jpeg(50))]

    assert statuses == [204, 204, 204]


def test_concurrent_uploads_cannot_exceed_quota(device, settings):
    settings.max_account_media_bytes = 250

    responses = run_concurrently(lambda index: device.upload_file(build_jpeg(100 + index)), 5)

    assert sorted(response.status_code for response in responses) == [204, 204, 413, 413, 413]


def test_upload_replaces_file_missing_from_disk(device, settings):
    device.upload_file(PHOTO)
    [path] = settings.media_directory.rglob(compute_key(PHOTO))
    path.unlink()

    device.upload_file(PHOTO)

    assert device.download_file(PHOTO).content == PHOTO


def test_full_disk_leaves_no_file_or_row(device, settings, database, monkeypatch):
    def raise_disk_full(_descriptor):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr("os.fsync", raise_disk_full)

    with pytest.raises(OSError, match="No space left"):
        device.upload_file(PHOTO)

    assert list_file_names(settings.media_directory) == []
    assert count_rows(database, "media_files") == 0
