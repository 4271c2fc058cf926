"""A squad, and a well-formed request for each route. One test can create any number of them."""

import json
from dataclasses import dataclass
from uuid import uuid4

from httpx import AsyncClient

from stumpup.ledger.models import Availability
from tests.bodies import build_fixture_body, build_squad_body


@dataclass
class Scenario:
    clients_by_role: dict[str, AsyncClient]
    path_parameters: dict[str, object]

    def build_body(self, route):
        coordinates = {"lat": 53.8155, "lng": -1.6017}
        bodies = {
            "POST /auth/email/start": {"email": "sam@example.com"},
            "POST /auth/email/verify": {"email": "sam@example.com", "code": "482917"},
            "POST /auth/social": {"provider": "google", "idToken": "header.payload.signature"},
            "PATCH /me": {"displayName": "Danny"},
            "PUT /me/push-token": {"platform": "ios", "token": "a1b2"},
            "POST /squads": build_squad_body(),
            "PATCH /squads/{squad_id}": {"reminderLeadHours": [12]},
            "PUT /squads/{squad_id}/organiser": {"userId": str(self.path_parameters["user_id"])},
            "PUT /squads/{squad_id}/payment-details": {
                "accountName": "Alex Doyle",
                "paymentLinkUrl": "monzo.me/alex",
            },
            "POST /squads/{squad_id}/fixtures": build_fixture_body(**coordinates),
            "PATCH /fixtures/{fixture_id}": {"feePence": 600, **coordinates},
            "PUT /fixtures/{fixture_id}/availability": {"availability": "out"},
            "POST /fixtures/{fixture_id}/guests": {"id": str(uuid4()), "name": "Jay"},
            "PUT /attendees/{attendee_id}/payment": {"payment": "paid"},
            "PUT /attendees/{attendee_id}/availability": {"availability": "out"},
        }
        return bodies.get(str(route), {})

    async def send_request(self, route, *, role="organiser", fields=None, **path_parameters):
        """Send the well-formed request, with `fields` and `path_parameters` replacing its own."""
        # Unlike httpx, json.dumps encodes NaN and lone surrogates.
        content = json.dumps(self.build_body(route) | (fields or {}))
        return await self.send_content(route, content, role=role, **path_parameters)

    async def send_content(self, route, content, *, role="organiser", **path_parameters):
        return await self.clients_by_role[role].request(
            route.method,
            route.path.format(**self.path_parameters | path_parameters),
            content=content,
            headers={"Content-Type": "application/json"},
        )


async def insert_scenario(factory, create_client, **fixture_values):
    """Insert an organiser, and a player who is in and unpaid on their squad's one fixture."""
    organiser = await factory.create_user("Alex Doyle")
    player = await factory.create_user("Dan Hughes")
    squad = await factory.create_squad(organiser)
    await factory.create_payment_details(squad)
    await factory.create_membership(squad, player)
    fixture = await factory.create_fixture(squad, **fixture_values)
    attendee = await factory.get_attendee(fixture, player)
    await factory.update_row(attendee, availability=Availability.IN)
    return Scenario(
        {"organiser": await create_client(organiser), "player": await create_client(player)},
        {
            "squad_id": squad.id,
            "fixture_id": fixture.id,
            "attendee_id": attendee.id,
            "user_id": player.id,
            "code": squad.invite_code,
            "guest_token": fixture.guest_token,
        },
    )
