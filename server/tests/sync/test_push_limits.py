import json

import pytest

from tests.helpers import JSON_HEADERS, MEBIBYTE, build_record, build_records, get_error


@pytest.mark.parametrize(
    "fields",
    [
        {"updatedAt": -1},
        {"updatedAt": 2**53},
        {"updatedAt": 1.5},
        {"updatedAt": "1000"},
        {"changeId": ""},
        {"changeId": "change\n"},
        {"deleted": 0},
        {"data": None},
        {"data": []},
        {"data": {"price": float("inf")}},
        {"mediaKeys": ["photo.jpg"]},
    ],
)
def test_invalid_record_is_rejected_alone(device, fields):
    response = device.push_records(build_record(id="invalid", **fields), build_record(id="valid"))

    assert response.json()["rejectedRecords"] == [
        {"entity": "instrument", "id": "invalid", "code": "invalid_record"}
    ]
    assert device.pull_ids() == ["valid"]


@pytest.mark.parametrize("record_id", ["", "x" * 129, "gitårr", "a\x00b"])
def test_rejection_echoes_invalid_id(device, record_id):
    response = device.push_records(build_record(id=record_id))

    assert response.json()["rejectedRecords"] == [
        {"entity": "instrument", "id": record_id, "code": "invalid_record"}
    ]


@pytest.mark.parametrize("value", [None, 7, [], {}, {"id": 7}, {"id": "\ud800"}])
def test_value_without_usable_key_is_rejected_alone(device, value):
    response = device.push_records(value, build_record(id="valid"))

    assert [record["code"] for record in response.json()["rejectedRecords"]] == ["invalid_record"]
    assert device.pull_ids() == ["valid"]


def test_record_above_256_kibibytes_is_rejected_alone(device):
    response = device.push_records(
        build_record(id="above", data={"notes": "é" * 128 * 1024}),
        build_record(id="below", data={"notes": "é" * 127 * 1024}),
    )

    assert response.json()["rejectedRecords"] == [
        {"entity": "instrument", "id": "above", "code": "record_too_large"}
    ]
    assert device.pull_ids() == ["below"]


def test_empty_push_succeeds(device):
    assert device.push_records().json() == {"rejectedRecords": []}


def test_push_above_500_records_stores_nothing(device):
    response = device.push_records(*build_records(501))

    assert get_error(response) == (413, "payload_too_large")
    assert device.pull_records() == []


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(2 * MEBIBYTE, 200), (2 * MEBIBYTE + 1, 413)]
)
def test_push_body_is_limited_to_2_mebibytes(device, byte_count, expected_status):
    body = json.dumps({"records": []}).ljust(byte_count)

    response = device.send_request("POST", "/sync/push", JSON_HEADERS, content=body)

    assert response.status_code == expected_status


def test_push_above_record_quota_stores_nothing(device, settings):
    settings.max_account_record_count = 2
    device.push_records(build_record())

    response = device.push_records(*build_records(2))

    assert get_error(response) == (413, "quota_exceeded")
    assert device.pull_ids() == ["guitar"]


def test_edits_do_not_count_against_record_quota(device, settings):
    settings.max_account_record_count = 2
    device.push_records(build_record(updatedAt=1))
    device.push_records(build_record(updatedAt=2))

    assert device.push_records(build_record(id="bass")).status_code == 200


def test_account_above_record_quota_can_still_edit(device, settings):
    device.push_records(*build_records(2, updatedAt=1))
    settings.max_account_record_count = 1

    assert device.push_records(*build_records(2, updatedAt=2)).status_code == 200
