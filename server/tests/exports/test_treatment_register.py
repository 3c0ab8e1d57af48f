import pytest

from tests.exports.csv_files import fetch_csv_records
from tests.imports.factories import select_values


async def create_treatment(grower, plot, **fields):
    await grower.create_activity(plot, **{"type": "treatment", "product": "Copper"} | fields)


async def fetch_register_values(grower, *headers, **params):
    return select_values(await fetch_csv_records(grower, "treatments", **params), *headers)


async def test_lists_every_field_of_a_treatment(grower, plot):
    await grower.patch_json("/me", {"siret": "012 345 678 00012", "isOrganic": True})
    treatment = {
        "authorizationNumber": "2090123",
        "target": "Mildew",
        "treatedAreaM2": 50,
        "growthStage": "65",
        "preHarvestIntervalDays": 21,
    }
    await create_treatment(grower, plot, quantity=20, unit="g", treatment=treatment)

    assert await fetch_csv_records(grower, "treatments") == [
        {
            "SIRET": "'012 345 678 00012",
            "Date": "2026-07-14",
            "Time": "09:40",
            "Plot": "Kitchen garden",
            "Latitude": "48.1",
            "Longitude": "-1.7",
            "Crop": "Tomato",
            "EPPO code": "LYPES",
            "Variety": "",
            "Organic": "yes",
            "Growth stage (BBCH)": "65",
            "Product": "Copper",
            "Authorization number": "2090123",
            "Target": "Mildew",
            "Quantity": "20",
            "Unit": "g",
            "Treated area (ha)": "0.005",
            "Dose per hectare": "4",
            "Dose unit": "kg/ha",
            "Pre-harvest interval (days)": "21",
            "Earliest harvest": "2026-08-04",
            "Note": "",
        }
    ]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"quantity": 0.5, "unit": "L", "treatment": {"treatedAreaM2": 2000}}, ("2.5", "L/ha")),
        ({"quantity": None, "treatment": {"treatedAreaM2": 2000}}, ("", "")),
        ({"quantity": 0.5, "unit": "L"}, ("", "")),
    ],
)
async def test_the_dose_requires_quantity_and_treated_area(grower, plot, fields, expected):
    await create_treatment(grower, plot, **fields)

    assert await fetch_register_values(grower, "Dose per hectare", "Dose unit") == [expected]


async def test_a_defaulted_location_stays_blank(grower):
    await create_treatment(grower, await grower.create_plot(isLocationDefaulted=True))

    assert await fetch_register_values(grower, "Latitude", "Longitude") == [("", "")]


async def test_the_position_of_the_activity_precedes_that_of_the_plot(grower, plot):
    await create_treatment(grower, plot, lat=47.5, lng=0)

    assert await fetch_register_values(grower, "Latitude", "Longitude") == [("47.5", "0")]


async def test_lists_only_the_treatments_of_the_plot_and_dates(grower, plot):
    await create_treatment(grower, plot, product="Included")
    await create_treatment(grower, plot, at="2026-07-13T23:30:00+02:00")
    await create_treatment(grower, await grower.create_plot())
    await grower.create_activity(plot)
    params = {"plotId": plot["id"], "from": "2026-07-14", "to": "2026-07-14"}

    assert await fetch_register_values(grower, "Product", **params) == [("Included",)]
