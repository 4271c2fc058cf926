"""The squads in which Alex is a player."""

from datetime import time

from dev.seed.definitions import (
    Cancellation,
    FixtureSeed,
    PaymentChange,
    ReminderToAll,
    SquadSeed,
    Venue,
    VenueChange,
    Weekday,
)
from dev.seed.users import (
    AISHA,
    ALEX,
    BEN,
    CALLUM,
    CHLOE,
    ELLIE,
    GRACE,
    HANNAH,
    KOFI,
    MEI,
    PRIYA,
    RAVI,
    SAM,
    SIAN,
    TOM,
)
from stumpup.ledger.models import PaymentState
from stumpup.squads.payment_details_request import PaymentDetailsRequest

AIRE_VALLEY_NETBALL = SquadSeed(
    name="Aire Valley Netball",
    sport="Netball",
    invite_code="NB6T3VYE",
    organiser=GRACE,
    players=[AISHA, ALEX, CHLOE, ELLIE, HANNAH, MEI, PRIYA],
    payment_details=PaymentDetailsRequest(
        account_name="Grace Whitaker",
        sort_code="654321",
        account_number="07654321",
        payment_link_url="https://pay.example/gracewhitaker",
        reference_hint="NETBALL",
    ),
    venue=Venue("Aireside Leisure Centre", "40 Canal Road, Leeds LS12 2AE", 53.8021, -1.5868),
    weekday=Weekday.MONDAY,
    kickoff_time=time(20, 0),
    fee_pence=450,
    capacity=9,
    fixtures_by_week={
        0: FixtureSeed(
            notes="Court 2. Warm-up starts at 19:45.",
            pending=[MEI],
            unpaid=[ALEX, HANNAH],
            events=[ReminderToAll(-3.5)],
        ),
        -2: FixtureSeed(notes="The other team can't raise a side.", events=[Cancellation(-98)]),
        -4: FixtureSeed(out=[ALEX]),
        -6: FixtureSeed(unpaid=[ALEX], events=[PaymentChange(1, ALEX, PaymentState.WAIVED)]),
        -9: FixtureSeed(out=[AISHA]),
    },
)

HEADINGLEY_HOCKEY = SquadSeed(
    name="Headingley 3rd XI",
    sport="Hockey",
    invite_code="XJ8H2KDF",
    organiser=TOM,
    players=[AISHA, ALEX, BEN, CALLUM, GRACE, HANNAH, KOFI, MEI, RAVI, SAM, SIAN],
    payment_details=PaymentDetailsRequest(
        account_name="Tom Ackroyd", iban="GB82WEST12345698765432", reference_hint="HOCKEY"
    ),
    venue=Venue("Beckett Park Astro", "5 Batcliffe Row, Leeds LS6 3QS", 53.8266, -1.5934),
    weekday=Weekday.SATURDAY,
    kickoff_time=time(13, 30),
    duration_min=90,
    fee_pence=800,
    capacity=14,
    fixtures_by_week={
        0: FixtureSeed(
            pending=[ALEX, KOFI],
            events=[
                ReminderToAll(-47),
                VenueChange(-4, Venue("Adel Memorial Ground", "Church Lane, Leeds LS16 8DE")),
            ],
        ),
        -1: FixtureSeed(
            unpaid=[ALEX],
            events=[
                PaymentChange(-2, ALEX, PaymentState.CLAIMED),
                PaymentChange(-1, ALEX, PaymentState.PAID),
            ],
        ),
        -3: FixtureSeed(out=[RAVI]),
        -7: FixtureSeed(out=[ALEX]),
    },
)
