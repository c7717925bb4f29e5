import pytest
from fastapi.testclient import TestClient

from app.config import load_settings
from app.database import create_database_engine, migrate_database
from app.main import create_app
from dev_database import DevSettings, create_temporary_database


@pytest.fixture(scope="session")
def dev_settings():
    """Names the PostgreSQL server. No test connects to the database in this URL."""
    return load_settings(DevSettings)


@pytest.fixture
def settings(dev_settings):
    with create_temporary_database(dev_settings) as temporary_settings:
        yield temporary_settings


@pytest.fixture
def engine(settings):
    engine = create_database_engine(settings.database_url)
    migrate_database(engine)
    yield engine
    engine.dispose()


@pytest.fixture
def client(settings, engine):
    with TestClient(create_app(settings)) as client:
        yield client


@pytest.fixture
def unreachable_database_url(tmp_path):
    """The URL of a socket directory in which no server listens."""
    return f"postgresql:///pollex?host={tmp_path}"
