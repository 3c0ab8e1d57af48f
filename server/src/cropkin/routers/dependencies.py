from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.accounts.sessions import authenticate_token
from cropkin.core.database import SessionFactory
from cropkin.core.errors import UnauthorizedError
from cropkin.core.settings import Settings

bearer_scheme = HTTPBearer(auto_error=False)


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.session_factory
    return session_factory


AppSettings = Annotated[Settings, Depends(get_settings)]
AppSessionFactory = Annotated[SessionFactory, Depends(get_session_factory)]


async def open_transaction(session_factory: AppSessionFactory) -> AsyncIterator[AsyncSession]:
    async with session_factory.begin() as session:
        yield session


# The function scope commits before the response starts. With the default scope a failed commit
# still returns 200, and the phone would drop the entry from its queue.
DatabaseSession = Annotated[AsyncSession, Depends(open_transaction, scope="function")]


async def get_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if credentials is None:
        raise UnauthorizedError("missing_token", "Authorization header has no bearer token")
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


async def authenticate_request(session: DatabaseSession, token: BearerToken) -> User:
    return await authenticate_token(session, token=token)


CurrentUser = Annotated[User, Depends(authenticate_request)]
