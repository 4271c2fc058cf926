"""The email for each kind of notification that has one. No email contains bank details."""

from dataclasses import dataclass, replace

from stumpup.fixtures.models import Fixture
from stumpup.formatting import format_date, format_date_time, format_fee, get_first_name
from stumpup.mail.rendering import EmailDetail, EmailDocument, EmailLink, render_email
from stumpup.mail.sending import EmailContent
from stumpup.notifications.models import NotificationKind
from stumpup.pages.urls import build_fixture_url
from stumpup.squads.models import Squad


@dataclass(frozen=True)
class EmailStrings:
    """`introduction` and `note` are format strings with an `organiser` field."""

    introduction: str
    note: str
    link_label: str = "See the fixture"


EMAIL_STRINGS_BY_KIND = {
    NotificationKind.INVITATION: EmailStrings(
        introduction="{organiser} has set up a new fixture, and you're invited.",
        note="You can change your answer any time before kick-off.",
        link_label="Answer in or out",
    ),
    NotificationKind.AVAILABILITY_REMINDER: EmailStrings(
        introduction="{organiser} is sorting out numbers and hasn't heard from you yet.",
        note="Can't make it? Saying so helps just as much, and stops these reminders.",
        link_label="Answer in or out",
    ),
    NotificationKind.PAYMENT_REMINDER: EmailStrings(
        introduction="Just a friendly nudge: when you get a minute, please send {organiser} "
        "your match fee.",
        note='Already paid? Tap "I\'ve paid" in the app and these reminders will stop.',
        link_label="See how to pay",
    ),
    NotificationKind.FIXTURE_CHANGED: EmailStrings(
        introduction="{organiser} has changed this fixture. Here's how it stands now.",
        note="If that no longer works for you, change your answer in the app.",
    ),
    NotificationKind.FIXTURE_CANCELLED: EmailStrings(
        introduction="Sorry, this one's off. {organiser} has cancelled the fixture.",
        note="Already paid? Ask {organiser} about a refund. Stump Up never handles your money.",
    ),
    NotificationKind.PAYMENT_DETAILS_CHANGED: EmailStrings(
        introduction="Hi {organiser}, players and guests now see new payment details for your "
        "squad. If you made the change, there's nothing more to do.",
        note="Wasn't you? Open the squad's Settings in Stump Up straight away, correct the "
        "details, and ask your players to check before they pay.",
    ),
}


def _add_fixture(document: EmailDocument, fixture: Fixture, link: EmailLink) -> EmailDocument:
    return replace(
        document,
        subject=f"{document.subject} · {format_date(fixture.kickoff_at)}",
        details=[
            EmailDetail("Kick-off", format_date_time(fixture.kickoff_at)),
            EmailDetail("Venue", fixture.venue_name, caption=fixture.venue_address),
            EmailDetail("Fee", format_fee(fixture.fee_pence)),
        ],
        link=link,
    )


def render_notification_email(
    kind: NotificationKind,
    title: str,
    squad: Squad,
    fixture: Fixture | None,
    organiser_name: str,
    public_base_url: str,
) -> EmailContent:
    strings = EMAIL_STRINGS_BY_KIND[kind]
    organiser = get_first_name(organiser_name)
    document = EmailDocument(
        subject=f"{title} · {squad.name}",
        heading=title,
        subheading=squad.name,
        introduction=strings.introduction.format(organiser=organiser),
        note=strings.note.format(organiser=organiser),
        footer=f"You're getting this because you're in {squad.name} on Stump Up.",
        is_cancellation=kind is NotificationKind.FIXTURE_CANCELLED,
    )
    if fixture is None:
        return render_email(document)
    link = EmailLink(strings.link_label, build_fixture_url(public_base_url, fixture.id))
    return render_email(_add_fixture(document, fixture, link))
