"""The bank transfer reference of a ledger row."""

from sqlmodel import case, col

from stumpup.ledger.expressions import IS_GUEST
from stumpup.squads.models import Membership
from stumpup.squads.references import GUEST_REFERENCE_SUFFIX, build_reference

# Null for a former player. Needs `Attendee` outer-joined to `Membership`.
REFERENCE_SUFFIX = case((IS_GUEST, GUEST_REFERENCE_SUFFIX), else_=col(Membership.reference_suffix))


def build_optional_reference(reference_hint: str | None, suffix: str | None) -> str | None:
    """Return the reference, or None without payment details or for a former player."""
    if reference_hint is None or suffix is None:
        return None
    return build_reference(reference_hint, suffix)
