from uuid import UUID

from sqlalchemy import delete, exists, func, insert, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import RecordKind, Tombstone, User
from cropkin.accounts.records import allocate_revision
from cropkin.accounts.service import lock_user
from cropkin.activities.models import Activity
from cropkin.community.models import Post
from cropkin.community.posts import erase_post
from cropkin.core.errors import NotFoundError
from cropkin.imports.models import Import
from cropkin.planner.models import Task
from cropkin.plots.models import Plot
from cropkin.use_cases.plot_deletion import delete_plot


async def delete_imported_activities(session: AsyncSession, record: Import) -> None:
    is_imported = (Activity.owner_id == record.owner_id) & (Activity.import_id == record.id)
    shared_posts = await session.scalars(
        select(Post).join(Activity).where(is_imported, Post.is_shared_activity)
    )
    for post in shared_posts.all():
        await erase_post(session, post)
    await session.execute(
        update(Post)
        .where(Post.activity_id.in_(select(Activity.id).where(is_imported)))
        .values(activity_id=None, linked_activity=None)
    )

    activity_count = await session.scalar(select(func.count()).where(is_imported))
    if not activity_count:
        return
    last_revision = await allocate_revision(session, owner_id=record.owner_id, count=activity_count)
    tombstones = select(
        Activity.owner_id,
        literal(RecordKind.ACTIVITY, Tombstone.kind.type),
        Activity.id,
        func.row_number().over() + (last_revision - activity_count),
    ).where(is_imported)
    await session.execute(
        insert(Tombstone).from_select(["owner_id", "kind", "id", "revision"], tombstones)
    )
    await session.execute(delete(Activity).where(is_imported))


async def undo_import(session: AsyncSession, *, owner: User, import_id: UUID) -> None:
    """Delete the import's activities, then the plots it created that have no activity or task."""
    await lock_user(session, owner)
    record = await session.get(Import, import_id)
    if record is None or record.owner_id != owner.id:
        raise NotFoundError("import", import_id)
    await delete_imported_activities(session, record)
    empty_plot_ids = await session.scalars(
        select(Plot.id).where(
            Plot.id.in_(record.created_plot_ids),
            ~exists().where(Activity.plot_id == Plot.id),
            ~exists().where(Task.plot_id == Plot.id),
        )
    )
    for plot_id in empty_plot_ids.all():
        await delete_plot(session, owner_id=owner.id, plot_id=plot_id)
    await session.delete(record)
