"""The Web Push subscription, whose JSON is an Android device's push token."""

from typing import Annotated

from pydantic import BaseModel, Field

Base64UrlText = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]+={0,2}$")]


class WebPushKeys(BaseModel):
    p256dh: Base64UrlText
    auth: Base64UrlText


class WebPushSubscription(BaseModel):
    endpoint: str = Field(pattern=r"^[[:graph:]]+$")
    keys: WebPushKeys
