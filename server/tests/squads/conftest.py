import pytest

from tests.requests import remove_member


@pytest.fixture
async def removed_player(organiser_client, squad, player):
    await remove_member(organiser_client, squad, player)
    return player
