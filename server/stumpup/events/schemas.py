"""Events carry ids only. A client that receives one refetches through the authorised routes."""

from typing import Literal
from uuid import UUID

from stumpup.schemas import ApiSchema


class SquadChangedEvent(ApiSchema):
    type: Literal["squad_changed"] = "squad_changed"
    squad_id: UUID
    fixture_id: UUID | None


class InboxChangedEvent(ApiSchema):
    type: Literal["inbox_changed"] = "inbox_changed"
    user_id: UUID


class AccessChangedEvent(ApiSchema):
    """Closes the user's sockets, so that each one authenticates and loads its squads again."""

    type: Literal["access_changed"] = "access_changed"
    user_id: UUID


Event = SquadChangedEvent | InboxChangedEvent | AccessChangedEvent


class TokenFrame(ApiSchema):
    """The client's first frame."""

    token: str


class ReadyFrame(ApiSchema):
    """The server's first frame. Every later change arrives as an event, or closes the socket."""

    type: Literal["ready"] = "ready"
