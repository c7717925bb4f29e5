"""Parses element-hiding filters and resolves their `#@#` exceptions."""

import re
from collections import defaultdict
from collections.abc import Collection, Iterable
from typing import NamedTuple

from app.filters.css_selectors import validate_selector
from app.filters.domains import DomainScope, is_within_domain, parse_domain_scope
from app.filters.skipping import SkippedFilterError, SkipReason
from app.schemas import GenericHidingRule, SiteHidingRule

HIDING_LINE = re.compile(
    r"(?P<domains>[^#|@$]*)#(?P<exception>@?)(?P<kind>[?$%]{0,2})#(?P<body>.+)"
)
# AdGuard's other markers: `$$` filters HTML, and `[$path=…]` restricts a hiding filter.
HTML_FILTER_LINE = re.compile(r"[^/|@$]*\$@?\$")
ANY_DOMAIN = ""


class HidingFilter(NamedTuple):
    selector: str
    scope: DomainScope
    is_exception: bool


def parse_hiding_filter(line: str) -> HidingFilter | None:
    """Returns None if line is a network filter."""
    parts = HIDING_LINE.fullmatch(line)
    if parts is None:
        if line.startswith("[$"):
            raise SkippedFilterError(SkipReason.UNSUPPORTED_OPTION)
        if HTML_FILTER_LINE.match(line):
            raise SkippedFilterError(SkipReason.HTML_FILTER)
        return None
    kind, body = parts["kind"], parts["body"].strip()
    if body.startswith("+js(") or "%" in kind or ("$" in kind and "{" not in body):
        raise SkippedFilterError(SkipReason.SCRIPTLET)
    if "$" in kind:
        raise SkippedFilterError(SkipReason.STYLE_INJECTION)
    if body.startswith("^"):
        raise SkippedFilterError(SkipReason.HTML_FILTER)
    selector = body.replace(":-abp-has(", ":has(")
    validate_selector(selector)
    domains = parts["domains"]
    scope = DomainScope() if domains in {"", "*"} else parse_domain_scope(domains, ",")
    if scope.has_inexact_exclusion and not parts["exception"]:
        raise SkippedFilterError(SkipReason.UNSUPPORTED_DOMAINS)
    return HidingFilter(selector, scope, bool(parts["exception"]))


def collect_exception_domains(filters: Iterable[HidingFilter]) -> dict[str, set[str]]:
    """Maps each selector to the domains on which an exception disables it."""
    domains_by_selector: dict[str, set[str]] = defaultdict(set)
    for hiding_filter in filters:
        if hiding_filter.is_exception:
            domains = hiding_filter.scope.included or {ANY_DOMAIN}
            domains_by_selector[hiding_filter.selector].update(domains)
    return domains_by_selector


def group_hiding_filters(
    filters: Collection[HidingFilter],
) -> tuple[list[GenericHidingRule], list[SiteHidingRule]]:
    """Returns one rule for each combination of a domain and its exclusions."""
    exception_domains = collect_exception_domains(filters)
    groups: dict[tuple[str, tuple[str, ...]], set[str]] = defaultdict(set)
    for selector, scope, is_exception in filters:
        disabled_domains = exception_domains.get(selector, set())
        if is_exception or ANY_DOMAIN in disabled_domains:
            continue
        excluded = sorted(scope.excluded | disabled_domains)
        if not scope.included:
            groups[ANY_DOMAIN, tuple(excluded)].add(selector)
        for domain in scope.included - scope.excluded:
            if not any(is_within_domain(domain, disabled) for disabled in disabled_domains):
                subdomains = tuple(name for name in excluded if is_within_domain(name, domain))
                groups[domain, subdomains].add(selector)

    generic_rules, site_rules = [], []
    for (domain, exclusions), selector_set in sorted(groups.items()):
        selectors, unless_domains = tuple(sorted(selector_set)), exclusions or None
        if domain == ANY_DOMAIN:
            generic_rules.append(
                GenericHidingRule(selectors=selectors, unless_domains=unless_domains)
            )
        else:
            site_rules.append(
                SiteHidingRule(domain=domain, selectors=selectors, unless_domains=unless_domains)
            )
    return generic_rules, site_rules
