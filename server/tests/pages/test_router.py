import re

import pytest


@pytest.mark.parametrize("stylesheet", ["theme.css", "layout.css"])
async def test_stylesheet_resources_are_served(anonymous_client, stylesheet):
    css = (await anonymous_client.get(f"/static/{stylesheet}")).text

    responses = [
        await anonymous_client.get(f"/static/{path}") for path in re.findall(r"url\('(.+?)'\)", css)
    ]

    assert {response.status_code for response in responses} == {200}


def test_pages_are_absent_from_openapi_schema(api):
    path_prefixes = {path.split("/")[1] for path in api.openapi()["paths"]}

    assert path_prefixes.isdisjoint({"g", "f", "join", ".well-known", "static"})
