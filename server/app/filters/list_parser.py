"""Parses one list, in Adblock Plus or hosts format, into filters."""

import re
from collections.abc import Iterator

from app.filters.hiding import HidingFilter, parse_hiding_filter
from app.filters.hosts import is_hosts_file, parse_blocked_host, split_hosts_line
from app.filters.network_parser import NetworkFilter, parse_network_filter
from app.filters.preprocessor import mark_active_lines
from app.filters.skipping import SkippedFilterError, SkipReason
from app.sources import FilterList

MAX_LINE_LENGTH = 100_000
ADBLOCK_HEADER = re.compile(r"\[(adblock|ublock|adguard).*\]", re.IGNORECASE)
# Matches `##.ad` and `###ad`, but not the comments `## heading` and `#####`.
GENERIC_HIDING_START = re.compile(r"#@?[?$%]{0,2}##?[^\s#]")

ParsedEntry = NetworkFilter | HidingFilter | SkipReason


def is_comment(line: str, *, is_hosts_format: bool) -> bool:
    if line.startswith("#"):
        return is_hosts_format or not GENERIC_HIDING_START.match(line)
    return line.startswith("!") or ADBLOCK_HEADER.fullmatch(line) is not None


def parse_hosts_name(name: str) -> ParsedEntry:
    try:
        return NetworkFilter(parse_blocked_host(name))
    except SkippedFilterError as error:
        return error.reason


def parse_line(line: str, *, is_hosts_format: bool) -> list[ParsedEntry]:
    if len(line) > MAX_LINE_LENGTH:
        return [SkipReason.MALFORMED]
    try:
        if names := split_hosts_line(line, allows_bare_host=is_hosts_format):
            return [parse_hosts_name(name) for name in names]
        entry = parse_hiding_filter(line) or parse_network_filter(line)
    except SkippedFilterError as error:
        return [error.reason]
    # In a hosts file, a stray word or address would otherwise block every URL that contains it.
    if is_hosts_format and isinstance(entry, NetworkFilter) and not entry.host:
        return [SkipReason.MALFORMED]
    return [entry]


def parse_list(filter_list: FilterList) -> Iterator[ParsedEntry]:
    """Yields each filter of filter_list, or the reason to skip it."""
    has_adblock_header = ADBLOCK_HEADER.fullmatch(filter_list.lines[0]) is not None
    is_hosts_format = not has_adblock_header and is_hosts_file(filter_list.lines)
    for line, is_active in mark_active_lines(filter_list):
        if line.startswith("!#include"):
            yield SkipReason.INCLUDE
        elif is_comment(line, is_hosts_format=is_hosts_format):
            continue
        elif is_active:
            yield from parse_line(line, is_hosts_format=is_hosts_format)
        else:
            yield SkipReason.INACTIVE_BRANCH
