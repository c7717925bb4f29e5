"""The operator's command line: `python -m app.cli`."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from typing import Annotated

import typer
from sqlalchemy import Engine
from sqlalchemy.exc import SQLAlchemyError

from app.config import load_settings
from app.database import create_database_engine, describe_database_error, migrate_database
from app.errors import OperatorError
from app.publishing import publish_sources
from app.versions import list_versions, restore_version

cli = typer.Typer(
    help="Manage the rules in the PostgreSQL database at DATABASE_URL.",
    add_completion=False,
    no_args_is_help=True,
    pretty_exceptions_enable=False,
)


@contextmanager
def exit_on_error() -> Iterator[None]:
    """Turns refused input and database failures into one line on stderr and exit status 1."""
    try:
        yield
    except OperatorError as error:
        typer.echo(str(error), err=True)
        raise SystemExit(1) from error
    except SQLAlchemyError as error:
        typer.echo(describe_database_error(error), err=True)
        raise SystemExit(1) from error


@contextmanager
def open_engine() -> Iterator[Engine]:
    engine = create_database_engine(load_settings().database_url)
    try:
        yield engine
    finally:
        engine.dispose()


@cli.command("migrate")
def migrate_schema() -> None:
    """Create or upgrade the database's tables."""
    with exit_on_error(), open_engine() as engine:
        migrate_database(engine)
    typer.echo("The database schema is up to date")


@cli.command("publish")
def publish_lists(
    sources: Annotated[list[str], typer.Argument(help="File paths or http(s) URLs.")],
) -> None:
    """Publish Adblock Plus and hosts-format lists together as the next version."""
    with exit_on_error(), open_engine() as engine:
        typer.echo(publish_sources(engine, sources))


@cli.command("versions")
def print_versions() -> None:
    """List the published versions, newest first."""
    with exit_on_error(), open_engine() as engine:
        rule_sets = list_versions(engine)
    if not rule_sets:
        typer.echo("No rules have been published yet")
    for rule_set in rule_sets:
        note = f" (restores {rule_set.restored_version})" if rule_set.restored_version else ""
        typer.echo(
            f"{rule_set.version:<12}{rule_set.published_at.astimezone(UTC):%Y-%m-%d %H:%M} UTC"
            f"{rule_set.rule_count:>9,} rules  {', '.join(rule_set.list_names)}{note}"
        )


@cli.command("rollback")
def roll_back_rules(
    version: Annotated[str, typer.Argument(help="The version whose rules to restore.")],
) -> None:
    """Publish the rules of an earlier version under a new version."""
    with exit_on_error(), open_engine() as engine:
        new_version = restore_version(engine, version, datetime.now(UTC))
    typer.echo(f"Published version {new_version} with the rules of {version}")


if __name__ == "__main__":
    cli()
