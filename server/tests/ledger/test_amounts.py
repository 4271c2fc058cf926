"""The app's Jest tests read the same cases, so that both implementations agree."""

import json
from pathlib import Path

import pytest

CASES_PATH = Path(__file__).parents[3] / "testdata" / "ledger-cases.json"


@pytest.fixture(params=json.loads(CASES_PATH.read_bytes()), ids=lambda case: case["name"])
def case(request):
    return request.param


@pytest.fixture
async def fixture(factory, squad, case):
    cancelled_at = factory.now if case["isCancelled"] else None
    return await factory.create_fixture(
        squad, fee_pence=case["feePence"], cancelled_at=cancelled_at
    )


@pytest.fixture
async def attendees(factory, fixture, case):
    return [
        await factory.create_guest(
            fixture,
            availability=row["availability"],
            payment=row["payment"],
            payment_amount_pence=row["paymentAmountPence"],
        )
        for row in case["attendees"]
    ]


async def test_ledger_amounts_match_case(organiser_client, fixture, attendees, case):
    ledger = (await organiser_client.get(f"/fixtures/{fixture.id}/ledger")).json()

    amounts_by_id = {
        row["id"]: (row["owedPence"], row["refundDuePence"]) for row in ledger["attendees"]
    }
    assert [amounts_by_id[str(attendee.id)] for attendee in attendees] == [
        (row["expectedOwedPence"], row["expectedRefundDuePence"]) for row in case["attendees"]
    ]
    assert ledger["totals"] == case["expectedTotals"]
