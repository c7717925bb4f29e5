"""Parses Adblock Plus network filters."""

import re
import string
from typing import NamedTuple
from urllib.parse import quote

from app.filters.domains import DomainScope, normalize_host, parse_domain_scope
from app.filters.skipping import SkippedFilterError, SkipReason

SUBRESOURCE_TYPES = frozenset(
    {"font", "image", "media", "object", "other", "ping", "script", "stylesheet"}
    | {"subdocument", "websocket", "xmlhttprequest"}
)
HIDING_TYPES = frozenset({"elemhide", "generichide"})
KNOWN_TYPES = SUBRESOURCE_TYPES | HIDING_TYPES | {"document", "popup", "webrtc"}
OPTION_ALIASES = {
    "1p": "first-party",
    "3p": "third-party",
    "beacon": "ping",
    "css": "stylesheet",
    "doc": "document",
    "ehide": "elemhide",
    "frame": "subdocument",
    "from": "domain",
    "ghide": "generichide",
    "xhr": "xmlhttprequest",
}
# These block the request and then serve a substitute, which WebKit cannot do.
SUBSTITUTE_OPTIONS = frozenset({"redirect", "rewrite", "empty"})
# These narrow a filter in a way that WebKit cannot test.
UNTESTABLE_CONDITIONS = frozenset({"match-case", "method", "header"})

OPTIONS_SUFFIX = re.compile(r"\$(~?[\w-]+(?:[=,].*)?)$")
HOST_ANCHOR = re.compile(r"\|\|([^/^:*|?]+)(.*)")
SCHEME_AND_HOST = re.compile(r"(\|?[a-z]*://)([^/^:*|?]+)(.*)")
NON_URL_CHARACTER = re.compile(r'[\s"<>\x00-\x1f\x7f\ufffd]')


class NetworkFilter(NamedTuple):
    """Equal for filters that differ only in spelling or in the order of their options."""

    host: str
    pattern: str = ""
    is_exception: bool = False
    is_third_party: bool | None = None
    types: frozenset[str] | None = None
    """Adblock Plus types. None if the filter names no type."""
    scope: DomainScope = DomainScope()
    modifiers: frozenset[str] = frozenset()
    """Options that only tell this filter from others, for `$badfilter`."""
    has_untestable_condition: bool = False
    is_badfilter: bool = False


def encode_pattern(pattern: str) -> str:
    """Encodes non-ASCII text as a URL does: punycode in the host, percent-encoding after it."""
    if pattern.isascii():
        return pattern.lower()
    if url := SCHEME_AND_HOST.fullmatch(pattern):
        pattern = url[1] + (normalize_host(url[2]) or url[2]) + url[3]
    return quote(pattern, safe=string.punctuation).lower()


def split_host(text: str) -> tuple[str, str]:
    """Returns (host, pattern). The host is empty unless text is anchored to a whole host."""
    if len(text) > 2 and text.startswith("/") and text.endswith("/"):
        raise SkippedFilterError(SkipReason.REGULAR_EXPRESSION)
    if NON_URL_CHARACTER.search(text):
        raise SkippedFilterError(SkipReason.MALFORMED)
    anchor = HOST_ANCHOR.fullmatch(text)
    if anchor is None:
        return "", encode_pattern(text) if text.strip("*|") else ""
    name, rest = anchor.groups()
    host = normalize_host(name)
    if host is not None and rest.startswith(("/", "^", ":")):
        return host, "" if rest in {"^", "^*"} else encode_pattern(rest)
    if name.isascii():
        return "", encode_pattern(text)
    if host is None:
        raise SkippedFilterError(SkipReason.INVALID_HOST)
    return "", f"||{host}{'.' if name.endswith('.') else ''}{encode_pattern(rest)}"


def resolve_types(included: set[str], excluded: set[str]) -> frozenset[str] | None:
    if not included and not excluded:
        return None
    return frozenset((included or SUBRESOURCE_TYPES) - excluded)


def apply_options(network_filter: NetworkFilter, options: str) -> NetworkFilter:
    included_types: set[str] = set()
    excluded_types: set[str] = set()
    modifiers: set[str] = set()
    for option in options.lower().split(","):
        key, _, value = option.strip().partition("=")
        is_negated = key.startswith("~")
        name = OPTION_ALIASES.get(key.removeprefix("~"), key.removeprefix("~"))
        if name in KNOWN_TYPES and not value:
            (excluded_types if is_negated else included_types).add(name)
        elif name in {"third-party", "first-party"} and not value:
            is_third_party = (name == "third-party") != is_negated
            if network_filter.is_third_party not in {None, is_third_party}:
                raise SkippedFilterError(SkipReason.MALFORMED)
            network_filter = network_filter._replace(is_third_party=is_third_party)
        elif is_negated:
            raise SkippedFilterError(SkipReason.UNSUPPORTED_OPTION)
        elif name == "domain" and network_filter.scope == DomainScope():
            network_filter = network_filter._replace(scope=parse_domain_scope(value, "|"))
        elif name == "all":
            included_types |= SUBRESOURCE_TYPES | {"document", "popup"}
        elif name == "badfilter":
            network_filter = network_filter._replace(is_badfilter=True)
        elif name in UNTESTABLE_CONDITIONS:
            network_filter = network_filter._replace(has_untestable_condition=True)
            modifiers.add(option)
        elif name == "important" or (
            name in SUBSTITUTE_OPTIONS and not network_filter.is_exception
        ):
            modifiers.add(option)
        else:
            raise SkippedFilterError(SkipReason.UNSUPPORTED_OPTION)
    return network_filter._replace(
        types=resolve_types(included_types, excluded_types), modifiers=frozenset(modifiers)
    )


def parse_network_filter(line: str) -> NetworkFilter:
    text = line.removeprefix("@@")
    options = OPTIONS_SUFFIX.search(text)
    host, pattern = split_host(text[: options.start()] if options else text)
    network_filter = NetworkFilter(host, pattern, is_exception=line.startswith("@@"))
    return apply_options(network_filter, options[1]) if options else network_filter
