"""Renders one `EmailDocument` as both HTML and plain text."""

from dataclasses import dataclass, field

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from stumpup.mail.sending import EmailContent

TEMPLATES = Environment(
    loader=PackageLoader("stumpup.mail"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class EmailDetail:
    label: str
    value: str
    caption: str = ""


@dataclass(frozen=True)
class EmailLink:
    label: str
    url: str


@dataclass(frozen=True, kw_only=True)
class EmailDocument:
    subject: str
    heading: str
    subheading: str = ""
    introduction: str
    code: str = ""
    details: list[EmailDetail] = field(default_factory=list)
    link: EmailLink | None = None
    note: str
    footer: str
    is_cancellation: bool = False


def render_email(document: EmailDocument) -> EmailContent:
    return EmailContent(
        subject=document.subject,
        text=TEMPLATES.get_template("email.txt").render(document=document),
        html=TEMPLATES.get_template("email.html").render(document=document),
    )


def render_sign_in_code_email(code: str) -> EmailContent:
    return render_email(
        EmailDocument(
            subject=f"{code} is your Stump Up code",
            heading="Your sign-in code",
            introduction="Enter this code in the app to sign in. It lasts 10 minutes.",
            code=code,
            note="Keep it to yourself. Nobody else needs it, not even your organiser.",
            footer="Didn't ask for a code? You can safely ignore this email.",
        )
    )
