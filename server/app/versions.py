"""Stores rule sets as numbered versions."""

import gzip
import hashlib
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import Engine, text
from sqlalchemy.orm import class_mapper, defer
from sqlmodel import Session, col, select

from app.errors import OperatorError
from app.models import RuleSet
from app.schemas import RuleSetContent, RuleSetResponse

# The app refuses a response beyond either limit.
MAX_RULE_COUNT = 400_000
MAX_RESPONSE_BYTES = 32_000_000


def compute_next_version(current_version: str | None, now: datetime) -> str:
    """Returns a YYYY.MM.N greater than current_version, also if the clock was set back."""
    if current_version is not None:
        year, month, sequence = map(int, current_version.split("."))
        if (year, month) >= (now.year, now.month):
            return f"{year}.{month:02}.{sequence + 1}"
    return f"{now.year}.{now.month:02}.1"


def get_current_version(session: Session) -> str | None:
    return session.exec(select(RuleSet.version).order_by(col(RuleSet.id).desc()).limit(1)).first()


def serialize_response(content: RuleSetContent, version: str, fetched_at: datetime) -> bytes:
    hiding_arrays = dict(content.hiding_rules or {}).values()
    rule_count = len(content.rules) + sum(len(rules) for rules in hiding_arrays)
    if rule_count > MAX_RULE_COUNT:
        raise OperatorError(f"rule_count={rule_count} exceeds MAX_RULE_COUNT={MAX_RULE_COUNT}")
    response = RuleSetResponse(
        version=version,
        fetched_at=fetched_at.replace(microsecond=0),
        rules=content.rules,
        hiding_rules=content.hiding_rules,
        attribution=content.attribution,
    )
    body = response.model_dump_json(exclude_none=True).encode()
    if len(body) > MAX_RESPONSE_BYTES:
        raise OperatorError(
            f"response byte_count={len(body)} exceeds MAX_RESPONSE_BYTES={MAX_RESPONSE_BYTES}"
        )
    return body


def publish_version(
    engine: Engine,
    content: RuleSetContent,
    *,
    list_names: list[str],
    fetched_at: datetime,
    now: datetime,
    restored_version: str | None = None,
) -> str:
    """Stores content as the next version, in one transaction, and returns that version."""
    with Session(engine) as session, session.begin():
        # Serialises publishers. EXCLUSIVE mode does not block the route's reads.
        session.execute(text("LOCK TABLE rule_set IN EXCLUSIVE MODE"))
        version = compute_next_version(get_current_version(session), now)
        body = serialize_response(content, version, fetched_at)
        session.add(
            RuleSet(
                version=version,
                published_at=now,
                rule_count=len(content.rules),
                list_names=list_names,
                restored_version=restored_version,
                # Weak, because the gzip and identity encodings share it.
                etag=f'W/"{hashlib.sha256(body).hexdigest()[:32]}"',
                gzip_body=gzip.compress(body),
            )
        )
    return version


def restore_version(engine: Engine, version: str, now: datetime) -> str:
    """Publishes the content of version again, since the app ignores older version numbers."""
    with Session(engine) as session:
        rule_set = session.exec(select(RuleSet).where(RuleSet.version == version)).first()
    if rule_set is None:
        raise OperatorError(f"version={version!r} does not exist; the versions command lists them")
    response = RuleSetResponse.model_validate_json(gzip.decompress(rule_set.gzip_body))
    return publish_version(
        engine,
        response,
        list_names=rule_set.list_names,
        fetched_at=response.fetched_at,
        now=now,
        restored_version=version,
    )


def list_versions(engine: Engine) -> Sequence[RuleSet]:
    """Returns every version, newest first, without loading gzip_body."""
    body_attribute = class_mapper(RuleSet).attrs["gzip_body"].class_attribute
    query = select(RuleSet).options(defer(body_attribute)).order_by(col(RuleSet.id).desc())
    with Session(engine) as session:
        return session.exec(query).all()
