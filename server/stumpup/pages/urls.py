"""The public addresses of the HTML pages."""

from uuid import UUID


def build_fixture_url(public_base_url: str, fixture_id: UUID) -> str:
    return f"{public_base_url}/f/{fixture_id}"


def build_invite_url(public_base_url: str, code: str) -> str:
    return f"{public_base_url}/join/{code}"


def build_guest_path(guest_token: str) -> str:
    return f"/g/{guest_token}"


def build_guest_url(public_base_url: str, guest_token: str) -> str:
    return public_base_url + build_guest_path(guest_token)
