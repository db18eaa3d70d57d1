import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from tonecase.auth.dependencies import authenticate_token
from tonecase.auth.signer import AccessClaims
from tonecase.context import AppContext
from tonecase.dependencies import ContextDep
from tonecase.errors import DATABASE_ERRORS, DatabaseUnavailableError, UnauthorizedError
from tonecase.sync.schemas import ChangedEvent, SubscribeMessage

SUBSCRIBE_TIMEOUT_SECONDS = 10

events_router = APIRouter()


@events_router.websocket("/sync/events")
async def stream_events(websocket: WebSocket, context: ContextDep) -> None:
    """Closes with 1008 if the access token is missing or invalid, and when it expires."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            async with asyncio.timeout(SUBSCRIBE_TIMEOUT_SECONDS):
                message = SubscribeMessage.model_validate_json(await _receive_text(websocket))
            claims = await authenticate_token(context, message.access_token)
            await _serve_subscription(websocket, context, claims)
        except (TimeoutError, ValidationError, UnauthorizedError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION, UnauthorizedError.code)
        except DATABASE_ERRORS:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, DatabaseUnavailableError.code)


async def _serve_subscription(
    websocket: WebSocket, context: AppContext, claims: AccessClaims
) -> None:
    with context.change_listener.subscribe_to_account(claims.sub) as changed:
        # The first event covers a change between the client's last pull and this subscription.
        changed.set()
        sender = asyncio.create_task(_send_events(websocket, changed))
        try:
            async with asyncio.timeout(claims.exp - context.clock().timestamp()):
                # Later messages are ignored; receiving is what detects a disconnect.
                while True:
                    await _receive_text(websocket)
        finally:
            sender.cancel()


async def _send_events(websocket: WebSocket, changed: asyncio.Event) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await changed.wait()
            changed.clear()
            await websocket.send_text(ChangedEvent(type="changed").model_dump_json())


async def _receive_text(websocket: WebSocket) -> str:
    """Returns "" for a binary frame, on which `WebSocket.receive_text` raises `KeyError`."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""
