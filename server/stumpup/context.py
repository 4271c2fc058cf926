"""What request handlers and background jobs share within one process."""

from dataclasses import dataclass, field

from stumpup.auth.signing_keys import SigningKeys
from stumpup.clock import Clock
from stumpup.database import SessionFactory
from stumpup.events.hub import EventHub
from stumpup.notifications.push.sender import PushSender
from stumpup.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    clock: Clock
    push_sender: PushSender
    signing_keys: SigningKeys
    session_factory: SessionFactory
    event_hub: EventHub = field(default_factory=EventHub)
