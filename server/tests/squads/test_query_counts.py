from datetime import timedelta

import pytest
from sqlalchemy import event

from stumpup.ledger.models import Availability


@pytest.fixture
def executed_statements(engine):
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(engine.sync_engine, "before_cursor_execute", record_statement, named=True)
    yield statements
    event.remove(engine.sync_engine, "before_cursor_execute", record_statement)


async def count_queries(client, path, executed_statements):
    executed_statements.clear()
    (await client.get(path)).raise_for_status()
    return len(executed_statements)


@pytest.mark.parametrize(
    "path_template",
    [
        "/squads",
        "/squads/{squad.id}/members",
        "/squads/{squad.id}/fixtures",
        "/fixtures/{fixture.id}",
    ],
)
async def test_query_count_does_not_grow_with_the_data(
    organiser_client, factory, organiser, squad, fixture, executed_statements, path_template
):
    path = path_template.format(squad=squad, fixture=fixture)
    initial_count = await count_queries(organiser_client, path, executed_statements)

    for weeks in range(-2, 3):
        await factory.create_fixture(await factory.create_squad(organiser))
        await factory.create_fixture(squad, kickoff_at=factory.now + timedelta(weeks=weeks))
        await factory.create_attendee(fixture, availability=Availability.IN)

    assert await count_queries(organiser_client, path, executed_statements) == initial_count
