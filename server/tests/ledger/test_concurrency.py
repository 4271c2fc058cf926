import asyncio
from collections import Counter
from uuid import uuid4

import pytest

from stumpup.ledger.models import Attendee, PaymentEvent
from tests.requests import (
    post_claim,
    post_guest,
    put_availability,
    put_own_availability,
    put_payment,
)

REQUEST_COUNT = 12
CAPACITY = 4


@pytest.fixture
async def member_clients(create_client, factory, squad):
    users = [await factory.create_user() for _ in range(REQUEST_COUNT)]
    for user in users:
        await factory.create_membership(squad, user)
    return [await create_client(user) for user in users]


async def test_concurrent_in_requests_never_exceed_capacity(member_clients, factory, squad):
    fixture = await factory.create_fixture(squad, capacity=CAPACITY)

    responses = await asyncio.gather(
        *(put_own_availability(client, fixture, "in") for client in member_clients)
    )

    status_counts = Counter(response.status_code for response in responses)
    assert status_counts == {200: CAPACITY, 409: REQUEST_COUNT - CAPACITY}
    assert len(await factory.list_rows(Attendee, availability="in")) == CAPACITY


async def test_concurrent_organiser_changes_never_exceed_capacity(organiser_client, factory, squad):
    fixture = await factory.create_fixture(squad, capacity=CAPACITY)
    guests = [await factory.create_guest(fixture) for _ in range(REQUEST_COUNT)]

    await asyncio.gather(*(put_availability(organiser_client, guest, "in") for guest in guests))

    assert len(await factory.list_rows(Attendee, availability="in")) == CAPACITY


async def test_concurrent_guest_additions_never_exceed_capacity(organiser_client, factory, squad):
    fixture = await factory.create_fixture(squad, capacity=CAPACITY)

    await asyncio.gather(*(post_guest(organiser_client, fixture) for _ in range(REQUEST_COUNT)))

    assert len(await factory.list_rows(Attendee, availability="in")) == CAPACITY


async def test_concurrent_copies_of_add_guest_return_one_row(organiser_client, fixture):
    guest_id = uuid4()

    responses = await asyncio.gather(
        *(post_guest(organiser_client, fixture, guest_id=guest_id) for _ in range(REQUEST_COUNT))
    )

    assert {response.json()["id"] for response in responses} == {str(guest_id)}


async def test_concurrent_copies_of_claim_notify_once(player_client, list_notifications, fixture):
    await asyncio.gather(*(post_claim(player_client, fixture) for _ in range(REQUEST_COUNT)))

    assert len(await list_notifications()) == 1


async def test_concurrent_copies_of_mark_paid_record_one_event(
    organiser_client, factory, unpaid_attendee
):
    await asyncio.gather(
        *(put_payment(organiser_client, unpaid_attendee, "paid") for _ in range(REQUEST_COUNT))
    )

    assert len(await factory.list_rows(PaymentEvent)) == 1


async def test_concurrent_copies_of_removal_notify_once(
    organiser_client, list_notifications, factory, full_fixture
):
    [guest] = await factory.list_rows(Attendee, guest_name="Jay")

    await asyncio.gather(
        *(organiser_client.delete(f"/attendees/{guest.id}") for _ in range(REQUEST_COUNT))
    )

    assert len(await list_notifications()) == 1


async def test_concurrent_payment_changes_keep_history_contiguous(
    organiser_client, player_client, factory, fixture, unpaid_attendee
):
    payments = ["paid", "unpaid", "waived"] * 4

    await asyncio.gather(
        *(put_payment(organiser_client, unpaid_attendee, payment) for payment in payments),
        *(post_claim(player_client, fixture) for _ in range(4)),
    )

    events = await factory.list_rows(PaymentEvent)
    final_payment = (await factory.reload_row(unpaid_attendee)).payment
    previous_states = [event.previous_payment for event in events]
    new_states = [event.payment for event in events]
    assert {"paid", "waived"} <= set(new_states)
    assert [*previous_states, final_payment] == ["unpaid", *new_states]
