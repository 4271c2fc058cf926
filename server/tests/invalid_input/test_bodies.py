from itertools import product

import pytest
from hypothesis import strategies as st

from tests.invalid_input.strategies import INVALID_NON_TEXT_BATCHES, INVALID_TEXT_BATCHES
from tests.properties import check_property
from tests.requests import get_error
from tests.routes import BODY_SCHEMAS, Route

SOCIAL_SIGN_IN = Route("POST", "/auth/social")
# Social sign-in passes its fields to the provider's checks, and discards an invalid name.
VALIDATED_ROUTES = [route for route in BODY_SCHEMAS if route != SOCIAL_SIGN_IN]
MULTILINE_FIELDS = {"notes"}


async def list_unreported_values(scenario, route, fields, values):
    """Send each of `values` in each of `fields`. Return the pairs that get no field error."""
    unreported_values = []
    for field, value in product(fields, values):
        response = await scenario.send_request(route, fields={field: value})
        if response.status_code != 422 or list(response.json()["fields"]) != [field]:
            unreported_values.append((field, value))
    return unreported_values


@pytest.mark.parametrize("route", VALIDATED_ROUTES, ids=str)
@check_property(max_examples=3, texts=INVALID_TEXT_BATCHES)
async def test_invalid_text_is_reported_on_its_field(scenario, route, texts):
    fields = BODY_SCHEMAS[route]["properties"].keys() - MULTILINE_FIELDS

    assert await list_unreported_values(scenario, route, fields, texts) == []


@pytest.mark.parametrize("route", VALIDATED_ROUTES, ids=str)
@check_property(max_examples=2, values=INVALID_NON_TEXT_BATCHES)
async def test_invalid_non_text_value_is_reported_on_its_field(scenario, route, values):
    fields = BODY_SCHEMAS[route]["properties"]

    assert await list_unreported_values(scenario, route, fields, values) == []


@pytest.mark.parametrize(
    "route", [route for route, schema in BODY_SCHEMAS.items() if "required" in schema], ids=str
)
async def test_null_is_reported_on_required_field(scenario, route):
    fields = BODY_SCHEMAS[route]["required"]

    assert await list_unreported_values(scenario, route, fields, [None]) == []


@pytest.mark.parametrize("field", BODY_SCHEMAS[SOCIAL_SIGN_IN]["properties"])
@check_property(max_examples=3, texts=INVALID_TEXT_BATCHES)
async def test_invalid_social_credential_is_refused(scenario, field, texts):
    for text in texts:
        response = await scenario.send_request(SOCIAL_SIGN_IN, fields={field: text})

        assert get_error(response) in {(400, "social_token_invalid"), (422, "validation_failed")}


@pytest.mark.parametrize("route", BODY_SCHEMAS, ids=str)
@check_property(max_examples=2, suffix=st.binary(max_size=20))
async def test_malformed_body_is_refused(scenario, route, suffix):
    for content in (b"{," + suffix, b"\xff" + suffix, b"[" * 20_000, b"9" * 5000, b"[]", b'"text"'):
        response = await scenario.send_content(route, content)

        assert get_error(response) in {(400, "bad_request"), (422, "validation_failed")}


@pytest.mark.parametrize(
    ("route", "field", "parameter", "expected_status"),
    [
        (Route("POST", "/squads"), "id", "squad_id", 403),
        (Route("POST", "/squads/{squad_id}/fixtures"), "id", "fixture_id", 403),
        (Route("POST", "/fixtures/{fixture_id}/guests"), "id", "attendee_id", 403),
        (Route("PUT", "/squads/{squad_id}/organiser"), "userId", "user_id", 404),
    ],
    ids=str,
)
async def test_id_from_another_squad_is_refused(
    scenario, create_scenario, route, field, parameter, expected_status
):
    other_id = (await create_scenario()).path_parameters[parameter]

    response = await scenario.send_request(route, fields={field: str(other_id)})

    assert response.status_code == expected_status
