from datetime import UTC, datetime

from app.filters.conversion import convert_lists
from app.schemas import NetworkRule, RuleSetContent
from app.sources import decode_list
from app.versions import publish_version

MAY_2024 = datetime(2024, 5, 1, tzinfo=UTC)
# A list without a blocking rule is refused, so conversions of single filters include this one.
BASE_FILTER = "||base.example^"


def publish_host(engine, host="ads.example", now=MAY_2024):
    content = RuleSetContent(rules=[NetworkRule(host=host, pattern="")])
    return publish_version(engine, content, list_names=["list.txt"], fetched_at=now, now=now)


def convert_texts(*texts):
    return convert_lists([decode_list("list.txt", text.encode()) for text in texts])


def dump_content(*texts):
    return convert_texts(*texts).content.model_dump(mode="json", exclude_none=True)


def create_adblock_text(*lines):
    return "\n".join(["[Adblock Plus 2.0]", BASE_FILTER, *lines])


def get_rules(*lines):
    return dump_content(create_adblock_text(*lines))["rules"][1:]


def get_hiding_rules(*lines):
    return dump_content(create_adblock_text(*lines)).get("hidingRules")


def get_skip_reasons(*lines):
    return list(convert_texts(create_adblock_text(*lines)).skipped_counts.elements())
