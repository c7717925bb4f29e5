import os
import re
import signal
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import httpx2
import pytest
from sqlalchemy import make_url, text

from dev_database import connect_to_maintenance_database
from tests.builders import publish_host

COMMAND = [sys.executable, Path(__file__).parents[2] / "dev/api/serve.py", "--port", "0"]


@contextmanager
def run_dev_server(database_url, *arguments, application_name="pollex"):
    """Yields the process and the URL of its route."""
    environment = {**os.environ, "DATABASE_URL": database_url, "PGAPPNAME": application_name}
    with subprocess.Popen(
        [*COMMAND, *arguments], env=environment, stdout=subprocess.PIPE, text=True
    ) as process:
        try:
            address_line = next(line for line in process.stdout if line.startswith("Rules API"))
            yield process, re.search(r"http://\S+", address_line)[0]
        finally:
            process.terminate()


def query_scalar(settings, query, **parameters):
    with connect_to_maintenance_database(settings) as connection:
        return connection.scalar(text(query), parameters)


def test_publishes_the_sample_rules_to_an_empty_database(settings):
    with run_dev_server(settings.database_url) as (_, url):
        assert {"host": "ads.example", "pattern": ""} in httpx2.get(url).json()["rules"]


def test_keeps_an_existing_version(settings, engine):
    version = publish_host(engine)

    with run_dev_server(settings.database_url) as (_, url):
        assert httpx2.get(url).json()["version"] == version


@pytest.mark.parametrize("stop_signal", [signal.SIGINT, signal.SIGTERM])
def test_drops_the_temporary_database_on_a_signal(settings, stop_signal):
    application_name = make_url(settings.database_url).database
    with run_dev_server(
        settings.database_url, "--temporary-database", application_name=application_name
    ) as (process, url):
        httpx2.get(url)
        database_name = query_scalar(
            settings,
            "SELECT datname FROM pg_stat_activity WHERE application_name = :name",
            name=application_name,
        )
        process.send_signal(stop_signal)
        process.wait()

    assert database_name.startswith("pollex_temporary_")
    query = "SELECT count(*) FROM pg_database WHERE datname = :name"
    assert query_scalar(settings, query, name=database_name) == 0


@pytest.mark.parametrize("arguments", [[], ["--temporary-database"]])
def test_prints_one_line_when_postgresql_is_down(unreachable_database_url, arguments):
    environment = {**os.environ, "DATABASE_URL": unreachable_database_url}

    result = subprocess.run([*COMMAND, *arguments], env=environment, capture_output=True, text=True)

    [line] = (result.stdout + result.stderr).splitlines()
    assert (result.returncode, "DATABASE_URL" in line) == (1, True)
