"""Dependency aliases for the process context, the current time and the request's transaction."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from stumpup.context import AppContext


async def get_app_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


AppContextDep = Annotated[AppContext, Depends(get_app_context)]


# These two call `get_app_context` directly: FastAPI solves a sub-dependency again at each of its
# parent's uses, even when the result is cached.
async def get_current_time(connection: HTTPConnection) -> datetime:
    context = await get_app_context(connection)
    return context.clock.get_time()


async def open_db_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    context = await get_app_context(connection)
    async with context.session_factory() as db_session:
        yield db_session
        await db_session.commit()


CurrentTimeDep = Annotated[datetime, Depends(get_current_time)]
# scope="function" commits before the response is sent, so a failed commit is never a 200.
DbSessionDep = Annotated[AsyncSession, Depends(open_db_session, scope="function")]
