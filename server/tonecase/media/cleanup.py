"""Cleanup of one account's media, under the account row lock that pushes and uploads also hold."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tonecase.auth.models import Account
from tonecase.media.models import MediaFile
from tonecase.media.service import list_referenced_keys
from tonecase.media.storage import MediaStorage

RETENTION_PERIOD = timedelta(days=30)


async def delete_unreferenced_files(
    session: AsyncSession, storage: MediaStorage, account_id: UUID, now: datetime
) -> None:
    account = await session.get(Account, account_id, with_for_update=True)
    if account is None:
        return
    await _register_untracked_files(session, storage, account)

    referenced_keys = await list_referenced_keys(session, account_id)
    media_files = await session.scalars(select(MediaFile).where(MediaFile.account_id == account_id))
    for media_file in media_files:
        if media_file.key in referenced_keys:
            continue
        if media_file.unreferenced_since is None:
            media_file.unreferenced_since = now
        elif now - media_file.unreferenced_since >= RETENTION_PERIOD:
            await storage.delete_file(account_id, media_file.key)
            await session.delete(media_file)
            account.media_byte_count -= media_file.byte_count


async def delete_temporary_files(
    session: AsyncSession, storage: MediaStorage, account_id: UUID
) -> None:
    # Waits for an upload in progress on another worker; any file left then is from a crash.
    await session.get(Account, account_id, with_for_update=True)
    await storage.delete_temporary_files(account_id)


async def _register_untracked_files(
    session: AsyncSession, storage: MediaStorage, account: Account
) -> None:
    """Adds a row for each file that a crash or a database restore left without one."""
    tracked_keys = await session.scalars(
        select(MediaFile.key).where(MediaFile.account_id == account.id)
    )
    for key in await storage.list_keys(account.id) - set(tracked_keys):
        byte_count = await storage.get_file_size(account.id, key)
        session.add(MediaFile(account_id=account.id, key=key, byte_count=byte_count))
        account.media_byte_count += byte_count
