"""Configuration from environment variables. A field without a default is required."""

from typing import Annotated, Literal

from pydantic import AfterValidator, BaseModel, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

BaseUrl = Annotated[str, Field(pattern=r"^https?://"), AfterValidator(lambda url: url.rstrip("/"))]


class SmtpSettings(BaseModel):
    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    from_address: str


class ApnsSettings(BaseModel):
    team_id: str
    key_id: str
    private_key: SecretStr
    environment: Literal["production", "sandbox"] = "production"


class WebPushSettings(BaseModel):
    vapid_private_key: SecretStr
    vapid_subject: str


class AppleSignInSettings(BaseModel):
    team_id: str
    key_id: str
    private_key: SecretStr


class AppLinkSettings(BaseModel):
    apple_team_id: str | None = None
    android_certificate_fingerprints: list[str] = []
    app_store_url: str | None = None
    play_store_url: str | None = None


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_nested_delimiter="__", hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgresql://")


class Settings(DatabaseSettings):
    public_base_url: BaseUrl
    secret_key: SecretStr = Field(min_length=32)
    application_id: str = "app.stumpup"
    smtp: SmtpSettings
    apns: ApnsSettings | None = None
    web_push: WebPushSettings | None = None
    apple_sign_in: AppleSignInSettings | None = None
    google_client_id: str | None = None
    app_links: AppLinkSettings = AppLinkSettings()
