from datetime import timedelta

import pytest

from tests.requests import get_error, put_availability, put_own_availability


@pytest.mark.parametrize("availability", ["in", "out"])
async def test_player_sets_own_availability(
    player_client, factory, fixture, pending_attendee, availability
):
    await put_own_availability(player_client, fixture, availability)

    assert (await factory.reload_row(pending_attendee)).availability == availability


async def test_response_has_new_owed_amount(player_client, fixture):
    response = await put_own_availability(player_client, fixture, "in")

    assert response.json()["owedPence"] == 500


async def test_paid_player_who_sets_out_has_refund_due(player_client, fixture, paid_attendee):
    row = (await put_own_availability(player_client, fixture, "out")).json()

    assert (row["payment"], row["refundDuePence"]) == ("paid", 500)


async def test_unknown_availability_is_refused(player_client, fixture):
    response = await put_own_availability(player_client, fixture, "maybe")

    assert response.json()["fields"] == {"availability": "enum"}


async def test_player_can_answer_until_kickoff(player_client, fixture, clock):
    clock.frozen_at = fixture.kickoff_at - timedelta(milliseconds=1)

    response = await put_own_availability(player_client, fixture, "in")

    assert response.json()["availability"] == "in"


async def test_player_cannot_answer_at_kickoff(player_client, fixture, clock):
    clock.frozen_at = fixture.kickoff_at

    response = await put_own_availability(player_client, fixture, "in")

    assert get_error(response) == (409, "fixture_started")


async def test_replayed_answer_succeeds_after_kickoff(
    player_client, fixture, unpaid_attendee, clock
):
    clock.frozen_at = fixture.kickoff_at

    response = await put_own_availability(player_client, fixture, "in")

    assert response.status_code == 200


async def test_player_cannot_answer_cancelled_fixture(player_client, factory, fixture):
    await factory.update_row(fixture, cancelled_at=factory.now)

    response = await put_own_availability(player_client, fixture, "in")

    assert get_error(response) == (409, "fixture_cancelled")


async def test_player_cannot_restore_own_removed_row(player_client, fixture, removed_attendee):
    response = await put_own_availability(player_client, fixture, "in")

    assert get_error(response) == (409, "removed_from_fixture")


async def test_replayed_out_leaves_row_removed(player_client, fixture, removed_attendee):
    response = await put_own_availability(player_client, fixture, "out")

    assert response.json()["isRemoved"] is True


async def test_member_without_row_cannot_answer(
    player_client, delete_row, fixture, pending_attendee
):
    await delete_row(pending_attendee)

    response = await put_own_availability(player_client, fixture, "in")

    assert get_error(response) == (403, "forbidden")


async def test_organiser_sets_own_availability_after_kickoff(organiser_client, fixture, clock):
    clock.frozen_at = fixture.ends_at

    response = await put_own_availability(organiser_client, fixture, "in")

    assert response.json()["availability"] == "in"


@pytest.mark.parametrize("availability", ["pending", "out"])
async def test_organiser_sets_player_availability_after_kickoff(
    organiser_client, factory, fixture, unpaid_attendee, clock, availability
):
    clock.frozen_at = fixture.ends_at

    await put_availability(organiser_client, unpaid_attendee, availability)

    assert (await factory.reload_row(unpaid_attendee)).availability == availability


async def test_availability_change_does_not_reset_guard(
    player_client, factory, fixture, pending_attendee
):
    await factory.update_row(pending_attendee, last_reminded_at=factory.now)

    await put_own_availability(player_client, fixture, "in")

    assert (await factory.reload_row(pending_attendee)).last_reminded_at == factory.now


async def test_in_is_refused_at_capacity(player_client, full_fixture):
    response = await put_own_availability(player_client, full_fixture, "in")

    assert get_error(response) == (409, "fixture_full")


@pytest.mark.parametrize("availability", ["pending", "out"])
async def test_refused_in_changes_nothing(
    player_client, factory, full_fixture, pending_attendee, availability
):
    await factory.update_row(pending_attendee, availability=availability)

    await put_own_availability(player_client, full_fixture, "in")

    assert (await factory.reload_row(pending_attendee)).availability == availability


async def test_organiser_cannot_exceed_capacity(organiser_client, full_fixture, pending_attendee):
    response = await put_availability(organiser_client, pending_attendee, "in")

    assert get_error(response) == (409, "fixture_full")


async def test_in_succeeds_at_capacity_when_already_in(
    organiser_client, factory, full_fixture, unpaid_attendee
):
    await factory.update_row(full_fixture, capacity=3)

    response = await put_availability(organiser_client, unpaid_attendee, "in")

    assert response.status_code == 200


async def test_out_succeeds_at_capacity(player_client, full_fixture):
    response = await put_own_availability(player_client, full_fixture, "out")

    assert response.json()["availability"] == "out"
