"""Assembles the ASGI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.types import Lifespan

from stumpup.clock import Clock
from stumpup.context import AppContext
from stumpup.database import create_engine, create_session_factory
from stumpup.error_handlers import register_error_handlers
from stumpup.notifications.push.sender import PushSender
from stumpup.routes import router
from stumpup.settings import Settings


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Return the routes and error handlers, which need no settings until a request arrives."""
    app = FastAPI(
        title="Stump Up", version="1.0.0", lifespan=lifespan, docs_url=None, redoc_url=None
    )
    app.include_router(router)
    register_error_handlers(app)
    return app


def create_app(settings: Settings, clock: Clock, push_sender: PushSender) -> FastAPI:
    engine = create_engine(settings.database_url)

    @asynccontextmanager
    async def run_lifespan(_: FastAPI) -> AsyncIterator[None]:
        yield
        await engine.dispose()

    app = create_api(run_lifespan)
    app.state.context = AppContext(settings, clock, push_sender, create_session_factory(engine))
    return app
