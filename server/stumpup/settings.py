"""Configuration from environment variables. A field without a default is required."""

from typing import Annotated, Literal

from cryptography.hazmat.primitives.serialization import load_pem_private_key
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


def validate_private_key(key: SecretStr) -> SecretStr:
    """Return `key` as PEM. A one-line environment variable may escape its line breaks."""
    pem = key.get_secret_value().replace("\\n", "\n")
    load_pem_private_key(pem.encode(), password=None)
    return SecretStr(pem)


class AppleKeySettings(BaseModel):
    team_id: str
    key_id: str
    private_key: Annotated[SecretStr, AfterValidator(validate_private_key)]


class ApnsSettings(AppleKeySettings):
    environment: Literal["production", "sandbox"] = "production"


class WebPushSettings(BaseModel):
    vapid_private_key: SecretStr
    vapid_subject: str = Field(pattern=r"^mailto:.+@[\w-]+(\.[\w-]+)+$")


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
    apple_sign_in: AppleKeySettings | None = None
    google_client_id: str | None = None
    app_links: AppLinkSettings = AppLinkSettings()
