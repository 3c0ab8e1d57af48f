"""The community's posts, worded to fit any month. Users are given by display name."""

from dataclasses import dataclass, field

from cropkin.community.models import ContentStatus
from dev.seed.accounts import AMATEUR_NAME, PRO_NAME, SUSPENDED_NAME
from dev.seed.context import REGION_CODE
from dev.seed.images import DrawFunction, draw_carrots, draw_leeks, draw_seedlings, draw_tomatoes
from dev.seed.post_images import (
    draw_radishes,
    draw_raised_bed,
    draw_squashes,
    draw_strawberries,
)


@dataclass(frozen=True)
class ContentTemplate:
    author_name: str
    text: str
    status: ContentStatus = ContentStatus.VISIBLE
    report_reasons: list[str] = field(default_factory=list)


@dataclass(frozen=True, kw_only=True)
class PostTemplate(ContentTemplate):
    age_hours: float
    group_keys: list[str]
    draw_functions: list[DrawFunction] = field(default_factory=list)
    comments: list[ContentTemplate] = field(default_factory=list)


POST_TEMPLATES = [
    PostTemplate(
        "Riverbank Growers",
        "First bunches of radishes from the tunnel. Sowing a short row every ten days has put an "
        "end to our gluts.",
        age_hours=0.4,
        group_keys=[REGION_CODE, "radish"],
        draw_functions=[draw_radishes],
        comments=[
            ContentTemplate("Canal Side Garden", "Not one flea beetle hole! Do you net them?"),
            ContentTemplate("Riverbank Growers", "From the day we sow, with the edges buried."),
            ContentTemplate(AMATEUR_NAME, "Ten days it is. Added to my planner."),
        ],
    ),
    PostTemplate(
        "Allotment 12",
        "Slugs took a whole row of lettuces in one night. What really works for you?",
        age_hours=5,
        group_keys=[REGION_CODE, "amateur"],
        comments=[
            ContentTemplate("Old Orchard Plot", "A plank between the rows, lifted each morning."),
            ContentTemplate(PRO_NAME, "Plant them out bigger, and water early rather than late."),
            ContentTemplate(
                SUSPENDED_NAME,
                "If you can’t even grow a lettuce, give up your plot.",
                ContentStatus.REPORTED,
                ["Unkind to a beginner"],
            ),
            ContentTemplate("Allotment 12", "Thanks, the planks go down tonight."),
        ],
    ),
    PostTemplate(
        AMATEUR_NAME,
        "Straw on the raised beds this time. Half the watering, and hardly a weed.",
        age_hours=9,
        group_keys=["lettuce", "amateur"],
        draw_functions=[draw_raised_bed, draw_seedlings],
        comments=[
            ContentTemplate("Long Meadow Farm", "Keep it off the stems in wet weeks."),
            ContentTemplate("Schoolhouse Garden", "So tidy! How thick do you lay it?"),
        ],
    ),
    PostTemplate(
        PRO_NAME,
        "The three crops our box customers ask for most. After a full season of logging, leeks "
        "earn us more per bed than we thought.",
        age_hours=27,
        group_keys=["pro", REGION_CODE],
        draw_functions=[draw_squashes, draw_carrots, draw_leeks],
        comments=[ContentTemplate("Riverbank Growers", "Even with the washing time counted?")],
    ),
    PostTemplate(
        "Jardin des Écluses",
        "Souvenir de nos dernières Mara des Bois. J’ai une trentaine de plants à donner, à "
        "prendre samedi matin au jardin.",
        age_hours=50,
        group_keys=[REGION_CODE, "strawberry"],
        draw_functions=[draw_strawberries],
        comments=[
            ContentTemplate("Les Quatre Carrés", "J’en prends dix, contre des graines de mâche."),
            ContentTemplate(
                SUSPENDED_NAME,
                "Forget these, buy ours. Three trays for the price of two!",
                ContentStatus.HIDDEN,
                ["Advertising"],
            ),
        ],
    ),
    PostTemplate(
        "Long Meadow Farm",
        "Results of our last tomato trial: the grafted plants gave a third more, but the "
        "ungrafted Marmande won every tasting.",
        age_hours=76,
        group_keys=["tomato", "pro"],
        draw_functions=[draw_tomatoes],
        comments=[ContentTemplate(AMATEUR_NAME, "One stem or two on the grafted ones?")],
    ),
    PostTemplate(
        SUSPENDED_NAME,
        "MIRACLE growth booster!!! Triple your squash overnight. Order today, stock is limited.",
        ContentStatus.REPORTED,
        ["Advertising", "False claims about a product", "Posted in every group"],
        age_hours=100,
        group_keys=[REGION_CODE, "pro"],
        draw_functions=[draw_squashes],
    ),
    PostTemplate(
        SUSPENDED_NAME,
        "Old stock of banned weedkiller for sale, cash only.",
        ContentStatus.HIDDEN,
        ["Illegal product", "Dangerous", "Advertising"],
        age_hours=130,
        group_keys=[REGION_CODE],
    ),
    PostTemplate(
        "Schoolhouse Garden",
        "A tip from the children: lay a damp board over a row of carrot seed, and lift it as soon "
        "as the first ones show. No more gaps.",
        age_hours=150,
        group_keys=["carrot", "amateur"],
    ),
    PostTemplate(
        "Cropkin Team",
        "Welcome! Share what worked and what didn’t. Your costs, plot names and exact location "
        "always stay private.",
        age_hours=300,
        group_keys=[REGION_CODE],
    ),
]

SHARED_HARVEST_NOTES = [
    "Picked this morning, on the table by noon.",
    "Our best row so far. Compost and nothing else.",
    "Belle récolte malgré le vent de la semaine.",
    "Wider spacing paid off: fewer plants, the same weight.",
    "Smaller than last year, but much tastier.",
    "De quoi remplir les paniers de samedi.",
]
