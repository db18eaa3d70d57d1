from fastapi import APIRouter, HTTPException, Request, Response
from starlette.requests import ClientDisconnect

from tonecase.auth.dependencies import AccountIdDep, AuthenticatedRoute
from tonecase.dependencies import ContextDep, SessionDep, get_context
from tonecase.errors import (
    InvalidRequestError,
    PayloadTooLargeError,
    QuotaExceededError,
    UnauthorizedError,
    UnknownCursorError,
    describe_errors,
)
from tonecase.routing import RouteHandler
from tonecase.sync.limits import MAX_PUSH_BYTES
from tonecase.sync.pull import read_page
from tonecase.sync.push import apply_push
from tonecase.sync.schemas import PullResponse, PushRequest, PushResponse


class PushRoute(AuthenticatedRoute):
    """Queues pushes as bytes, because parsed JSON takes about ten times the memory."""

    max_body_bytes = MAX_PUSH_BYTES

    async def handle_request(self, handler: RouteHandler, request: Request) -> Response:
        async def handle_with_semaphore(limited_request: Request) -> Response:
            # The body is buffered first, so that a slow client does not hold the semaphore.
            try:
                await limited_request.body()
            except ClientDisconnect as error:
                raise HTTPException(400, "The request body is incomplete") from error
            context = await get_context(limited_request)
            async with context.push_semaphore:
                return await handler(limited_request)

        return await super().handle_request(handle_with_semaphore, request)


push_router = APIRouter(tags=["sync"], route_class=PushRoute)
pull_router = APIRouter(tags=["sync"], route_class=AuthenticatedRoute)


@push_router.post(
    "/sync/push",
    responses=describe_errors(
        UnauthorizedError, PayloadTooLargeError, QuotaExceededError, InvalidRequestError
    ),
)
async def push_records(
    body: PushRequest, account_id: AccountIdDep, context: ContextDep, session: SessionDep
) -> PushResponse:
    """Applies last-write-wins by `(updatedAt, changeId)`. A stale record is ignored."""
    rejected_records = await apply_push(
        session, account_id, body.records, context.settings.max_account_record_count
    )
    return PushResponse(rejected_records=rejected_records)


@pull_router.get(
    "/sync/pull",
    response_model=PullResponse,
    responses=describe_errors(UnauthorizedError, UnknownCursorError),
)
async def pull_records(
    account_id: AccountIdDep, context: ContextDep, session: SessionDep, since: str | None = None
) -> Response:
    """Returns one page of the records written after the cursor `since`."""
    page = await read_page(session, account_id, since, context.clock())
    return Response(page, media_type="application/json")
