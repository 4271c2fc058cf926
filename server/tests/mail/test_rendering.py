import re

from stumpup.mail.rendering import render_sign_in_code_email
from tests.html_document import HtmlDocument


def test_sign_in_subject_starts_with_code():
    assert render_sign_in_code_email("048291").subject == "048291 is your Stump Up code"


def test_code_is_the_only_six_digit_number_in_plain_text():
    assert re.findall(r"\d{6}", render_sign_in_code_email("048291").text) == ["048291"]


def test_sign_in_html_contains_code():
    assert "10 minutes. 048291" in HtmlDocument(render_sign_in_code_email("048291").html).text


def test_sign_in_html_has_no_link():
    assert HtmlDocument(render_sign_in_code_email("048291").html).list_link_urls() == []
