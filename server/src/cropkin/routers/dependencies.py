from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.accounts.sessions import authenticate_token
from cropkin.core.database import SessionFactory, acquire_connection
from cropkin.core.errors import UnauthorizedError
from cropkin.core.settings import Settings
from cropkin.live.hub import EventHub
from cropkin.notifications.delivery import begin_notifying_transaction
from cropkin.services import Services
from cropkin.weather.refresh import ForecastRefresher

bearer_scheme = HTTPBearer(auto_error=False)


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.session_factory
    return session_factory


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


async def get_forecast_refresher(connection: HTTPConnection) -> ForecastRefresher:
    refresher: ForecastRefresher = connection.app.state.forecast_refresher
    return refresher


async def get_event_hub(connection: HTTPConnection) -> EventHub:
    event_hub: EventHub = connection.app.state.event_hub
    return event_hub


AppSettings = Annotated[Settings, Depends(get_settings)]
AppSessionFactory = Annotated[SessionFactory, Depends(get_session_factory)]
AppServices = Annotated[Services, Depends(get_services)]
AppEventHub = Annotated[EventHub, Depends(get_event_hub)]
AppForecastRefresher = Annotated[ForecastRefresher, Depends(get_forecast_refresher)]


async def open_transaction(
    session_factory: AppSessionFactory, services: AppServices
) -> AsyncIterator[AsyncSession]:
    async with begin_notifying_transaction(session_factory, services.notifier) as session:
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
    await acquire_connection(session)
    return await authenticate_token(session, token=token)


CurrentUser = Annotated[User, Depends(authenticate_request)]
