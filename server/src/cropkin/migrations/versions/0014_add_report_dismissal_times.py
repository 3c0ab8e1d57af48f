"""Add report dismissal times"""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.add_column("reports", sa.Column("dismissed_at", sa.DateTime(timezone=True)))
    op.execute("UPDATE reports SET dismissed_at = now() WHERE is_dismissed")
    op.drop_column("reports", "is_dismissed")
