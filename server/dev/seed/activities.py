from collections.abc import Iterator

from cropkin.accounts.models import SkillLevel, User
from cropkin.activities.schemas import ActivityCreate
from cropkin.activities.service import build_activity
from dev.seed.activity_factory import ActivityFactory
from dev.seed.context import SeedContext, increment_revision
from dev.seed.recent_calendar import schedule_recent_days
from dev.seed.season_calendar import (
    schedule_cucumber_watering,
    schedule_seasons,
    schedule_tomato_heating,
)


def is_duplicate(first: ActivityCreate, second: ActivityCreate) -> bool:
    return first.at.date() == second.at.date() and all(
        getattr(first, name) == getattr(second, name) for name in ("plot_id", "type", "crop")
    )


def schedule_activities(context: SeedContext, *, owner: User) -> Iterator[ActivityCreate]:
    factories = [
        ActivityFactory(context.random, plot, is_pro=owner.skill_level is SkillLevel.PRO)
        for plot in context.plots_by_owner[owner]
    ]
    recent_schedule = list(schedule_recent_days(factories, now=context.now, random=context.random))
    yield from recent_schedule
    for factory in factories:
        for fields in schedule_seasons(factory, is_sparse=owner in context.accounts.peers):
            if not any(is_duplicate(fields, recent_fields) for recent_fields in recent_schedule):
                yield fields
        if owner is context.accounts.amateur and "tomato" in factory.plot.crops:
            yield from schedule_tomato_heating(factory)
        if owner is context.accounts.amateur and "cucumber" in factory.plot.crops:
            yield from schedule_cucumber_watering(factory)


async def seed_activities(context: SeedContext) -> None:
    for owner in context.plots_by_owner:
        schedule = sorted(schedule_activities(context, owner=owner), key=lambda fields: fields.at)
        activities = [
            build_activity(fields, owner_id=owner.id, revision=increment_revision(owner))
            for fields in schedule
            if fields.at <= context.now
        ]
        for activity in activities:
            activity.created_at = activity.at
        context.activities_by_owner[owner] = activities
        context.session.add_all(activities)
