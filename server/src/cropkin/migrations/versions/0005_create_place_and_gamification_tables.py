"""Create place and gamification tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title_en", sa.Text(), nullable=False),
        sa.Column("title_fr", sa.Text(), nullable=False),
        sa.Column(
            "metric",
            sa.Enum(
                "activities_count",
                "water_saved_L",
                "harvest_kg",
                "co2_saved_kg",
                name="challengemetric",
            ),
            nullable=False,
        ),
        sa.Column("target", sa.Integer(), nullable=False),
        sa.Column(
            "skill_level", postgresql.ENUM(name="skilllevel", create_type=False), nullable=True
        ),
        sa.Column("crop_types", sa.ARRAY(sa.Text()), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_challenges_ordered_dates")),
        sa.CheckConstraint("target > 0", name=op.f("ck_challenges_positive_target")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_challenges")),
    )
    op.create_index(op.f("ix_challenges_end_date"), "challenges", ["end_date"], unique=False)
    op.create_table(
        "leaderboard_months",
        sa.Column("month_start", sa.Date(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("month_start", name=op.f("pk_leaderboard_months")),
    )
    op.create_table(
        "challenge_memberships",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("challenge_id", sa.Uuid(), nullable=False),
        sa.Column(
            "joined_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.Column("checked_revision", sa.BigInteger(), nullable=False),
        sa.Column("is_completion_notified", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["challenge_id"],
            ["challenges.id"],
            name=op.f("fk_challenge_memberships_challenge_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_challenge_memberships_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "challenge_id", name=op.f("pk_challenge_memberships")),
    )
    op.create_index(
        op.f("ix_challenge_memberships_challenge_id"),
        "challenge_memberships",
        ["challenge_id"],
        unique=False,
    )
    op.create_table(
        "leaderboard_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("board_key", sa.Text(), nullable=False),
        sa.Column("month_start", sa.Date(), nullable=False),
        sa.Column("score", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_leaderboard_entries_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "board_key", name=op.f("pk_leaderboard_entries")),
    )
    op.create_index(
        op.f("ix_leaderboard_entries_board_key_score_user_id"),
        "leaderboard_entries",
        ["board_key", "score", "user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_leaderboard_entries_month_start"),
        "leaderboard_entries",
        ["month_start"],
        unique=False,
    )
    op.create_table(
        "leaderboard_opt_outs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_leaderboard_opt_outs_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_leaderboard_opt_outs")),
    )
    op.create_table(
        "places",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("farm", "market", "garden", name="placekind"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("opening_note", sa.Text(), nullable=True),
        sa.Column(
            "status", sa.Enum("visible", "reported", "hidden", name="contentstatus"), nullable=False
        ),
        sa.Column(
            "status_changed_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_places_author_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_places")),
    )
    op.create_index(op.f("ix_places_author_id"), "places", ["author_id"], unique=False)
    op.create_index(op.f("ix_places_lat_lng"), "places", ["lat", "lng"], unique=False)
    op.create_index(
        op.f("ix_places_status_status_changed_at_id"),
        "places",
        ["status", "status_changed_at", "id"],
        unique=False,
    )
    op.create_table(
        "user_badges",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("badge_code", sa.Text(), nullable=False),
        sa.Column("activity_id", sa.Uuid(), nullable=True),
        sa.Column(
            "earned_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_badges_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "badge_code", name=op.f("pk_user_badges")),
    )
    op.add_column("activities", sa.Column("import_id", sa.Uuid(), nullable=True))
    op.add_column("reports", sa.Column("place_id", sa.Uuid(), nullable=True))
    op.create_index(
        op.f("ix_reports_place_id_reporter_id"), "reports", ["place_id", "reporter_id"], unique=True
    )
    op.create_foreign_key(
        op.f("fk_reports_place_id"), "reports", "places", ["place_id"], ["id"], ondelete="CASCADE"
    )
    op.drop_constraint(op.f("ck_reports_single_target"), "reports")
    op.create_check_constraint(
        op.f("ck_reports_single_target"),
        "reports",
        "num_nonnulls(post_id, comment_id, place_id) = 1",
    )
    op.create_index(
        "ix_activities_with_photos",
        "activities",
        ["owner_id"],
        postgresql_where="cardinality(photo_urls) > 0",
    )
    op.create_index("ix_activities_shared", "activities", ["owner_id"], postgresql_where="shared")
