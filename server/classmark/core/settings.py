from typing import Annotated

from pydantic import Field, HttpUrl, RedisDsn, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The part of the settings that migrations need."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str = Field(pattern=r"^postgres(ql)?://")


class Settings(DatabaseSettings):
    redis_url: RedisDsn
    jwt_secret: SecretStr = Field(min_length=32)
    cors_origins: Annotated[list[str], NoDecode] = []
    # Generous, because a whole school usually shares one address.
    auth_requests_per_minute_per_address: int = Field(default=120, ge=1)

    s3_endpoint_url: HttpUrl | None = None
    s3_bucket: str | None = None
    s3_region: str = "us-east-1"
    s3_access_key_id: str | None = None
    s3_secret_access_key: SecretStr | None = None

    isbn_lookup_url: HttpUrl | None = None
    # Open Library allows 1 request a second, or 3 from a client that names a contact address.
    isbn_lookup_requests_per_second: float = Field(default=1, gt=0)
    isbn_lookup_contact: str | None = Field(default=None, pattern=r"^[!-~]+$")

    model_base_url: HttpUrl | None = None
    model_name: str | None = None
    model_api_key: SecretStr | None = None
    model_timeout_seconds: float = Field(default=90, gt=0, le=300)

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: str | list[str]) -> list[str]:
        if isinstance(value, str):
            return [origin.strip() for origin in value.split(",")]
        return value
