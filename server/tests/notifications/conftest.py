import pytest

from stumpup.notifications.announcements import notify_invitation
from stumpup.notifications.models import Notification
from tests.delivery_helpers import commit_call


@pytest.fixture
async def invitation(context, factory, squad, fixture):
    """An undelivered invitation to `player`."""
    await commit_call(context, notify_invitation, squad, fixture)
    [notification] = await factory.list_rows(Notification)
    return notification
