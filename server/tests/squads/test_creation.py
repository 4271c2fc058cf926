import asyncio
import re

import pytest

from stumpup.squads.models import Squad
from tests.bodies import build_squad_body


async def test_creator_becomes_the_organiser_of_an_empty_squad(organiser_client, organiser, clock):
    body = build_squad_body()

    response = await organiser_client.post("/squads", json=body)

    assert response.json() == body | {
        "currency": "GBP",
        "organiserId": str(organiser.id),
        "organiserName": "Alex Doyle",
        "reminderLeadHours": [48, 24, 3],
        "createdAt": clock.get_time().timestamp() * 1000,
        "role": "organiser",
        "memberCount": 1,
        "hasPaymentDetails": False,
        "owedPence": 0,
        "debtorCount": 0,
        "claimCount": 0,
        "nextFixture": None,
    }


async def test_invite_code_has_no_ambiguous_characters(organiser_client, factory):
    await organiser_client.post("/squads", json=build_squad_body())

    [squad] = await factory.list_rows(Squad)
    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{8}", squad.invite_code)


@pytest.mark.parametrize("name", ["Siân O'Neill", "<b>A&B</b>", "=1+1", "⚽ 🏴‍☠️", "x" * 40])
async def test_name_is_trimmed_and_otherwise_stored_as_typed(organiser_client, name):
    response = await organiser_client.post("/squads", json=build_squad_body(name=f" {name}\n"))

    assert response.json()["name"] == name


async def test_lead_hours_are_stored_in_descending_order(organiser_client):
    body = build_squad_body(reminderLeadHours=[1, 168, 24])

    response = await organiser_client.post("/squads", json=body)

    assert response.json()["reminderLeadHours"] == [168, 24, 1]


@pytest.mark.parametrize("lead_hours", [[], [5, 4, 3, 2, 1]])
async def test_zero_to_five_lead_times_are_accepted(organiser_client, lead_hours):
    body = build_squad_body(reminderLeadHours=lead_hours)

    response = await organiser_client.post("/squads", json=body)

    assert response.json()["reminderLeadHours"] == lead_hours


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("name", "  ", "string_too_short"),
        ("name", "x" * 41, "string_too_long"),
        ("name", "Thursday\nFives", "control_character"),
        ("sport", "Netball\x00", "control_character"),
        ("defaultFeePence", -1, "greater_than_equal"),
        ("defaultFeePence", 100_001, "less_than_equal"),
        ("defaultFeePence", 5.5, "int_type"),
        ("reminderLeadHours", [24, 24], "lead_hours_duplicate"),
        ("reminderLeadHours", [0], "greater_than_equal"),
        ("reminderLeadHours", [169], "less_than_equal"),
        ("reminderLeadHours", [1, 2, 3, 4, 5, 6], "too_long"),
    ],
)
async def test_invalid_value_is_reported_on_its_field(
    organiser_client, field, value, expected_code
):
    response = await organiser_client.post("/squads", json=build_squad_body(**{field: value}))

    assert response.json()["fields"] == {field: expected_code}


async def test_concurrent_copies_of_a_request_create_one_squad(organiser_client, factory):
    body = build_squad_body()

    responses = await asyncio.gather(
        *(organiser_client.post("/squads", json=body) for _ in range(5))
    )

    assert {response.status_code for response in responses} == {200}
    assert len(await factory.list_rows(Squad)) == 1


async def test_repeated_request_does_not_overwrite_the_squad(organiser_client, squad):
    body = build_squad_body(id=str(squad.id), name="Earlier name")

    response = await organiser_client.post("/squads", json=body)

    assert response.json()["name"] == squad.name


async def test_id_of_another_organisers_squad_is_forbidden(player_client, squad):
    response = await player_client.post("/squads", json=build_squad_body(id=str(squad.id)))

    assert response.status_code == 403


async def test_squad_limit_holds_under_concurrent_requests(organiser_client, factory, organiser):
    for _ in range(49):
        await factory.create_squad(organiser)

    responses = await asyncio.gather(
        *(organiser_client.post("/squads", json=build_squad_body()) for _ in range(3))
    )

    error_codes = [response.json()["code"] for response in responses if response.is_error]
    assert error_codes == ["squad_limit_reached"] * 2
