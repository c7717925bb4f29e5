"""The ASGI application factory: `uvicorn --factory app.main:create_app`."""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from app.config import Settings, load_settings
from app.database import create_database_engine
from app.response_cache import ResponseCache
from app.routes import router


def create_app(settings: Settings | None = None) -> FastAPI:
    """Without settings, the environment is read when the server starts."""

    @asynccontextmanager
    async def run_lifespan(_: FastAPI) -> AsyncIterator[dict[str, ResponseCache]]:
        # The access log holds client addresses, so it is off whatever flags uvicorn was given.
        logging.getLogger("uvicorn.access").disabled = True
        engine = create_database_engine((settings or load_settings()).database_url)
        yield {"response_cache": ResponseCache(engine)}
        engine.dispose()

    app = FastAPI(
        title="Pollex rules API",
        version="1.0.0",
        lifespan=run_lifespan,
        openapi_url=None,
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    app.include_router(router)
    return app
