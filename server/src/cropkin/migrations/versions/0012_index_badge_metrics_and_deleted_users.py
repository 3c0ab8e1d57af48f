"""Index badge metrics and deleted users"""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_index(
        "ix_activities_owner_id_type_crop_plot_id",
        "activities",
        ["owner_id", "type", "crop", "plot_id"],
    )
    op.create_index(
        "ix_activities_compost",
        "activities",
        ["owner_id", "type"],
        postgresql_where=sa.text("is_compost"),
    )
    op.create_index(
        "ix_users_deleted",
        "users",
        ["id"],
        postgresql_where=sa.text("deletion_requested_at IS NOT NULL"),
    )
