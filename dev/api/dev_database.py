"""Creates the databases of the dev server and the tests on the server at DATABASE_URL."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from pydantic_settings import SettingsConfigDict
from sqlalchemy import Connection, make_url, text

from app.config import Settings
from app.database import create_database_engine


class DevSettings(Settings):
    model_config = SettingsConfigDict(
        env_file=Path(__file__).resolve().parents[2] / ".env", env_ignore_empty=True, extra="ignore"
    )

    database_url: str = "postgresql:///pollex"


@contextmanager
def connect_to_maintenance_database(settings: Settings) -> Iterator[Connection]:
    engine = create_database_engine(make_url(settings.database_url).set(database="postgres"))
    try:
        with engine.connect() as connection:
            yield connection.execution_options(isolation_level="AUTOCOMMIT")
    finally:
        engine.dispose()


def create_missing_database(settings: Settings) -> None:
    name = make_url(settings.database_url).database
    # Without a name, libpq connects to the role's default database.
    if not name:
        return
    with connect_to_maintenance_database(settings) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": name}) is None:
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")


@contextmanager
def create_temporary_database(settings: Settings) -> Iterator[Settings]:
    """Yields the settings of a new, empty database, and drops it on exit."""
    name = f"pollex_temporary_{uuid4().hex}"
    url = make_url(settings.database_url).set(database=name)
    temporary_settings = Settings(database_url=url.render_as_string(hide_password=False))
    try:
        create_missing_database(temporary_settings)
        yield temporary_settings
    finally:
        with connect_to_maintenance_database(settings) as connection:
            connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")
