"""Add area units"""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    area_unit = sa.Enum("m²", "ha", name="areaunit")
    area_unit.create(op.get_bind())
    op.add_column("plots", sa.Column("area_unit", area_unit))
    op.execute(
        "UPDATE activities SET treatment = treatment || jsonb_build_object('treatedAreaUnit', NULL)"
        " WHERE treatment IS NOT NULL"
    )
