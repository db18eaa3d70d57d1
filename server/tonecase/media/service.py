import hashlib
from collections.abc import AsyncIterator
from uuid import UUID

from fastapi import UploadFile
from sqlalchemy import ARRAY, Text, any_, func, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tonecase.auth.accounts import require_account
from tonecase.errors import (
    InvalidRequestError,
    PayloadTooLargeError,
    QuotaExceededError,
    UnsupportedMediaTypeError,
)
from tonecase.media.models import MediaFile
from tonecase.media.storage import MediaStorage
from tonecase.sync.events import publish_change
from tonecase.sync.models import Record

MAX_FILE_BYTES = 10 * 1024 * 1024
HASH_CHUNK_BYTES = 256 * 1024
# Larger, because a write holds a database connection; the pool also bounds how many run at once.
WRITE_CHUNK_BYTES = 2 * 1024 * 1024
JPEG_MAGIC_BYTES = b"\xff\xd8\xff"


async def store_upload(
    session: AsyncSession,
    storage: MediaStorage,
    account_id: UUID,
    key: str,
    file: UploadFile,
    max_account_media_bytes: int,
) -> None:
    byte_count = await _validate_file(file, key)

    account = await require_account(session, account_id, for_update=True)
    media_file = await session.get(MediaFile, (account_id, key))
    if media_file is not None:
        media_file.unreferenced_since = None
    elif account.media_byte_count + byte_count > max_account_media_bytes:
        raise QuotaExceededError(
            f"The account's media would exceed {max_account_media_bytes} bytes"
        )
    else:
        session.add(MediaFile(account_id=account_id, key=key, byte_count=byte_count))
        account.media_byte_count += byte_count

    await storage.write_file(account_id, key, _read_chunks(file, WRITE_CHUNK_BYTES))
    await publish_change(session, account_id)
    await session.commit()


async def list_referenced_keys(session: AsyncSession, account_id: UUID) -> set[str]:
    query = select(func.unnest(Record.media_keys)).where(Record.account_id == account_id)
    return set(await session.scalars(query))


async def mark_referenced(session: AsyncSession, account_id: UUID, keys: list[str]) -> None:
    """Resets the retention period, even if the reference is gone by the next cleanup."""
    if not keys:
        return
    await session.execute(
        update(MediaFile)
        .where(
            MediaFile.account_id == account_id,
            MediaFile.key == any_(literal(keys, ARRAY(Text))),
            MediaFile.unreferenced_since.is_not(None),
        )
        .values(unreferenced_since=None)
    )


async def _validate_file(file: UploadFile, key: str) -> int:
    """Returns the size of `file` in bytes."""
    byte_count = file.size or 0
    if byte_count > MAX_FILE_BYTES:
        raise PayloadTooLargeError(f"file has {byte_count} bytes; the maximum is {MAX_FILE_BYTES}")
    if await file.read(len(JPEG_MAGIC_BYTES)) != JPEG_MAGIC_BYTES:
        raise UnsupportedMediaTypeError("file is not a JPEG")

    digest = hashlib.sha256()
    async for chunk in _read_chunks(file, HASH_CHUNK_BYTES):
        digest.update(chunk)
    if digest.hexdigest() != key:
        raise InvalidRequestError(f"key {key} is not the SHA-256 of file, {digest.hexdigest()}")
    return byte_count


async def _read_chunks(file: UploadFile, chunk_bytes: int) -> AsyncIterator[bytes]:
    await file.seek(0)
    while chunk := await file.read(chunk_bytes):
        yield chunk
