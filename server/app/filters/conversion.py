"""Combines filter lists into the content of one rule set."""

from collections import Counter
from collections.abc import Collection, Sequence
from dataclasses import dataclass

from app.errors import OperatorError
from app.filters.attribution import create_attribution
from app.filters.hiding import HidingFilter, group_hiding_filters
from app.filters.list_parser import parse_list
from app.filters.network_parser import NetworkFilter
from app.filters.network_rules import ConvertedFilter, convert_network_filter
from app.filters.skipping import SkippedFilterError, SkipReason
from app.schemas import HidingRules, RuleSetContent
from app.sources import FilterList

URL_SYNTAX_CHARACTERS = frozenset("/.^*|?&=_-")


@dataclass(frozen=True)
class Conversion:
    content: RuleSetContent
    hiding_filter_count: int
    skipped_counts: Counter[SkipReason]


def is_plain_text(item: NetworkFilter | HidingFilter) -> bool:
    """True for a line of an error body, such as `Forbidden` or `{`, that parses as a filter."""
    return (
        isinstance(item, NetworkFilter)
        and item == NetworkFilter(host="", pattern=item.pattern)
        and URL_SYNTAX_CHARACTERS.isdisjoint(item.pattern)
    )


def collect_filters(
    filter_lists: Sequence[FilterList], skipped_counts: Counter[SkipReason]
) -> list[NetworkFilter | HidingFilter]:
    """Returns the distinct filters, and adds the other lines to skipped_counts."""
    filters: list[NetworkFilter | HidingFilter] = []
    for filter_list in filter_lists:
        previous_count = len(filters)
        for entry in parse_list(filter_list):
            if isinstance(entry, SkipReason):
                skipped_counts[entry] += 1
            else:
                filters.append(entry)
        if all(is_plain_text(item) for item in filters[previous_count:]):
            raise OperatorError(f"source={filter_list.name!r}: the list has no usable filter")
    distinct_filters = list(dict.fromkeys(filters))
    skipped_counts[SkipReason.DUPLICATE] += len(filters) - len(distinct_filters)
    return distinct_filters


def convert_network_filters(
    filters: Collection[NetworkFilter], skipped_counts: Counter[SkipReason]
) -> list[ConvertedFilter]:
    disabled_filters = {item._replace(is_badfilter=False) for item in filters if item.is_badfilter}
    converted_filters = []
    for network_filter in filters:
        if network_filter.is_badfilter or network_filter in disabled_filters:
            skipped_counts[SkipReason.BADFILTER] += 1
            continue
        try:
            converted_filters.append(convert_network_filter(network_filter))
        except SkippedFilterError as error:
            skipped_counts[error.reason] += 1
    return converted_filters


def create_hiding_rules(
    hiding_filters: Collection[HidingFilter], converted_filters: Collection[ConvertedFilter]
) -> HidingRules | None:
    generic_rules, site_rules = group_hiding_filters(hiding_filters)
    if not generic_rules and not site_rules:
        return None
    return HidingRules(
        generic=generic_rules,
        generic_exceptions=[
            item.generic_hiding_exception
            for item in converted_filters
            if item.generic_hiding_exception
        ],
        specific=site_rules,
        exceptions=[item.hiding_exception for item in converted_filters if item.hiding_exception],
    )


def convert_lists(filter_lists: Sequence[FilterList]) -> Conversion:
    """Exceptions and `$badfilter` apply across all of filter_lists."""
    skipped_counts: Counter[SkipReason] = Counter()
    filters = collect_filters(filter_lists, skipped_counts)
    hiding_filters = [item for item in filters if isinstance(item, HidingFilter)]
    converted_filters = convert_network_filters(
        [item for item in filters if isinstance(item, NetworkFilter)], skipped_counts
    )
    all_rules = [rule for item in converted_filters for rule in item.rules]
    rules = list(dict.fromkeys(all_rules))
    skipped_counts[SkipReason.DUPLICATE] += len(all_rules) - len(rules)
    hiding_rules = create_hiding_rules(hiding_filters, converted_filters)
    if hiding_rules is None and all(rule.is_exception for rule in rules):
        names = [filter_list.name for filter_list in filter_lists]
        raise OperatorError(f"sources={names!r}: no filter blocks or hides anything")
    credits = dict.fromkeys(filter(None, map(create_attribution, filter_lists)))
    content = RuleSetContent(
        rules=rules, hiding_rules=hiding_rules, attribution=list(credits) or None
    )
    return Conversion(content, len(hiding_filters), +skipped_counts)
