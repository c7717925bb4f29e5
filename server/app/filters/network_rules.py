"""Converts parsed network filters to rules.

Where WebKit cannot express a filter exactly, a block is narrowed and an exception is widened.
"""

from typing import NamedTuple

from app.filters.domains import is_within_domain
from app.filters.network_parser import HIDING_TYPES, NetworkFilter
from app.filters.skipping import SkippedFilterError, SkipReason
from app.schemas import HidingException, NetworkRule, ResourceType

WEBKIT_TYPES = {
    "font": ResourceType.FONT,
    "image": ResourceType.IMAGE,
    "media": ResourceType.MEDIA,
    "ping": ResourceType.PING,
    "popup": ResourceType.POPUP,
    "script": ResourceType.SCRIPT,
    "stylesheet": ResourceType.STYLE_SHEET,
    "subdocument": ResourceType.DOCUMENT,
    "websocket": ResourceType.WEBSOCKET,
    "xmlhttprequest": ResourceType.FETCH,
}
# WebKit's `other` covers both, since it is also the type of navigator.sendBeacon().
TYPES_WITHIN_OTHER = frozenset({"other", "ping"})

Domains = tuple[str, ...] | None


class ConvertedFilter(NamedTuple):
    rules: list[NetworkRule]
    generic_hiding_exception: HidingException | None = None
    hiding_exception: HidingException | None = None


def convert_types(types: frozenset[str], *, is_exception: bool) -> tuple[ResourceType, ...]:
    resource_types = {WEBKIT_TYPES[name] for name in types if name in WEBKIT_TYPES}
    if types >= TYPES_WITHIN_OTHER or (is_exception and types & TYPES_WITHIN_OTHER):
        resource_types.add(ResourceType.OTHER)
    if is_exception and "document" in types:
        resource_types.add(ResourceType.DOCUMENT)
    return tuple(sorted(resource_types))


def convert_scope(network_filter: NetworkFilter) -> tuple[Domains, Domains]:
    """Returns (if_domains, unless_domains), of which WebKit accepts only one."""
    scope = network_filter.scope
    if scope.has_inexact_exclusion and not network_filter.is_exception:
        raise SkippedFilterError(SkipReason.UNSUPPORTED_DOMAINS)
    if not scope.included:
        return None, tuple(sorted(scope.excluded)) or None
    if_domains = [
        domain
        for domain in scope.included
        if network_filter.is_exception
        or not any(is_within_domain(excluded, domain) for excluded in scope.excluded)
    ]
    if not if_domains:
        raise SkippedFilterError(SkipReason.UNSUPPORTED_DOMAINS)
    return tuple(sorted(if_domains)), None


def create_page_exception(network_filter: NetworkFilter, if_domains: Domains) -> NetworkRule | None:
    """Returns the rule that allows every request of the pages that `@@…$document` matches."""
    if network_filter.host and not if_domains:
        return NetworkRule(
            host="", pattern="", is_exception=True, if_domains=(network_filter.host,)
        )
    if if_domains and not network_filter.host and not network_filter.pattern:
        return NetworkRule(host="", pattern="", is_exception=True, if_domains=if_domains)
    return None


def check_expressible(network_filter: NetworkFilter) -> None:
    has_target = bool(
        network_filter.host or network_filter.pattern.strip("^*|") or network_filter.scope.included
    )
    if network_filter.has_untestable_condition and not (network_filter.is_exception and has_target):
        raise SkippedFilterError(SkipReason.UNSUPPORTED_OPTION)
    if not has_target and network_filter.types is None:
        raise SkippedFilterError(SkipReason.MATCHES_EVERYTHING)
    if not network_filter.is_exception and HIDING_TYPES.intersection(network_filter.types or ()):
        raise SkippedFilterError(SkipReason.UNSUPPORTED_OPTION)


def convert_network_filter(network_filter: NetworkFilter) -> ConvertedFilter:
    check_expressible(network_filter)
    if_domains, unless_domains = convert_scope(network_filter)
    types = network_filter.types or frozenset()
    resource_types = convert_types(types, is_exception=network_filter.is_exception)
    rules = []
    if resource_types or network_filter.types is None:
        rules.append(
            NetworkRule(
                host=network_filter.host,
                pattern=network_filter.pattern,
                if_domains=if_domains,
                unless_domains=unless_domains,
                is_third_party=network_filter.is_third_party,
                resource_types=resource_types or None,
                is_exception=network_filter.is_exception or None,
            )
        )
    if network_filter.is_exception and types & (HIDING_TYPES | {"document"}):
        if "document" in types and (rule := create_page_exception(network_filter, if_domains)):
            rules.append(rule)
        exception = HidingException(
            host=network_filter.host,
            pattern=network_filter.pattern,
            if_domains=if_domains,
            unless_domains=unless_domains,
        )
        if types & {"document", "elemhide"}:
            return ConvertedFilter(rules, hiding_exception=exception)
        return ConvertedFilter(rules, generic_hiding_exception=exception)
    if not rules:
        raise SkippedFilterError(
            SkipReason.TOP_LEVEL_DOCUMENT if "document" in types else SkipReason.UNSUPPORTED_TYPE
        )
    return ConvertedFilter(rules)
