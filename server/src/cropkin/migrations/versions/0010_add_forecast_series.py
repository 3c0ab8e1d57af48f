"""Add forecast series"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.execute("DELETE FROM weather_cache")
    op.add_column("weather_cache", sa.Column("series", sa.JSON(), nullable=True))
