from tests.helpers import build_jpeg, build_record, compute_key

PHOTO = build_jpeg()
PHOTO_KEY = compute_key(PHOTO)


def list_missing_keys(device):
    return device.send_request("GET", "/media/missing").json()["mediaKeys"]


def test_only_the_listed_key_without_a_file_is_missing(device):
    device.push_records(build_record(mediaKeys=[PHOTO_KEY, "a" * 64]))
    device.upload_file(PHOTO)

    assert list_missing_keys(device) == ["a" * 64]


def test_file_lost_from_disk_is_missing(device, settings):
    device.push_records(build_record(mediaKeys=[PHOTO_KEY]))
    device.upload_file(PHOTO)
    [path] = settings.media_directory.rglob(PHOTO_KEY)

    path.unlink()

    assert list_missing_keys(device) == [PHOTO_KEY]


def test_key_of_another_account_is_not_listed(device, other_account_device):
    device.push_records(build_record(mediaKeys=[PHOTO_KEY]))

    assert list_missing_keys(other_account_device) == []
