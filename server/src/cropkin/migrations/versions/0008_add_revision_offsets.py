"""Add revision offsets"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.add_column(
        "users",
        sa.Column(
            "revision_offsets", sa.ARRAY(sa.BigInteger()), server_default="{0}", nullable=False
        ),
    )
    op.add_column("users", sa.Column("backup_revision", sa.BigInteger(), nullable=True))
