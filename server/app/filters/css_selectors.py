"""Validates CSS selectors, since one invalid selector disables all that are joined with it.

soupsieve checks the grammar. It also accepts extensions that WebKit refuses, so the tinycss2
tokens are first checked against what WebKit supports.
"""

import re
from collections.abc import Sequence

import soupsieve
import tinycss2
from tinycss2.ast import Node

from app.filters.skipping import SkippedFilterError, SkipReason

MAX_SELECTOR_LENGTH = 4096
MAX_NESTING_DEPTH = 8
PSEUDO_CLASSES = frozenset(
    {"active", "any-link", "checked", "disabled", "empty", "enabled", "focus", "hover", "link"}
    | {"first-child", "first-of-type", "last-child", "last-of-type", "only-child", "only-of-type"}
    | {"root", "target", "visited"}
)
SELECTOR_FUNCTIONS = frozenset({"has", "is", "not", "where"})
NTH_FUNCTIONS = frozenset({"nth-child", "nth-last-child", "nth-of-type", "nth-last-of-type"})
NTH_ARGUMENT = re.compile(r"odd|even|[+-]?[0-9]+|[+-]?[0-9]*n( *[+-] *[0-9]+)?")
STYLE_FUNCTIONS = frozenset({"style", "remove", "remove-attr", "remove-class"})
PROCEDURAL_PREFIXES = (
    *("-abp-", "contains", "has-text", "if", "matches-", "min-text-length", "nth-ancestor"),
    *("others", "upward", "watch-attr", "xpath"),
)
COMBINATORS = frozenset({">", "+", "~", ","})
ATTRIBUTE_OPERATORS = frozenset({"=", "~=", "|=", "^=", "$=", "*="})
# A single class or id, which most selectors are, needs no parser.
PLAIN_SELECTOR = re.compile(r"[.#][A-Za-z_][A-Za-z0-9_-]*")
FINAL_PSEUDO_ELEMENT = re.compile(r"(?<=[\w\])*])::?(?:before|after)$")


def is_valid_attribute(tokens: Sequence[Node]) -> bool:
    match [(token.type, getattr(token, "value", "")) for token in remove_whitespace(tokens)]:
        case [("ident", _)]:
            return True
        case [("ident", _), ("literal", operator), ("ident" | "string", _), *flags]:
            return operator in ATTRIBUTE_OPERATORS and flags in ([], [("ident", "i")])
    return False


def remove_whitespace(tokens: Sequence[Node]) -> list[Node]:
    return [token for token in tokens if token.type != "whitespace"]


def is_valid_function(token: Node, ancestors: tuple[str, ...]) -> bool:
    name = token.lower_name
    if name in STYLE_FUNCTIONS:
        raise SkippedFilterError(SkipReason.STYLE_INJECTION)
    # WebKit refuses a nested :has(), which extensions evaluate with a script.
    if name.startswith(PROCEDURAL_PREFIXES) or (name == "has" and "has" in ancestors):
        raise SkippedFilterError(SkipReason.PROCEDURAL)
    if name in NTH_FUNCTIONS:
        argument = "".join(item.serialize() for item in token.arguments)
        return NTH_ARGUMENT.fullmatch(argument.strip(" ")) is not None
    return (
        name in SELECTOR_FUNCTIONS
        and len(ancestors) < MAX_NESTING_DEPTH
        and are_valid_tokens(token.arguments, (*ancestors, name))
    )


def is_valid_token(token: Node, previous: Node | None, ancestors: tuple[str, ...]) -> bool:
    if token.type == "{} block":
        raise SkippedFilterError(SkipReason.STYLE_INJECTION)
    if previous == ":":
        if token.type == "function":
            return is_valid_function(token, ancestors)
        return token.type == "ident" and token.lower_value in PSEUDO_CLASSES
    match token.type:
        case "literal":
            return token.value in COMBINATORS or token.value in {".", ":", "*"}
        case "hash":
            return bool(token.is_identifier)
        case "[] block":
            return is_valid_attribute(token.content)
    return token.type in {"ident", "whitespace"}


def are_valid_tokens(tokens: Sequence[Node], ancestors: tuple[str, ...]) -> bool:
    # A list, not a generator, so that a later token can still raise its specific reason.
    results = [
        is_valid_token(token, previous, ancestors)
        for previous, token in zip([None, *tokens], tokens, strict=False)
    ]
    significant_tokens = remove_whitespace(tokens)
    if not significant_tokens:
        return False
    last_token = significant_tokens[-1]
    return all(results) and not (last_token.type == "literal" and last_token.value in COMBINATORS)


def validate_selector(selector: str) -> None:
    """Raises SkippedFilterError unless WebKit accepts selector, also joined with others."""
    if PLAIN_SELECTOR.fullmatch(selector):
        return
    element_selector = FINAL_PSEUDO_ELEMENT.sub("", selector)
    if (
        len(selector) > MAX_SELECTOR_LENGTH
        # A final backslash would escape the comma that joins the next selector.
        or element_selector.endswith("\\")
        or not are_valid_tokens(tinycss2.parse_component_value_list(element_selector), ())
    ):
        raise SkippedFilterError(SkipReason.INVALID_SELECTOR)
    try:
        soupsieve.compile(element_selector)
    except (soupsieve.SelectorSyntaxError, NotImplementedError, ValueError) as error:
        raise SkippedFilterError(SkipReason.INVALID_SELECTOR) from error
