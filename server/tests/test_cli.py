import pytest
from typer.testing import CliRunner

from app.cli import cli
from tests.builders import publish_host


@pytest.fixture
def run_command(settings):
    def invoke_cli(*arguments, database_url=settings.database_url):
        return CliRunner().invoke(
            cli, list(arguments), env={"DATABASE_URL": database_url}, catch_exceptions=False
        )

    return invoke_cli


@pytest.fixture
def write_list(tmp_path):
    def write_text(text, name="list.txt"):
        (tmp_path / name).write_text(text)
        return str(tmp_path / name)

    return write_text


def test_migrate_prepares_an_empty_database(run_command):
    run_command("migrate")

    assert run_command("versions").stdout == "No rules have been published yet\n"


def test_publish_combines_both_formats(run_command, write_list, client):
    run_command("publish", write_list("||a.example^"), write_list("0.0.0.0 b.example", "hosts"))

    rules = client.get("/rules/latest").json()["rules"]
    assert [rule["host"] for rule in rules] == ["a.example", "b.example"]


@pytest.mark.usefixtures("engine")
def test_publish_reports_kept_and_skipped_filters(run_command, write_list):
    result = run_command("publish", write_list("||a.example^\n##.ad\n/a+/\n/b+/"))

    assert result.stdout.splitlines()[1:] == [
        "Kept 1 network rules and 1 element-hiding filters",
        "Skipped 2 filters",
        "        2  regular expression",
    ]


def test_one_refused_list_keeps_the_current_version(run_command, write_list, client, engine):
    version = publish_host(engine)

    result = run_command("publish", write_list("||a.example^"), write_list("<html>", "error.txt"))

    assert (result.exit_code, "error.txt" in result.stderr) == (1, True)
    assert client.get("/rules/latest").json()["version"] == version


def test_versions_lists_the_newest_first(run_command, engine):
    publish_host(engine)
    publish_host(engine)

    lines = run_command("versions").stdout.splitlines()

    assert [line.split()[0] for line in lines] == ["2024.05.2", "2024.05.1"]


def test_rollback_publishes_the_old_content_as_a_new_version(run_command, write_list, client):
    run_command("publish", write_list("! Title: Old\n||a.example^$script\na.example##.ad"))
    first = client.get("/rules/latest").json()
    run_command("publish", write_list("||b.example^"))

    run_command("rollback", first["version"])

    restored = client.get("/rules/latest").json()
    assert restored.pop("version") != first.pop("version")
    assert restored == first


@pytest.mark.usefixtures("engine")
def test_rollback_refuses_an_unknown_version(run_command):
    result = run_command("rollback", "2020.01.1")

    assert (result.exit_code, "'2020.01.1' does not exist" in result.stderr) == (1, True)


@pytest.mark.parametrize("database_url", [None, "", "mysql://user:secret@db.example/pollex"])
def test_refuses_an_invalid_database_url_without_repeating_it(run_command, database_url):
    result = run_command("versions", database_url=database_url)

    assert result.stderr.startswith("DATABASE_URL must be set")
    assert "secret" not in result.output
