from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.config import Config
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from app.database import PYPROJECT_PATH
from app.models import RuleSet


def test_migrations_match_the_models(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), RuleSet.metadata) == []


def test_downgrade_removes_the_tables(engine, settings, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", settings.database_url)

    command.downgrade(Config(toml_file=PYPROJECT_PATH), "base")

    assert inspect(engine).get_table_names() == ["alembic_version"]
