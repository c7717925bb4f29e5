"""Settings, read from the environment."""

from pydantic import ValidationError, field_validator
from pydantic_settings import BaseSettings
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from app.errors import OperatorError


class Settings(BaseSettings):
    database_url: str

    @field_validator("database_url")
    @classmethod
    def select_psycopg_driver(cls, value: str) -> str:
        try:
            url = make_url(value)
        except ArgumentError as error:
            raise ValueError("database_url is not a URL") from error
        if url.get_backend_name() not in {"postgres", "postgresql"}:
            raise ValueError(f"scheme={url.drivername!r} is not PostgreSQL")
        return url.set(drivername="postgresql+psycopg").render_as_string(hide_password=False)


def load_settings(settings_class: type[Settings] = Settings) -> Settings:
    try:
        return settings_class()
    except ValidationError:
        # The validation error repeats the value, which can hold a password.
        raise OperatorError(
            "DATABASE_URL must be set to a PostgreSQL URL, such as postgresql://user@host/pollex"
        ) from None
