from uuid import UUID, uuid4

from pydantic import BaseModel, Field


class GuestClaimForm(BaseModel):
    """The form as typed. `name` is validated later, so that a refusal can show it again."""

    id: UUID = Field(default_factory=uuid4)
    name: str = ""
