import pytest
from hypothesis import strategies as st

from stumpup.notifications.delivery import deliver_notifications
from stumpup.notifications.models import Notification
from tests.invalid_input.strategies import UNUSUAL_TEXTS, build_edge_case_strategy
from tests.properties import check_property
from tests.routes import API_ROUTES, BODY_SCHEMAS, PAGE_ROUTES, Route

READ_ROUTES = [route for route in API_ROUTES + PAGE_ROUTES if route.method == "GET"]
WRITE_ROUTES = [route for route in BODY_SCHEMAS if not route.path.startswith("/auth/")]


async def list_failing_reads(scenario):
    return [route for route in READ_ROUTES if not (await scenario.send_request(route)).is_success]


@pytest.mark.parametrize("route", WRITE_ROUTES, ids=str)
@check_property(max_examples=3, data=st.data())
async def test_accepted_values_break_no_read(create_scenario, route, data):
    scenario = await create_scenario()
    accepted_fields = {}

    for field, schema in BODY_SCHEMAS[route]["properties"].items():
        fields = accepted_fields | {field: data.draw(build_edge_case_strategy(schema), label=field)}
        response = await scenario.send_request(route, fields=fields)
        # A repeated `id` would turn the remaining requests into replays.
        if response.is_success and field != "id":
            accepted_fields = fields

    assert await list_failing_reads(scenario) == []


@check_property(max_examples=5, name=UNUSUAL_TEXTS)
async def test_guest_name_breaks_no_read(scenario, anonymous_client, name):
    guest_token = scenario.path_parameters["guest_token"]

    await anonymous_client.post(
        f"/g/{guest_token}/claim", data={"name": name}, follow_redirects=True
    )

    assert await list_failing_reads(scenario) == []


@check_property(max_examples=10, name=UNUSUAL_TEXTS)
async def test_accepted_names_break_no_email(scenario, context, factory, name):
    await scenario.send_request(Route("PATCH", "/me"), fields={"displayName": name})
    await scenario.send_request(Route("PATCH", "/squads/{squad_id}"), fields={"name": name})
    await scenario.send_request(
        Route("POST", "/squads/{squad_id}/fixtures"), fields={"venueName": name}
    )

    await deliver_notifications(context)

    assert not any(row.next_attempt_at for row in await factory.list_rows(Notification))


@check_property(max_examples=20, local_part=UNUSUAL_TEXTS, label=st.just("mail") | UNUSUAL_TEXTS)
async def test_unusual_email_address_is_no_server_error(anonymous_client, local_part, label):
    body = {"email": f"{local_part}@{label}.example.com"}

    response = await anonymous_client.post("/auth/email/start", json=body)

    assert not response.is_server_error
