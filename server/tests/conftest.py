"""Every test gets an empty PostgreSQL database, a frozen clock and an empty mailbox."""

import socket
from dataclasses import replace
from datetime import UTC, datetime
from functools import partial

import asyncpg
import pytest
from httpx import ASGITransport, AsyncClient
from sqlmodel import SQLModel

from dev.clock import SettableClock
from dev.databases import create_temporary_database
from dev.push import FakePushSender
from dev.smtp_sink import Mailbox, run_smtp_sink
from dev.social import FakeSigningKeys
from stumpup.app import create_api
from stumpup.context import AppContext
from stumpup.database import create_engine, create_session_factory
from stumpup.ledger.models import Availability
from stumpup.settings import Settings
from tests.factories import Factory
from tests.scenarios import insert_scenario

# A fixture created with the factory's defaults kicks off on Thursday 14 January at 19:00.
START_TIME = datetime(2027, 1, 11, 19, 0, tzinfo=UTC)


@pytest.fixture(scope="session")
async def database_url():
    async with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
async def engine(database_url):
    engine = create_engine(database_url)
    yield engine
    await engine.dispose()


@pytest.fixture
async def session_factory(engine):
    yield create_session_factory(engine)
    async with engine.begin() as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            await connection.execute(table.delete())


@pytest.fixture
def clock():
    return SettableClock(START_TIME)


@pytest.fixture
def push_sender():
    return FakePushSender()


@pytest.fixture(scope="session")
def signing_keys():
    return FakeSigningKeys()


@pytest.fixture
def mailbox():
    return Mailbox()


@pytest.fixture
async def settings(database_url, mailbox):
    async with run_smtp_sink(mailbox) as smtp_settings:
        yield Settings(
            database_url=database_url,
            public_base_url="https://stumpup.example",
            secret_key="test-secret-key-of-32-characters",
            smtp=smtp_settings,
        )


@pytest.fixture
def context(settings, clock, push_sender, signing_keys, session_factory):
    return AppContext(settings, clock, push_sender, signing_keys, session_factory)


@pytest.fixture
def unreachable_database_context(context):
    # A bound socket that is not listening refuses connections.
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        host, port = bound_socket.getsockname()
        engine = create_engine(f"postgresql://{host}:{port}/unreachable")
        yield replace(context, session_factory=create_session_factory(engine))


@pytest.fixture
async def terminate_database_connections(database_url):
    connection = await asyncpg.connect(database_url)
    statement = """
        SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
        WHERE datname = current_database() AND usename = current_user
            AND pid <> pg_backend_pid() AND application_name LIKE $1
    """
    yield lambda application_name="%": connection.execute(statement, application_name)
    await connection.close()


@pytest.fixture(scope="session")
def api():
    return create_api()


@pytest.fixture
def app(api, context):
    """The application without its lifespan, so that no background job runs."""
    api.state.context = context
    return api


@pytest.fixture
def factory(context):
    return Factory(context)


@pytest.fixture
def anonymous_client(app, settings):
    return AsyncClient(transport=ASGITransport(app), base_url=settings.public_base_url)


@pytest.fixture
def create_client(app, settings, factory):
    async def create_authenticated_client(user):
        token = await factory.create_session_token(user)
        return AsyncClient(
            transport=ASGITransport(app),
            base_url=settings.public_base_url,
            headers={"Authorization": f"Bearer {token}"},
        )

    return create_authenticated_client


@pytest.fixture
def create_scenario(factory, create_client):
    return partial(insert_scenario, factory, create_client)


@pytest.fixture
async def organiser(factory):
    return await factory.create_user("Alex Doyle", email="alex@example.com")


@pytest.fixture
async def player(factory):
    return await factory.create_user("Dan Hughes", email="dan@example.com")


@pytest.fixture
async def organiser_client(create_client, organiser):
    return await create_client(organiser)


@pytest.fixture
async def player_client(create_client, player):
    return await create_client(player)


@pytest.fixture
async def non_member_client(create_client, factory):
    return await create_client(await factory.create_user("Nina Patel"))


@pytest.fixture
async def squad(factory, organiser, player):
    """A squad with payment details, whose members are `organiser` and `player`."""
    squad = await factory.create_squad(organiser)
    await factory.create_payment_details(squad)
    await factory.create_membership(squad, player)
    return squad


@pytest.fixture
async def fixture(factory, squad):
    return await factory.create_fixture(squad)


@pytest.fixture
async def pending_attendee(factory, fixture, player):
    return await factory.get_attendee(fixture, player)


@pytest.fixture
async def unpaid_attendee(factory, pending_attendee):
    return await factory.update_row(pending_attendee, availability=Availability.IN)


@pytest.fixture
async def full_fixture(factory, fixture, unpaid_attendee):
    """`fixture` at its capacity of 2, which `player` and another member fill."""
    await factory.create_attendee(fixture, availability=Availability.IN)
    return await factory.update_row(fixture, capacity=2)
