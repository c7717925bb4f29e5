from alembic import context
from sqlalchemy import Connection

from app.config import load_settings
from app.database import create_database_engine
from app.models import RuleSet


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=RuleSet.metadata)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(load_settings().database_url).begin() as new_connection:
        run_migrations(new_connection)
