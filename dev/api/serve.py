"""Serves the rules API on loopback, from a database that it creates, migrates and seeds."""

import argparse
import signal
import socket
import sys
from contextlib import ExitStack
from pathlib import Path
from types import FrameType

import uvicorn
from sqlmodel import Session

# The server is an application, not an installed package.
sys.path.insert(0, str(Path(__file__).resolve().parents[2] / "server"))

from app.cli import exit_on_error
from app.config import Settings, load_settings
from app.database import create_database_engine, migrate_database
from app.errors import OperatorError
from app.main import create_app
from app.publishing import publish_sources
from app.versions import get_current_version
from dev_database import DevSettings, create_missing_database, create_temporary_database

HOST = "127.0.0.1"
SAMPLE_LIST_PATH = Path(__file__).with_name("sample-rules.txt")
STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)
SHUTDOWN_TIMEOUT_SECONDS = 2


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, default=8000, help="0 takes any free port")
    parser.add_argument(
        "--temporary-database", action="store_true", help="use a new database and drop it on exit"
    )
    parser.add_argument(
        "--lists",
        nargs="+",
        metavar="FILE",
        default=[str(SAMPLE_LIST_PATH)],
        help="lists to publish if no version exists (default: the sample rules)",
    )
    return parser.parse_args()


def exit_on_signal(_signal_number: int, _frame: FrameType | None) -> None:
    """Unwinds the stack, and keeps a second signal from interrupting the database's removal."""
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    raise SystemExit(0)


def open_listener(port: int) -> socket.socket:
    try:
        return socket.create_server((HOST, port))
    except (OSError, OverflowError) as error:
        raise OperatorError(f"Cannot listen on port={port}: {error}") from error


def prepare_database(settings: Settings, sources: list[str]) -> None:
    create_missing_database(settings)
    engine = create_database_engine(settings.database_url)
    migrate_database(engine)
    with Session(engine) as session:
        version = get_current_version(session)
    print(f"Serving version {version}" if version else publish_sources(engine, sources))
    engine.dispose()


def run_server() -> None:
    arguments = parse_arguments()
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, exit_on_signal)
    with exit_on_error(), ExitStack() as stack:
        settings = load_settings(DevSettings)
        if arguments.temporary_database:
            settings = stack.enter_context(create_temporary_database(settings))
        prepare_database(settings, arguments.lists)
        listener = stack.enter_context(open_listener(arguments.port))
        print(f"Rules API: http://{HOST}:{listener.getsockname()[1]}/rules/latest", flush=True)
        config = uvicorn.Config(
            create_app(settings),
            log_level="warning",
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        )
        uvicorn.Server(config).run(sockets=[listener])


if __name__ == "__main__":
    run_server()
