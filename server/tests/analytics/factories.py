"""The default plot has 100 m², and the default activity is a tomato harvest on 14 July 2026.

Catalog figures: tomato €2.59/kg and 0.75 kg CO₂e/kg; carrot €2.20/kg and 0.396 kg CO₂e/kg.
"""

TOMATO_PATH = "/analytics/crops/tomato"


def build_costs(amount_eur, label="Seedlings"):
    return [{"label": label, "amountEur": amount_eur}]


def build_crop_areas(season=2026, **area_m2_by_crop):
    return [
        {"crop": crop, "season": season, "areaM2": area_m2}
        for crop, area_m2 in area_m2_by_crop.items()
    ]


def build_timestamp(day):
    return f"{day}T12:00:00Z"


def pick_values(record, *names):
    return tuple(record[name] for name in names)


async def log_work(grower, plot, **fields):
    defaults = {"type": "maintenance", "quantity": None, "unit": None}
    return await grower.create_activity(plot, **defaults | fields)


async def log_watering(grower, plot, liters, **fields):
    return await grower.create_activity(plot, type="watering", quantity=liters, unit="L", **fields)


async def set_baseline(grower, crop, *, cost=None, water=None):
    body = {"conventionalCostPerKgEur": cost, "conventionalWaterLPerM2": water}
    response = await grower.put(f"/baselines/{crop}", json=body)
    assert response.is_success, response.text
    return response.json()


async def get_totals(grower, **params):
    return (await grower.get_json("/analytics", **params))["totals"]


async def get_crops(grower, **params):
    crops = (await grower.get_json("/analytics", **params))["crops"]
    return {figures["crop"]: figures for figures in crops}


async def get_recommendations(grower, path="/analytics", **params):
    return (await grower.get_json(path, **params))["recommendations"]
