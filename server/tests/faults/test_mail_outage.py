import pytest

from stumpup.notifications.leasing import LEASE_DURATION
from stumpup.notifications.models import Notification
from tests.requests import cancel_fixture
from tests.waiting import wait_until


@pytest.fixture
def start_sign_in(player_client, player):
    return lambda: player_client.post("/auth/email/start", json={"email": player.email})


@pytest.fixture(autouse=True)
async def stopped_mail_server(run_mail_server, start_sign_in, mailbox):
    async with run_mail_server():
        (await start_sign_in()).raise_for_status()
    mailbox.emails.clear()


@pytest.fixture
async def failed_announcement(organiser_client, factory, fixture):
    await cancel_fixture(organiser_client, fixture)
    [notification] = await factory.list_rows(Notification, fixture_id=fixture.id)

    async def is_retry_scheduled():
        row = await factory.reload_row(notification)
        return row.next_attempt_at > factory.now + LEASE_DURATION

    # The first retry delay equals the lease duration, so only a later one identifies a failure.
    await wait_until(lambda: factory.list_rows(Notification, id=notification.id, attempt_count=1))
    await factory.update_row(notification, attempt_count=2, next_attempt_at=factory.now)
    await wait_until(is_retry_scheduled)
    return notification


async def test_sign_in_is_503_during_outage(start_sign_in):
    assert (await start_sign_in()).status_code == 503


async def test_sign_in_code_is_sent_after_outage(
    start_sign_in, run_mail_server, wait_for_emails, player
):
    await start_sign_in()

    async with run_mail_server():
        await start_sign_in()

    [email] = await wait_for_emails(player)
    assert email.subject.endswith("is your Stump Up code")


async def test_failed_reminder_can_be_sent_after_outage(
    organiser_client, unpaid_attendee, run_mail_server
):
    path = f"/attendees/{unpaid_attendee.id}/remind"
    responses = [await organiser_client.post(path)]

    async with run_mail_server():
        responses.append(await organiser_client.post(path))

    assert [response.json()["outcome"] for response in responses] == ["failed", "sent"]


async def test_announcement_is_retried_after_outage(
    factory, player, failed_announcement, run_mail_server, wait_for_emails
):
    async with run_mail_server():
        await factory.update_row(failed_announcement, next_attempt_at=factory.now)
        [email] = await wait_for_emails(player)

    assert email.subject.startswith("Fixture cancelled")
