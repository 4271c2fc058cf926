from datetime import timedelta
from uuid import uuid4

import pytest

from stumpup.ledger.models import Attendee
from tests.requests import get_error, post_guest


def get_guest_names(ledger):
    return [row["name"] for row in ledger["attendees"] if row["isGuest"]]


async def list_recent_guests(client, squad):
    return (await client.get(f"/squads/{squad.id}/recent-guests")).json()


async def test_guest_is_in_and_owes_fee(organiser_client, fixture):
    row = (await post_guest(organiser_client, fixture)).json()

    assert (row["availability"], row["payment"], row["owedPence"]) == ("in", "unpaid", 500)


async def test_guest_is_pending_at_capacity(organiser_client, full_fixture):
    response = await post_guest(organiser_client, full_fixture)

    assert response.json()["availability"] == "pending"


async def test_guest_can_be_added_to_completed_fixture(organiser_client, fixture, clock):
    clock.frozen_at = fixture.ends_at

    response = await post_guest(organiser_client, fixture)

    assert response.json()["availability"] == "in"


async def test_guest_cannot_be_added_to_cancelled_fixture(organiser_client, factory, fixture):
    await factory.update_row(fixture, cancelled_at=factory.now)

    assert get_error(await post_guest(organiser_client, fixture)) == (409, "fixture_cancelled")


async def test_guest_has_client_generated_id(organiser_client, factory, fixture):
    guest_id = uuid4()

    await post_guest(organiser_client, fixture, "Jay", guest_id)

    assert [row.id for row in await factory.list_rows(Attendee, guest_name="Jay")] == [guest_id]


async def test_replay_returns_current_row(organiser_client, factory, fixture):
    guest = await factory.create_guest(fixture, availability="out", removed_at=factory.now)

    row = (await post_guest(organiser_client, fixture, guest_id=guest.id)).json()

    assert (row["id"], row["isRemoved"]) == (str(guest.id), True)


async def test_id_of_member_row_is_refused(organiser_client, fixture, pending_attendee):
    response = await post_guest(organiser_client, fixture, guest_id=pending_attendee.id)

    assert get_error(response) == (403, "forbidden")


async def test_id_from_other_fixture_is_refused(organiser_client, factory, squad, fixture):
    guest = await factory.create_guest(await factory.create_fixture(squad))

    response = await post_guest(organiser_client, fixture, guest_id=guest.id)

    assert get_error(response) == (403, "forbidden")


async def test_two_guests_can_have_same_name(organiser_client, get_ledger, fixture):
    await post_guest(organiser_client, fixture, "Jay")

    await post_guest(organiser_client, fixture, "Jay")

    assert get_guest_names(await get_ledger()) == ["Jay", "Jay"]


@pytest.mark.parametrize("name", ["Siân O'Neill", "<b>A&B</b>", "=1+1", "Jay ⚽", "J" * 40])
async def test_name_is_trimmed_and_otherwise_unchanged(organiser_client, get_ledger, fixture, name):
    await post_guest(organiser_client, fixture, f" {name}\n")

    assert get_guest_names(await get_ledger()) == [name]


@pytest.mark.parametrize(
    ("name", "expected_error"),
    [
        ("  ", "string_too_short"),
        ("J" * 41, "string_too_long"),
        ("Jay\nKit", "control_character"),
        ("Jay\0", "control_character"),
        (None, "string_type"),
    ],
)
async def test_invalid_name_is_refused(organiser_client, fixture, name, expected_error):
    response = await post_guest(organiser_client, fixture, name)

    assert response.json()["fields"] == {"name": expected_error}


@pytest.mark.parametrize(
    ("weekly_names", "expected_names"),
    [
        pytest.param([], [], id="no guests"),
        pytest.param(["Jay", "Abe", "Kit"], ["Kit", "Abe", "Jay"], id="most recent first"),
        pytest.param(["Jay", "Kit", "Jay"], ["Jay", "Kit"], id="distinct"),
        pytest.param(["JAY", "Jay"], ["Jay"], id="distinct ignoring case"),
        pytest.param(
            ["Guest 1", "Guest 12", "Guest of Dan"], ["Guest of Dan"], id="no generated names"
        ),
        pytest.param(list("ABCDEFGHI"), list("IHGFEDCB"), id="at most 8"),
    ],
)
async def test_recent_guests_are_listed(
    organiser_client, factory, squad, weekly_names, expected_names
):
    for week_index, name in enumerate(weekly_names):
        kickoff_at = factory.now + timedelta(weeks=week_index)
        await factory.create_guest(await factory.create_fixture(squad, kickoff_at=kickoff_at), name)

    assert await list_recent_guests(organiser_client, squad) == expected_names


async def test_recent_guests_exclude_removed_rows(organiser_client, factory, squad, fixture):
    await factory.create_guest(fixture, removed_at=factory.now)

    assert await list_recent_guests(organiser_client, squad) == []


async def test_recent_guests_exclude_other_squads(organiser_client, factory, squad, organiser):
    await factory.create_guest(await factory.create_fixture(await factory.create_squad(organiser)))

    assert await list_recent_guests(organiser_client, squad) == []
