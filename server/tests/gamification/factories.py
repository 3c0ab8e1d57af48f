from uuid import uuid4

from cropkin.accounts.records import allocate_revision
from cropkin.activities.schemas import ActivityCreate
from cropkin.activities.service import build_activity
from tests.factories import build_activity_body

WATERING = {"type": "watering", "quantity": 100, "unit": "L"}


async def insert_imported_activity(session_factory, grower, plot, **fields):
    """Insert the row directly, as a bulk change does."""
    body = ActivityCreate.model_validate(build_activity_body(plot, **fields))
    async with session_factory.begin() as session:
        revision = await allocate_revision(session, owner_id=grower.user.id)
        activity = build_activity(body, owner_id=grower.user.id, revision=revision)
        activity.import_id = uuid4()
        session.add(activity)
