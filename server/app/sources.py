"""Reads filter lists from files and URLs."""

from dataclasses import dataclass
from pathlib import Path

import httpx2

from app.errors import OperatorError

MAX_LIST_BYTES = 32 * 1024 * 1024
DOWNLOAD_TIMEOUT_SECONDS = 30


@dataclass(frozen=True)
class FilterList:
    name: str
    """The file name, or the URL without its credentials and query."""
    lines: list[str]
    """The lines that are not blank, stripped."""


def download_list(url: httpx2.URL, name: str) -> bytes:
    """Stops reading once the decompressed body exceeds MAX_LIST_BYTES."""
    content = bytearray()
    with httpx2.stream(
        "GET", url, follow_redirects=True, timeout=DOWNLOAD_TIMEOUT_SECONDS
    ) as response:
        if response.status_code != httpx2.codes.OK:
            raise OperatorError(f"source={name!r}: status_code={response.status_code}, not 200")
        for chunk in response.iter_bytes():
            content += chunk
            if len(content) > MAX_LIST_BYTES:
                break
    return bytes(content)


def decode_list(name: str, content: bytes) -> FilterList:
    if len(content) > MAX_LIST_BYTES:
        raise OperatorError(f"source={name!r}: size exceeds MAX_LIST_BYTES={MAX_LIST_BYTES}")
    # Decoding by line also removes the BOMs inside concatenated lists.
    decoded_lines = (line.decode("utf-8-sig", "replace").strip() for line in content.splitlines())
    lines = [line for line in decoded_lines if line]
    if not lines:
        raise OperatorError(f"source={name!r}: the list is empty")
    if b"\0" in content:
        raise OperatorError(f"source={name!r}: not UTF-8 text; decompress it or save it as UTF-8")
    if lines[0].startswith("<"):
        raise OperatorError(f"source={name!r}: an HTML or XML page, not a filter list")
    return FilterList(name, lines)


def read_list(source: str) -> FilterList:
    """Reads source, which is an http(s) URL or a file path."""
    name = source
    try:
        if source.lower().startswith(("http://", "https://")):
            url = httpx2.URL(source)
            name = str(url.copy_with(userinfo=b"", query=None))
            return decode_list(name, download_list(url, name))
        with Path(source).open("rb") as file:
            return decode_list(Path(source).name, file.read(MAX_LIST_BYTES + 1))
    except (OSError, httpx2.HTTPError, httpx2.InvalidURL) as error:
        raise OperatorError(f"source={name!r}: cannot be read: {error}") from error
