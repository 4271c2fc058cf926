"""Authenticates one socket, and forwards its subscription's frames."""

import asyncio
import logging
from contextlib import suppress
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import ValidationError
from sqlmodel import select

from stumpup.auth.sessions import SessionStrategy
from stumpup.context import AppContext
from stumpup.error_handlers import DATABASE_ERRORS
from stumpup.events.hub import EventHub, Subscription
from stumpup.events.schemas import TokenFrame
from stumpup.squads.dependencies import match_active_membership
from stumpup.squads.models import Membership, Squad

UNAUTHENTICATED_CLOSE_CODE = 4401
# The client must reconnect, and refetch everything once the new socket is ready.
RECONNECT_CLOSE_CODE = status.WS_1012_SERVICE_RESTART

logger = logging.getLogger(__name__)


async def serve_socket(websocket: WebSocket, context: AppContext) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.accept()
        close_code = await _run_subscription(websocket, context)
        await websocket.close(close_code)


async def _run_subscription(websocket: WebSocket, context: AppContext) -> int:
    """Return the code with which to close `websocket`."""
    hub = context.event_hub
    subscription = Subscription()
    try:
        async with asyncio.timeout(hub.handshake_timeout_seconds):
            token = await _receive_token(websocket)
            await _authorise_subscription(context, subscription, token)
        await _forward_frames(websocket, hub, subscription)
    except WebSocketException as error:
        return error.code
    except TimeoutError:
        return status.WS_1013_TRY_AGAIN_LATER
    except DATABASE_ERRORS as error:
        logger.warning("Socket authorisation query failed", exc_info=error)
        return status.WS_1013_TRY_AGAIN_LATER
    finally:
        hub.close_subscription(subscription)
    return RECONNECT_CLOSE_CODE


async def _receive_text(websocket: WebSocket) -> str:
    """Return the next frame's text, which is empty for a binary frame."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def _receive_token(websocket: WebSocket) -> str:
    try:
        return TokenFrame.model_validate_json(await _receive_text(websocket)).token
    except ValidationError as error:
        raise WebSocketException(UNAUTHENTICATED_CLOSE_CODE) from error


async def _authorise_subscription(
    context: AppContext, subscription: Subscription, token: str
) -> None:
    user_id = await _authenticate_token(context, token)
    await context.event_hub.register_subscription(subscription, user_id)
    # Access is read after registering, so a concurrent sign-out or removal is either visible
    # to these queries or closes the subscription.
    await _authenticate_token(context, token)
    squad_ids = await _list_squad_ids(context, user_id)
    context.event_hub.activate_subscription(subscription, user_id, squad_ids)


async def _authenticate_token(context: AppContext, token: str) -> UUID:
    async with context.session_factory() as db_session:
        user = await SessionStrategy(db_session, context.clock.get_time()).read_token(token)
    if user is None or not user.is_active:
        raise WebSocketException(UNAUTHENTICATED_CLOSE_CODE)
    return user.id


async def _list_squad_ids(context: AppContext, user_id: UUID) -> list[UUID]:
    async with context.session_factory() as db_session:
        statement = select(Squad.id).join(Membership, match_active_membership(user_id))
        return list(await db_session.exec(statement))


async def _forward_frames(websocket: WebSocket, hub: EventHub, subscription: Subscription) -> None:
    disconnect_task = asyncio.create_task(_close_on_disconnect(websocket, hub, subscription))
    try:
        while (frame := await subscription.frames.get()) is not None:
            await websocket.send_text(frame)
    finally:
        disconnect_task.cancel()


async def _close_on_disconnect(
    websocket: WebSocket, hub: EventHub, subscription: Subscription
) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await _receive_text(websocket)
    hub.close_subscription(subscription)
