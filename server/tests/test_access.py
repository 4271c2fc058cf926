"""Who may call each route that identifies a squad, fixture or attendee."""

import re
from uuid import uuid4

import pytest

from stumpup.squads.models import Membership
from tests.routes import API_ROUTES, Route

SCOPED_PATH_PATTERN = re.compile(r"/(squads|fixtures|attendees)/\{")


MEMBER_ROUTES = [
    Route("GET", "/squads/{squad_id}"),
    Route("GET", "/squads/{squad_id}/members"),
    Route("GET", "/squads/{squad_id}/fixtures"),
    Route("GET", "/fixtures/{fixture_id}"),
    Route("GET", "/fixtures/{fixture_id}/payment-details"),
    Route("PUT", "/fixtures/{fixture_id}/availability"),
    Route("POST", "/fixtures/{fixture_id}/claim"),
]
ORGANISER_ROUTES = [
    Route("PATCH", "/squads/{squad_id}"),
    Route("DELETE", "/squads/{squad_id}"),
    Route("GET", "/squads/{squad_id}/payment-details"),
    Route("PUT", "/squads/{squad_id}/payment-details"),
    Route("GET", "/squads/{squad_id}/invite"),
    Route("POST", "/squads/{squad_id}/invite"),
    Route("DELETE", "/squads/{squad_id}/members/{user_id}"),
    Route("PUT", "/squads/{squad_id}/organiser"),
    Route("GET", "/squads/{squad_id}/balances"),
    Route("GET", "/squads/{squad_id}/ledger.csv"),
    Route("GET", "/squads/{squad_id}/recent-guests"),
    Route("POST", "/squads/{squad_id}/fixtures"),
    Route("PATCH", "/fixtures/{fixture_id}"),
    Route("POST", "/fixtures/{fixture_id}/cancel"),
    Route("GET", "/fixtures/{fixture_id}/removed-players"),
    Route("GET", "/fixtures/{fixture_id}/ledger"),
    Route("POST", "/fixtures/{fixture_id}/guests"),
    Route("POST", "/fixtures/{fixture_id}/remind"),
    Route("GET", "/fixtures/{fixture_id}/reminders"),
    Route("DELETE", "/attendees/{attendee_id}"),
    Route("PUT", "/attendees/{attendee_id}/payment"),
    Route("PUT", "/attendees/{attendee_id}/availability"),
    Route("GET", "/attendees/{attendee_id}/history"),
    Route("POST", "/attendees/{attendee_id}/remind"),
]
ALL_ROUTES = MEMBER_ROUTES + ORGANISER_ROUTES

# Authorisation precedes validation, so 422 for the empty body means that the caller was accepted.
AUTHORISED_STATUS_CODES = {200, 204, 409, 422}


@pytest.fixture
async def path_parameters(factory, squad, fixture, unpaid_attendee):
    """`user_id` is never the caller's, because a member may remove themselves."""
    membership = await factory.create_membership(squad, await factory.create_user())
    return {
        "squad_id": squad.id,
        "fixture_id": fixture.id,
        "attendee_id": unpaid_attendee.id,
        "user_id": membership.user_id,
    }


async def get_status_code(client, route, path_parameters):
    response = await client.request(route.method, route.path.format(**path_parameters), json={})
    return response.status_code


def test_table_covers_every_scoped_route():
    scoped_routes = {route for route in API_ROUTES if SCOPED_PATH_PATTERN.match(route.path)}

    assert set(ALL_ROUTES) == scoped_routes


@pytest.mark.parametrize("route", ALL_ROUTES, ids=str)
async def test_anonymous_caller_is_refused(anonymous_client, route, path_parameters):
    assert await get_status_code(anonymous_client, route, path_parameters) == 401


@pytest.mark.parametrize("route", ALL_ROUTES, ids=str)
async def test_non_member_who_organises_another_squad_is_refused(
    create_client, factory, route, path_parameters
):
    user = await factory.create_user()
    await factory.create_squad(user)

    assert await get_status_code(await create_client(user), route, path_parameters) == 403


@pytest.mark.parametrize("route", ALL_ROUTES, ids=str)
async def test_removed_member_is_refused(player_client, factory, player, route, path_parameters):
    [membership] = await factory.list_rows(Membership, user_id=player.id)
    await factory.update_row(membership, removed_at=factory.now)

    assert await get_status_code(player_client, route, path_parameters) == 403


@pytest.mark.parametrize("route", ORGANISER_ROUTES, ids=str)
async def test_player_is_refused_on_organiser_route(player_client, route, path_parameters):
    assert await get_status_code(player_client, route, path_parameters) == 403


@pytest.mark.parametrize("route", MEMBER_ROUTES, ids=str)
async def test_player_is_authorised_on_member_route(player_client, route, path_parameters):
    assert await get_status_code(player_client, route, path_parameters) in AUTHORISED_STATUS_CODES


@pytest.mark.parametrize("route", ALL_ROUTES, ids=str)
async def test_organiser_is_authorised(organiser_client, route, path_parameters):
    status_code = await get_status_code(organiser_client, route, path_parameters)

    assert status_code in AUTHORISED_STATUS_CODES


# A repeated DELETE succeeds, so those routes need not distinguish an unknown id.
@pytest.mark.parametrize(
    "route", [route for route in ALL_ROUTES if route.method != "DELETE"], ids=str
)
async def test_unknown_id_is_not_found(organiser_client, route):
    unknown_ids = dict.fromkeys(["squad_id", "fixture_id", "attendee_id"], uuid4())

    assert await get_status_code(organiser_client, route, unknown_ids) == 404
