from functools import partial

from aiofiles.tempfile import SpooledTemporaryFile
from fastapi import HTTPException, Request, Response
from starlette.requests import ClientDisconnect
from starlette.types import Message

from tonecase.auth.dependencies import AuthenticatedRoute
from tonecase.dependencies import get_context
from tonecase.routing import RouteHandler
from tonecase.sync.limits import MAX_PUSH_BYTES

MAX_SPOOL_MEMORY_BYTES = 512 * 1024


class PushRoute(AuthenticatedRoute):
    """Bounds a worker's memory: a few pushes are parsed at once, and the rest wait spooled."""

    max_body_bytes = MAX_PUSH_BYTES

    async def handle_request(self, handler: RouteHandler, request: Request) -> Response:
        return await super().handle_request(partial(_queue_request, handler), request)


async def _queue_request(handler: RouteHandler, request: Request) -> Response:
    context = await get_context(request)
    async with SpooledTemporaryFile(MAX_SPOOL_MEMORY_BYTES) as body_file:
        # The body is received first, so that a slow client does not hold the semaphore.
        try:
            async for chunk in request.stream():
                await body_file.write(chunk)
        except ClientDisconnect as error:
            raise HTTPException(400, "The request body is incomplete") from error

        async def replay_body() -> Message:
            await body_file.seek(0)
            return {"type": "http.request", "body": await body_file.read()}

        async with context.push_semaphore:
            return await handler(Request(request.scope, replay_body))
