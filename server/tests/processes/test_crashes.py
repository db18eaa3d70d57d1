"""Each test sends SIGKILL to the server at one stage of a write, then restarts it."""

from concurrent.futures import ThreadPoolExecutor

from tests.helpers import (
    MEBIBYTE,
    Device,
    build_jpeg,
    build_record,
    build_records,
    compute_key,
    list_file_names,
    wait_until,
)
from tests.processes.server_process import MULTIPART_HEADERS, MULTIPART_PREFIX, ServerProcess

PHOTO = build_jpeg(8 * MEBIBYTE)
STALLED_DISK_FACTORY = "tests.processes.stalled_disk_app:create_stalled_disk_app"


def crash_before_commit(server, database, send_request, last_table_name):
    """Kills `server` while its transaction is blocked on the insert into `last_table_name`."""
    blocked_query = "SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid))"
    with ThreadPoolExecutor() as executor, database.transaction():
        database.execute(f"LOCK TABLE {last_table_name} IN SHARE MODE")
        executor.submit(send_request)
        wait_until(lambda: database.execute(blocked_query).rowcount > 0)
        server.kill_process()
    server.start_process()


def test_acknowledged_writes_survive_crash(server, device):
    device.push_records(build_record())
    device.upload_file(PHOTO)

    server.kill_process()
    server.start_process()

    assert device.pull_records() == [build_record()]
    assert device.download_file(PHOTO).content == PHOTO


def test_interrupted_push_changes_nothing(server, device, database):
    device.push_records(build_record(updatedAt=1))
    records = [build_record(updatedAt=2), *build_records(499)]

    crash_before_commit(server, database, lambda: device.push_records(*records), "pushes")

    assert device.pull_records() == [build_record(updatedAt=1)]


def test_interrupted_push_can_be_retried(server, device, database):
    records = build_records(500)
    crash_before_commit(server, database, lambda: device.push_records(*records), "pushes")

    device.push_records(*records)

    assert device.pull_records() == records


def test_crash_while_receiving_upload_leaves_no_file(server, device, settings):
    headers = device.headers | MULTIPART_HEADERS | {"Content-Length": str(len(PHOTO))}
    partial_body = MULTIPART_PREFIX + PHOTO[: 7 * MEBIBYTE]

    with server.start_request("PUT", f"/media/{compute_key(PHOTO)}", headers, partial_body):
        server.kill_process()

    assert list_file_names(settings.media_directory) == []


def test_crash_while_writing_upload_leaves_no_file_after_restart(server, device, settings):
    server.kill_process()
    with (
        ThreadPoolExecutor() as executor,
        ServerProcess(["uvicorn", "--factory", STALLED_DISK_FACTORY]) as stalled_server,
    ):
        upload = executor.submit(Device(stalled_server.client, device.tokens).upload_file, PHOTO)
        wait_until(lambda: list_file_names(settings.media_directory) != [])
        stalled_server.kill_process()
        wait_until(upload.done)

    server.start_process()

    wait_until(lambda: list_file_names(settings.media_directory) == [])
    assert device.download_file(PHOTO).status_code == 404


def test_upload_interrupted_before_commit_can_be_retried(server, device, database):
    crash_before_commit(server, database, lambda: device.upload_file(PHOTO), "media_files")

    assert device.upload_file(PHOTO).status_code == 204
    assert device.download_file(PHOTO).content == PHOTO
