from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tonecase.auth.models import Account
from tonecase.errors import UnauthorizedError
from tonecase.media.storage import MediaStorage
from tonecase.sync.events import publish_change


async def get_or_create_account(session: AsyncSession, email: str, now: datetime) -> Account:
    account = await session.scalar(select(Account).where(Account.email == email).with_for_update())
    if account is None:
        account = Account(email=email, created_at=now)
        session.add(account)
        await session.flush()
    return account


async def require_account(
    session: AsyncSession, account_id: UUID, *, for_update: bool = False
) -> Account:
    """`for_update` takes the row lock that serializes writes to the account's records and media."""
    account = await session.get(Account, account_id, with_for_update=for_update)
    if account is None:
        raise UnauthorizedError(f"Account {account_id} does not exist")
    return account


async def delete_account(session: AsyncSession, storage: MediaStorage, account_id: UUID) -> None:
    account = await require_account(session, account_id, for_update=True)
    await session.delete(account)
    await session.flush()
    # Files go before the commit: after a crash the account remains and the request can be retried.
    await storage.delete_account_files(account_id)
    await publish_change(session, account_id)
    await session.commit()
