from concurrent.futures import ThreadPoolExecutor

import pytest

from app.errors import OperatorError
from app.schemas import GenericHidingRule, HidingRules, NetworkRule, RuleSetContent
from app.versions import (
    MAX_RESPONSE_BYTES,
    MAX_RULE_COUNT,
    compute_next_version,
    serialize_response,
)
from tests.builders import MAY_2024, publish_host


@pytest.mark.parametrize(
    ("current_version", "expected"),
    [(None, "2024.05.1"), ("2024.05.9", "2024.05.10"), ("2023.12.7", "2024.05.1")],
)
def test_numbers_versions_within_the_month(current_version, expected):
    assert compute_next_version(current_version, MAY_2024) == expected


def test_version_increases_when_the_clock_was_set_back():
    assert compute_next_version("2024.06.2", MAY_2024) == "2024.06.3"


def test_concurrent_publishes_get_consecutive_versions(engine):
    with ThreadPoolExecutor(8) as executor:
        versions = set(executor.map(publish_host, [engine] * 8))

    assert versions == {f"2024.05.{sequence}" for sequence in range(1, 9)}


def test_refuses_more_rules_than_the_app_accepts():
    content = RuleSetContent(rules=[NetworkRule(host="a", pattern="")] * (MAX_RULE_COUNT + 1))

    with pytest.raises(OperatorError, match="MAX_RULE_COUNT"):
        serialize_response(content, "2024.05.1", MAY_2024)


def test_counts_hiding_rules_towards_the_limit_as_the_app_does():
    content = RuleSetContent(
        rules=[NetworkRule(host="a", pattern="")] * MAX_RULE_COUNT,
        hiding_rules=HidingRules(
            generic=[GenericHidingRule(selectors=[".ad"])],
            generic_exceptions=[],
            specific=[],
            exceptions=[],
        ),
    )

    with pytest.raises(OperatorError, match="MAX_RULE_COUNT"):
        serialize_response(content, "2024.05.1", MAY_2024)


def test_refuses_a_larger_response_than_the_app_accepts():
    content = RuleSetContent(rules=[NetworkRule(host="", pattern="a" * MAX_RESPONSE_BYTES)])

    with pytest.raises(OperatorError, match="MAX_RESPONSE_BYTES"):
        serialize_response(content, "2024.05.1", MAY_2024)
