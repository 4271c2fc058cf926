import pytest


@pytest.fixture
def list_removed_names(organiser_client, fixture):
    async def request_removed_names():
        response = await organiser_client.get(f"/fixtures/{fixture.id}/removed-players")
        return [player["name"] for player in response.json()]

    return request_removed_names


async def test_removed_player_is_listed(organiser_client, unpaid_attendee, list_removed_names):
    await organiser_client.delete(f"/attendees/{unpaid_attendee.id}")

    assert await list_removed_names() == ["Dan Hughes"]


async def test_former_member_is_not_listed(organiser_client, squad, player, list_removed_names):
    await organiser_client.delete(f"/squads/{squad.id}/members/{player.id}")

    assert await list_removed_names() == []
