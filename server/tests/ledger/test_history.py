from unittest.mock import ANY

from stumpup.ledger.models import PaymentEvent
from stumpup.schemas import serialize_timestamp
from tests.requests import post_claim, put_payment


async def get_history(client, attendee):
    return (await client.get(f"/attendees/{attendee.id}/history")).json()


async def insert_event_without_actor(factory, attendee, payment):
    await factory.insert_row(
        PaymentEvent(
            attendee_id=attendee.id,
            previous_payment="unpaid",
            payment=payment,
            amount_pence=500,
            created_at=factory.now,
        )
    )


async def test_event_records_actor_time_states_and_amount(
    organiser_client, factory, claimed_attendee
):
    await put_payment(organiser_client, claimed_attendee, "paid")

    assert await get_history(organiser_client, claimed_attendee) == [
        {
            "id": ANY,
            "actorName": "Alex Doyle",
            "previousPayment": "claimed",
            "payment": "paid",
            "amountPence": 500,
            "createdAt": serialize_timestamp(factory.now),
        }
    ]


async def test_events_with_same_timestamp_are_listed_newest_first(
    organiser_client, unpaid_attendee
):
    for payment in ("paid", "unpaid", "waived"):
        await put_payment(organiser_client, unpaid_attendee, payment)

    events = await get_history(organiser_client, unpaid_attendee)

    assert [event["payment"] for event in events] == ["waived", "unpaid", "paid"]


async def test_amount_change_is_recorded(organiser_client, paid_attendee):
    await put_payment(organiser_client, paid_attendee, "paid", 600)

    [event] = await get_history(organiser_client, paid_attendee)
    assert (event["previousPayment"], event["amountPence"]) == ("paid", 600)


async def test_replayed_change_is_recorded_once(organiser_client, unpaid_attendee):
    await put_payment(organiser_client, unpaid_attendee, "paid", 500)

    await put_payment(organiser_client, unpaid_attendee, "paid", 500)

    assert len(await get_history(organiser_client, unpaid_attendee)) == 1


async def test_events_of_other_rows_are_excluded(
    organiser_client, unpaid_attendee, organiser_attendee
):
    await put_payment(organiser_client, organiser_attendee, "paid")

    assert await get_history(organiser_client, unpaid_attendee) == []


async def test_claim_is_attributed_to_player(
    organiser_client, player_client, fixture, unpaid_attendee
):
    await post_claim(player_client, fixture)

    [event] = await get_history(organiser_client, unpaid_attendee)
    assert event["actorName"] == "Dan Hughes"


async def test_claim_by_deleted_account_is_attributed_to_former_player(
    organiser_client, player_client, delete_row, fixture, unpaid_attendee, player
):
    await post_claim(player_client, fixture)

    await delete_row(player)

    [event] = await get_history(organiser_client, unpaid_attendee)
    assert event["actorName"] == "Former player"


async def test_web_claim_is_attributed_to_guest(organiser_client, factory, fixture):
    guest = await factory.create_guest(fixture, "Jay")
    await insert_event_without_actor(factory, guest, "claimed")

    [event] = await get_history(organiser_client, guest)

    assert event["actorName"] == "Jay"


async def test_mark_by_deleted_organiser_is_not_attributed_to_guest(
    organiser_client, factory, fixture
):
    guest = await factory.create_guest(fixture, "Jay")
    await insert_event_without_actor(factory, guest, "paid")

    [event] = await get_history(organiser_client, guest)

    assert event["actorName"] == "Former player"
