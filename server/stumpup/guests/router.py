from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from pydantic import ValidationError

from stumpup.dependencies import AppContextDep, CurrentTimeDep, DbSessionDep
from stumpup.errors import ConflictError, RateLimitError
from stumpup.guests.calendar_file import build_calendar_file
from stumpup.guests.claims import record_guest_claim
from stumpup.guests.dependencies import GuestAccessDep
from stumpup.guests.page import load_guest_page
from stumpup.guests.schemas import GuestClaimForm
from stumpup.pages.rendering import PAGE_HEADERS, PageRoute, render_page
from stumpup.pages.urls import build_guest_path
from stumpup.rate_limits.dependencies import ClientIpDep

TEMPLATE_NAME = "guests/page.html"

router = APIRouter(prefix="/g/{guest_token}", route_class=PageRoute, include_in_schema=False)


@router.get("")
# A refused claim leaves this path in the address bar, and a restored tab requests it with GET.
@router.get("/claim")
async def get_guest_page(
    access: GuestAccessDep,
    context: AppContextDep,
    db_session: DbSessionDep,
    now: CurrentTimeDep,
    claim_id: Annotated[UUID | None, Query(alias="claim")] = None,
) -> HTMLResponse:
    page = await load_guest_page(db_session, access, now, claim_id)
    return render_page(
        context.settings, TEMPLATE_NAME, page=page, form=GuestClaimForm(), error_code=None
    )


@router.post("/claim")
async def submit_guest_claim(
    access: GuestAccessDep,
    form: Annotated[GuestClaimForm, Form()],
    client_ip: ClientIpDep,
    context: AppContextDep,
    db_session: DbSessionDep,
    now: CurrentTimeDep,
) -> Response:
    try:
        claim_id = await record_guest_claim(db_session, access, form, client_ip, now)
    except ValidationError as error:
        status_code, error_code = HTTPStatus.UNPROCESSABLE_ENTITY, error.errors()[0]["type"]
    except (ConflictError, RateLimitError) as error:
        status_code, error_code = error.status_code, error.response.code
    else:
        location = f"{build_guest_path(access.fixture.guest_token)}?claim={claim_id}"
        return RedirectResponse(location, HTTPStatus.SEE_OTHER, PAGE_HEADERS)
    page = await load_guest_page(db_session, access, now)
    return render_page(
        context.settings, TEMPLATE_NAME, status_code, page=page, form=form, error_code=error_code
    )


@router.get("/calendar.ics")
async def get_guest_calendar_file(access: GuestAccessDep, now: CurrentTimeDep) -> Response:
    content = build_calendar_file(access.squad, access.fixture, now)
    return Response(content, media_type="text/calendar", headers=PAGE_HEADERS)
