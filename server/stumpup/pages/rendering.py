"""Renders the HTML pages, each with the same privacy and security headers."""

from collections.abc import Callable, Coroutine
from http import HTTPStatus

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import HTMLResponse
from fastapi.routing import APIRoute
from jinja2 import Environment, PackageLoader, PrefixLoader, StrictUndefined

from stumpup.dependencies import get_app_context
from stumpup.error_handlers import RETRYABLE_ERRORS, require_retryable_error
from stumpup.errors import NotFoundError
from stumpup.formatting import format_date_time, format_pence, group_characters
from stumpup.settings import Settings

# A page's URL holds a guest token or an invite code, so it must not be cached, sent on or indexed.
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
    "X-Content-Type-Options": "nosniff",
    "Content-Security-Policy": (
        "default-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
}

TEMPLATES = Environment(
    loader=PrefixLoader(
        {"pages": PackageLoader("stumpup.pages"), "guests": PackageLoader("stumpup.guests")}
    ),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
TEMPLATES.filters.update(
    format_date_time=format_date_time, format_pence=format_pence, group_characters=group_characters
)


def render_page(
    settings: Settings, template_name: str, status_code: int = HTTPStatus.OK, **variables: object
) -> HTMLResponse:
    html = TEMPLATES.get_template(template_name).render(
        public_base_url=settings.public_base_url, app_links=settings.app_links, **variables
    )
    return HTMLResponse(html, status_code, PAGE_HEADERS)


class PageRoute(APIRoute):
    """Answers a bad link or a database fault with an HTML page instead of the API's JSON error."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[object, object, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except (NotFoundError, RequestValidationError):
                template_name, status = "pages/not_found.html", HTTPStatus.NOT_FOUND
            except RETRYABLE_ERRORS as error:
                require_retryable_error(error)
                template_name, status = "pages/unavailable.html", HTTPStatus.SERVICE_UNAVAILABLE
            context = await get_app_context(request)
            return render_page(context.settings, template_name, status)

        return handle_page_request
