"""Why a filter is left out of a rule set."""

from enum import StrEnum


class SkipReason(StrEnum):
    BADFILTER = "$badfilter, or disabled by one"
    DUPLICATE = "duplicate"
    HTML_FILTER = "HTML filter"
    INACTIVE_BRANCH = "for another platform (!#if)"
    INCLUDE = "!#include directive"
    INVALID_HOST = "invalid host"
    INVALID_SELECTOR = "invalid or unsupported selector"
    MALFORMED = "malformed"
    MATCHES_EVERYTHING = "matches every request"
    NON_BLOCKING_HOST = "hosts entry that blocks nothing"
    PROCEDURAL = "procedural selector"
    REGULAR_EXPRESSION = "regular expression"
    SCRIPTLET = "scriptlet"
    STYLE_INJECTION = "style injection"
    TOP_LEVEL_DOCUMENT = "blocks only top-level pages ($document)"
    UNSUPPORTED_DOMAINS = "domain list that WebKit cannot express"
    UNSUPPORTED_OPTION = "unsupported option"
    UNSUPPORTED_TYPE = "request type that WebKit cannot single out"


class SkippedFilterError(Exception):
    def __init__(self, reason: SkipReason) -> None:
        super().__init__(reason)
        self.reason = reason
