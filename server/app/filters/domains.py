"""Host names and the domain lists of filters."""

import re
from dataclasses import dataclass

import idna

from app.filters.skipping import SkippedFilterError, SkipReason

MAX_HOST_LENGTH = 253
ASCII_HOST = re.compile(r"[a-z0-9_-]{1,63}(\.[a-z0-9_-]{1,63})*")
# WebKit has no wildcard suffix, so the entity `shop.*` becomes one domain for each of these.
ENTITY_SUFFIXES = (
    *("com", "net", "org", "ca", "co.jp", "co.uk", "com.au", "com.br"),
    *("de", "es", "fr", "in", "it", "nl", "pl"),
)


@dataclass(frozen=True)
class DomainScope:
    included: frozenset[str] = frozenset()
    """Empty for every domain."""
    excluded: frozenset[str] = frozenset()
    has_inexact_exclusion: bool = False
    """True if the filter excludes more than `excluded` can name."""


def normalize_host(text: str) -> str | None:
    """Returns the lower-case punycode host without a trailing dot, or None if text is invalid."""
    try:
        host = text.lower() if text.isascii() else idna.encode(text, uts46=True).decode()
    except idna.IDNAError:
        return None
    host = host.removesuffix(".")
    return host if len(host) <= MAX_HOST_LENGTH and ASCII_HOST.fullmatch(host) else None


def is_within_domain(host: str, domain: str) -> bool:
    return host == domain or host.endswith(f".{domain}")


def expand_domain(name: str) -> list[str]:
    host = normalize_host(name.removesuffix(".*"))
    if host is None:
        return []
    return [f"{host}.{suffix}" for suffix in ENTITY_SUFFIXES] if name.endswith(".*") else [host]


def parse_domain_scope(text: str, separator: str) -> DomainScope:
    """Parses a list such as `a.example|~b.a.example`."""
    names = [name.strip() for name in text.split(separator)]
    # Splitting a regular expression on separator can yield fragments that look like domains.
    if "/" in text:
        raise SkippedFilterError(SkipReason.UNSUPPORTED_DOMAINS)
    included_names = [name for name in names if name and not name.startswith("~")]
    excluded_names = [name[1:] for name in names if name.startswith("~")]
    included = frozenset(domain for name in included_names for domain in expand_domain(name))
    if not included and (included_names or not excluded_names):
        raise SkippedFilterError(SkipReason.INVALID_HOST)
    return DomainScope(
        included,
        frozenset(domain for name in excluded_names for domain in expand_domain(name)),
        has_inexact_exclusion=any(normalize_host(name) is None for name in excluded_names),
    )
