import pytest

from stumpup.schemas import serialize_timestamp
from stumpup.squads.models import Membership


async def test_profile_is_returned(player_client, player):
    response = await player_client.get("/me")

    assert response.json() == {
        "id": str(player.id),
        "email": "dan@example.com",
        "displayName": "Dan Hughes",
        "createdAt": serialize_timestamp(player.created_at),
    }


@pytest.mark.parametrize("name", ["Siân O'Neill", "<b>A&B</b>", "=1+1", "Dan 🏃‍♂️", "x" * 40])
async def test_name_is_trimmed_and_otherwise_unchanged(player_client, name):
    await player_client.patch("/me", json={"displayName": f" {name} "})

    assert (await player_client.get("/me")).json()["displayName"] == name


@pytest.mark.parametrize(
    ("name", "expected_error"),
    [
        (" ", "string_too_short"),
        ("x" * 41, "string_too_long"),
        ("Dan\nHughes", "control_character"),
        ("Dan\0", "control_character"),
        (None, "string_type"),
    ],
)
async def test_invalid_name_is_field_error(player_client, name, expected_error):
    response = await player_client.patch("/me", json={"displayName": name})

    assert response.json()["fields"] == {"displayName": expected_error}


async def test_update_cannot_change_email(player_client):
    body = {"displayName": "Danny", "email": "other@example.com"}

    response = await player_client.patch("/me", json=body)

    assert response.json()["email"] == "dan@example.com"


async def test_rename_updates_memberships(player_client, player, squad, factory):
    await player_client.patch("/me", json={"displayName": "Danny Hughes"})

    [membership] = await factory.list_rows(Membership, user_id=player.id)
    assert membership.name == "Danny Hughes"
