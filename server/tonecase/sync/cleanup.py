from datetime import datetime

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tonecase.auth.tokens import REFRESH_TOKEN_LIFETIME
from tonecase.sync.models import Push

# A device that is offline for longer must sign in again anyway.
CURSOR_RETENTION_PERIOD = REFRESH_TOKEN_LIFETIME


async def delete_superseded_pushes(session: AsyncSession, now: datetime) -> None:
    """Deletes each push that a later one superseded at least `CURSOR_RETENTION_PERIOD` ago.

    A push's own age is irrelevant, because every new cursor names it until the next push.
    """
    oldest_retained = (
        select(Push.account_id, func.max(Push.last_sequence).label("last_sequence"))
        .where(Push.created_at <= now - CURSOR_RETENTION_PERIOD)
        .group_by(Push.account_id)
        .subquery()
    )
    await session.execute(
        delete(Push).where(
            Push.account_id == oldest_retained.c.account_id,
            Push.last_sequence < oldest_retained.c.last_sequence,
        )
    )
