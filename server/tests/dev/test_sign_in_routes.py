import pytest


async def create_session(client, email, display_name):
    return await client.post("/dev/sessions", json={"email": email, "displayName": display_name})


async def sign_in_with_id_token(client, email, provider, nonce):
    fields = {"provider": provider, "nonce": nonce}
    token_response = await client.post("/dev/id-tokens", json=fields | {"email": email})
    return await client.post("/auth/social", json=fields | token_response.json())


async def test_session_token_authenticates_a_created_user(anonymous_client):
    session = (await create_session(anonymous_client, "nina@example.com", "Nina Patel")).json()

    headers = {"Authorization": f"Bearer {session['token']}"}
    response = await anonymous_client.get("/me", headers=headers)

    assert response.json()["displayName"] == "Nina Patel"


async def test_null_display_name_creates_a_user_without_a_name(anonymous_client):
    response = await create_session(anonymous_client, "new@example.com", None)

    assert response.json()["user"]["displayName"] is None


async def test_session_for_an_existing_user_keeps_their_name(anonymous_client, organiser):
    response = await create_session(anonymous_client, " Alex@Example.com ", "Another Name")

    assert response.json()["user"]["displayName"] == organiser.display_name


async def test_session_for_an_invalid_email_is_refused(anonymous_client):
    response = await create_session(anonymous_client, "alex", None)

    assert response.json()["fields"] == {"email": "email_invalid"}


async def test_accounts_are_the_organiser_three_players_and_a_new_user(anonymous_client):
    response = await anonymous_client.get("/dev/accounts")

    assert [(account["email"], account["displayName"]) for account in response.json()] == [
        ("alex@example.com", "Alex Doyle"),
        ("dan@example.com", "Dan Hughes"),
        ("chloe@example.com", "Chloe Nwosu"),
        ("owen@example.com", "Owen Price"),
        ("new@example.com", None),
    ]


@pytest.mark.parametrize(("provider", "nonce"), [("apple", "nonce-1"), ("google", None)])
async def test_id_token_is_accepted_by_social_sign_in(anonymous_client, organiser, provider, nonce):
    response = await sign_in_with_id_token(anonymous_client, organiser.email, provider, nonce)

    assert response.json()["user"]["id"] == str(organiser.id)
