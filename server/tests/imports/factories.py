import json
from io import BytesIO

from openpyxl import Workbook


def build_workbook(**rows_by_sheet_name):
    workbook = Workbook(write_only=True)
    for name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    buffer = BytesIO()
    workbook.save(buffer)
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
