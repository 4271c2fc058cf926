import pytest


@pytest.fixture
async def removed_player(organiser_client, squad, player):
    await organiser_client.delete(f"/squads/{squad.id}/members/{player.id}")
    return player
