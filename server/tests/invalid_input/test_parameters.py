from urllib.parse import quote

import pytest
from hypothesis import strategies as st

from stumpup.ledger.models import Attendee
from tests.invalid_input.strategies import INVALID_FORM_TEXT_BATCHES, INVALID_TEXT_BATCHES
from tests.properties import check_property
from tests.routes import API_ROUTES, PAGE_ROUTES, Route

PATH_PARAMETERS = [
    (route, parameter)
    for route in [
        *API_ROUTES,
        *PAGE_ROUTES,
        Route("GET", "/g/{guest_token}?claim={attendee_id}"),
        Route("GET", "/static/{file_name}"),
    ]
    for parameter in route.list_path_parameters()
]
FIXTURES_PAGE = Route("GET", "/squads/{squad_id}/fixtures?cursor={cursor}")
NOTIFICATIONS_PAGE = Route("GET", "/notifications?cursor={cursor}")
FORM_HEADERS = {"Content-Type": "application/x-www-form-urlencoded"}


def encode_text(text):
    return text.encode(errors="surrogatepass")


@pytest.mark.parametrize(("route", "parameter"), PATH_PARAMETERS, ids=str)
@check_property(max_examples=2, texts=INVALID_TEXT_BATCHES)
async def test_invalid_path_parameter_is_refused(scenario, route, parameter, texts):
    for text in texts:
        response = await scenario.send_request(route, **{parameter: quote(encode_text(text))})

        assert response.status_code in {404, 422}


@pytest.mark.parametrize("route", [FIXTURES_PAGE, NOTIFICATIONS_PAGE], ids=str)
@check_property(max_examples=5, texts=INVALID_TEXT_BATCHES, number=st.integers(min_value=10**16))
async def test_invalid_cursor_is_refused(scenario, route, texts, number):
    for text in (*texts, "", "-1", "\N{SUPERSCRIPT TWO}", str(number), f"{number}_{'f' * 32}"):
        response = await scenario.send_request(route, cursor=quote(encode_text(text)))

        assert list(response.json()["fields"]) == ["cursor"]


@pytest.mark.parametrize(
    ("route", "cursor"),
    [(FIXTURES_PAGE, f"{'9' * 16}_{'f' * 32}"), (NOTIFICATIONS_PAGE, "9" * 16)],
    ids=str,
)
async def test_largest_cursor_is_accepted(scenario, route, cursor):
    response = await scenario.send_request(route, cursor=cursor)

    assert response.status_code == 200


@check_property(max_examples=5, texts=INVALID_TEXT_BATCHES)
async def test_invalid_session_token_is_401(anonymous_client, texts):
    for text in texts:
        headers = {"Authorization": b"Bearer " + encode_text(text)}

        response = await anonymous_client.get("/me", headers=headers)

        assert response.status_code == 401


@pytest.fixture
def submit_form_field(anonymous_client, fixture):
    return lambda field, text: anonymous_client.post(
        f"/g/{fixture.guest_token}/claim",
        content=f"{field}={quote(encode_text(text))}",
        headers=FORM_HEADERS,
    )


@pytest.mark.parametrize(("field", "expected_status"), [("name", 422), ("id", 404)])
@check_property(max_examples=5, texts=INVALID_FORM_TEXT_BATCHES)
async def test_invalid_form_field_is_refused(submit_form_field, field, expected_status, texts):
    for text in texts:
        assert (await submit_form_field(field, text)).status_code == expected_status


async def test_lone_surrogate_in_guest_name_is_replaced(submit_form_field, factory):
    await submit_form_field("name", "Jay\ud83c")

    [guest] = await factory.list_rows(Attendee, membership_id=None)
    assert guest.guest_name.rstrip("\N{REPLACEMENT CHARACTER}") == "Jay"


async def test_file_as_guest_name_is_refused(anonymous_client, fixture):
    response = await anonymous_client.post(
        f"/g/{fixture.guest_token}/claim", files={"name": ("name.txt", b"Jay")}
    )

    assert response.is_client_error
