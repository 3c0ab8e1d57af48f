"""The development API entry: uvicorn --factory dev.main:create_dev_app"""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from cropkin.app import create_app
from dev import routes
from dev.services import create_dev_services
from dev.settings import DevSettings


def create_dev_app() -> FastAPI:
    settings = DevSettings()
    app = create_app(settings, create_dev_services(settings))
    app.include_router(routes.router)
    # Only the browser preview needs CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Date", "Retry-After"],
    )
    return app
