from stumpup.ledger.models import Attendee
from stumpup.squads.models import PaymentDetails, Squad


async def test_squad_with_an_upcoming_fixture_cannot_be_deleted(organiser_client, fixture):
    response = await organiser_client.delete(f"/squads/{fixture.squad_id}")

    assert response.status_code == 409
    assert response.json()["code"] == "squad_has_upcoming_fixtures"


async def test_cancelled_fixture_does_not_block_deletion(organiser_client, fixture):
    await organiser_client.post(f"/fixtures/{fixture.id}/cancel")

    response = await organiser_client.delete(f"/squads/{fixture.squad_id}")

    assert response.status_code == 204


async def test_deletion_removes_past_ledgers_and_payment_details(
    organiser_client, factory, clock, fixture, unpaid_attendee
):
    await organiser_client.put(f"/attendees/{unpaid_attendee.id}/payment", json={"payment": "paid"})
    clock.frozen_at = fixture.kickoff_at

    await organiser_client.delete(f"/squads/{fixture.squad_id}")

    assert await factory.list_rows(Squad) == []
    assert await factory.list_rows(Attendee) == []
    assert await factory.list_rows(PaymentDetails) == []


async def test_repeated_deletion_succeeds(organiser_client, squad):
    await organiser_client.delete(f"/squads/{squad.id}")

    response = await organiser_client.delete(f"/squads/{squad.id}")

    assert response.status_code == 204
