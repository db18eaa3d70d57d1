from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.helpers import build_record, build_records, get_error
from tonecase.sync.schemas import PullResponse


def test_response_matches_declared_schema(device):
    device.push_records(build_record())

    page = device.pull_page().json()

    assert PullResponse.model_validate(page).model_dump() == page


def test_server_time_is_epoch_milliseconds(device, clock):
    clock.advance(milliseconds=250)

    assert device.pull_page().json()["serverTime"] == 1_772_323_200_250


def test_cursor_of_empty_account_returns_later_records(device):
    cursor = device.pull_cursor()

    device.push_records(build_record())

    assert device.pull_ids(cursor) == ["guitar"]


def test_pull_returns_only_records_written_after_cursor(device):
    device.push_records(build_record(id="unchanged"), build_record(id="edited"))
    cursor = device.pull_cursor()

    device.push_records(build_record(id="edited", updatedAt=2000))

    assert device.pull_ids(cursor) == ["edited"]


def test_late_push_with_old_timestamp_is_pulled(device):
    device.push_records(build_record())
    cursor = device.pull_cursor()

    device.push_records(build_record(id="offline", updatedAt=0))

    assert device.pull_ids(cursor) == ["offline"]


def test_empty_page_keeps_cursor(device):
    device.push_records(build_record())
    cursor = device.pull_cursor()

    assert device.pull_page(cursor).json()["cursor"] == cursor


def test_page_has_at_most_500_records(device):
    device.push_records(*build_records(500))
    device.push_records(build_record(id="last"))

    page = device.pull_page().json()

    assert (len(page["records"]), page["hasMore"]) == (500, True)
    assert device.pull_ids(page["cursor"]) == ["last"]


def test_page_has_about_2_mebibytes(device):
    for record in build_records(9, data={"notes": "x" * 250_000}):
        device.push_records(record)

    page = device.pull_page().json()

    assert (len(page["records"]), page["hasMore"]) == (8, True)
    assert device.pull_ids(page["cursor"]) == ["record-8"]


def test_full_last_page_has_no_more(device):
    device.push_records(*build_records(500))

    assert device.pull_page().json()["hasMore"] is False


def test_push_that_ends_with_stale_record_leaves_no_more(device):
    device.push_records(build_record(id="stale"))
    device.push_records(build_record(id="new"), build_record(id="stale"))

    assert device.pull_page().json()["hasMore"] is False


def test_pull_omits_records_of_other_accounts(device, other_account_device):
    device.push_records(build_record())

    assert other_account_device.pull_records() == []


def test_cursor_of_another_account_is_unknown(device, other_account_device):
    device.push_records(build_record())
    other_account_device.push_records(build_record())

    response = other_account_device.pull_page(device.pull_cursor())

    assert get_error(response) == (410, "unknown_cursor")


@pytest.mark.parametrize("since", ["1772323200000", "-1.1.ab", f"1.{'9' * 30}.ab", "1.1.\x00"])
def test_malformed_cursor_is_unknown(device, since):
    assert get_error(device.pull_page(since)) == (410, "unknown_cursor")


def test_pull_beside_concurrent_pushes_returns_each_record_once(device):
    records = build_records(1000)
    batches = [records[start : start + 25] for start in range(0, 1000, 25)]
    pulled_ids = []
    cursor = None

    with ThreadPoolExecutor(8) as executor:
        pushes = [executor.submit(device.push_records, *batch) for batch in batches]
        while not all(push.done() for push in pushes):
            page = device.pull_page(cursor).json()
            pulled_ids += [record["id"] for record in page["records"]]
            cursor = page["cursor"]
    pulled_ids += device.pull_ids(cursor)

    assert sorted(pulled_ids) == sorted(record["id"] for record in records)
