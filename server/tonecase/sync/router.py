from fastapi import APIRouter, Response

from tonecase.auth.dependencies import AccountIdDep, AuthenticatedRoute
from tonecase.dependencies import ContextDep, SessionDep
from tonecase.errors import (
    InvalidRequestError,
    PayloadTooLargeError,
    QuotaExceededError,
    UnauthorizedError,
    UnknownCursorError,
    describe_errors,
)
from tonecase.sync.pull import read_page
from tonecase.sync.push import apply_push
from tonecase.sync.routing import PushRoute
from tonecase.sync.schemas import PullResponse, PushRequest, PushResponse

push_router = APIRouter(tags=["sync"], route_class=PushRoute)
pull_router = APIRouter(tags=["sync"], route_class=AuthenticatedRoute)


@push_router.post(
    "/sync/push",
    responses=describe_errors(
        UnauthorizedError,
        UnknownCursorError,
        PayloadTooLargeError,
        QuotaExceededError,
        InvalidRequestError,
    ),
)
async def push_records(
    body: PushRequest, account_id: AccountIdDep, context: ContextDep, session: SessionDep
) -> PushResponse:
    """Applies last-write-wins by `(updatedAt, changeId)`. A stale record is ignored.

    So is a record whose stored version was written after the cursor `since`: the client must pull
    that version before it can replace it.
    """
    rejected_records = await apply_push(
        session, account_id, body, context.settings.max_account_record_count, context.clock()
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
