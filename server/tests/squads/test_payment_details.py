import asyncio

import pytest

from stumpup.notifications.models import Notification, NotificationKind

VALID_BODY = {
    "accountName": "Siân O'Neill",
    "sortCode": "040004",
    "accountNumber": "76543210",
    "iban": "GB82WEST12345698765432",
    "paymentLinkUrl": "https://monzo.me/sian",
    "referenceHint": "FIVES",
}


async def save_details(client, squad, **overrides):
    return await client.put(f"/squads/{squad.id}/payment-details", json=VALID_BODY | overrides)


async def get_details(client, squad):
    return (await client.get(f"/squads/{squad.id}/payment-details")).json()


async def test_new_squad_has_no_details(organiser_client, factory, organiser):
    assert await get_details(organiser_client, await factory.create_squad(organiser)) is None


async def test_saved_details_replace_the_previous_ones(organiser_client, squad):
    await save_details(organiser_client, squad)

    assert await get_details(organiser_client, squad) == VALID_BODY


@pytest.mark.parametrize(
    "method_fields", [("sortCode", "accountNumber"), ("iban",), ("paymentLinkUrl",)]
)
async def test_one_payment_method_is_sufficient(organiser_client, squad, method_fields):
    body = {field: VALID_BODY[field] for field in ("accountName", *method_fields)}

    await organiser_client.put(f"/squads/{squad.id}/payment-details", json=body)

    defaults = dict.fromkeys(VALID_BODY) | {"referenceHint": ""}
    assert await get_details(organiser_client, squad) == defaults | body


@pytest.mark.parametrize(
    ("field", "typed_value", "expected_value"),
    [
        ("accountName", " <b>A&B</b> ", "<b>A&B</b>"),
        ("sortCode", "04-00-04", "040004"),
        ("sortCode", "04 00 04", "040004"),
        ("sortCode", "04\N{EN DASH}00\N{NON-BREAKING HYPHEN}04", "040004"),
        ("accountNumber", "0123 4567", "01234567"),
        ("accountNumber", "\N{LEFT-TO-RIGHT MARK}0123\N{NO-BREAK SPACE}4567\n", "01234567"),
        ("iban", "gb82 west 1234 5698 7654 32", "GB82WEST12345698765432"),
        ("iban", "DE89-3704-0044-0532-0130-00", "DE89370400440532013000"),
        ("iban", " ", None),
        ("paymentLinkUrl", "monzo.me/sam", "https://monzo.me/sam"),
        ("paymentLinkUrl", " Monzo.me/Sam\n", "https://monzo.me/Sam"),
        ("paymentLinkUrl", "HTTPS://PayPal.me/sam?a=1&b=2", "https://paypal.me/sam?a=1&b=2"),
        ("paymentLinkUrl", "\N{ZERO WIDTH SPACE}https://monzo.me/sam", "https://monzo.me/sam"),
        ("paymentLinkUrl", "pay.example.com:8443/sam", "https://pay.example.com:8443/sam"),
        ("paymentLinkUrl", "", None),
        ("referenceHint", " ", ""),
        ("referenceHint", "x" * 18, "x" * 18),
    ],
)
async def test_typed_value_is_normalised(
    organiser_client, squad, field, typed_value, expected_value
):
    response = await save_details(organiser_client, squad, **{field: typed_value})

    assert response.json()[field] == expected_value


async def test_blank_bank_numbers_are_stored_as_null(organiser_client, squad):
    await save_details(organiser_client, squad, sortCode="", accountNumber=" ")

    details = await get_details(organiser_client, squad)
    assert (details["sortCode"], details["accountNumber"]) == (None, None)


@pytest.mark.parametrize(
    ("field", "typed_value", "expected_code"),
    [
        ("accountName", " ", "string_too_short"),
        ("sortCode", "04-00-0", "sort_code_invalid"),
        ("sortCode", "O4-00-04", "sort_code_invalid"),
        ("sortCode", "\N{ARABIC-INDIC DIGIT FOUR}" * 6, "sort_code_invalid"),
        ("sortCode", "", "sort_code_required"),
        ("sortCode", None, "sort_code_required"),
        ("accountNumber", "1234567", "account_number_invalid"),
        ("accountNumber", "123456789", "account_number_invalid"),
        ("accountNumber", "", "account_number_required"),
        ("iban", "GB83WEST12345698765432", "iban_invalid"),
        ("iban", "GB82WEST1234569876543", "iban_invalid"),
        ("iban", "GB82WEST1234569876543\x00", "iban_invalid"),
        ("iban", "ZZ82WEST12345698765432", "iban_invalid"),
        ("iban", "G", "iban_invalid"),
        ("paymentLinkUrl", "http://monzo.me/sam", "payment_link_not_https"),
        ("paymentLinkUrl", "javascript:alert(1)", "payment_link_not_https"),
        ("paymentLinkUrl", "mailto:sam@example.com", "payment_link_not_https"),
        ("paymentLinkUrl", "sam", "payment_link_invalid"),
        ("paymentLinkUrl", "https://", "payment_link_invalid"),
        ("paymentLinkUrl", "sam@example.com", "payment_link_invalid"),
        ("paymentLinkUrl", "monzo.me/sam thanks", "payment_link_invalid"),
        ("paymentLinkUrl", "monzo.me/s\x00am", "payment_link_invalid"),
        ("paymentLinkUrl", "monzo.me/" + "x" * 500, "string_too_long"),
        ("referenceHint", "x" * 19, "string_too_long"),
        ("referenceHint", "FI\nVES", "control_character"),
    ],
)
async def test_invalid_value_is_reported_on_its_field(
    organiser_client, squad, field, typed_value, expected_code
):
    response = await save_details(organiser_client, squad, **{field: typed_value})

    assert response.status_code == 422
    assert response.json()["fields"] == {field: expected_code}


async def test_missing_payment_method_is_reported_on_account_number(organiser_client, squad):
    body = {"accountName": "Alex Doyle"}

    response = await organiser_client.put(f"/squads/{squad.id}/payment-details", json=body)

    assert response.json()["fields"] == {"accountNumber": "payment_method_required"}


async def test_change_notifies_the_organiser(organiser_client, factory, squad, organiser):
    await save_details(organiser_client, squad)

    [notification] = await factory.list_rows(Notification)
    assert notification.kind == NotificationKind.PAYMENT_DETAILS_CHANGED
    assert notification.user_id == organiser.id


async def test_concurrent_copies_of_a_request_notify_once(organiser_client, factory, organiser):
    squad = await factory.create_squad(organiser)

    responses = await asyncio.gather(*(save_details(organiser_client, squad) for _ in range(5)))

    assert {response.status_code for response in responses} == {200}
    assert len(await factory.list_rows(Notification)) == 1
