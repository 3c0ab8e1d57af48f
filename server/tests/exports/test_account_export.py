import json
import tempfile
from io import BytesIO
from zipfile import ZipFile

import pytest

from cropkin.accounts.sessions import hash_token
from cropkin.exports import account_archive
from cropkin.exports.account_tables import EXCLUDED_USER_COLUMNS, EXPORTED_TABLES
from cropkin.routers.me import EXPORTS_PER_HOUR
from tests.populated_account import list_user_foreign_keys, populate_account
from tests.responses import get_error, get_ids


async def download_archive(grower):
    response = await grower.get("/me/export")
    assert response.status_code == 200, response.text
    return ZipFile(BytesIO(response.content))


def read_records(archive, table_name):
    return json.loads(archive.read(f"records/{table_name}.json"))


def read_all_text(archive):
    return "".join(archive.read(name).decode() for name in archive.namelist() if ".json" in name)


@pytest.fixture
async def neighbor(create_grower):
    return await create_grower(display_name="Allotment 12")


@pytest.fixture
async def owner(create_grower, neighbor, session_factory):
    grower = await create_grower(password_hash="secret-hash")
    await populate_account(
        grower,
        neighbor=neighbor,
        blocked_grower=await create_grower(),
        session_factory=session_factory,
    )
    return grower


def test_every_user_foreign_key_is_exported_or_excluded():
    attributes = [table.user_column for table in EXPORTED_TABLES] + EXCLUDED_USER_COLUMNS

    column_names = [f"{attribute.table.name}.{attribute.name}" for attribute in attributes]

    assert sorted(column_names) == sorted(["users.id", *map(str, list_user_foreign_keys())])


async def test_every_exported_table_has_the_rows_of_the_user(owner):
    archive = await download_archive(owner)

    assert [item.name for item in EXPORTED_TABLES if not read_records(archive, item.name)] == []


async def test_the_archive_holds_no_secret(owner):
    text = read_all_text(await download_archive(owner))

    assert "secret" not in text
    assert hash_token(owner.token).hex() not in text


async def test_the_archive_holds_nothing_of_another_user(owner, neighbor):
    [activity] = await neighbor.list_items("/activities")
    photo_id = activity["photoUrls"][0].removeprefix("/media/")
    values = ["Allotment 12", neighbor.user.email, activity["id"], activity["plotId"], photo_id]

    archive = await download_archive(owner)

    text = read_all_text(archive) + "".join(archive.namelist())
    assert [value for value in values if value in text] == []


async def test_an_activity_keeps_its_values(grower, plot):
    fields = {
        "quantity": 750,
        "unit": "g",
        "costs": [{"label": "Mâche", "amountEur": 12.5}],
        "note": '=1,"two"\nlines 🌱',
    }
    await grower.create_activity(plot, **fields)

    [record] = read_records(await download_archive(grower), "activities")

    assert {name: record[name] for name in fields} == fields


async def test_a_photo_url_names_its_file(grower):
    url = await grower.upload_photo()

    archive = await download_archive(grower)

    assert archive.read(f"{url.removeprefix('/')}.jpg") == (await grower.get(url)).content


async def test_a_lost_photo_file_does_not_fail_the_export(grower, settings):
    await grower.upload_photo()
    for path in (settings.media_directory / str(grower.user.id)).iterdir():
        path.unlink()

    assert len(read_records(await download_archive(grower), "photos")) == 1


async def test_rows_of_several_batches_form_one_array(grower, monkeypatch):
    monkeypatch.setattr(account_archive, "ROWS_PER_BATCH", 2)
    plots = [await grower.create_plot() for _ in range(5)]

    records = read_records(await download_archive(grower), "plots")

    assert sorted(get_ids(records)) == sorted(get_ids(plots))


async def test_the_response_declares_its_exact_size(grower):
    await grower.upload_photo()

    response = await grower.get("/me/export")

    assert int(response.headers["Content-Length"]) == len(response.content)


async def test_no_temporary_file_remains(grower, tmp_path, monkeypatch):
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path))

    await download_archive(grower)

    assert list(tmp_path.iterdir()) == []


async def test_exports_are_rate_limited(grower):
    for _ in range(EXPORTS_PER_HOUR):
        await download_archive(grower)

    assert get_error(await grower.get("/me/export")) == (429, "rate_limited")
