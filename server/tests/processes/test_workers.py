import json

from websockets.sync.client import connect

from tests.helpers import build_record
from tests.processes.server_process import TIMEOUT_SECONDS, ServerProcess


def test_event_reaches_subscriber_of_another_worker(device):
    with (
        ServerProcess() as other_worker,
        connect(f"ws://127.0.0.1:{other_worker.port}/sync/events", proxy=None) as websocket,
    ):
        websocket.send(json.dumps({"accessToken": device.tokens["accessToken"]}))
        websocket.recv(TIMEOUT_SECONDS)

        device.push_records(build_record())

        assert json.loads(websocket.recv(TIMEOUT_SECONDS)) == {"type": "changed"}
