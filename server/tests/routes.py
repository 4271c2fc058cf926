"""The server's HTTP routes, for tests that cover all of them."""

import re
from typing import NamedTuple

from stumpup.app import create_api

OPENAPI_DOCUMENT = create_api().openapi()


class Route(NamedTuple):
    method: str
    path: str

    def __str__(self):
        return f"{self.method} {self.path}"

    def list_path_parameters(self):
        return re.findall(r"\{(\w+)\}", self.path)


API_ROUTES = [
    Route(method.upper(), path)
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method in operations
]
PAGE_ROUTES = [
    Route("GET", "/g/{guest_token}"),
    Route("GET", "/g/{guest_token}/claim"),
    Route("POST", "/g/{guest_token}/claim"),
    Route("GET", "/g/{guest_token}/calendar.ics"),
    Route("GET", "/join/{code}"),
    Route("GET", "/f/{fixture_id}"),
]


def resolve_schema(schema):
    """Return the non-null alternative of `schema`, following any reference."""
    schema = schema.get("anyOf", [schema])[0]
    if "$ref" in schema:
        return OPENAPI_DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return schema


BODY_SCHEMAS = {
    route: resolve_schema(body["content"]["application/json"]["schema"])
    for route in API_ROUTES
    if (body := OPENAPI_DOCUMENT["paths"][route.path][route.method.lower()].get("requestBody"))
}
