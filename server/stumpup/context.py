"""What request handlers and background jobs share within one process."""

from dataclasses import dataclass

from stumpup.clock import Clock
from stumpup.database import SessionFactory
from stumpup.notifications.push.sender import PushSender
from stumpup.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    clock: Clock
    push_sender: PushSender
    session_factory: SessionFactory
