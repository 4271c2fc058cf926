"""Adds an amount to the payment links of providers that accept one in the URL."""

from urllib.parse import parse_qsl, quote, urlencode, urlsplit

from stumpup.formatting import format_decimal_pounds


def prefill_payment_link(url: str, amount_pence: int, reference: str) -> str:
    """Return a Monzo or PayPal profile `url` with `amount_pence`, and any other `url` unchanged."""
    parts = urlsplit(url)
    username, _, amount_segment = parts.path.strip("/").partition("/")
    query = dict(parse_qsl(parts.query))
    if not username or amount_segment or "amount" in query or amount_pence == 0:
        return url

    path = f"/{username}/{format_decimal_pounds(amount_pence)}"
    match parts.netloc.removeprefix("www."):
        case "monzo.me":
            query_string = urlencode(query | {"d": reference}, quote_via=quote)
            return parts._replace(path=path, query=query_string).geturl()
        case "paypal.me":
            return parts._replace(path=f"{path}GBP").geturl()
        case _:
            return url
