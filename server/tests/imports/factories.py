import json
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

from openpyxl import Workbook

HARVESTS = "date,crop,kg\n2026-06-25,leek,1.5\n2026-06-25,leek,1.5\n2026-06-26,tomato,4\n"
TUNNEL_HARVEST = "date,crop,kg,plot,plot area (m²)\n2026-06-25,Yacon,1,Tunnel,80"


def build_workbook(**rows_by_sheet_name):
    workbook = Workbook(write_only=True)
    for name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def replace_sheet_xml(workbook, old_bytes, new_bytes):
    buffer = BytesIO()
    with ZipFile(BytesIO(workbook)) as source, ZipFile(buffer, "w", ZIP_DEFLATED) as target:
        for name in source.namelist():
            content = source.read(name)
            is_sheet = name.endswith("sheet1.xml")
            target.writestr(name, content.replace(old_bytes, new_bytes) if is_sheet else content)
    return buffer.getvalue()


async def send_file(grower, plot, content, *, type="harvest", dry_run=False, **options):
    """plot and type are the defaults, and None omits them. Like the app, always send options."""
    parts = {
        "plotId": plot and plot["id"],
        "type": type,
        "dryRun": dry_run,
        "options": json.dumps(options),
    }
    return await grower.post(
        "/imports",
        data={name: value for name, value in parts.items() if value},
        files={"file": ("harvests.csv", content.encode() if isinstance(content, str) else content)},
    )


async def post_import_without_options(grower, plot, content, activity_type):
    parts = {"plotId": plot["id"], "type": activity_type}
    return await grower.post("/imports", data=parts, files={"file": ("log.csv", content)})


async def import_file(grower, plot, content, **options):
    response = await send_file(grower, plot, content, **options)
    assert response.is_success, response.text
    return response.json()


async def preview_file(grower, plot, content, **options):
    return await import_file(grower, plot, content, dry_run=True, **options)


def select_values(records, *names):
    return [tuple(record[name] for name in names) for record in records]


def find_questions(result, kind):
    return [question for question in result["questions"] if question["kind"] == kind]


def get_counts(result):
    return result["importedCount"], result["skippedCount"]


async def undo_import(grower, result):
    await grower.send_command("DELETE", f"/imports/{result['id']}")
