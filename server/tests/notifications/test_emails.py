from datetime import UTC, datetime

import pytest

from stumpup.fixtures.models import Fixture
from stumpup.notifications.emails import render_notification_email
from stumpup.notifications.models import NotificationKind
from stumpup.squads.models import Squad
from tests.html_document import HtmlDocument

SQUAD = Squad(name="Thursday Fives")
FIXTURE = Fixture(
    venue_name="Kirkstall Sports Hub",
    venue_address="Pitch 2, Mill Lane; Leeds",
    kickoff_at=datetime(2027, 1, 14, 19, 0, tzinfo=UTC),
    fee_pence=500,
    notes="Pay into account 01234567",
)
FIXTURE_URL = f"https://stumpup.example/f/{FIXTURE.id}"
FIXTURE_KINDS = [
    NotificationKind.INVITATION,
    NotificationKind.AVAILABILITY_REMINDER,
    NotificationKind.PAYMENT_REMINDER,
    NotificationKind.FIXTURE_CHANGED,
    NotificationKind.FIXTURE_CANCELLED,
]


def render_content(kind=NotificationKind.INVITATION, squad=SQUAD, fixture=FIXTURE):
    return render_notification_email(
        kind, "Example title", squad, fixture, "Alex Doyle", "https://stumpup.example"
    )


@pytest.fixture(params=["text", "html"])
def render_body(request):
    def render_body_text(**arguments):
        content = render_content(**arguments)
        return content.text if request.param == "text" else HtmlDocument(content.html).text

    return render_body_text


def test_subject_names_title_squad_and_date():
    assert render_content().subject == "Example title · Thursday Fives · Thu 14 Jan"


@pytest.mark.parametrize(
    "expected", ["Thursday Fives", "Thu 14 Jan, 19:00", "£5.00", "Pitch 2, Mill Lane; Leeds"]
)
def test_body_describes_fixture(render_body, expected):
    assert expected in render_body()


@pytest.mark.parametrize(
    ("kind", "expected"),
    [
        (NotificationKind.INVITATION, "Alex has set up a new fixture"),
        (NotificationKind.AVAILABILITY_REMINDER, "Alex is sorting out numbers"),
        (NotificationKind.PAYMENT_REMINDER, "send Alex your match fee"),
        (NotificationKind.FIXTURE_CHANGED, "Alex has changed this fixture"),
        (NotificationKind.FIXTURE_CANCELLED, "Ask Alex about a refund"),
    ],
)
def test_body_explains_notification_kind(render_body, kind, expected):
    assert expected in render_body(kind=kind)


def test_payment_details_email_needs_no_fixture(render_body):
    body = render_body(kind=NotificationKind.PAYMENT_DETAILS_CHANGED, fixture=None)

    assert "new payment details" in body


@pytest.mark.parametrize("kind", FIXTURE_KINDS)
def test_html_links_to_fixture_page(kind):
    assert HtmlDocument(render_content(kind).html).list_link_urls() == [FIXTURE_URL]


@pytest.mark.parametrize("kind", FIXTURE_KINDS)
def test_plain_text_links_to_fixture_page(kind):
    assert FIXTURE_URL in render_content(kind).text.split()


def test_bank_details_in_notes_are_omitted(render_body):
    assert "01234567" not in render_body()


def test_zero_fee_is_shown_as_free(render_body):
    assert "Free" in render_body(fixture=Fixture(**FIXTURE.model_dump() | {"fee_pence": 0}))


@pytest.mark.parametrize("name", ["Siân O'Neill", "<b>A&B</b>", "{organiser}", "{{ 1 }}", "⚽"])
def test_squad_name_stays_literal(render_body, name):
    assert f"you're in {name} on Stump Up" in render_body(squad=Squad(name=name))
