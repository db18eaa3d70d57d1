import asyncio
import logging

from alembic import context
from sqlalchemy import Connection

# Importing the models registers their tables on `Base.metadata`.
import tonecase.auth.models
import tonecase.media.models
import tonecase.sync.models  # noqa: F401
from tonecase.database import Base, create_database_engine
from tonecase.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=Base.metadata, compare_server_default=True)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    engine = create_database_engine(database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


is_command_line = context.config.cmd_opts is not None
if is_command_line:
    logging.basicConfig(format="%(message)s")
    logging.getLogger("alembic.runtime.migration").setLevel(logging.INFO)

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
asyncio.run(migrate_database(database_url))
