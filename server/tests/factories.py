"""Inserts rows directly, so that a test calls only the routes that it is about."""

import secrets
from dataclasses import dataclass
from datetime import timedelta

from sqlmodel import select

from stumpup.auth.sessions import SessionStrategy
from stumpup.context import AppContext
from stumpup.fixtures.models import Fixture
from stumpup.ledger.models import Attendee
from stumpup.squads.models import Membership, PaymentDetails, Squad
from stumpup.squads.references import generate_reference_suffix
from stumpup.users.models import User


@dataclass
class Factory:
    context: AppContext

    @property
    def now(self):
        return self.context.clock.get_time()

    async def insert_row(self, row):
        async with self.context.session_factory.begin() as db_session:
            db_session.add(row)
        return row

    async def list_rows(self, model, **filters):
        async with self.context.session_factory() as db_session:
            statement = select(model).filter_by(**filters).order_by(*model.__table__.primary_key)
            return list(await db_session.exec(statement))

    async def reload_row(self, row):
        [current_row] = await self.list_rows(type(row), id=row.id)
        return current_row

    async def update_row(self, row, **values):
        async with self.context.session_factory.begin() as db_session:
            current_row = await db_session.get_one(type(row), row.id)
            return current_row.sqlmodel_update(values)

    async def create_user(self, display_name="Sam Okafor", **overrides):
        defaults = {"email": f"{secrets.token_hex(6)}@example.com", "created_at": self.now}
        return await self.insert_row(User(display_name=display_name, **defaults | overrides))

    async def create_session_token(self, user):
        async with self.context.session_factory.begin() as db_session:
            return await SessionStrategy(db_session, self.now).write_token(user)

    async def create_squad(self, organiser, **overrides):
        """Create a squad without payment details, whose only member is `organiser`."""
        defaults = {
            "name": "Thursday Fives",
            "sport": "Five-a-side",
            "default_fee_pence": 500,
            "invite_code": "".join(secrets.choice("ABCDEFGHJK") for _ in range(8)),
            "created_at": self.now,
        }
        squad = await self.insert_row(Squad(organiser_id=organiser.id, **defaults | overrides))
        await self.create_membership(squad, organiser)
        return squad

    async def create_payment_details(self, squad, **overrides):
        defaults = {
            "account_name": "Alex Doyle",
            "sort_code": "123456",
            "account_number": "01234567",
            "reference_hint": "FIVES",
        }
        return await self.insert_row(PaymentDetails(squad_id=squad.id, **defaults | overrides))

    async def create_membership(self, squad, user):
        memberships = await self.list_rows(Membership, squad_id=squad.id)
        used_suffixes = {membership.reference_suffix for membership in memberships}
        return await self.insert_row(
            Membership(
                squad_id=squad.id,
                user_id=user.id,
                name=user.display_name,
                reference_suffix=generate_reference_suffix(user.display_name, used_suffixes),
                joined_at=self.now,
            )
        )

    async def create_fixture(self, squad, **overrides):
        """Create a fixture 72 hours from now, with a pending row for each member."""
        defaults = {
            "venue_name": "Kirkstall Sports Hub",
            "venue_address": "12 Mill Lane, Leeds LS5 3BW",
            "kickoff_at": self.now + timedelta(hours=72),
            "duration_min": 60,
            "fee_pence": 500,
            "created_at": self.now,
        }
        fixture = await self.insert_row(Fixture(squad_id=squad.id, **defaults | overrides))
        for membership in await self.list_rows(Membership, squad_id=squad.id, removed_at=None):
            await self.insert_row(Attendee(fixture_id=fixture.id, membership_id=membership.id))
        return fixture

    async def create_attendee(self, fixture, display_name="Sam Okafor", **values):
        """Create a user, their membership and their row on `fixture`."""
        [squad] = await self.list_rows(Squad, id=fixture.squad_id)
        membership = await self.create_membership(squad, await self.create_user(display_name))
        attendee = Attendee(fixture_id=fixture.id, membership_id=membership.id, **values)
        return await self.insert_row(attendee)

    async def create_guest(self, fixture, guest_name="Jay", **values):
        return await self.insert_row(
            Attendee(fixture_id=fixture.id, guest_name=guest_name, **values)
        )

    async def get_attendee(self, fixture, user):
        [membership] = await self.list_rows(Membership, squad_id=fixture.squad_id, user_id=user.id)
        [attendee] = await self.list_rows(
            Attendee, fixture_id=fixture.id, membership_id=membership.id
        )
        return attendee
