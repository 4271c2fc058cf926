import asyncio

from stumpup.squads.models import PaymentDetails
from tests.requests import transfer_squad


async def test_previous_organiser_becomes_a_player(organiser_client, squad, player):
    response = await transfer_squad(organiser_client, squad, player)

    assert response.json()["role"] == "player"
    assert response.json()["organiserName"] == "Dan Hughes"


async def test_organiser_routes_follow_the_handover(organiser_client, player_client, squad, player):
    await transfer_squad(organiser_client, squad, player)

    assert (await player_client.get(f"/squads/{squad.id}/invite")).status_code == 200
    assert (await organiser_client.get(f"/squads/{squad.id}/invite")).status_code == 403


async def test_handover_deletes_the_payment_details(organiser_client, squad, player):
    response = await transfer_squad(organiser_client, squad, player)

    assert response.json()["hasPaymentDetails"] is False


async def test_payment_details_saved_concurrently_are_deleted_by_handover(
    organiser_client, factory, squad, player
):
    body = {"accountName": "Alex Doyle", "paymentLinkUrl": "monzo.me/alex"}

    await asyncio.gather(
        transfer_squad(organiser_client, squad, player),
        *(organiser_client.put(f"/squads/{squad.id}/payment-details", json=body) for _ in range(5)),
    )

    assert await factory.list_rows(PaymentDetails) == []


async def test_handover_to_the_organiser_keeps_payment_details(organiser_client, squad, organiser):
    response = await transfer_squad(organiser_client, squad, organiser)

    assert response.json()["hasPaymentDetails"] is True


async def test_handover_to_a_non_member_is_refused(organiser_client, factory, squad):
    response = await transfer_squad(organiser_client, squad, await factory.create_user())

    assert response.status_code == 404


async def test_handover_to_a_removed_member_is_refused(organiser_client, squad, removed_player):
    response = await transfer_squad(organiser_client, squad, removed_player)

    assert response.status_code == 404


async def test_handover_respects_the_recipients_squad_limit(
    organiser_client, factory, squad, player
):
    for _ in range(50):
        await factory.create_squad(player)

    response = await transfer_squad(organiser_client, squad, player)

    assert response.json()["code"] == "squad_limit_reached"
