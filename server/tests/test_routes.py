import logging

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from app.config import Settings
from app.main import create_app
from app.response_cache import ResponseCache
from dev_database import connect_to_maintenance_database
from tests.builders import publish_host

PATH = "/rules/latest"


def set_database_available(settings, engine, is_available):
    name = engine.url.database
    with connect_to_maintenance_database(settings) as connection:
        connection.exec_driver_sql(f"ALTER DATABASE {name} ALLOW_CONNECTIONS {is_available}")
        connection.execute(
            text("SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = :n"),
            {"n": name},
        )


def test_returns_404_before_the_first_publish(client):
    response = client.get(PATH)

    assert response.status_code == 404
    assert response.json() == {"detail": "No rules have been published yet."}


def test_error_is_not_cacheable(client):
    assert client.get(PATH).headers["Cache-Control"] == "no-store"


def test_returns_the_rules_without_unset_fields(client, engine):
    publish_host(engine)

    assert client.get(PATH).json() == {
        "version": "2024.05.1",
        "fetchedAt": "2024-05-01T00:00:00Z",
        "rules": [{"host": "ads.example", "pattern": ""}],
    }


def test_serves_a_new_version_without_a_restart(client, engine):
    publish_host(engine)
    client.get(PATH)

    publish_host(engine, "new.example")

    assert client.get(PATH).json()["rules"][0]["host"] == "new.example"


def test_lets_only_shared_caches_keep_the_response(client, engine):
    publish_host(engine)

    headers = client.get(PATH).headers

    assert headers["Cache-Control"] == "public, max-age=0, s-maxage=3600, must-revalidate"
    assert headers["Vary"] == "Accept-Encoding"


def test_sets_no_cookie(client, engine):
    publish_host(engine)

    assert "Set-Cookie" not in client.get(PATH).headers


@pytest.mark.parametrize("template", ["{}", '"other", {}', "*"])
def test_returns_304_for_the_current_etag(client, engine, template):
    publish_host(engine)
    etag = client.get(PATH).headers["ETag"]

    response = client.get(PATH, headers={"If-None-Match": template.format(etag)})

    assert (response.status_code, response.content, response.headers["ETag"]) == (304, b"", etag)


def test_returns_200_for_the_etag_of_an_older_version(client, engine):
    publish_host(engine)
    etag = client.get(PATH).headers["ETag"]
    publish_host(engine)

    assert client.get(PATH, headers={"If-None-Match": etag}).status_code == 200


@pytest.mark.parametrize(
    ("accept_encoding", "expected"),
    [
        ("br, GZIP;q=0.5", "gzip"),
        ("*", "gzip"),
        ("", None),
        ("identity", None),
        ("*, gzip; q=0.0", None),
    ],
)
def test_negotiates_the_encoding(client, engine, accept_encoding, expected):
    publish_host(engine)

    response = client.get(PATH, headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("Content-Encoding") == expected
    assert response.json()["version"] == "2024.05.1"


def test_loads_a_version_once(engine):
    publish_host(engine)
    cache = ResponseCache(engine)

    assert cache.get_current_response() is cache.get_current_response()


def test_starts_and_returns_503_without_a_database(unreachable_database_url):
    with TestClient(create_app(Settings(database_url=unreachable_database_url))) as client:
        response = client.get(PATH)

    assert response.status_code == 503
    assert response.json() == {"detail": "The rules database is unavailable. Try again later."}


def test_recovers_after_a_database_outage(client, settings, engine):
    publish_host(engine)
    status_codes = [client.get(PATH).status_code]

    for is_available in (False, True):
        set_database_available(settings, engine, is_available)
        status_codes.append(client.get(PATH).status_code)

    assert status_codes == [200, 503, 200]


def test_refuses_a_write(client):
    assert client.post(PATH).status_code == 405


@pytest.mark.parametrize("path", ["/docs", "/redoc", "/openapi.json"])
def test_has_no_other_route(client, path):
    assert client.get(path).status_code == 404


@pytest.mark.usefixtures("client")
def test_disables_the_access_log():
    assert logging.getLogger("uvicorn.access").disabled
