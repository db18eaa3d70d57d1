import hashlib
import json
import re
import socket
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

JSON_HEADERS = {"Content-Type": "application/json"}
MEBIBYTE = 1024 * 1024


class Device:
    """A signed-in API client."""

    def __init__(self, client, tokens):
        self.client = client
        self.tokens = tokens
        self.headers = {"Authorization": f"Bearer {tokens['accessToken']}"}

    def send_request(self, method, path, headers=None, **options):
        return self.client.request(method, path, headers=self.headers | (headers or {}), **options)

    def push_records(self, *records, **fields):
        body = json.dumps({"records": records, **fields})
        return self.send_request("POST", "/sync/push", JSON_HEADERS, content=body)

    def pull_page(self, since=None):
        return self.send_request("GET", "/sync/pull", params={"since": since} if since else {})

    def pull_records(self, since=None):
        """Returns the records of every page after `since`."""
        page = self.pull_page(since).json()
        return page["records"] + (self.pull_records(page["cursor"]) if page["hasMore"] else [])

    def pull_ids(self, since=None):
        return [record["id"] for record in self.pull_records(since)]

    def pull_cursor(self):
        return self.pull_page().json()["cursor"]

    def upload_file(self, content, key=None):
        path = f"/media/{key or compute_key(content)}"
        return self.send_request("PUT", path, files={"file": content})

    def download_file(self, content):
        """Requests the file whose key is the hash of `content`."""
        return self.send_request("GET", f"/media/{compute_key(content)}")

    @contextmanager
    def subscribe_to_events(self):
        """Yields a WebSocket whose initial event has been received."""
        with self.client.websocket_connect("/sync/events") as websocket:
            websocket.send_json({"accessToken": self.tokens["accessToken"]})
            websocket.receive_json()
            yield websocket


def request_code(client, email="owner@example.com"):
    return client.post("/auth/request-code", json={"email": email})


def obtain_code(client, mailer, email="owner@example.com"):
    """Requests a code and returns it from the email."""
    request_code(client, email).raise_for_status()
    return re.search(r"\d{6}", mailer.messages[-1]["Subject"]).group()


def read_code(mail_directory):
    """Waits for the mail catcher's only message and returns its code."""
    wait_until(lambda: any(mail_directory.glob("*.eml")))
    [path] = mail_directory.glob("*.eml")
    return re.search(r"Subject: (\d{6})", path.read_text()).group(1)


def verify_code(client, code, email="owner@example.com"):
    return client.post("/auth/verify", json={"email": email, "code": code})


def create_wrong_code(code):
    return "000001" if code == "000000" else "000000"


def sign_in(client, mailer, email="owner@example.com"):
    return verify_code(client, obtain_code(client, mailer, email), email).raise_for_status().json()


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def get_error(response):
    return response.status_code, response.json()["code"]


def build_record(**fields):
    return {
        "entity": "instrument",
        "id": "guitar",
        "updatedAt": 1000,
        "changeId": "change-1",
        "deleted": False,
        "data": {"model": "Telecaster"},
        "mediaKeys": [],
    } | fields


def build_records(count, **fields):
    return [build_record(id=f"record-{index}", **fields) for index in range(count)]


def build_jpeg(byte_count=100):
    return b"\xff\xd8\xff\xe0".ljust(byte_count, b"x")


def compute_key(content):
    return hashlib.sha256(content).hexdigest()


def list_file_names(directory):
    return [path.name for path in directory.rglob("*") if path.is_file()]


def count_rows(database, table_name):
    return database.execute(f"SELECT count(*) FROM {table_name}").fetchone()[0]


def run_concurrently(function, call_count):
    """Calls `function` with each index below `call_count`, each call in its own thread."""
    with ThreadPoolExecutor(call_count) as executor:
        return list(executor.map(function, range(call_count)))


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def wait_until(predicate, timeout_seconds=60):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate was still false after {timeout_seconds} seconds")
        time.sleep(0.02)
