import os
import subprocess
import sys
from contextlib import closing, contextmanager
from http.client import HTTPConnection

import httpx2

from dev.database import SERVER_DIRECTORY
from tests.helpers import find_free_port, wait_until

PRODUCTION_COMMAND = ["uvicorn", "--factory", "tonecase.app:create_app", "--host", "127.0.0.1"]
TIMEOUT_SECONDS = 30

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
MULTIPART_PREFIX = (
    b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n'
)


class ServerProcess:
    """Runs `python -m <command>` as a server on a free loopback port."""

    def __init__(self, command=PRODUCTION_COMMAND):
        self.command = command
        self.port = find_free_port()

    def __enter__(self):
        self.client = httpx2.Client(
            base_url=f"http://127.0.0.1:{self.port}", timeout=TIMEOUT_SECONDS, trust_env=False
        )
        self.start_process()
        return self

    def __exit__(self, *_exception_info):
        self.client.close()
        self.kill_process()

    def start_process(self):
        self.process = subprocess.Popen(
            [sys.executable, "-m", *self.command],
            cwd=SERVER_DIRECTORY,
            env=os.environ | {"UVICORN_PORT": str(self.port), "PORT": str(self.port)},
        )
        try:
            wait_until(self._is_healthy)
        except TimeoutError:
            self.kill_process()
            raise

    def kill_process(self):
        self.process.kill()
        self.process.wait()

    @contextmanager
    def start_request(self, method, path, headers, partial_body=b""):
        """Yields a connection on which a request has been sent without the end of its body."""
        with closing(HTTPConnection("127.0.0.1", self.port, TIMEOUT_SECONDS)) as connection:
            connection.request(method, path, partial_body, headers)
            yield connection

    def _is_healthy(self):
        assert self.process.poll() is None, f"The server exited with {self.process.returncode}"
        try:
            return self.client.get("/health").is_success
        except httpx2.TransportError:
            return False
