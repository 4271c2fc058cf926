"""Assembles the ASGI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.types import Lifespan

from stumpup.auth.signing_keys import SigningKeys
from stumpup.clock import Clock
from stumpup.context import AppContext
from stumpup.database import create_engine, create_session_factory
from stumpup.error_handlers import register_error_handlers
from stumpup.events.listener import EventListener, open_listen_connection
from stumpup.health import router as health_router
from stumpup.jobs import run_background_jobs
from stumpup.notifications.push.sender import PushSender
from stumpup.routes import router
from stumpup.settings import Settings

MAX_BODY_SIZE_BYTES = 64 * 1024


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Return the routes and error handlers, which need no settings until a request arrives."""
    app = FastAPI(
        title="Stump Up",
        version="1.0.0",
        lifespan=lifespan,
        docs_url=None,
        redoc_url=None,
        max_body_size=MAX_BODY_SIZE_BYTES,
    )
    app.include_router(router)
    app.include_router(health_router)
    register_error_handlers(app)
    return app


def create_app(
    settings: Settings, clock: Clock, push_sender: PushSender, signing_keys: SigningKeys
) -> FastAPI:
    engine = create_engine(settings.database_url)
    context = AppContext(settings, clock, push_sender, signing_keys, create_session_factory(engine))
    listener = EventListener(
        lambda: open_listen_connection(settings.database_url), context.event_hub
    )

    @asynccontextmanager
    async def run_lifespan(_: FastAPI) -> AsyncIterator[None]:
        async with listener.run_in_background(), run_background_jobs(context):
            yield
        await engine.dispose()

    app = create_api(run_lifespan)
    app.state.context = context
    return app
