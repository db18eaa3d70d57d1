import pytest

from tests.helpers import count_rows, request_code
from tonecase.jobs import delete_expired_rows


@pytest.fixture(autouse=True)
def request_unused_code(client, device):
    request_code(client, "other@example.com")


@pytest.mark.parametrize(
    ("table_name", "expected_count"),
    [("sign_in_codes", 1), ("refresh_token_chains", 1), ("rate_limit_events", 6)],
)
def test_cleanup_keeps_unexpired_rows(run_job, database, table_name, expected_count):
    run_job(delete_expired_rows)

    assert count_rows(database, table_name) == expected_count


@pytest.mark.parametrize(
    "table_name", ["sign_in_codes", "refresh_token_chains", "rate_limit_events"]
)
def test_cleanup_deletes_expired_rows(run_job, clock, database, table_name):
    clock.advance(days=90)

    run_job(delete_expired_rows)

    assert count_rows(database, table_name) == 0
