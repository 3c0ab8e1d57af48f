from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, CheckConstraint, Double, ForeignKey, Index, literal_column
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

    It is valid while revision and region_code equal the user's. The four arrays are parallel, with
    one element per harvested crop.
    """

    __tablename__ = "peer_snapshots"
    __table_args__ = (Index(None, "region_code", "period_starts_at"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    period_starts_at: Mapped[datetime] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    region_code: Mapped[str]
    normalized_crops: Mapped[list[str]]
    yields_kg_per_m2: Mapped[list[float | None]] = mapped_column(ARRAY(Double))
    costs_per_kg_eur: Mapped[list[float | None]] = mapped_column(ARRAY(Double))
    water_uses_l_per_m2: Mapped[list[float | None]] = mapped_column(ARRAY(Double))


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
Index("ix_activities_with_costs", Activity.owner_id, Activity.at, postgresql_where=HAS_COSTS)
Index(
    "ix_activities_latest_sale_price",
    Activity.owner_id,
    Activity.crop,
    Activity.at,
    Activity.revision,
    postgresql_where=Activity.sale_price_per_kg_eur.is_not(None),
)
