import pytest

from dev.social import FAKE_GOOGLE_CLIENT_ID


@pytest.fixture
def settings(settings):
    """Google sign-in is configured, so that an ID token is parsed."""
    settings.google_client_id = FAKE_GOOGLE_CLIENT_ID
    return settings


@pytest.fixture
async def scenario(create_scenario):
    return await create_scenario()
