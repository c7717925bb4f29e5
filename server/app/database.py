"""The connection pool and schema migration."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, Engine, create_engine
from sqlalchemy.exc import DBAPIError, SQLAlchemyError

PYPROJECT_PATH = Path(__file__).resolve().parents[1] / "pyproject.toml"
TIMEOUT_SECONDS = 5


def create_database_engine(database_url: str | URL) -> Engine:
    return create_engine(
        database_url,
        # Replaces connections that a database restart closed.
        pool_pre_ping=True,
        pool_timeout=TIMEOUT_SECONDS,
        hide_parameters=True,
        connect_args={
            "connect_timeout": TIMEOUT_SECONDS,
            "tcp_user_timeout": TIMEOUT_SECONDS * 1000,
        },
    )


def migrate_database(engine: Engine) -> None:
    with engine.begin() as connection:
        config = Config(toml_file=PYPROJECT_PATH, attributes={"connection": connection})
        command.upgrade(config, "head")


def describe_database_error(error: SQLAlchemyError) -> str:
    """Returns one line, without the SQL statement."""
    cause = error.orig if isinstance(error, DBAPIError) else error
    first_line = str(cause).partition("\n")[0]
    return f"Cannot use the PostgreSQL database at DATABASE_URL: {first_line}"
