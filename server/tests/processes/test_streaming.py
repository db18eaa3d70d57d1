"""No request here ever completes its body, so a response shows that the server did not wait."""

import pytest

from tests.helpers import JSON_HEADERS, MEBIBYTE
from tests.processes.server_process import MULTIPART_HEADERS, MULTIPART_PREFIX

MEDIA_PATH = f"/media/{'0' * 64}"


@pytest.mark.parametrize(
    ("method", "path", "content_headers", "max_body_bytes"),
    [
        ("POST", "/auth/request-code", JSON_HEADERS, 4096),
        ("POST", "/sync/push", JSON_HEADERS, 2 * MEBIBYTE),
        ("PUT", MEDIA_PATH, MULTIPART_HEADERS, 10 * MEBIBYTE + 4096),
    ],
)
def test_chunked_body_is_rejected_on_exceeding_limit(
    server, device, method, path, content_headers, max_body_bytes
):
    headers = device.headers | content_headers | {"Transfer-Encoding": "chunked"}
    content = MULTIPART_PREFIX.ljust(max_body_bytes + 1)
    chunk = b"%x\r\n%b\r\n" % (len(content), content)

    with server.start_request(method, path, headers, chunk) as connection:
        assert connection.getresponse().status == 413


def test_oversized_content_length_is_rejected_before_body(server):
    with server.start_request("POST", "/auth/verify", {"Content-Length": "4097"}) as connection:
        assert connection.getresponse().status == 413


@pytest.mark.parametrize(("method", "path"), [("POST", "/sync/push"), ("PUT", MEDIA_PATH)])
def test_authentication_precedes_body(server, method, path):
    headers = MULTIPART_HEADERS | {"Content-Length": str(MEBIBYTE)}

    with server.start_request(method, path, headers) as connection:
        assert connection.getresponse().status == 401
