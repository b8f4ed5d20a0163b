"""Settings, read from environment variables of the same name in upper case."""

from typing import Annotated, Literal, TypeVar

from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict, SettingsError

CertificateFingerprint = Annotated[str, Field(pattern=r"^[0-9A-F]{2}(:[0-9A-F]{2}){31}$")]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^(postgres|postgresql|postgresql\+psycopg)://", repr=False)


class ApiSettings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    passkey_domain: str = Field(pattern=r"^[a-z0-9.-]+$")
    passkey_extra_origins: list[str] = []
    ios_app_ids: list[str] = []
    android_package_name: str | None = None
    android_certificate_fingerprints: list[CertificateFingerprint] = []


class WorkerSettings(DatabaseSettings):
    redis_url: str = Field(repr=False)
    mail_from: str = Field(pattern=r"^.*\S@\S.*$")
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")

    @field_validator("smtp_username", "smtp_password", mode="before")
    @classmethod
    def require_ascii(cls, value: object) -> object:
        """smtplib raises a UnicodeEncodeError whose logged repr contains the password."""
        if isinstance(value, str) and not value.isascii():
            raise ValueError("expected only ASCII characters")
        return value


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read settings_class from the environment, or exit naming each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        messages = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit(f"Invalid environment variables. {'; '.join(messages)}") from None
    except SettingsError as error:
        raise SystemExit(f"Invalid environment variable, expected JSON: {error}") from None
