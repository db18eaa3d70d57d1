"""Scheduled cleanup. Every worker runs each job, so each is safe to run twice, even at once."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import delete, select

from tonecase.auth.models import Account, RateLimitEvent, RefreshTokenChain, SignInCode
from tonecase.context import AppContext
from tonecase.media import cleanup
from tonecase.sync.cleanup import delete_superseded_pushes


@asynccontextmanager
async def run_scheduler(context: AppContext) -> AsyncIterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(delete_expired_rows, "cron", [context], minute=0)
    scheduler.add_job(delete_unreferenced_media, "cron", [context], hour=3, minute=30)
    # With no trigger, this runs once at startup, which is what follows a crash.
    scheduler.add_job(delete_interrupted_uploads, args=[context])
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()


async def delete_expired_rows(context: AppContext) -> None:
    for model in (SignInCode, RefreshTokenChain, RateLimitEvent):
        async with context.session_factory.begin() as session:
            await session.execute(delete(model).where(model.expires_at <= context.clock()))
    async with context.session_factory.begin() as session:
        await delete_superseded_pushes(session, context.clock())


async def delete_unreferenced_media(context: AppContext) -> None:
    async with context.session_factory() as session:
        account_ids = (await session.scalars(select(Account.id))).all()
    for account_id in account_ids:
        async with context.session_factory.begin() as session:
            await cleanup.delete_unreferenced_files(
                session, context.media_storage, account_id, context.clock()
            )


async def delete_interrupted_uploads(context: AppContext) -> None:
    for account_id in await context.media_storage.list_uploading_account_ids():
        async with context.session_factory.begin() as session:
            await cleanup.delete_temporary_files(session, context.media_storage, account_id)
