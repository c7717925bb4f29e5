"""Create the rule_set table."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "rule_set",
        sa.Column("id", sa.Integer, primary_key=True),
        sa.Column("version", sa.Text, nullable=False, unique=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("rule_count", sa.Integer, nullable=False),
        sa.Column("list_names", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("restored_version", sa.Text),
        sa.Column("etag", sa.Text, nullable=False),
        sa.Column("gzip_body", sa.LargeBinary, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("rule_set")
