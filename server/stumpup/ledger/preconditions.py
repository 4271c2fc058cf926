"""Checks on the state of a fixture or attendee that refuse a write with 409."""

from datetime import datetime

from stumpup.errors import ConflictError, ErrorCode
from stumpup.fixtures.models import Fixture
from stumpup.ledger.models import Attendee


def require_not_cancelled(fixture: Fixture) -> None:
    if fixture.cancelled_at is not None:
        raise ConflictError(ErrorCode.FIXTURE_CANCELLED, f"fixture_id={fixture.id} is cancelled")


def require_before_kickoff(fixture: Fixture, now: datetime) -> None:
    if now >= fixture.kickoff_at:
        raise ConflictError(
            ErrorCode.FIXTURE_STARTED,
            f"fixture_id={fixture.id} started at kickoff_at={fixture.kickoff_at.isoformat()}",
        )


def require_nonzero_fee(fixture: Fixture) -> None:
    if fixture.fee_pence == 0:
        raise ConflictError(ErrorCode.FIXTURE_FREE, f"fixture_id={fixture.id} has fee_pence=0")


def require_not_removed(attendee: Attendee) -> None:
    if attendee.is_removed:
        raise ConflictError(
            ErrorCode.REMOVED_FROM_FIXTURE,
            f"attendee_id={attendee.id} is removed from fixture_id={attendee.fixture_id}",
        )
