import pytest

from app.filters.skipping import SkipReason
from tests.builders import get_hiding_rules, get_skip_reasons


def test_groups_generic_selectors():
    assert get_hiding_rules("##.ad", "###banner")["generic"] == [{"selectors": ["#banner", ".ad"]}]


def test_groups_site_selectors_by_domain():
    assert get_hiding_rules("a.example,B.example##.ad", "a.example##.promo")["specific"] == [
        {"domain": "a.example", "selectors": [".ad", ".promo"]},
        {"domain": "b.example", "selectors": [".ad"]},
    ]


def test_exception_excludes_its_domain_from_one_generic_selector():
    assert get_hiding_rules("##.ad", "##.promo", "a.example#@#.ad")["generic"] == [
        {"selectors": [".promo"]},
        {"selectors": [".ad"], "unlessDomains": ["a.example"]},
    ]


@pytest.mark.parametrize(
    "lines", [["a.example##.ad", "shop.a.example#@#.ad"], ["a.example,~shop.a.example##.ad"]]
)
def test_excludes_a_subdomain_from_a_site_selector(lines):
    assert get_hiding_rules(*lines)["specific"] == [
        {"domain": "a.example", "selectors": [".ad"], "unlessDomains": ["shop.a.example"]}
    ]


def test_exception_on_a_parent_domain_removes_a_site_selector():
    assert get_hiding_rules("shop.a.example##.ad", "a.example#@#.ad") is None


def test_exception_without_domains_removes_the_selector_everywhere():
    assert get_hiding_rules("##.ad", "a.example##.ad", "#@#.ad") is None


@pytest.mark.parametrize(
    ("option", "field"),
    [("generichide", "genericExceptions"), ("elemhide", "exceptions"), ("document", "exceptions")],
)
def test_converts_a_page_exception(option, field):
    hiding_rules = get_hiding_rules("##.ad", f"@@||a.example/search?${option}")

    assert hiding_rules[field] == [{"host": "a.example", "pattern": "/search?"}]


def test_rewrites_abp_has_as_css():
    [rule] = get_hiding_rules("a.example#?#div:-abp-has(> .ad)")["specific"]

    assert rule["selectors"] == ["div:has(> .ad)"]


@pytest.mark.parametrize(
    "selector",
    [
        'a[href^="https://ads.example/#{x}"]',
        'div[class*="ad" i] > p + span ~ b',
        "li:nth-child(2n+1):not(.post, .story)",
        "div:has(> .ad):empty",
        r".md\:ad, .\31 23",
        ".ad::before",
        ".広告",
    ],
)
def test_keeps_a_valid_selector(selector):
    assert get_hiding_rules(f"##{selector}")["generic"] == [{"selectors": [selector]}]


@pytest.mark.parametrize(
    "selector",
    [
        *("#1ad", ".1ad", ".ad,", ".ad >", "> .ad", "a > > b", "a,,b", ".ad\\", ".ad/*", "a|b"),
        *("a[b", 'a[b="c', "a[b=1]", "a[b!=c]", "a:not(b", "a:not()", "a:has(b,)", "a:has(b >)"),
        *("a:unknown", "a::before b", "a:nth-child(+)", "a:", "& a", "@import a", "a;b"),
        "a:nth-child(2n-)",
        "a" + ":not(" * 500 + "b" + ")" * 500,
    ],
)
def test_skips_an_invalid_selector(selector):
    assert get_skip_reasons(f"a.example##{selector}") == [SkipReason.INVALID_SELECTOR]


@pytest.mark.parametrize(
    ("line", "reason"),
    [
        ("a.example##div:has-text(Advert)", SkipReason.PROCEDURAL),
        ("a.example#?#div:-abp-contains(Advert)", SkipReason.PROCEDURAL),
        ("a.example##div:has(p:has(.ad))", SkipReason.PROCEDURAL),
        ("a.example##+js(set, ads, false)", SkipReason.SCRIPTLET),
        ("a.example#%#//scriptlet('log')", SkipReason.SCRIPTLET),
        ("a.example#$#abort-on-property-read ads", SkipReason.SCRIPTLET),
        ("a.example##.ad:style(top: 0)", SkipReason.STYLE_INJECTION),
        ("a.example##.ad {remove: true;}", SkipReason.STYLE_INJECTION),
        ("a.example#$#.ad { top: 0; }", SkipReason.STYLE_INJECTION),
        ("a.example##^script", SkipReason.HTML_FILTER),
        ("a.example$$script", SkipReason.HTML_FILTER),
        ("[$path=/news]a.example##.ad", SkipReason.UNSUPPORTED_OPTION),
        ("~shop.*##.ad", SkipReason.UNSUPPORTED_DOMAINS),
        ("a..example##.ad", SkipReason.INVALID_HOST),
    ],
)
def test_skips_a_filter_with_its_reason(line, reason):
    assert (get_hiding_rules(line), get_skip_reasons(line)) == (None, [reason])
