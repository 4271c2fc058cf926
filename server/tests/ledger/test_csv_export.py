import codecs
import csv
from datetime import UTC, datetime, timedelta
from io import StringIO

import pytest


@pytest.fixture
def export_rows(organiser_client, squad):
    async def export_squad_rows():
        response = await organiser_client.get(f"/squads/{squad.id}/ledger.csv")
        return list(
            csv.DictReader(StringIO(response.raise_for_status().content.decode("utf-8-sig")))
        )

    return export_squad_rows


async def test_response_is_csv_attachment(organiser_client, squad):
    response = await organiser_client.get(f"/squads/{squad.id}/ledger.csv")

    assert response.headers["Content-Type"] == "text/csv; charset=utf-8"
    assert response.headers["Content-Disposition"] == 'attachment; filename="ledger.csv"'


async def test_file_starts_with_byte_order_mark_and_header(organiser_client, squad):
    response = await organiser_client.get(f"/squads/{squad.id}/ledger.csv")

    assert response.content.startswith(codecs.BOM_UTF8 + b"Date,Kick-off,")


async def test_row_has_every_column(export_rows, factory, fixture, paid_attendee):
    await factory.update_row(fixture, fee_pence=100_000)

    assert (await export_rows())[0] == {
        "Date": "2027-01-14",
        "Kick-off": "19:00",
        "Venue": "Kirkstall Sports Hub",
        "Fixture status": "Scheduled",
        "Name": "Dan Hughes",
        "Role": "Player",
        "Availability": "In",
        "Payment": "Paid",
        "Fee (£)": "1000.00",
        "Paid (£)": "5.00",
        "Owed (£)": "995.00",
        "Refund due (£)": "0.00",
        "Paid on": "2027-01-11",
    }


async def test_rows_are_sorted_by_kickoff_then_as_in_ledger(
    export_rows, factory, squad, fixture, unpaid_attendee
):
    await factory.create_fixture(squad, kickoff_at=fixture.kickoff_at - timedelta(weeks=1))

    assert [(row["Date"], row["Name"]) for row in await export_rows()] == [
        ("2027-01-07", "Alex Doyle"),
        ("2027-01-07", "Dan Hughes"),
        ("2027-01-14", "Dan Hughes"),
        ("2027-01-14", "Alex Doyle"),
    ]


async def test_role_distinguishes_organiser_player_and_guest(export_rows, factory, fixture):
    await factory.create_guest(fixture, "Jay")

    assert [row["Role"] for row in await export_rows()] == ["Organiser", "Player", "Guest"]


async def test_kickoff_is_in_british_summer_time(export_rows, factory, squad):
    await factory.create_fixture(squad, kickoff_at=datetime(2027, 6, 30, 23, 30, tzinfo=UTC))

    row = (await export_rows())[0]

    assert (row["Date"], row["Kick-off"]) == ("2027-07-01", "00:30")


@pytest.mark.parametrize(
    "name", ["Siân O'Neill", 'Jay "JJ", Jr', "<b>A&B</b>", "Jay ⚽", "Ann-Marie"]
)
async def test_name_is_exported_unchanged(export_rows, factory, fixture, name):
    await factory.create_guest(fixture, name, availability="in")

    assert (await export_rows())[0]["Name"] == name


@pytest.mark.parametrize("text", ["=1+1", "+1 Dave", "-Dave", "@dave"])
async def test_formula_is_prefixed_with_apostrophe(export_rows, factory, squad, text):
    fixture = await factory.create_fixture(squad, venue_name=text)
    await factory.create_guest(fixture, text, availability="in")

    row = (await export_rows())[0]

    assert row["Name"] == row["Venue"] == f"'{text}"


async def test_removed_unpaid_row_is_excluded(export_rows, removed_attendee):
    assert [row["Name"] for row in await export_rows()] == ["Alex Doyle"]


async def test_removed_paid_row_is_exported_with_refund_due(export_rows, factory, removed_attendee):
    await factory.update_row(removed_attendee, payment="paid", payment_amount_pence=500)

    assert (await export_rows())[-1]["Refund due (£)"] == "5.00"


async def test_other_squads_are_excluded(export_rows, factory, organiser):
    await factory.create_fixture(await factory.create_squad(organiser))

    assert await export_rows() == []
