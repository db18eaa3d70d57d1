"""Route classes for checks that must precede the body, which FastAPI reads before dependencies."""

from collections.abc import Callable, Coroutine
from functools import partial
from typing import Any, ClassVar

from fastapi import Request, Response
from fastapi.routing import APIRoute
from starlette.types import Message

from tonecase.errors import PayloadTooLargeError

RouteHandler = Callable[[Request], Coroutine[Any, Any, Response]]


class SizeLimitedRoute(APIRoute):
    """Responds with 413 as soon as the declared or received body exceeds `max_body_bytes`."""

    max_body_bytes: ClassVar[int] = 4 * 1024

    def get_route_handler(self) -> RouteHandler:
        return partial(self.handle_request, super().get_route_handler())

    async def handle_request(self, handler: RouteHandler, request: Request) -> Response:
        self._check_body_size(int(request.headers.get("Content-Length", 0)))
        received_byte_count = 0

        async def receive_message() -> Message:
            nonlocal received_byte_count
            message = await request.receive()
            received_byte_count += len(message.get("body", b""))
            self._check_body_size(received_byte_count)
            return message

        return await handler(Request(request.scope, receive_message))

    def _check_body_size(self, byte_count: int) -> None:
        if byte_count > self.max_body_bytes:
            raise PayloadTooLargeError(f"Request body exceeds {self.max_body_bytes} bytes")
