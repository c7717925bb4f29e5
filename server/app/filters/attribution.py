"""Derives a list's credit from its header comments."""

import re
from itertools import takewhile

from app.schemas import Attribution
from app.sources import FilterList

HEADER_FIELD = re.compile(r"[!#]\s*(title|authors?|homepage|licen[cs]e)\s*:\s*(.+)", re.IGNORECASE)
FIELD_ALIASES = {"author": "authors", "license": "licence"}
HTTP_URL = re.compile(r"https?://[^\s<>()\"]+")
MAX_FIELD_LENGTH = 300

# That page offers GPL-3.0 or CC BY-SA 3.0, and asks for this credit.
EASYLIST_LICENCE_PAGE = "://easylist.to/pages/licence.html"
EASYLIST_ATTRIBUTION = Attribution(
    authors="The EasyList authors",
    url="https://easylist.to/",
    licence_name="CC BY-SA 3.0",
    licence_url="https://creativecommons.org/licenses/by-sa/3.0/",
    is_converted=True,
)


def read_header_fields(lines: list[str]) -> dict[str, str]:
    fields: dict[str, str] = {}
    for line in takewhile(lambda line: line.startswith(("!", "#", "[")), lines):
        if field := HEADER_FIELD.fullmatch(line):
            name = field[1].lower()
            fields.setdefault(FIELD_ALIASES.get(name, name), field[2][:MAX_FIELD_LENGTH])
    return fields


def find_http_url(text: str) -> str | None:
    url = HTTP_URL.search(text)
    return url[0] if url else None


def create_attribution(filter_list: FilterList) -> Attribution | None:
    """Returns None if the header names neither authors nor a title."""
    fields = read_header_fields(filter_list.lines)
    licence = fields.get("licence", "")
    if EASYLIST_LICENCE_PAGE in licence:
        return EASYLIST_ATTRIBUTION
    if "authors" not in fields and "title" not in fields:
        return None
    return Attribution(
        authors=fields.get("authors") or f"The {fields['title']} authors",
        url=find_http_url(fields.get("homepage", "")),
        licence_name=HTTP_URL.sub("", licence).strip(" ()<>-,") or None,
        licence_url=find_http_url(licence),
        is_converted=True,
    )
