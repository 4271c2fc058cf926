from datetime import timedelta

import pytest

from stumpup.ledger.models import Availability, PaymentState


@pytest.fixture
async def mixed_ledgers(factory, squad, organiser, player):
    """Two fixtures, on each of which everyone but the organiser owes £16 in total."""
    for offset in (timedelta(days=-4), timedelta(days=3)):
        fixture = await factory.create_fixture(squad, kickoff_at=factory.now + offset)
        for user in (organiser, player):
            attendee = await factory.get_attendee(fixture, user)
            await factory.update_row(attendee, availability=Availability.IN)
        for payment, amount_pence in [
            (PaymentState.UNPAID, None),
            (PaymentState.CLAIMED, 500),
            (PaymentState.PAID, 400),
            (PaymentState.PAID, 900),
            (PaymentState.WAIVED, None),
        ]:
            await factory.create_guest(
                fixture,
                availability=Availability.IN,
                payment=payment,
                payment_amount_pence=amount_pence,
            )


async def get_only_squad(client):
    [squad] = (await client.get("/squads")).json()
    return squad


async def test_other_users_squads_are_not_listed(non_member_client, squad):
    assert (await non_member_client.get("/squads")).json() == []


async def test_squad_is_not_listed_after_removal(player_client, removed_player):
    assert (await player_client.get("/squads")).json() == []


async def test_squads_are_listed_by_name_with_the_callers_role(
    player_client, factory, squad, player
):
    await factory.create_squad(player, name="monday Netball")

    response = await player_client.get("/squads")

    assert [(item["name"], item["role"]) for item in response.json()] == [
        ("monday Netball", "organiser"),
        ("Thursday Fives", "player"),
    ]


async def test_member_count_excludes_removed_members(organiser_client, removed_player):
    assert (await get_only_squad(organiser_client))["memberCount"] == 1


async def test_squad_omits_the_invite_code_and_guest_token(player_client, squad, fixture):
    serialised_squad = str(await get_only_squad(player_client))

    assert squad.invite_code not in serialised_squad
    assert fixture.guest_token not in serialised_squad


async def test_organiser_total_equals_balances_total(organiser_client, squad, mixed_ledgers):
    balances = (await organiser_client.get(f"/squads/{squad.id}/balances")).json()

    assert (await get_only_squad(organiser_client))["owedPence"] == balances["owedPence"] == 3200


async def test_debtors_are_each_member_once_and_each_guest_row(organiser_client, mixed_ledgers):
    assert (await get_only_squad(organiser_client))["debtorCount"] == 7


async def test_organiser_sees_the_unconfirmed_claim_count(organiser_client, mixed_ledgers):
    assert (await get_only_squad(organiser_client))["claimCount"] == 2


async def test_player_sees_only_their_own_debt(player_client, mixed_ledgers):
    squad = await get_only_squad(player_client)

    assert (squad["owedPence"], squad["debtorCount"], squad["claimCount"]) == (1000, 1, 0)


async def test_debts_stay_within_their_squad(player_client, factory, player, mixed_ledgers):
    await factory.create_squad(player, name="Monday Netball")

    response = await player_client.get("/squads")

    assert [squad["owedPence"] for squad in response.json()] == [0, 1000]


async def test_nothing_is_owed_on_a_cancelled_fixture(
    organiser_client, factory, fixture, unpaid_attendee
):
    await factory.update_row(fixture, cancelled_at=factory.now)

    assert (await get_only_squad(organiser_client))["owedPence"] == 0


async def test_next_fixture_is_the_earliest(player_client, factory, squad, fixture):
    earlier_fixture = await factory.create_fixture(
        squad, kickoff_at=factory.now + timedelta(days=1)
    )

    assert (await get_only_squad(player_client))["nextFixture"]["id"] == str(earlier_fixture.id)


async def test_next_fixture_skips_a_cancelled_one(player_client, factory, squad, fixture):
    await factory.create_fixture(squad, kickoff_at=factory.now, cancelled_at=factory.now)

    assert (await get_only_squad(player_client))["nextFixture"]["id"] == str(fixture.id)


async def test_fixture_in_progress_is_still_next(player_client, clock, fixture):
    clock.frozen_at = fixture.ends_at - timedelta(seconds=1)

    assert (await get_only_squad(player_client))["nextFixture"]["id"] == str(fixture.id)


async def test_ended_fixture_is_not_next(player_client, clock, fixture):
    clock.frozen_at = fixture.ends_at

    assert (await get_only_squad(player_client))["nextFixture"] is None


async def test_ledger_summary_appears_only_in_organised_squads(
    player_client, factory, player, fixture
):
    await factory.create_fixture(await factory.create_squad(player, name="Monday Netball"))

    organised_squad, joined_squad = (await player_client.get("/squads")).json()

    assert organised_squad["nextFixture"]["ledgerSummary"] is not None
    assert joined_squad["nextFixture"]["ledgerSummary"] is None
