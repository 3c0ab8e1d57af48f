"""Cover nearby posts"""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.drop_index("ix_posts_lat_lng", "posts")
    op.create_index(
        "ix_posts_lat_lng",
        "posts",
        ["lat", "lng"],
        postgresql_where=sa.text("lat IS NOT NULL"),
        postgresql_include=[
            "created_at",
            "id",
            "author_id",
            "activity_id",
            "status",
            "is_withdrawn",
        ],
    )
