"""Servers that tests run on free loopback ports."""

import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn


@asynccontextmanager
async def serve_app(app):
    """Serve `app` with uvicorn, and yield its address as `host:port`."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        host, port = server_socket.getsockname()
        task = asyncio.create_task(server.serve([server_socket]))
        try:
            yield f"{host}:{port}"
        finally:
            server.should_exit = True
            await task
