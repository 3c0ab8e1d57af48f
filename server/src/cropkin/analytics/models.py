from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    literal_column,
)
from sqlalchemy.orm import Mapped, mapped_column

from cropkin.accounts.models import User
from cropkin.activities.models import Activity
from cropkin.core.database import MONEY_COLUMN_TYPE, Base

# The 0 is inline, because a prepared statement cannot match a parameter to a partial index.
HAS_COSTS = Activity.cost_eur > literal_column("0")


class Baseline(Base):
    """A grower's own baselines for a crop. A null column stands for the default."""

    __tablename__ = "baselines"
    __table_args__ = (
        CheckConstraint(
            "conventional_cost_per_kg_eur >= 0 AND conventional_water_l_per_m2 >= 0",
            name="non_negative_values",
        ),
    )

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    crop: Mapped[str] = mapped_column(primary_key=True)
    conventional_cost_per_kg_eur: Mapped[Decimal | None] = mapped_column(MONEY_COLUMN_TYPE)
    conventional_water_l_per_m2: Mapped[Decimal | None]


class PeerSnapshot(Base):
    """A cache of what one user contributes to the peer medians of a 12-month period.

    It is valid while the user is in the group and revision equals their last_revision.
    """

    __tablename__ = "peer_snapshots"
    __table_args__ = (Index(None, "group_key", "period_starts_at"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    # A region code and a skill level, as in FR-BRE:pro.
    group_key: Mapped[str] = mapped_column(primary_key=True)
    period_starts_at: Mapped[datetime] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)


class PeerCrop(Base):
    """The figures of one harvested crop in a PeerSnapshot."""

    __tablename__ = "peer_crops"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "group_key", "period_starts_at"],
            [PeerSnapshot.user_id, PeerSnapshot.group_key, PeerSnapshot.period_starts_at],
            ondelete="CASCADE",
        ),
        Index(
            "ix_peer_crops_medians",
            "normalized_crop",
            "group_key",
            "period_starts_at",
            postgresql_include=["user_id", "yield_kg_per_m2", "cost_per_kg_eur", "water_l_per_m2"],
        ),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    group_key: Mapped[str] = mapped_column(primary_key=True)
    period_starts_at: Mapped[datetime] = mapped_column(primary_key=True)
    normalized_crop: Mapped[str] = mapped_column(primary_key=True)
    yield_kg_per_m2: Mapped[float | None]
    cost_per_kg_eur: Mapped[float | None]
    water_l_per_m2: Mapped[float | None]


Index(None, User.region_code, User.skill_level)
# A grower's rows are spread over the whole table. This index answers their sums without it.
Index(
    "ix_activities_analytics",
    Activity.owner_id,
    Activity.at,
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
# Finds the plots of a crop, and counts activities by type and crop for the badges.
Index(None, Activity.owner_id, Activity.type, Activity.crop, Activity.plot_id)
Index("ix_activities_with_costs", Activity.owner_id, Activity.at, postgresql_where=HAS_COSTS)
Index(
    "ix_activities_latest_sale_price",
    Activity.owner_id,
    Activity.crop,
    Activity.at,
    Activity.revision,
    postgresql_where=Activity.sale_price_per_kg_eur.is_not(None),
)
