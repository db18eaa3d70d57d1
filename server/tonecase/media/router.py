from typing import Annotated

from fastapi import APIRouter, File, Response
from fastapi.responses import FileResponse

from tonecase.auth.dependencies import AccountIdDep, AuthenticatedRoute
from tonecase.dependencies import ContextDep, SessionDep
from tonecase.errors import (
    InvalidRequestError,
    NotFoundError,
    PayloadTooLargeError,
    QuotaExceededError,
    UnauthorizedError,
    UnsupportedMediaTypeError,
    describe_errors,
)
from tonecase.media import service
from tonecase.media.schemas import MediaKey, MediaUpload, MissingMediaResponse

MAX_MULTIPART_OVERHEAD_BYTES = 4 * 1024
JPEG_CONTENT = {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}
DOWNLOAD_HEADERS = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}


class MediaRoute(AuthenticatedRoute):
    max_body_bytes = service.MAX_FILE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES


media_router = APIRouter(
    prefix="/media",
    tags=["media"],
    route_class=MediaRoute,
    responses=describe_errors(UnauthorizedError, InvalidRequestError),
)


# Precedes `/{key}`, which would match its path.
@media_router.get("/missing")
async def list_missing_media(
    account_id: AccountIdDep, context: ContextDep, session: SessionDep
) -> MissingMediaResponse:
    """Returns the keys that the account's records list and that have no file."""
    stored_keys = await context.media_storage.list_keys(account_id)
    referenced_keys = await service.list_referenced_keys(session, account_id)
    return MissingMediaResponse(media_keys=sorted(referenced_keys - stored_keys))


@media_router.put(
    "/{key}",
    status_code=204,
    responses=describe_errors(PayloadTooLargeError, QuotaExceededError, UnsupportedMediaTypeError),
)
async def upload_media(
    key: MediaKey,
    body: Annotated[MediaUpload, File()],
    account_id: AccountIdDep,
    context: ContextDep,
    session: SessionDep,
) -> None:
    """Stores a JPEG whose SHA-256 is `key`. Repeating an upload is harmless."""
    await service.store_upload(
        session,
        context.media_storage,
        account_id,
        key,
        body.file,
        context.settings.max_account_media_bytes,
    )


@media_router.head(
    "/{key}", name="check_media", response_class=Response, responses=describe_errors(NotFoundError)
)
@media_router.get(
    "/{key}",
    response_class=FileResponse,
    responses={200: {"content": JPEG_CONTENT}, **describe_errors(NotFoundError)},
)
async def download_media(
    key: MediaKey, account_id: AccountIdDep, context: ContextDep
) -> FileResponse:
    path = await context.media_storage.find_file(account_id, key)
    if path is None:
        raise NotFoundError(f"No media file has key {key}")
    return FileResponse(path, media_type="image/jpeg", headers=DOWNLOAD_HEADERS)
