"""The pages that an invite or fixture link shows when it opens in a browser, not in the app."""

from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from stumpup.dependencies import AppContextDep, CurrentTimeDep, DbSessionDep
from stumpup.errors import NotFoundError, RateLimitError
from stumpup.pages.rendering import PageRoute, render_page
from stumpup.rate_limits.dependencies import ClientIpDep
from stumpup.squads.invites import find_squad_by_invite_code

router = APIRouter(route_class=PageRoute)


@router.get("/join/{code}")
async def get_invite_page(
    code: str,
    client_ip: ClientIpDep,
    context: AppContextDep,
    db_session: DbSessionDep,
    now: CurrentTimeDep,
) -> HTMLResponse:
    try:
        squad = await find_squad_by_invite_code(db_session, code, client_ip, now)
    except NotFoundError as error:
        return render_page(context.settings, "pages/invite_invalid.html", error.status_code)
    except RateLimitError as error:
        return render_page(context.settings, "pages/invite_rate_limited.html", error.status_code)
    return render_page(context.settings, "pages/invite.html", squad=squad)


@router.get("/f/{fixture_id}")
async def get_fixture_page(fixture_id: UUID, context: AppContextDep) -> HTMLResponse:
    """Anyone can open this page, so it does not read the fixture or reveal that it exists."""
    return render_page(context.settings, "pages/fixture.html", fixture_id=fixture_id)
