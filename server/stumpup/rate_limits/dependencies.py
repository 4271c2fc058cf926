from typing import Annotated

from fastapi import Depends, Request


async def get_client_ip(request: Request) -> str:
    """Return the peer address, which uvicorn takes from a trusted proxy's X-Forwarded-For."""
    return request.client.host if request.client else "unknown"


ClientIpDep = Annotated[str, Depends(get_client_ip)]
