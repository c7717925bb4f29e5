import pytest

from app.errors import OperatorError
from app.filters.skipping import SkipReason
from tests.builders import convert_texts, dump_content, get_rules, get_skip_reasons


def get_hosts(text):
    return [rule["host"] for rule in dump_content(text)["rules"]]


@pytest.mark.parametrize(
    "text",
    [
        "0.0.0.0 a.example\n127.0.0.1\tb.example # comment",
        ":: A.EXAMPLE b.example.",
        "# Hosts\na.example\nb.example # comment",
        "127.0.0.1 localhost\n::1 ip6-loopback\n0.0.0.0 0.0.0.0\n0.0.0.0 a.example b.example",
        "192.0.2.7 printer.example\n0.0.0.0 a.example b.example",
        "0.0.0.0 a.example bad/name b.example",
        "0.0.0.0 a.example\nexample\n0.0.0.0 b.example",
    ],
)
def test_reads_only_the_blocked_hosts_of_a_hosts_file(text):
    assert get_hosts(text) == ["a.example", "b.example"]


def test_encodes_an_international_host_in_a_hosts_file():
    assert get_hosts("0.0.0.0 BÜCHER.example") == ["xn--bcher-kva.example"]


def test_heading_in_a_hosts_file_is_not_a_selector():
    assert "hidingRules" not in dump_content("##main\n0.0.0.0 a.example")


def test_ignores_comments_without_counting_them():
    lines = ["! comment", "# comment", "## main", "#####"]

    assert (get_rules(*lines), get_skip_reasons(*lines)) == ([], [])


@pytest.mark.parametrize(
    ("condition", "expected_host"),
    [
        ("env_safari", "if.example"),
        ("!env_safari", "else.example"),
        ("ext_ublock", "else.example"),
        ("(env_mobile && !env_firefox) || false", "if.example"),
    ],
)
def test_keeps_the_branch_for_mobile_safari(condition, expected_host):
    rules = get_rules(f"!#if {condition}", "||if.example^", "!#else", "||else.example^", "!#endif")

    assert [rule["host"] for rule in rules] == [expected_host]


def test_skips_a_true_branch_inside_a_false_one():
    lines = ["!#if false", "!#if true", "||a.example^", "!#endif", "!#endif"]

    assert get_skip_reasons(*lines) == [SkipReason.INACTIVE_BRANCH]


def test_counts_an_include_directive_as_skipped():
    assert get_skip_reasons("!#include other.txt") == [SkipReason.INCLUDE]


@pytest.mark.parametrize("lines", [["!#if env_safari"], ["!#if a + 1", "!#endif"]])
def test_refuses_a_malformed_conditional(lines):
    with pytest.raises(OperatorError, match="!#if"):
        get_rules(*lines)


@pytest.mark.parametrize(
    "text",
    [
        "! Title: Empty",
        "404 Not Found",
        '{"error":"quota"}',
        '{\n  "message": "Not Found"\n}',
        "Forbidden",
    ],
)
def test_refuses_a_list_without_filters_even_beside_a_valid_list(text):
    with pytest.raises(OperatorError, match="no usable filter"):
        convert_texts("||a.example^", text)


def test_refuses_lists_that_block_nothing():
    with pytest.raises(OperatorError, match="no filter blocks"):
        convert_texts("@@||a.example^")
