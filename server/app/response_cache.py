"""Keeps the current version's response bodies in memory."""

import gzip
from dataclasses import dataclass
from threading import Lock

from sqlalchemy import Engine
from sqlmodel import Session, col, select

from app.models import RuleSet

CURRENT_ETAG_QUERY = select(RuleSet.etag).order_by(col(RuleSet.id).desc()).limit(1)


@dataclass(frozen=True)
class CachedResponse:
    etag: str
    gzip_body: bytes
    identity_body: bytes


class ResponseCache:
    def __init__(self, engine: Engine) -> None:
        self._engine = engine.execution_options(isolation_level="AUTOCOMMIT")
        self._lock = Lock()
        self._response: CachedResponse | None = None

    def get_current_response(self) -> CachedResponse | None:
        """Queries the current ETag on every call, and the body only when the ETag changed.

        Returns None before the first publish.
        """
        with Session(self._engine) as session:
            etag = session.exec(CURRENT_ETAG_QUERY).first()
            if etag is None:
                return None
            with self._lock:
                if self._response is None or self._response.etag != etag:
                    body_query = select(RuleSet.gzip_body).where(RuleSet.etag == etag)
                    gzip_body = session.exec(body_query).one()
                    self._response = CachedResponse(etag, gzip_body, gzip.decompress(gzip_body))
                return self._response
