"""Hosts files, and lists of one host per line."""

import re
from ipaddress import ip_address

from app.filters.domains import normalize_host
from app.filters.skipping import SkippedFilterError, SkipReason

ADDRESS_LINE = re.compile(
    r"(?P<address>\d+(?:\.\d+){3}|0|[\da-fA-F]*:[\da-fA-F]*:[\w:.%]*)\s+(?P<names>[^#]*)"
)
BARE_HOST_LINE = re.compile(r"(?P<name>[^\W_][\w-]*(?:\.[\w-]+)+\.?)(?:\s+#.*)?")
IPV4_ADDRESS = re.compile(r"\d+(\.\d+){3}")


def is_hosts_file(lines: list[str]) -> bool:
    """In a hosts file `##text` is a comment and a bare host is a host, unlike in Adblock Plus."""
    entries = [line for line in lines if not line.startswith(("#", "!"))]
    host_count = sum(
        bool(ADDRESS_LINE.match(line) or BARE_HOST_LINE.fullmatch(line)) for line in entries
    )
    return host_count * 2 > len(entries)


def is_blocking_address(text: str) -> bool:
    try:
        address = ip_address(0 if text == "0" else text)
    except ValueError:
        return False
    return address.is_unspecified or address.is_loopback


def split_hosts_line(line: str, *, allows_bare_host: bool) -> list[str] | None:
    """Returns the names that line blocks, or None if line is not a hosts entry."""
    if entry := ADDRESS_LINE.match(line):
        if not is_blocking_address(entry["address"]) or not entry["names"]:
            raise SkippedFilterError(SkipReason.NON_BLOCKING_HOST)
        return entry["names"].split()
    if allows_bare_host and (entry := BARE_HOST_LINE.fullmatch(line)):
        return [entry["name"]]
    return None


def parse_blocked_host(name: str) -> str:
    host = normalize_host(name)
    if host is None:
        raise SkippedFilterError(SkipReason.INVALID_HOST)
    # Hosts files start with the machine's own names. As a rule, a name without a dot would
    # also block a whole top-level domain.
    if "." not in host or host == "localhost.localdomain" or IPV4_ADDRESS.fullmatch(host):
        raise SkippedFilterError(SkipReason.NON_BLOCKING_HOST)
    return host
