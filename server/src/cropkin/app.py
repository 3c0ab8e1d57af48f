import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from cropkin.core import limits
from cropkin.core.access_log import AccessLogMiddleware
from cropkin.core.body_limit import BodyLimitMiddleware
from cropkin.core.cache_control import NoStoreMiddleware
from cropkin.core.database import create_database_engine, create_session_factory
from cropkin.core.error_handlers import register_error_handlers
from cropkin.core.errors import ErrorResponse
from cropkin.core.settings import Settings
from cropkin.live.hub import EventHub
from cropkin.live.listener import run_listener
from cropkin.routers.registry import ROUTERS
from cropkin.routers.upload_authentication import UploadAuthenticationMiddleware
from cropkin.services import Services
from cropkin.weather.refresh import ForecastRefresher

MAX_UPLOAD_BYTES_BY_PATH = {
    "/media": limits.MAX_PHOTOS * limits.MAX_PHOTO_BYTES + limits.MAX_JSON_BYTES,
    "/imports": limits.MAX_IMPORT_BYTES + limits.MAX_JSON_BYTES,
}


def create_app(settings: Settings, services: Services) -> FastAPI:
    engine = create_database_engine(settings.database_url, pool_size=settings.database_pool_size)
    session_factory = create_session_factory(engine)
    event_hub = EventHub(session_factory)

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        listener_task = asyncio.create_task(run_listener(engine, event_hub))
        yield
        listener_task.cancel()
        await asyncio.wait([listener_task])
        await engine.dispose()

    app = FastAPI(
        title="Cropkin API",
        version=version("cropkin"),
        lifespan=manage_lifespan,
        responses={"4XX": {"model": ErrorResponse}},
        # The interactive documentation pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
        # The app's generated client takes its type and endpoint names from these two options.
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.settings = settings
    app.state.services = services
    app.state.session_factory = session_factory
    app.state.event_hub = event_hub
    app.state.forecast_refresher = ForecastRefresher(session_factory)

    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_path=MAX_UPLOAD_BYTES_BY_PATH)
    app.add_middleware(UploadAuthenticationMiddleware, paths=MAX_UPLOAD_BYTES_BY_PATH.keys())
    app.add_middleware(GZipMiddleware, compresslevel=4)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(AccessLogMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app
