from uuid import UUID

from pydantic import MISSING
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.accounts.records import create_record, update_record
from cropkin.catalog.service import resolve_crop, resolve_crops
from cropkin.core.database import assign_columns
from cropkin.core.errors import InvalidFieldError
from cropkin.core.pagination import PageQuery, RecordPage, fetch_page
from cropkin.core.schemas import Coordinate, dump_column_values
from cropkin.plots.models import Plot
from cropkin.plots.schemas import OptionalPlotFields, PlotCreate, PlotUpdate, build_shape


async def resolve_plot_crops(
    session: AsyncSession, *, owner: User, fields: OptionalPlotFields
) -> None:
    """Replace the crop names in fields with crop ids."""
    if fields.crops:
        fields.crops = await resolve_crops(
            session, owner_id=owner.id, language=owner.language, names=fields.crops
        )
    for crop_area in fields.crop_areas:
        crop_area.crop = await resolve_crop(
            session, owner_id=owner.id, language=owner.language, name=crop_area.crop
        )
    if len({(area.crop, area.season) for area in fields.crop_areas}) < len(fields.crop_areas):
        raise InvalidFieldError(
            "duplicate_crop_area", "cropAreas repeats a crop and season", field="cropAreas"
        )


def set_default_centroid(fields: PlotCreate, *, owner: User) -> None:
    if fields.polygon:
        center = build_shape(fields.polygon).centroid
        fields.centroid = Coordinate(lat=center.y, lng=center.x)
    elif owner.default_position:
        fields.centroid, fields.is_location_defaulted = owner.default_position, True
    else:
        raise InvalidFieldError(
            "region_required",
            "a plot without centroid or polygon requires regionCode or a home location",
            field="centroid",
        )


async def create_plot(session: AsyncSession, *, owner: User, fields: PlotCreate) -> Plot | None:
    async def build_record(revision: int) -> Plot:
        if fields.centroid is MISSING:
            set_default_centroid(fields, owner=owner)
        await resolve_plot_crops(session, owner=owner, fields=fields)
        return Plot(owner_id=owner.id, revision=revision, **dump_column_values(fields))

    return await create_record(
        session, Plot, owner_id=owner.id, record_id=fields.id, build_record=build_record
    )


async def update_plot(
    session: AsyncSession, *, owner: User, plot_id: UUID, changes: PlotUpdate
) -> Plot:
    async with update_record(session, Plot, owner_id=owner.id, record_id=plot_id) as plot:
        await resolve_plot_crops(session, owner=owner, fields=changes)
        assign_columns(plot, dump_column_values(changes, exclude_unset=True))
    return plot


async def list_plots(
    session: AsyncSession, *, owner_id: UUID, query: PageQuery
) -> RecordPage[Plot]:
    statement = select(Plot).where(Plot.owner_id == owner_id)
    return await fetch_page(
        session, statement, timestamp_column=Plot.created_at, id_column=Plot.id, query=query
    )
