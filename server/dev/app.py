"""Assembles the application with the fakes and the /dev routes."""

from fastapi import FastAPI
from pydantic import SecretStr

from dev.fakes import Fakes
from dev.router import router
from dev.social import FAKE_GOOGLE_CLIENT_ID, generate_apple_key_settings
from stumpup.app import create_app
from stumpup.settings import Settings, SmtpSettings


def build_dev_settings(database_url: str, base_url: str, smtp_settings: SmtpSettings) -> Settings:
    return Settings(
        database_url=database_url,
        public_base_url=base_url,
        secret_key=SecretStr("development-only-secret-key-of-stump-up"),
        smtp=smtp_settings,
        apple_sign_in=generate_apple_key_settings(),
        google_client_id=FAKE_GOOGLE_CLIENT_ID,
    )


def create_dev_app(settings: Settings, fakes: Fakes) -> FastAPI:
    app = create_app(settings, fakes.clock, fakes.push_sender, fakes.signing_keys)
    app.state.fakes = fakes
    app.include_router(router)
    return app
