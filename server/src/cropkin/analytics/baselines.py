from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.analytics.models import Baseline
from cropkin.analytics.references import CropReference, fetch_references, get_default_water_rate
from cropkin.analytics.schemas.baselines import BaselineResponse, BaselineUpdate
from cropkin.catalog.service import find_crop_id, resolve_crop


def build_baseline_response(
    *, owner: User, crop: str, reference: CropReference
) -> BaselineResponse:
    return BaselineResponse(
        owner_id=owner.id,
        crop=crop,
        conventional_cost_per_kg_eur=reference.cost_baseline_per_kg_eur,
        conventional_water_l_per_m2=reference.own_water_baseline_l_per_m2,
        is_cost_default=reference.own_cost_baseline_per_kg_eur is None,
        is_water_default=reference.own_water_baseline_l_per_m2 is None,
        default_cost_per_kg_eur=reference.reference_price_per_kg_eur,
        default_weekly_water_l_per_m2=get_default_water_rate(owner),
    )


async def set_baseline(
    session: AsyncSession, *, owner: User, crop_name: str, fields: BaselineUpdate
) -> BaselineResponse:
    crop = await resolve_crop(session, owner_id=owner.id, language=owner.language, name=crop_name)
    values = fields.model_dump()
    await session.execute(
        insert(Baseline)
        .values(owner_id=owner.id, crop=crop, **values)
        .on_conflict_do_update(constraint="pk_baselines", set_=values)
    )
    references = await fetch_references(session, owner_id=owner.id, crops=[crop])
    return build_baseline_response(owner=owner, crop=crop, reference=references[crop])


async def reset_baseline(session: AsyncSession, *, owner: User, crop_name: str) -> None:
    crop = await find_crop_id(session, owner_id=owner.id, language=owner.language, name=crop_name)
    await session.execute(
        delete(Baseline).where(Baseline.owner_id == owner.id, Baseline.crop == crop)
    )
