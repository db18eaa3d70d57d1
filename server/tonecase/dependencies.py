from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from tonecase.context import AppContext


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


ContextDep = Annotated[AppContext, Depends(get_context)]


async def open_session(context: ContextDep) -> AsyncIterator[AsyncSession]:
    """Yields a session that rolls back whatever the service has not committed."""
    async with context.session_factory() as session:
        yield session


# The function scope returns the connection to the pool before the response is sent.
SessionDep = Annotated[AsyncSession, Depends(open_session, scope="function")]
