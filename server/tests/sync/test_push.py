import pytest

from tests.helpers import build_record, get_error


def test_pushed_record_is_pulled_unchanged(device):
    record = build_record(mediaKeys=["a" * 64, "b" * 64])

    response = device.push_records(record)

    assert response.json() == {"rejectedRecords": []}
    assert device.pull_records() == [record]


@pytest.mark.parametrize(
    "fields",
    [
        {"id": "2026-03"},
        {"id": "x" * 128},
        {"id": '\'; "{NULL}", \\ %s :id'},
        {"entity": "entity_from_a_newer_app"},
        {"updatedAt": 0},
        {"updatedAt": 2**53 - 1},
    ],
)
def test_unusual_envelope_is_preserved(device, fields):
    device.push_records(build_record(**fields))

    assert device.pull_records() == [build_record(**fields)]


@pytest.mark.parametrize(
    "data",
    [
        pytest.param({"notes": "a\x00b"}, id="null character"),
        pytest.param({"\udc00": "\ud83c", "notes": "\\\ud83c"}, id="lone surrogates"),
        pytest.param({"model": "Høfner ギター 🎸"}, id="non-ASCII text"),
        pytest.param({"notes": 'a "quote", \\u0000 and\na newline'}, id="escapes"),
        pytest.param({"scale": 25.5, "small": 1e-7, "large": 10**20}, id="numbers"),
        pytest.param({"effects": [{"name": None, "on": True}, []]}, id="nested values"),
    ],
)
def test_data_is_preserved(device, data):
    device.push_records(build_record(data=data))

    assert device.pull_records()[0]["data"] == data


def test_newer_version_replaces_every_field(device):
    newer = build_record(updatedAt=2, changeId="a", data={"year": 1952}, mediaKeys=["a" * 64])
    device.push_records(build_record(updatedAt=1, changeId="b"))

    device.push_records(newer)

    assert device.pull_records() == [newer]


def test_stale_version_is_ignored_without_rejection(device):
    device.push_records(build_record(updatedAt=2))

    response = device.push_records(build_record(updatedAt=1))

    assert response.json() == {"rejectedRecords": []}
    assert device.pull_records() == [build_record(updatedAt=2)]


@pytest.mark.parametrize("change_ids", [["B", "a"], ["a", "B"]])
def test_tie_is_broken_by_bytewise_change_id(device, change_ids):
    for change_id in change_ids:
        device.push_records(build_record(changeId=change_id))

    assert device.pull_records() == [build_record(changeId="a")]


@pytest.mark.parametrize(
    "versions",
    [[(1, "z"), (2, "a")], [(2, "a"), (1, "z")], [(2, "B"), (2, "a")], [(2, "a"), (2, "a")]],
)
def test_newest_of_duplicate_keys_in_one_push_wins(device, versions):
    records = [
        build_record(updatedAt=updated_at, changeId=change_id) for updated_at, change_id in versions
    ]

    device.push_records(*records)

    assert device.pull_records() == [build_record(updatedAt=2, changeId="a")]


def test_repeated_push_is_not_pulled_again(device):
    device.push_records(build_record())
    cursor = device.pull_cursor()

    device.push_records(build_record())

    assert device.pull_records(cursor) == []


def test_push_replaces_version_written_before_its_cursor(device):
    device.push_records(build_record(updatedAt=1))

    device.push_records(build_record(updatedAt=2), since=device.pull_cursor())

    assert device.pull_records() == [build_record(updatedAt=2)]


def test_push_ignores_only_the_record_written_after_its_cursor(device):
    cursor = device.pull_cursor()
    device.push_records(build_record(updatedAt=1))

    device.push_records(build_record(updatedAt=2), build_record(id="bass"), since=cursor)

    assert device.pull_records() == [build_record(updatedAt=1), build_record(id="bass")]


def test_push_rejects_unknown_cursor(device):
    response = device.push_records(build_record(), since="7.7.abc")

    assert get_error(response) == (410, "unknown_cursor")


def test_entities_can_share_an_id(device):
    device.push_records(build_record(entity="instrument"), build_record(entity="battery"))

    assert [record["entity"] for record in device.pull_records()] == ["instrument", "battery"]


def test_tombstone_is_stored_without_content(device):
    device.push_records(build_record(deleted=True, data={"year": 1952}, mediaKeys=["a" * 64]))

    assert device.pull_records() == [build_record(deleted=True, data={}, mediaKeys=[])]


@pytest.mark.parametrize(("updated_at", "expected_deleted"), [(1, True), (3, False)])
def test_only_a_newer_edit_replaces_tombstone(device, updated_at, expected_deleted):
    device.push_records(build_record(updatedAt=2, deleted=True, data={}))

    device.push_records(build_record(updatedAt=updated_at))

    assert device.pull_records()[0]["deleted"] is expected_deleted


def test_push_cannot_overwrite_record_of_another_account(device, other_account_device):
    device.push_records(build_record(updatedAt=1))

    other_account_device.push_records(build_record(updatedAt=2))

    assert device.pull_records() == [build_record(updatedAt=1)]
