"""The fakes of one dev server process, which the /dev routes read and control."""

import re
from dataclasses import dataclass, field
from typing import Annotated

from fastapi import Depends, Request

from dev.clock import SettableClock
from dev.push import FakePushSender
from dev.smtp_sink import Mailbox, RecordedEmail
from dev.social import FakeSigningKeys


def print_sign_in_code(email: RecordedEmail) -> None:
    if match := re.fullmatch(r"(\d+) is your Stump Up code", email.subject):
        print(f"Sign-in code for {email.to}: {match[1]}", flush=True)


@dataclass(frozen=True)
class Fakes:
    clock: SettableClock = field(default_factory=SettableClock)
    mailbox: Mailbox = field(default_factory=lambda: Mailbox(on_email=print_sign_in_code))
    push_sender: FakePushSender = field(default_factory=FakePushSender)
    signing_keys: FakeSigningKeys = field(default_factory=FakeSigningKeys)


async def get_fakes(request: Request) -> Fakes:
    fakes: Fakes = request.app.state.fakes
    return fakes


FakesDep = Annotated[Fakes, Depends(get_fakes)]
