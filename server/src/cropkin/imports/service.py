from collections.abc import Sequence
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Text, cast, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer

from cropkin.accounts.models import SkillLevel, User
from cropkin.accounts.records import check_ownership
from cropkin.accounts.service import lock_user
from cropkin.activities.models import Activity
from cropkin.catalog.models import CustomCrop
from cropkin.catalog.service import resolve_crops
from cropkin.core import limits
from cropkin.core.errors import InvalidFieldError
from cropkin.core.pagination import PageQuery, RecordPage, fetch_page
from cropkin.gamification.badges import award_badges
from cropkin.imports.batch import insert_batch
from cropkin.imports.files import read_sheet
from cropkin.imports.models import Import
from cropkin.imports.options import ImportRequest
from cropkin.imports.plan import AccountSnapshot, ImportPlan, build_plan
from cropkin.imports.plots import NewPlot
from cropkin.imports.rows import clean_text
from cropkin.imports.schemas import ImportQuestion, ImportResult, QuestionStatus
from cropkin.imports.table import build_tables
from cropkin.plots.models import Plot, PlotKind
from cropkin.plots.schemas import PlotCreate
from cropkin.plots.service import create_plot


async def fetch_account_snapshot(
    session: AsyncSession, *, owner: User, with_activity_ids: bool
) -> AccountSnapshot:
    plots = await session.scalars(
        select(Plot).where(Plot.owner_id == owner.id).order_by(Plot.archived, Plot.created_at)
    )
    custom_crops = await session.scalars(select(CustomCrop).where(CustomCrop.owner_id == owner.id))
    # An import whose activities have all been deleted counts as undone.
    active_import_ids = select(Activity.import_id).where(Activity.owner_id == owner.id)
    imports = await session.scalars(
        select(Import)
        .where(Import.owner_id == owner.id, Import.id.in_(active_import_ids))
        .options(undefer("*"))
    )
    id_statement = select(cast(Activity.id, Text)).where(Activity.owner_id == owner.id)
    return AccountSnapshot(
        owner=owner,
        plots=plots.all(),
        custom_crops={crop.normalized_name: crop.name for crop in custom_crops},
        imports=imports.all(),
        activity_ids=set(await session.scalars(id_statement)) if with_activity_ids else set(),
    )


async def plan_import(session: AsyncSession, *, owner: User, request: ImportRequest) -> ImportPlan:
    plot_ids = {request.default_plot_id, *(choice.plot_id for choice in request.options.plots)}
    for plot_id in filter(None, plot_ids):
        await check_ownership(session, Plot, owner_id=owner.id, record_id=plot_id)
    sheet = await run_in_threadpool(read_sheet, request.content, request.options)
    tables = await run_in_threadpool(build_tables, sheet, request.options.columns)
    has_activity_ids = any(table.is_logbook_export for table in tables)
    account = await fetch_account_snapshot(session, owner=owner, with_activity_ids=has_activity_ids)
    return await run_in_threadpool(build_plan, tables, request, account)


async def preview_import(
    session: AsyncSession, *, owner: User, request: ImportRequest
) -> ImportResult:
    plan = await plan_import(session, owner=owner, request=request)
    return await run_in_threadpool(plan.build_result)


def check_answers(questions: Sequence[ImportQuestion]) -> None:
    for question in questions:
        if question.status is QuestionStatus.REQUIRED:
            value = question.subject or question.sample
            raise InvalidFieldError(
                f"import_{question.kind}_required",
                f"row {question.first_row} requires an answer to the {question.kind} question"
                + (f" for {value!r}" if value else ""),
                field="options",
            )


async def create_new_plot(session: AsyncSession, *, owner: User, plot: NewPlot) -> None:
    is_pro = owner.skill_level is SkillLevel.PRO
    fields = PlotCreate(
        id=plot.id,
        name=plot.name,
        kind=PlotKind.MARKET_GARDEN if is_pro else PlotKind.VEGETABLE_GARDEN,
        area_m2=plot.area_m2,
    )
    await create_plot(session, owner=owner, fields=fields)


async def run_import(session: AsyncSession, *, owner: User, request: ImportRequest) -> ImportResult:
    # A retry that overlaps its first attempt waits here, then skips the rows of that attempt.
    await lock_user(session, owner)
    plan = await plan_import(session, owner=owner, request=request)
    result = await run_in_threadpool(plan.build_result)
    check_answers(result.questions)
    if result.imported_count == 0:
        return result

    for plot in plan.list_new_plots():
        await create_new_plot(session, owner=owner, plot=plot)
    await resolve_crops(
        session, owner_id=owner.id, language=owner.language, names=plan.batch.crop_counts
    )
    await insert_batch(session, plan.batch, owner_id=owner.id)
    session.add(
        Import(
            id=plan.batch.import_id,
            owner_id=owner.id,
            file_name=clean_text(request.file_name)[: limits.MAX_LABEL_LENGTH],
            imported_count=result.imported_count,
            harvest_kg=result.totals.harvest_kg,
            first_date=result.totals.first_date,
            last_date=result.totals.last_date,
            created_plot_ids=[plot.id for plot in plan.list_new_plots()],
            table_fingerprint=plan.table_fingerprint,
            row_numbers=list(plan.fingerprints_by_row_key),
            row_fingerprints=[row.resolved for row in plan.fingerprints_by_row_key.values()],
            source_fingerprints=plan.list_source_fingerprints(),
        )
    )
    result.id = plan.batch.import_id
    result.earned_badges = await award_badges(session, user=owner)
    return result


async def list_imports(
    session: AsyncSession, *, owner_id: UUID, query: PageQuery
) -> RecordPage[Import]:
    statement = select(Import).where(Import.owner_id == owner_id)
    return await fetch_page(
        session, statement, timestamp_column=Import.created_at, id_column=Import.id, query=query
    )
