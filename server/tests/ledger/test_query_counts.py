"""Each count includes one query for authentication and one for authorisation."""

import pytest

from tests.recorders import count_queries, record_statements
from tests.requests import put_payment


@pytest.mark.parametrize(
    ("path_template", "max_query_count"),
    [
        ("/fixtures/{fixture.id}/ledger", 3),
        ("/squads/{fixture.squad_id}/ledger.csv", 3),
        ("/squads/{fixture.squad_id}/recent-guests", 3),
        ("/squads/{fixture.squad_id}/balances", 6),
    ],
)
async def test_read_uses_fixed_query_count(
    organiser_client, engine, factory, squad, fixture, path_template, max_query_count
):
    for _ in range(3):
        await factory.create_attendee(fixture, availability="in")
        await factory.create_guest(await factory.create_fixture(squad), availability="in")

    query_count = await count_queries(
        organiser_client, path_template.format(fixture=fixture), engine
    )

    assert query_count <= max_query_count


async def test_mark_paid_uses_at_most_9_queries(organiser_client, engine, claimed_attendee):
    with record_statements(engine) as statements:
        (await put_payment(organiser_client, claimed_attendee, "paid")).raise_for_status()

    assert len(statements) <= 9
