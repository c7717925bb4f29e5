"""Database tables."""

from datetime import datetime

from sqlalchemy import ARRAY, Column, DateTime, LargeBinary, Text
from sqlmodel import Field, SQLModel


class RuleSet(SQLModel, table=True):
    """One published version. Rows are never updated, and the highest id is the current one."""

    __tablename__ = "rule_set"

    id: int | None = Field(default=None, primary_key=True)
    version: str = Field(sa_column=Column(Text, nullable=False, unique=True))
    published_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))
    rule_count: int
    list_names: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
    restored_version: str | None = Field(default=None, sa_column=Column(Text))
    etag: str = Field(sa_column=Column(Text, nullable=False))
    gzip_body: bytes = Field(sa_column=Column(LargeBinary, nullable=False))
