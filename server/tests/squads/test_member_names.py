import asyncio

import pytest

from stumpup.squads.members import rename_user_memberships
from stumpup.squads.models import Membership


@pytest.fixture
def add_member(create_client, factory, squad):
    async def join_squad_as_new_user(display_name):
        user = await factory.create_user(display_name)
        await (await create_client(user)).post(f"/invites/{squad.invite_code}/join")
        [membership] = await factory.list_rows(Membership, user_id=user.id)
        return membership

    return join_squad_as_new_user


async def rename_user(factory, user, display_name):
    user = await factory.update_row(user, display_name=display_name)
    async with factory.context.session_factory.begin() as db_session:
        await rename_user_memberships(db_session, user)
    return await factory.list_rows(Membership, user_id=user.id)


@pytest.mark.parametrize("display_name", ["Dan Hughes", "dan hughes", "Dan  Hughes"])
async def test_duplicate_name_is_numbered(add_member, display_name):
    assert (await add_member(display_name)).name == f"{display_name} (2)"


async def test_concurrent_joins_get_distinct_names(add_member):
    memberships = await asyncio.gather(*(add_member("Mo") for _ in range(3)))

    assert {membership.name for membership in memberships} == {"Mo", "Mo (2)", "Mo (3)"}


async def test_removed_members_name_stays_reserved(add_member, removed_player):
    assert (await add_member("Dan Hughes")).name == "Dan Hughes (2)"


async def test_similar_names_get_distinct_reference_suffixes(add_member):
    assert (await add_member("Dan Hill")).reference_suffix == "DAN H2"


async def test_user_without_a_display_name_gets_the_default(add_member):
    assert (await add_member(None)).name == "Player"


async def test_rename_applies_to_every_squad(factory, squad, player):
    await factory.create_squad(player)

    memberships = await rename_user(factory, player, "Daniel Hughes")

    assert [membership.name for membership in memberships] == ["Daniel Hughes"] * 2


async def test_rename_applies_to_a_removed_membership(factory, removed_player):
    [membership] = await rename_user(factory, removed_player, "Daniel Hughes")

    assert membership.name == "Daniel Hughes"


async def test_rename_to_another_members_name_is_numbered(factory, squad, player):
    [membership] = await rename_user(factory, player, "ALEX DOYLE")

    assert membership.name == "ALEX DOYLE (2)"


async def test_rename_does_not_collide_with_the_previous_name(factory, squad, player):
    [membership] = await rename_user(factory, player, "DAN HUGHES")

    assert membership.name == "DAN HUGHES"


async def test_rename_keeps_the_reference_suffix(factory, squad, player):
    [membership] = await rename_user(factory, player, "Sam Okafor")

    assert membership.reference_suffix == "DAN H"
