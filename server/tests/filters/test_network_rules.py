import pytest

from app.filters.skipping import SkipReason
from tests.builders import dump_content, get_rules, get_skip_reasons


@pytest.mark.parametrize(
    ("line", "host", "pattern"),
    [
        ("||ads.example^", "ads.example", ""),
        ("||ADS.Example/Banner/*", "ads.example", "/banner/*"),
        ("||ads.example^*/pixel.gif|", "ads.example", "^*/pixel.gif|"),
        ("||ads.example:8080/count", "ads.example", ":8080/count"),
        ("||bücher.example/größe", "xn--bcher-kva.example", "/gr%c3%b6%c3%9fe"),
        ("||faß.example^", "xn--fa-hia.example", ""),
        ("||ads.exam", "", "||ads.exam"),
        ("||bücher.*/ad", "", "||xn--bcher-kva.*/ad"),
        ("||ads.", "", "||ads."),
        ("||shop.*/advert/", "", "||shop.*/advert/"),
        ("|https://bücher.example/", "", "|https://xn--bcher-kva.example/"),
        ("/banner/*", "", "/banner/*"),
        ("banner.gif", "", "banner.gif"),
        ("/price$/advert", "", "/price$/advert"),
    ],
)
def test_splits_a_filter_into_host_and_pattern(line, host, pattern):
    assert get_rules(line) == [{"host": host, "pattern": pattern}]


@pytest.mark.parametrize(
    ("options", "expected_fields"),
    [
        ("third-party", {"isThirdParty": True}),
        ("~third-party", {"isThirdParty": False}),
        ("1p", {"isThirdParty": False}),
        ("script,xhr", {"resourceTypes": ["fetch", "script"]}),
        ("subdocument", {"resourceTypes": ["document"]}),
        ("document,popup", {"resourceTypes": ["popup"]}),
        ("ping", {"resourceTypes": ["ping"]}),
        ("ping,other", {"resourceTypes": ["other", "ping"]}),
        ("script,redirect=noop.js", {"resourceTypes": ["script"]}),
        ("important", {}),
        ("domain=B.example|a.example", {"ifDomains": ["a.example", "b.example"]}),
        ("domain=~a.example", {"unlessDomains": ["a.example"]}),
        ("domain=a.example|~b.example", {"ifDomains": ["a.example"]}),
    ],
)
def test_converts_options_to_fields(options, expected_fields):
    assert get_rules(f"||ads.example^${options}") == [
        {"host": "ads.example", "pattern": "", **expected_fields}
    ]


def test_negated_types_leave_the_other_subresource_types():
    [rule] = get_rules("||ads.example^$~script,~image,~subdocument,~media,~font")

    assert rule["resourceTypes"] == ["fetch", "other", "ping", "style-sheet", "websocket"]


def test_negated_ping_also_leaves_out_the_type_of_beacons():
    [rule] = get_rules("||ads.example^$~ping")

    assert not {"ping", "other"} & set(rule["resourceTypes"])


def test_ping_exception_covers_the_type_of_beacons():
    [rule] = get_rules("@@||ads.example^$ping")

    assert rule["resourceTypes"] == ["other", "ping"]


def test_block_omits_a_domain_with_an_excluded_subdomain():
    [rule] = get_rules("/advert.$domain=a.example|b.example|~shop.a.example")

    assert rule["ifDomains"] == ["b.example"]


def test_exception_keeps_a_domain_with_an_excluded_subdomain():
    [rule] = get_rules("@@/advert.$domain=a.example|~shop.a.example")

    assert rule["ifDomains"] == ["a.example"]


def test_expands_an_entity_to_common_suffixes():
    [rule] = get_rules("/advert.$domain=shop.*")

    assert {"shop.com", "shop.co.uk"} <= set(rule["ifDomains"])


def test_exception_survives_a_condition_that_webkit_cannot_test():
    assert get_rules("@@||ads.example^$method=get") == [
        {"host": "ads.example", "pattern": "", "isException": True}
    ]


def test_document_exception_allows_every_request_of_the_site():
    expected = {"host": "", "pattern": "", "ifDomains": ["news.example"], "isException": True}

    assert expected in get_rules("@@||news.example^$document")


def test_hiding_exception_allows_no_request():
    assert get_rules("@@||news.example^$generichide", "@@||shop.example^$elemhide") == []


@pytest.mark.parametrize(
    ("line", "reason"),
    [
        (r"/banner\d+/", SkipReason.REGULAR_EXPRESSION),
        (r"/\.js$/$script", SkipReason.REGULAR_EXPRESSION),
        ("||ads.example^$document", SkipReason.TOP_LEVEL_DOCUMENT),
        ("||ads.example^$object", SkipReason.UNSUPPORTED_TYPE),
        ("||ads.example^$other", SkipReason.UNSUPPORTED_TYPE),
        ("||ads.example^$script,~script", SkipReason.UNSUPPORTED_TYPE),
        ("||ads.example^$csp=script-src 'none'", SkipReason.UNSUPPORTED_OPTION),
        ("||ads.example^$removeparam=id", SkipReason.UNSUPPORTED_OPTION),
        ("||ads.example^$redirect-rule=noop.js", SkipReason.UNSUPPORTED_OPTION),
        ("||ads.example^$method=post", SkipReason.UNSUPPORTED_OPTION),
        ("||ads.example/Ad$match-case", SkipReason.UNSUPPORTED_OPTION),
        ("||ads.example^$script,future-option", SkipReason.UNSUPPORTED_OPTION),
        ("||ads.example^$generichide", SkipReason.UNSUPPORTED_OPTION),
        ("*$script,denyallow=cdn.example,domain=a.example", SkipReason.UNSUPPORTED_OPTION),
        ("@@||ads.example^$csp", SkipReason.UNSUPPORTED_OPTION),
        ("@@$script,method=get", SkipReason.UNSUPPORTED_OPTION),
        ("/advert.$domain=~shop.*", SkipReason.UNSUPPORTED_DOMAINS),
        ("/advert.$domain=/a|b.example|c/", SkipReason.UNSUPPORTED_DOMAINS),
        ("/advert.$domain=a.example|~b.a.example", SkipReason.UNSUPPORTED_DOMAINS),
        ("/advert.$domain=", SkipReason.INVALID_HOST),
        ("/advert.$domain=a..example", SkipReason.INVALID_HOST),
        ("||ads.example^$third-party,~third-party", SkipReason.MALFORMED),
        ("not a filter", SkipReason.MALFORMED),
        ("*", SkipReason.MATCHES_EVERYTHING),
        ("||", SkipReason.MATCHES_EVERYTHING),
        ("^$third-party", SkipReason.MATCHES_EVERYTHING),
        ("@@", SkipReason.MATCHES_EVERYTHING),
    ],
)
def test_skips_a_filter_with_its_reason(line, reason):
    assert (get_rules(line), get_skip_reasons(line)) == ([], [reason])


def test_badfilter_disables_a_filter_of_another_list_whatever_the_option_order():
    content = dump_content(
        "||a.example^$script,3p\n||b.example^", "||a.example^$badfilter,third-party,script"
    )

    assert content["rules"] == [{"host": "b.example", "pattern": ""}]


def test_badfilter_keeps_a_filter_with_other_options():
    assert len(get_rules("||a.example^$script", "||a.example^$badfilter")) == 1


def test_counts_a_duplicate_as_skipped():
    assert get_skip_reasons("||a.example^", "||A.example^") == [SkipReason.DUPLICATE]
