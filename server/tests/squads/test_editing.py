from datetime import timedelta

import pytest

from tests.routes import BODY_SCHEMAS, Route

REQUIRED_FIELDS = ["name", "sport", "defaultFeePence", "reminderLeadHours"]
UPDATE_SCHEMA = BODY_SCHEMAS[Route("PATCH", "/squads/{squad_id}")]


async def test_edit_changes_only_the_given_fields(organiser_client, squad):
    original_squad = (await organiser_client.get(f"/squads/{squad.id}")).json()
    changes = {"name": "Friday Fives", "defaultFeePence": 0}

    response = await organiser_client.patch(f"/squads/{squad.id}", json=changes)

    assert response.json() == original_squad | changes


@pytest.mark.parametrize("field", REQUIRED_FIELDS)
async def test_null_for_a_required_field_is_refused(organiser_client, squad, field):
    response = await organiser_client.patch(f"/squads/{squad.id}", json={field: None})

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [field]


@pytest.mark.parametrize("field", REQUIRED_FIELDS)
def test_openapi_field_is_not_nullable(field):
    assert UPDATE_SCHEMA["properties"][field]["type"] in {"string", "integer", "array"}


def test_openapi_fields_are_optional():
    assert "required" not in UPDATE_SCHEMA


async def test_default_fee_edit_keeps_fixture_fees(organiser_client, factory, squad, fixture):
    await organiser_client.patch(f"/squads/{squad.id}", json={"defaultFeePence": 600})

    assert (await factory.reload_row(squad)).default_fee_pence == 600
    assert (await factory.reload_row(fixture)).fee_pence == 500


@pytest.mark.parametrize(("lead_hours", "expected_offset_hours"), [([6, 100], -6), ([], 24)])
async def test_schedule_edit_recomputes_the_next_reminder(
    organiser_client, factory, squad, fixture, lead_hours, expected_offset_hours
):
    await organiser_client.patch(f"/squads/{squad.id}", json={"reminderLeadHours": lead_hours})

    next_reminder_at = (await factory.reload_row(fixture)).next_reminder_at
    assert next_reminder_at == fixture.kickoff_at + timedelta(hours=expected_offset_hours)


async def test_unchanged_schedule_keeps_a_due_reminder(organiser_client, factory, squad):
    fixture = await factory.create_fixture(squad, next_reminder_at=factory.now)

    await organiser_client.patch(f"/squads/{squad.id}", json={"reminderLeadHours": [3, 24, 48]})

    assert (await factory.reload_row(fixture)).next_reminder_at == factory.now


async def test_schedule_edit_skips_a_cancelled_fixture(organiser_client, factory, squad):
    fixture = await factory.create_fixture(squad, cancelled_at=factory.now)

    await organiser_client.patch(f"/squads/{squad.id}", json={"reminderLeadHours": [6]})

    assert (await factory.reload_row(fixture)).next_reminder_at is None
