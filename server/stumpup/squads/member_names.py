"""Gives each member of a squad a distinct name."""

import unicodedata
from collections.abc import Iterable
from itertools import chain, count

from stumpup.squads.models import Membership
from stumpup.users.models import User

DEFAULT_MEMBER_NAME = "Player"


def get_display_name(user: User) -> str:
    return user.display_name or DEFAULT_MEMBER_NAME


def _build_comparison_key(name: str) -> str:
    return " ".join(unicodedata.normalize("NFKC", name).casefold().split())


def generate_member_name(user: User, squad_memberships: Iterable[Membership]) -> str:
    """Return the name of `user`, numbered as in `Dan Hughes (2)` if another member has it.

    `squad_memberships` includes removed members, whose names remain in past ledgers.
    """
    used_keys = {
        _build_comparison_key(membership.name)
        for membership in squad_memberships
        if membership.user_id != user.id
    }
    display_name = get_display_name(user)
    candidates = chain([display_name], (f"{display_name} ({number})" for number in count(2)))
    return next(name for name in candidates if _build_comparison_key(name) not in used_keys)
