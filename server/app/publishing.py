"""Publishes filter lists, from reading them to the operator's report."""

from collections.abc import Sequence
from datetime import UTC, datetime

from sqlalchemy import Engine

from app.filters.conversion import Conversion, convert_lists
from app.sources import read_list
from app.versions import publish_version


def format_report(version: str, conversion: Conversion) -> str:
    lines = [
        f"Published version {version}",
        f"Kept {len(conversion.content.rules):,} network rules"
        f" and {conversion.hiding_filter_count:,} element-hiding filters",
        f"Skipped {conversion.skipped_counts.total():,} filters",
    ]
    lines += [f"{count:>9,}  {reason}" for reason, count in conversion.skipped_counts.most_common()]
    lines += [
        f"Credit: {credit.authors}, {credit.licence_name or credit.licence_url or 'no licence'}"
        for credit in conversion.content.attribution or []
    ]
    return "\n".join(lines)


def publish_sources(engine: Engine, sources: Sequence[str]) -> str:
    """Publishes sources as one version and returns the report. One refused source fails all."""
    filter_lists = [read_list(source) for source in sources]
    fetched_at = datetime.now(UTC)
    conversion = convert_lists(filter_lists)
    version = publish_version(
        engine,
        conversion.content,
        list_names=[filter_list.name for filter_list in filter_lists],
        fetched_at=fetched_at,
        now=datetime.now(UTC),
    )
    return format_report(version, conversion)
