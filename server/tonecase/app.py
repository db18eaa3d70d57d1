import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from sqlalchemy.ext.asyncio import async_sessionmaker

from tonecase.api import api_router
from tonecase.auth.signer import Signer
from tonecase.clock import Clock, get_system_time
from tonecase.context import AppContext
from tonecase.database import create_database_engine
from tonecase.errors import register_error_handler
from tonecase.jobs import run_scheduler
from tonecase.mailer import Mailer, SmtpMailer
from tonecase.media.storage import MediaStorage
from tonecase.settings import Settings
from tonecase.sync.events import ChangeListener
from tonecase.sync.limits import MAX_CONCURRENT_PUSH_COUNT


def create_app(
    settings: Settings | None = None,
    mailer: Mailer | None = None,
    clock: Clock = get_system_time,
) -> FastAPI:
    settings = settings or Settings()
    engine = create_database_engine(settings.database_url)
    context = AppContext(
        settings=settings,
        clock=clock,
        mailer=mailer or SmtpMailer(settings),
        signer=Signer(settings.jwt_secret.get_secret_value()),
        session_factory=async_sessionmaker(engine, expire_on_commit=False),
        media_storage=MediaStorage(settings.media_directory),
        change_listener=ChangeListener(settings.database_url),
        push_semaphore=asyncio.Semaphore(MAX_CONCURRENT_PUSH_COUNT),
    )

    @asynccontextmanager
    async def manage_resources(_app: FastAPI) -> AsyncIterator[None]:
        await context.media_storage.create_directories()
        async with context.change_listener.run_in_background(), run_scheduler(context):
            yield
        await engine.dispose()

    app = FastAPI(lifespan=manage_resources, openapi_url=None)
    app.state.context = context
    app.include_router(api_router)
    register_error_handler(app)
    return app
