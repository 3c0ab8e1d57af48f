from datetime import timedelta

from cropkin.catalog.service import load_regions
from cropkin.community.models import ContentStatus, Place, PlaceKind, Report
from dev.random_ids import generate_id
from dev.seed.accounts import SUSPENDED_NAME
from dev.seed.community import share_activity
from dev.seed.context import REGION_CODE, SeedContext

FARM, MARKET, GARDEN = PlaceKind.FARM, PlaceKind.MARKET, PlaceKind.GARDEN

# Kind, name, position and opening note. All are fictional.
PLACES_NEAR_HOME = [
    (MARKET, "Village square market", (48.1902, -1.7101), "Saturdays 8:00 to 13:00"),
    (FARM, "Ferme des Trois Chênes", (48.2268, -1.6989), "Farm shop Fridays 16:00 to 19:00"),
    (GARDEN, "Canal community garden", (48.1549, -1.6702), "Open to all on Sunday mornings"),
    (MARKET, "Marché des Halles", (48.1139, -1.6831), "Tuesday to Saturday, mornings"),
    (FARM, "Long Meadow pick-your-own", (48.1461, -1.5264), "May to October, 10:00 to 18:00"),
    (GARDEN, "Walled kitchen garden", (48.1787, -1.7915), None),
    (FARM, "Riverbank honesty stall", (48.0951, -1.7338), "Every day until dusk"),
    (MARKET, "Evening growers’ market", (48.1822, -1.6394), "Thursdays 17:00 to 20:00"),
    (GARDEN, "Jardins familiaux du Halage", (48.1291, -1.6655), "Seed swap on the first Saturday"),
]
PLACES_NEAR_REGION_CENTROID = [
    (MARKET, "Marché du Bourg", (48.1783, -2.7552), "Saturdays 8:30 to 12:30"),
    (FARM, "Ferme de la Lande Haute", (48.2312, -2.8874), "Wednesdays 15:00 to 19:00"),
    (GARDEN, "Lakeside shared garden", (48.2019, -2.9861), "Open every afternoon"),
    (FARM, "Slate Hill Orchard", (48.1421, -2.8723), "Apples and juice from September"),
    (MARKET, "Old bridge market", (48.0688, -2.9634), "Mondays 9:00 to 13:00"),
    (GARDEN, "Jardin du Presbytère", (48.2141, -2.8207), None),
]
# Older than the posts on the first pages of the feed.
MIN_SHARE_AGE = timedelta(days=14)
SHARE_CANDIDATE_COUNT = 20


async def seed_places(context: SeedContext) -> None:
    """The amateur is the author of the first place, and the last one is reported."""
    accounts = context.accounts
    authors = [accounts.amateur, accounts.pro, *accounts.peers]
    rows = PLACES_NEAR_HOME + PLACES_NEAR_REGION_CENTROID
    places = [
        Place(
            id=generate_id(context.random),
            author_id=author.id,
            kind=kind,
            name=name,
            lat=lat,
            lng=lng,
            opening_note=opening_note,
            created_at=context.now - timedelta(days=60),
        )
        for author, (kind, name, (lat, lng), opening_note) in zip(authors, rows, strict=True)
    ]
    places[-1].status = ContentStatus.REPORTED
    context.session.add_all(places)
    await context.session.flush()
    context.session.add(
        Report(
            id=generate_id(context.random),
            reporter_id=accounts.peers[0].id,
            place_id=places[-1].id,
            reason="This garden is private and not open to visitors.",
            created_at=context.now - timedelta(hours=5),
        )
    )


async def seed_nearby_activities(context: SeedContext) -> None:
    """Each peer shares three activities, one of them near the centroid of the region."""
    region = load_regions()[REGION_CODE]
    for owner in context.accounts.peers:
        if owner.display_name == SUSPENDED_NAME:
            continue
        candidates = [
            activity
            for activity in context.activities_by_owner[owner]
            if activity.at < context.now - MIN_SHARE_AGE and not activity.shared
        ]
        activities = context.random.sample(candidates[-SHARE_CANDIDATE_COUNT:], 3)
        activities[0].lat = region.lat + context.random.uniform(-0.1, 0.1)
        activities[0].lng = region.lng + context.random.uniform(-0.15, 0.15)
        for activity in activities:
            await share_activity(context, activity, owner=owner)
