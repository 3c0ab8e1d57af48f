"""Create imports and treatment fields"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.add_column("activities", sa.Column("treatment", postgresql.JSONB()))
    op.add_column("users", sa.Column("siret", sa.Text()))
    op.add_column(
        "users", sa.Column("is_organic", sa.Boolean(), server_default=sa.false(), nullable=False)
    )
    op.create_table(
        "imports",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("owner_id", sa.Uuid(), nullable=False, index=True),
        sa.Column(
            "created_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("imported_count", sa.Integer(), nullable=False),
        sa.Column("harvest_kg", sa.Numeric(), nullable=False),
        sa.Column("first_date", sa.Date(), nullable=False),
        sa.Column("last_date", sa.Date(), nullable=False),
        sa.Column("created_plot_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("table_fingerprint", sa.BigInteger(), nullable=False),
        sa.Column("row_numbers", postgresql.JSONB(), nullable=False),
        sa.Column("row_fingerprints", postgresql.JSONB(), nullable=False),
        sa.Column("source_fingerprints", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], ondelete="CASCADE"),
    )
