"""Builds the ZIP of one user's records and photos.

Records are first written to temporary files. The download then holds no database connection, and
its exact size is known, from which the app shows progress.
"""

from collections.abc import Sequence
from pathlib import Path

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from zipstream import ZipStream

from cropkin.accounts.models import User
from cropkin.accounts.service import lock_user
from cropkin.catalog.schemas import Language
from cropkin.exports.account_tables import EXPORTED_TABLES
from cropkin.media.models import Photo
from cropkin.media.schemas import PhotoSize
from cropkin.media.service import get_photo_path

ROWS_PER_BATCH = 500
README_TEXTS = {
    Language.ENGLISH: (
        "Your Cropkin data\n\n"
        "records/ has one JSON file for each kind of record. Your profile is in users.json.\n"
        "media/ has your photos: /media/ID in a record is the file media/ID.jpg.\n\n"
        "Quantities are metric, amounts are in euros and times are in UTC.\n"
    ),
    Language.FRENCH: (
        "Vos données Cropkin\n\n"
        "records/ contient un fichier JSON par type de données. Votre profil est dans users.json.\n"
        "media/ contient vos photos\u00a0: /media/ID désigne le fichier media/ID.jpg.\n\n"
        "Les quantités sont en unités métriques, les montants en euros et les heures en UTC.\n"
    ),
}


async def write_json_array(session: AsyncSession, json_rows: Select[str], *, path: Path) -> None:
    result = await session.stream_scalars(json_rows.execution_options(yield_per=ROWS_PER_BATCH))
    with await run_in_threadpool(path.open, "w", encoding="utf-8") as file:
        file.write("[")
        separator = "\n"
        async for batch in result.partitions():
            await run_in_threadpool(file.write, separator + ",\n".join(batch))
            separator = ",\n"
        file.write("\n]\n")


def add_photos(archive: ZipStream, photos: Sequence[Photo], media_directory: Path) -> None:
    for photo in photos:
        path = get_photo_path(photo, size=PhotoSize.FULL, media_directory=media_directory)
        # A lost file must not prevent the export of everything else.
        if path.exists():
            archive.add_path(path, f"media/{photo.id}.jpg")


async def build_account_archive(
    session: AsyncSession, *, user: User, media_directory: Path, temporary_directory: Path
) -> ZipStream:
    """The archive reads its files during iteration, so temporary_directory must outlive it."""
    # Blocks writes from other devices, so that every exported activity has its plot.
    await lock_user(session, user)
    archive = ZipStream(sized=True)
    archive.add(README_TEXTS[user.language], "README.txt")
    for table in EXPORTED_TABLES:
        path = temporary_directory / f"{table.name}.json"
        await write_json_array(session, table.select_json_rows(user.id), path=path)
        archive.add_path(path, f"records/{path.name}")
    photos = await session.scalars(select(Photo).where(Photo.owner_id == user.id))
    await run_in_threadpool(add_photos, archive, photos.all(), media_directory)
    return archive
