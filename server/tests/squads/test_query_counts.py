from datetime import timedelta

import pytest

from stumpup.ledger.models import Availability
from tests.recorders import count_queries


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
    organiser_client, factory, organiser, squad, fixture, engine, path_template
):
    path = path_template.format(squad=squad, fixture=fixture)
    initial_count = await count_queries(organiser_client, path, engine)

    for weeks in range(-2, 3):
        await factory.create_fixture(await factory.create_squad(organiser))
        await factory.create_fixture(squad, kickoff_at=factory.now + timedelta(weeks=weeks))
        await factory.create_attendee(fixture, availability=Availability.IN)

    assert await count_queries(organiser_client, path, engine) == initial_count
