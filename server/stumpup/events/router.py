from fastapi import APIRouter, WebSocket

from stumpup.dependencies import AppContextDep
from stumpup.events import service

router = APIRouter(tags=["events"])


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: AppContextDep) -> None:
    await service.serve_socket(websocket, context)
