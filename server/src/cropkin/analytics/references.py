"""The prices, baselines and footprints that a grower's crops are valued against."""

from collections.abc import Collection, Mapping
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.activities.models import Activity
from cropkin.analytics.formulas import get_weekly_water_rate
from cropkin.analytics.models import Baseline
from cropkin.analytics.sums import IS_HARVEST
from cropkin.catalog.service import load_crops
from cropkin.core.database import fetch_rows


class CropReference(NamedTuple):
    latest_price_per_kg_eur: Decimal | None
    own_cost_baseline_per_kg_eur: Decimal | None
    own_water_baseline_l_per_m2: Decimal | None
    reference_price_per_kg_eur: Decimal | None
    shop_co2e_kg_per_kg: Decimal | None

    @property
    def fallback_price_per_kg_eur(self) -> Decimal | None:
        """The price of a harvest that has no sale price."""
        if self.latest_price_per_kg_eur is None:
            return self.reference_price_per_kg_eur
        return self.latest_price_per_kg_eur

    @property
    def is_price_estimate(self) -> bool:
        return self.latest_price_per_kg_eur is None and self.reference_price_per_kg_eur is not None

    @property
    def cost_baseline_per_kg_eur(self) -> Decimal | None:
        if self.own_cost_baseline_per_kg_eur is None:
            return self.reference_price_per_kg_eur
        return self.own_cost_baseline_per_kg_eur


CropReferences = Mapping[str, CropReference]


REQUESTED_CROPS = (
    func.unnest(bindparam("crops", type_=ARRAY(Text))).table_valued("crop").render_derived()
)
LATEST_PRICE = (
    select(Activity.sale_price_per_kg_eur)
    .where(
        Activity.owner_id == bindparam("owner_id"),
        Activity.crop == REQUESTED_CROPS.c.crop,
        Activity.sale_price_per_kg_eur.is_not(None),
        IS_HARVEST,
    )
    .order_by(Activity.at.desc(), Activity.revision.desc())
    .limit(1)
    .scalar_subquery()
)
SELECT_REFERENCES = (
    select(
        REQUESTED_CROPS.c.crop,
        LATEST_PRICE,
        Baseline.conventional_cost_per_kg_eur,
        Baseline.conventional_water_l_per_m2,
    )
    .select_from(REQUESTED_CROPS)
    .outerjoin(
        Baseline,
        (Baseline.owner_id == bindparam("owner_id")) & (Baseline.crop == REQUESTED_CROPS.c.crop),
    )
)


def get_default_water_rate(user: User) -> Decimal:
    return get_weekly_water_rate(latitude=user.region.lat if user.region else None)


async def fetch_references(
    session: AsyncSession, *, owner_id: UUID, crops: Collection[str]
) -> CropReferences:
    rows = await fetch_rows(
        session, SELECT_REFERENCES, {"owner_id": owner_id, "crops": list(crops)}
    )
    references = {}
    for crop, latest_price_per_kg_eur, own_cost_per_kg_eur, own_water_l_per_m2 in rows:
        catalog_crop = load_crops().get(crop)
        references[crop] = CropReference(
            latest_price_per_kg_eur=latest_price_per_kg_eur,
            own_cost_baseline_per_kg_eur=own_cost_per_kg_eur,
            own_water_baseline_l_per_m2=own_water_l_per_m2,
            reference_price_per_kg_eur=catalog_crop.price_eur_kg if catalog_crop else None,
            shop_co2e_kg_per_kg=catalog_crop.shop_co2e_kg_per_kg if catalog_crop else None,
        )
    return references
