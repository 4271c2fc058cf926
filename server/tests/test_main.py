import subprocess
import sys
from pathlib import Path

import pytest

from dev.social import generate_apple_key_settings

REQUIRED_SETTINGS = {
    "DATABASE_URL": "postgresql:///stumpup",
    "PUBLIC_BASE_URL": "https://stumpup.example",
    "SECRET_KEY": "production-secret-of-32-characters",
    "SMTP__HOST": "mail.stumpup.example",
    "SMTP__FROM_ADDRESS": "hello@stumpup.example",
}
APNS_IDS = {"APNS__TEAM_ID": "TEAM", "APNS__KEY_ID": "KEY"}


def import_main(environment):
    """Import the entry point in a new process. Importing it opens no connection."""
    return subprocess.run(
        [sys.executable, "-c", "from stumpup.main import app"],
        cwd=Path(__file__).parent.parent,
        env=environment,
        capture_output=True,
        text=True,
    )


@pytest.fixture(scope="module")
def process_with_missing_settings():
    return import_main({"SECRET_KEY": REQUIRED_SETTINGS["SECRET_KEY"]})


def test_required_settings_are_sufficient():
    process = import_main(REQUIRED_SETTINGS)

    assert process.returncode == 0, process.stderr


@pytest.mark.parametrize("setting_name", ["database_url", "public_base_url", "smtp"])
def test_missing_setting_prevents_start(process_with_missing_settings, setting_name):
    assert process_with_missing_settings.returncode == 1
    assert f"{setting_name}\n  Field required" in process_with_missing_settings.stderr


def test_settings_error_contains_no_secret(process_with_missing_settings):
    assert "production-" not in process_with_missing_settings.stderr


def test_malformed_private_key_prevents_start():
    process = import_main(REQUIRED_SETTINGS | APNS_IDS | {"APNS__PRIVATE_KEY": "not PEM"})

    assert "apns.private_key" in process.stderr


def test_private_key_may_escape_its_line_breaks():
    one_line_key = generate_apple_key_settings().private_key.get_secret_value().replace("\n", "\\n")

    process = import_main(REQUIRED_SETTINGS | APNS_IDS | {"APNS__PRIVATE_KEY": one_line_key})

    assert process.returncode == 0, process.stderr
