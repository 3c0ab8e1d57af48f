import csv
from io import StringIO


async def download_csv(grower, name, **params):
    response = await grower.get(f"/exports/{name}.csv", params=params)
    assert response.is_success, response.text
    return response.content


async def fetch_csv_records(grower, name, **params):
    content = await download_csv(grower, name, **params)
    return list(csv.DictReader(StringIO(content.decode("utf-8-sig"), newline="")))
