"""Change notifications, which reach every worker through PostgreSQL LISTEN/NOTIFY."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import psycopg
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tonecase.database import CONNECT_TIMEOUT_SECONDS

CHANNEL = "account_changed"
RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_IDLE_SECONDS = 30

logger = logging.getLogger(__name__)


async def publish_change(session: AsyncSession, account_id: UUID) -> None:
    """Notifies the account's subscribers if and when `session` commits."""
    await session.execute(select(func.pg_notify(CHANNEL, str(account_id))))


class ChangeListener:
    """Relays notifications from one database connection to this worker's subscribers."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._events_by_account_id: dict[str, set[asyncio.Event]] = {}
        self._connection_attempted = asyncio.Event()

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._maintain_connection())
        try:
            await self._connection_attempted.wait()
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    @contextmanager
    def subscribe_to_account(self, account_id: UUID) -> Iterator[asyncio.Event]:
        """Yields an event that each change sets, so a slow subscriber accumulates no queue."""
        event = asyncio.Event()
        events = self._events_by_account_id.setdefault(str(account_id), set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_account_id[str(account_id)]

    async def _maintain_connection(self) -> None:
        while True:
            try:
                await self._relay_notifications()
            except psycopg.Error as error:
                logger.warning("LISTEN connection failed; reconnecting: %s", error)
            self._connection_attempted.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _relay_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self._connection_attempted.set()
            # Any account may have changed while there was no connection.
            for account_id in self._events_by_account_id:
                self._notify_subscribers(account_id)
            async for notification in connection.notifies():
                self._notify_subscribers(notification.payload)

    def _notify_subscribers(self, account_id: str) -> None:
        for event in self._events_by_account_id.get(account_id, ()):
            event.set()
