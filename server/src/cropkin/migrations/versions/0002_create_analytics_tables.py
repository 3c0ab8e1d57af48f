"""Create analytics tables"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "baselines",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("crop", sa.Text(), nullable=False),
        sa.Column("conventional_cost_per_kg_eur", sa.Numeric(14, 2), nullable=True),
        sa.Column("conventional_water_l_per_m2", sa.Numeric(16, 6), nullable=True),
        sa.CheckConstraint(
            "conventional_cost_per_kg_eur >= 0 AND conventional_water_l_per_m2 >= 0",
            name=op.f("ck_baselines_non_negative_values"),
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_baselines_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "crop", name=op.f("pk_baselines")),
    )
    op.create_table(
        "peer_snapshots",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("period_starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("region_code", sa.Text(), nullable=False),
        sa.Column("normalized_crops", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("yields_kg_per_m2", sa.ARRAY(sa.Double()), nullable=False),
        sa.Column("costs_per_kg_eur", sa.ARRAY(sa.Double()), nullable=False),
        sa.Column("water_uses_l_per_m2", sa.ARRAY(sa.Double()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_peer_snapshots_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "period_starts_at", name=op.f("pk_peer_snapshots")),
    )
    op.create_index(
        "ix_peer_snapshots_region_code_period_starts_at",
        "peer_snapshots",
        ["region_code", "period_starts_at"],
    )
    op.create_index("ix_users_region_code_skill_level", "users", ["region_code", "skill_level"])
    op.create_index(
        "ix_activities_analytics",
        "activities",
        ["owner_id", "at"],
        postgresql_include=[
            "plot_id",
            "crop",
            "variety",
            "type",
            "quantity",
            "unit",
            "labor_min",
            "cost_eur",
            "is_compost",
            "sale_price_per_kg_eur",
        ],
    )
    op.create_index(
        "ix_activities_with_costs",
        "activities",
        ["owner_id", "at"],
        postgresql_where=sa.text("cost_eur > 0"),
    )
    op.create_index(
        "ix_activities_latest_sale_price",
        "activities",
        ["owner_id", "crop", "at", "revision"],
        postgresql_where=sa.text("sale_price_per_kg_eur IS NOT NULL"),
    )
