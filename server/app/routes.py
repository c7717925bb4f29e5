"""The API's one route."""

import logging
import re
from typing import Annotated

from fastapi import APIRouter, Depends, HTTPException, Request, Response, status
from sqlalchemy.exc import SQLAlchemyError

from app.database import describe_database_error
from app.response_cache import CachedResponse, ResponseCache
from app.schemas import ErrorResponse, RuleSetResponse

CACHE_CONTROL = "public, max-age=0, s-maxage=3600, must-revalidate"
ERROR_HEADERS = {"Cache-Control": "no-store"}
ZERO_QUALITY = re.compile(r"q=0(\.0*)?")

logger = logging.getLogger(__name__)
router = APIRouter()


def load_current_response(request: Request) -> CachedResponse:
    cache: ResponseCache = request.state.response_cache
    try:
        response = cache.get_current_response()
    except SQLAlchemyError as error:
        logger.error(describe_database_error(error))
        raise HTTPException(
            status.HTTP_503_SERVICE_UNAVAILABLE,
            "The rules database is unavailable. Try again later.",
            ERROR_HEADERS,
        ) from error
    if response is None:
        raise HTTPException(
            status.HTTP_404_NOT_FOUND, "No rules have been published yet.", ERROR_HEADERS
        )
    return response


def accepts_gzip(accept_encoding: str) -> bool:
    codings = (item.partition(";") for item in accept_encoding.lower().replace(" ", "").split(","))
    qualities = {name: quality for name, _, quality in codings}
    return not ZERO_QUALITY.fullmatch(qualities.get("gzip", qualities.get("*", "q=0")))


def matches_etag(if_none_match: str, etag: str) -> bool:
    candidates = {item.strip().removeprefix("W/") for item in if_none_match.split(",")}
    return "*" in candidates or etag.removeprefix("W/") in candidates


@router.get(
    "/rules/latest",
    operation_id="getLatestRules",
    response_model=RuleSetResponse,
    response_description="The current rule set.",
    responses={
        304: {"description": "`If-None-Match` holds the current ETag."},
        404: {"model": ErrorResponse, "description": "No rules have been published yet."},
        503: {"model": ErrorResponse, "description": "The database is unavailable."},
    },
)
async def get_latest_rules(
    request: Request, current: Annotated[CachedResponse, Depends(load_current_response)]
) -> Response:
    """Returns the most recently published rule set. Takes no credentials and sets no cookies."""
    headers = {"ETag": current.etag, "Cache-Control": CACHE_CONTROL, "Vary": "Accept-Encoding"}
    if matches_etag(request.headers.get("If-None-Match", ""), current.etag):
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)
    if accepts_gzip(request.headers.get("Accept-Encoding", "")):
        headers["Content-Encoding"] = "gzip"
        return Response(current.gzip_body, headers=headers, media_type="application/json")
    return Response(current.identity_body, headers=headers, media_type="application/json")
