import asyncio
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from tonecase.auth.signer import Signer
from tonecase.clock import Clock
from tonecase.mailer import Mailer
from tonecase.media.storage import MediaStorage
from tonecase.settings import Settings
from tonecase.sync.events import ChangeListener


@dataclass(frozen=True)
class AppContext:
    """The resources that one worker's requests and jobs share."""

    settings: Settings
    clock: Clock
    mailer: Mailer
    signer: Signer
    session_factory: async_sessionmaker[AsyncSession]
    media_storage: MediaStorage
    change_listener: ChangeListener
    push_semaphore: asyncio.Semaphore
