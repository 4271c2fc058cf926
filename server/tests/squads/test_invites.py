from datetime import timedelta
from urllib.parse import quote

import pytest

from tests.requests import join_squad

UNKNOWN_INVITE_PATH = "/invites/ZZZZ9999"


async def test_invite_has_the_code_and_its_landing_page(organiser_client, squad):
    response = await organiser_client.get(f"/squads/{squad.id}/invite")

    assert response.json() == {
        "code": squad.invite_code,
        "url": f"https://stumpup.example/join/{squad.invite_code}",
    }


async def test_preview_describes_the_squad(non_member_client, squad):
    response = await non_member_client.get(f"/invites/{squad.invite_code}")

    assert response.json() == {
        "squadId": str(squad.id),
        "squadName": "Thursday Fives",
        "sport": "Five-a-side",
        "organiserName": "Alex Doyle",
        "memberCount": 2,
        "isMember": False,
    }


async def test_preview_recognises_a_member(player_client, squad):
    response = await player_client.get(f"/invites/{squad.invite_code}")

    assert response.json()["isMember"] is True


async def test_preview_treats_a_removed_member_as_a_non_member(
    player_client, squad, removed_player
):
    response = await player_client.get(f"/invites/{squad.invite_code}")

    assert response.json()["isMember"] is False


@pytest.mark.parametrize(
    "typed_code", ["k7qm-4xtd", "K7QM 4XTD", " K7QM\N{EN DASH}4XTD\n", "K7QM\N{NO-BREAK SPACE}4XTD"]
)
async def test_code_ignores_case_spaces_and_dashes(player_client, factory, organiser, typed_code):
    squad = await factory.create_squad(organiser, invite_code="K7QM4XTD")

    response = await player_client.post(f"/invites/{quote(typed_code)}/join")

    assert response.json()["id"] == str(squad.id)


@pytest.mark.parametrize("typed_code", ["ZZZZ9999", "-", "K7QM\x004XT", "%", "⚽"])
async def test_unknown_code_is_invalid(non_member_client, squad, typed_code):
    response = await non_member_client.get(f"/invites/{quote(typed_code)}")

    assert response.status_code == 404
    assert response.json()["code"] == "invite_invalid"


async def test_regenerating_revokes_the_previous_code(organiser_client, non_member_client, squad):
    await organiser_client.post(f"/squads/{squad.id}/invite")

    response = await join_squad(non_member_client, squad)

    assert response.json()["code"] == "invite_invalid"


async def test_regenerated_code_is_valid(organiser_client, non_member_client, squad):
    invite = (await organiser_client.post(f"/squads/{squad.id}/invite")).json()

    response = await non_member_client.post(f"/invites/{invite['code']}/join")

    assert response.json()["id"] == str(squad.id)


async def test_lookups_are_rate_limited_after_30_failures(player_client, squad):
    failures = [await player_client.get(UNKNOWN_INVITE_PATH) for _ in range(30)]

    response = await player_client.get(f"/invites/{squad.invite_code}")

    assert {failure.status_code for failure in failures} == {404}
    assert response.status_code == 429


async def test_lookup_limit_resets_after_an_hour(player_client, clock, squad):
    for _ in range(30):
        await player_client.get(UNKNOWN_INVITE_PATH)
    clock.advance(timedelta(hours=1))

    response = await player_client.get(f"/invites/{squad.invite_code}")

    assert response.status_code == 200


async def test_successful_lookups_are_not_rate_limited(player_client, squad):
    responses = [await player_client.get(f"/invites/{squad.invite_code}") for _ in range(31)]

    assert {response.status_code for response in responses} == {200}
