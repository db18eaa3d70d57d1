import re
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tonecase.errors import UnknownCursorError
from tonecase.sync.models import Push

CURSOR_PATTERN = re.compile(r"([0-9]{1,18})\.([0-9]{1,18})\.([0-9a-f]+)")


@dataclass(frozen=True)
class Cursor:
    """The last record that a client has read, and the account's latest push at that time.

    It names the latest push because a page omits records that later pushes replaced. If a restore
    undoes those pushes, the older versions reappear behind the cursor.
    """

    record_sequence: int
    push_sequence: int
    push_nonce: str

    def __str__(self) -> str:
        return f"{self.record_sequence}.{self.push_sequence}.{self.push_nonce}"


INITIAL_CURSOR = Cursor(0, 0, "0")


async def resolve_cursor(session: AsyncSession, account_id: UUID, since: str | None) -> Cursor:
    if since is None or since == str(INITIAL_CURSOR):
        return INITIAL_CURSOR
    match = CURSOR_PATTERN.fullmatch(since)
    if match is None:
        raise UnknownCursorError("since is not a cursor")
    cursor = Cursor(int(match[1]), int(match[2]), match[3])
    push = await session.get(Push, (account_id, cursor.push_sequence))
    if push is None or push.nonce != cursor.push_nonce:
        raise UnknownCursorError(f"since {since} matches no push of this account")
    return cursor


async def create_cursor(session: AsyncSession, account_id: UUID, record_sequence: int) -> Cursor:
    latest_push = await session.scalar(
        select(Push)
        .where(Push.account_id == account_id)
        .order_by(Push.last_sequence.desc())
        .limit(1)
    )
    if latest_push is None:
        return INITIAL_CURSOR
    return Cursor(record_sequence, latest_push.last_sequence, latest_push.nonce)
