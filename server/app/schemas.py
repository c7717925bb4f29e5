"""Response bodies. The app's TypeScript types are generated from these models."""

from datetime import datetime
from enum import StrEnum

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel
from pydantic.json_schema import SkipJsonSchema

# None is left out of the JSON body, so in OpenAPI the field is optional and not nullable.
Omitted = SkipJsonSchema[None]


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        use_attribute_docstrings=True,
        frozen=True,
    )


class ResourceType(StrEnum):
    """A WebKit `resource-type`. `document` means a child frame, never a top-level navigation."""

    DOCUMENT = "document"
    IMAGE = "image"
    STYLE_SHEET = "style-sheet"
    SCRIPT = "script"
    FONT = "font"
    MEDIA = "media"
    FETCH = "fetch"
    WEBSOCKET = "websocket"
    PING = "ping"
    POPUP = "popup"
    OTHER = "other"


class UrlRule(ResponseModel):
    host: str
    """Lower-case ASCII host, matched with its subdomains. An empty string is any host."""
    pattern: str
    """Case-insensitive ASCII pattern in Adblock Plus syntax: `*` is any text, `^` is a separator
    character or the end of the URL, and a final `|` is the end of the URL. With a `host`, it is
    empty (the whole host) or starts with `/`, `^` or `:` and matches directly after the host.
    Without one, it matches anywhere in the URL, unless it starts with `|` (the start of the URL)
    or `||` (the start of any label of the host). Any other `|` is a literal character."""
    if_domains: tuple[str, ...] | Omitted = None
    """Applies only on pages of these domains and their subdomains. Never with `unlessDomains`."""
    unless_domains: tuple[str, ...] | Omitted = None
    """Does not apply on pages of these domains or their subdomains. Never with `ifDomains`."""


class NetworkRule(UrlRule):
    """Blocks, or as an exception allows, the requests that match all of its fields."""

    is_third_party: bool | Omitted = None
    """True for third-party requests only, false for first-party only. Omitted for both."""
    resource_types: tuple[ResourceType, ...] | Omitted = None
    """The request types that match. Omitted for every type."""
    is_exception: bool | Omitted = None
    """True if the rule overrides every blocking rule, wherever either is in the array."""


class HidingException(UrlRule):
    """Turns element hiding off in documents whose own URL matches."""


class GenericHidingRule(ResponseModel):
    """Hides elements on every site."""

    selectors: tuple[str, ...]
    """Validated CSS selectors, which are safe to join with commas."""
    unless_domains: tuple[str, ...] | Omitted = None
    """Does not apply on these domains or their subdomains."""


class SiteHidingRule(ResponseModel):
    """Hides elements on one site. A domain can have several rules."""

    domain: str
    """Lower-case ASCII domain, matched with its subdomains."""
    selectors: tuple[str, ...]
    """Validated CSS selectors, which are safe to join with commas."""
    unless_domains: tuple[str, ...] | Omitted = None
    """Subdomains of `domain` on which the rule does not apply."""


class HidingRules(ResponseModel):
    """Element hiding, in the order of a WebKit list: each exception array cancels what precedes
    it. Selector exceptions (`#@#`) are already resolved into `unlessDomains`."""

    generic: list[GenericHidingRule]
    """Rules for every site."""
    generic_exceptions: list[HidingException]
    """Documents to which `generic` does not apply (`$generichide`)."""
    specific: list[SiteHidingRule]
    """Rules for one site."""
    exceptions: list[HidingException]
    """Documents to which neither `generic` nor `specific` applies (`$elemhide`, `$document`)."""


class Attribution(ResponseModel):
    """The credit for the published lists that share authors and a licence."""

    authors: str
    """Whom to credit, such as `The EasyList authors`."""
    url: str | Omitted = None
    """The authors' http(s) address, if the list states one."""
    licence_name: str | Omitted = None
    """The licence's name, such as `CC BY-SA 3.0`, if known."""
    licence_url: str | Omitted = None
    """The licence's http(s) address, if known."""
    is_converted: bool
    """True if the rules were converted from the authors' format, which the credit must say."""


class RuleSetContent(ResponseModel):
    rules: list[NetworkRule]
    """Network rules, in no significant order."""
    hiding_rules: HidingRules | Omitted = None
    """Element hiding. Omitted if the lists have none."""
    attribution: list[Attribution] | Omitted = None
    """Credits for the published lists. Omitted if no list names its authors or title."""


class RuleSetResponse(RuleSetContent):
    """One published version of the ad-blocking rules."""

    version: str
    """`YYYY.MM.N`. Compare the three parts numerically; a later publish is always greater."""
    fetched_at: datetime
    """When the lists were read, in UTC. A rollback keeps the time of the set that it restores."""


class ErrorResponse(ResponseModel):
    """The body of an error status."""

    detail: str
    """The cause, in English."""
