"""What each seed account grows, and where."""

from dataclasses import dataclass
from random import Random

from shapely import Polygon, box

from cropkin.plots.models import PlotKind


@dataclass(frozen=True)
class PlotLayout:
    name: str
    kind: PlotKind
    # In meters east and north of the owner's home.
    outline: Polygon
    # The relative share of the area that each crop takes.
    crop_weights: dict[str, int]
    covered: bool = False
    archived: bool = False


AMATEUR_LAYOUTS = [
    PlotLayout(
        "Kitchen garden",
        PlotKind.VEGETABLE_GARDEN,
        Polygon([(0, 0), (9, 0), (10, 4), (7, 7), (0, 6)]),
        {"potato": 7, "leek": 4, "carrot": 4, "green_bean": 4, "courgette": 3, "kale": 2},
    ),
    PlotLayout(
        "Greenhouse",
        PlotKind.VEGETABLE_GARDEN,
        box(12, 1, 15, 6),
        {"tomato": 8, "lambs_lettuce": 2, "spinach": 2, "cucumber": 2, "basil": 1},
        covered=True,
    ),
    PlotLayout(
        "Raised beds",
        PlotKind.VEGETABLE_GARDEN,
        Polygon([(0, 9), (6, 9), (6, 11), (2, 11), (2, 14), (0, 14)]),
        {"strawberry": 3, "lettuce": 3, "spinach": 2, "carrot": 2, "radish": 1},
    ),
    PlotLayout(
        "Old allotment",
        PlotKind.VEGETABLE_GARDEN,
        Polygon([(400, 300), (408, 300), (407, 305), (401, 304)]),
        {"potato": 3, "pumpkin": 2, "onion": 1},
        archived=True,
    ),
]

# One string per plot.
TUNNEL_CROPS = [
    "tomato",
    "tomato basil",
    "cherry_tomato lambs_lettuce",
    "cucumber spinach",
    "aubergine sweet_pepper chilli",
    "melon new_potato",
    "mixed_salad_leaves rocket purslane",
]
BED_CROPS = [
    "lettuce",
    "lettuce escarole",
    "carrot",
    "carrot parsnip",
    "leek",
    "beetroot chard",
    "radish turnip",
    "black_radish swede",
    "courgette",
    "courgette gherkin",
    "green_bean",
    "pea broad_bean",
    "spinach lambs_lettuce",
    "kale brussels_sprout",
    "cabbage savoy_cabbage",
    "cauliflower romanesco",
    "broccoli kohlrabi",
    "chinese_cabbage",
    "fennel celery",
    "celeriac",
    "onion spring_onion",
    "garlic shallot",
    "strawberry",
    "parsley coriander chives",
    "sweet_potato",
    "jerusalem_artichoke salsify",
    "witloof_chicory",
    "dry_bean",
    "tomato",
    "radish rocket",
    "green_bean pea",
    "beetroot",
]
FIELD_CROPS = {
    "North field": "potato",
    "River field": "red_kuri_squash butternut_squash pumpkin",
    "Oak field": "leek onion",
    "Mill field": "sweet_corn cauliflower",
}

RARE_AMATEUR_CROP = "basil"
# Below the 5 peers that a median needs.
RARE_CROP_PEER_COUNT = 2


def parse_crop_weights(crop_ids: str) -> dict[str, int]:
    return dict.fromkeys(crop_ids.split(), 1)


def build_pro_layouts() -> list[PlotLayout]:
    layouts = []
    for index, crop_ids in enumerate(BED_CROPS):
        row, column = divmod(index, 8)
        outline = box(column * 7, row * 33, column * 7 + 4 + row % 3, row * 33 + 30 - row * 2)
        name = f"Bed {'ABCD'[row]}{column + 1}"
        layouts.append(
            PlotLayout(name, PlotKind.MARKET_GARDEN, outline, parse_crop_weights(crop_ids))
        )
    for index, crop_ids in enumerate(TUNNEL_CROPS):
        outline = box(index * 11, -40, index * 11 + 8, -10)
        layouts.append(
            PlotLayout(
                f"Tunnel {index + 1}",
                PlotKind.MARKET_GARDEN,
                outline,
                parse_crop_weights(crop_ids),
                covered=True,
            )
        )
    for index, (name, crop_ids) in enumerate(FIELD_CROPS.items()):
        corners = [(0, 0), (36 + 6 * index, 2), (48 - 3 * index, 22), (30, 34), (2 * index, 30)]
        outline = Polygon([(85 + east, index * 38 - 30 + north) for east, north in corners])
        layouts.append(PlotLayout(name, PlotKind.FIELD, outline, parse_crop_weights(crop_ids)))
    return layouts


def build_amateur_peer_layout(random: Random, *, peer_index: int) -> PlotLayout:
    crop_weights = {
        crop_id: weight
        for layout in AMATEUR_LAYOUTS
        for crop_id, weight in layout.crop_weights.items()
        if not layout.archived
        and (crop_id != RARE_AMATEUR_CROP or peer_index < RARE_CROP_PEER_COUNT)
    }
    outline = box(0, 0, random.randint(8, 14), random.randint(7, 11))
    return PlotLayout("Vegetable patch", PlotKind.VEGETABLE_GARDEN, outline, crop_weights)


def build_pro_peer_layout(random: Random) -> PlotLayout:
    crop_ids = " ".join([*TUNNEL_CROPS[:5], *BED_CROPS[:11], *FIELD_CROPS.values()])
    outline = box(0, 0, random.randint(60, 90), random.randint(45, 70))
    return PlotLayout("Main field", PlotKind.MARKET_GARDEN, outline, parse_crop_weights(crop_ids))
