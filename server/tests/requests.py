"""The write requests that several test modules send."""

from uuid import uuid4


async def put_own_availability(client, fixture, availability):
    return await client.put(
        f"/fixtures/{fixture.id}/availability", json={"availability": availability}
    )


async def put_availability(client, attendee, availability):
    return await client.put(
        f"/attendees/{attendee.id}/availability", json={"availability": availability}
    )


async def put_payment(client, attendee, payment, amount_pence=None):
    return await client.put(
        f"/attendees/{attendee.id}/payment", json={"payment": payment, "amountPence": amount_pence}
    )


async def post_claim(client, fixture):
    return await client.post(f"/fixtures/{fixture.id}/claim")


async def post_guest(client, fixture, name="Jay", guest_id=None):
    return await client.post(
        f"/fixtures/{fixture.id}/guests", json={"id": str(guest_id or uuid4()), "name": name}
    )


async def remove_member(client, squad, user):
    return await client.delete(f"/squads/{squad.id}/members/{user.id}")


async def cancel_fixture(client, fixture):
    return await client.post(f"/fixtures/{fixture.id}/cancel")


async def transfer_squad(client, squad, user):
    return await client.put(f"/squads/{squad.id}/organiser", json={"userId": str(user.id)})


async def join_squad(client, squad):
    return await client.post(f"/invites/{squad.invite_code}/join")


def get_error(response):
    """Return the status code and error code of `response`."""
    return response.status_code, response.json().get("code")
