import pytest

from stumpup.squads.payment_links import prefill_payment_link


@pytest.mark.parametrize(
    ("url", "expected_url"),
    [
        ("https://monzo.me/sam", "https://monzo.me/sam/5.50?d=FIVES%20DAN%20H"),
        ("https://monzo.me/sam/", "https://monzo.me/sam/5.50?d=FIVES%20DAN%20H"),
        ("https://monzo.me/sam?d=Football", "https://monzo.me/sam/5.50?d=FIVES%20DAN%20H"),
        ("https://monzo.me/sam?h=a1B2", "https://monzo.me/sam/5.50?h=a1B2&d=FIVES%20DAN%20H"),
        ("https://paypal.me/sam", "https://paypal.me/sam/5.50GBP"),
        (
            "https://www.paypal.me/sam?country.x=GB",
            "https://www.paypal.me/sam/5.50GBP?country.x=GB",
        ),
    ],
)
def test_profile_link_is_prefilled_with_amount(url, expected_url):
    assert prefill_payment_link(url, 550, "FIVES DAN H") == expected_url


@pytest.mark.parametrize(
    "url",
    ["https://monzo.me/sam/6.00", "https://monzo.me/sam?amount=6", "https://paypal.me/sam/6GBP"],
)
def test_link_with_an_amount_is_unchanged(url):
    assert prefill_payment_link(url, 550, "FIVES DAN H") == url


@pytest.mark.parametrize(
    "url", ["https://revolut.me/sam", "https://monzo.me.example.com/sam", "https://monzo.me/"]
)
def test_other_link_is_unchanged(url):
    assert prefill_payment_link(url, 550, "FIVES DAN H") == url


def test_zero_amount_is_not_prefilled():
    assert prefill_payment_link("https://paypal.me/sam", 0, "FIVES") == "https://paypal.me/sam"


def test_amount_has_no_thousands_separator():
    url = prefill_payment_link("https://paypal.me/sam", 100_000, "FIVES")

    assert url == "https://paypal.me/sam/1000.00GBP"
