"""Store peer figures by crop"""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.drop_table("peer_snapshots")
    op.create_table(
        "peer_snapshots",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("group_key", sa.Text(), nullable=False),
        sa.Column("period_starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_peer_snapshots_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "group_key", "period_starts_at", name=op.f("pk_peer_snapshots")
        ),
    )
    op.create_index(
        "ix_peer_snapshots_group_key_period_starts_at",
        "peer_snapshots",
        ["group_key", "period_starts_at"],
    )
    op.create_table(
        "peer_crops",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("group_key", sa.Text(), nullable=False),
        sa.Column("period_starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("normalized_crop", sa.Text(), nullable=False),
        sa.Column("yield_kg_per_m2", sa.Double(), nullable=True),
        sa.Column("cost_per_kg_eur", sa.Double(), nullable=True),
        sa.Column("water_l_per_m2", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id", "group_key", "period_starts_at"],
            [
                "peer_snapshots.user_id",
                "peer_snapshots.group_key",
                "peer_snapshots.period_starts_at",
            ],
            name=op.f("fk_peer_crops_user_id_group_key_period_starts_at"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "user_id",
            "group_key",
            "period_starts_at",
            "normalized_crop",
            name=op.f("pk_peer_crops"),
        ),
    )
    op.create_index(
        "ix_peer_crops_medians",
        "peer_crops",
        ["normalized_crop", "group_key", "period_starts_at"],
        postgresql_include=["user_id", "yield_kg_per_m2", "cost_per_kg_eur", "water_l_per_m2"],
    )
