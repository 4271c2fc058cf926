import pytest

from stumpup.ledger.models import Attendee
from stumpup.squads.models import PaymentDetails, Squad
from tests.requests import cancel_fixture, put_payment


async def test_squad_with_an_upcoming_fixture_cannot_be_deleted(organiser_client, fixture):
    response = await organiser_client.delete(f"/squads/{fixture.squad_id}")

    assert response.status_code == 409
    assert response.json()["code"] == "squad_has_upcoming_fixtures"


async def test_cancelled_fixture_does_not_block_deletion(organiser_client, fixture):
    await cancel_fixture(organiser_client, fixture)

    response = await organiser_client.delete(f"/squads/{fixture.squad_id}")

    assert response.status_code == 204


@pytest.mark.parametrize("model", [Squad, Attendee, PaymentDetails])
async def test_deletion_removes_every_row_of_the_squad(
    organiser_client, factory, clock, fixture, unpaid_attendee, model
):
    await put_payment(organiser_client, unpaid_attendee, "paid")
    clock.frozen_at = fixture.kickoff_at

    await organiser_client.delete(f"/squads/{fixture.squad_id}")

    assert await factory.list_rows(model) == []


async def test_repeated_deletion_succeeds(organiser_client, squad):
    await organiser_client.delete(f"/squads/{squad.id}")

    response = await organiser_client.delete(f"/squads/{squad.id}")

    assert response.status_code == 204
