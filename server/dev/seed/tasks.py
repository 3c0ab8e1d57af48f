from dataclasses import dataclass
from datetime import timedelta

from cropkin.accounts.models import User
from cropkin.activities.models import ActivityType
from cropkin.notifications.kinds import NotificationKind, TaskDigest
from cropkin.planner.models import Task, TaskStatus
from dev.random_ids import generate_id
from dev.seed.context import SeedContext, increment_revision
from dev.seed.notifications import add_notification


@dataclass(frozen=True)
class TaskTemplate:
    days_until_due: int
    title: str
    est_min: int
    activity_type: ActivityType | None = None
    # The task goes on the first plot that has this crop.
    crop: str | None = None
    status: TaskStatus = TaskStatus.OPEN
    repeat_every_days: int | None = None
    note: str = ""


AMATEUR_TASKS = [
    TaskTemplate(
        -5, "Feed the strawberries", 15, ActivityType.FERTILIZING, "strawberry", TaskStatus.SKIPPED
    ),
    TaskTemplate(-2, "Sow a tray of lettuce", 20, ActivityType.SOWING, "lettuce", TaskStatus.DONE),
    TaskTemplate(-1, "Weed the leeks", 30, ActivityType.MAINTENANCE, "leek"),
    TaskTemplate(
        0, "Water the greenhouse", 15, ActivityType.WATERING, "lambs_lettuce", repeat_every_days=3
    ),
    TaskTemplate(0, "Pull carrots for dinner", 10, ActivityType.HARVEST, "carrot"),
    TaskTemplate(1, "Turn the compost", 40, note="Add the dry leaves from behind the shed."),
    TaskTemplate(
        3, "Sow a row of radishes", 15, ActivityType.SOWING, "radish", repeat_every_days=10
    ),
    TaskTemplate(6, "Check the netting on the kale", 10, ActivityType.MAINTENANCE, "kale"),
    TaskTemplate(16, "Order seeds", 30),
]
PRO_TASKS = [
    TaskTemplate(-3, "Repair the drip line", 60, ActivityType.MAINTENANCE, "spinach"),
    TaskTemplate(-2, "Sow lettuce plugs", 45, ActivityType.SOWING, "lettuce", TaskStatus.DONE),
    TaskTemplate(-1, "Hoe the onions", 90, ActivityType.MAINTENANCE, "onion"),
    TaskTemplate(0, "Wash the crates", 30, status=TaskStatus.DONE),
    TaskTemplate(
        0, "Lift leeks for the market", 120, ActivityType.HARVEST, "leek", repeat_every_days=7
    ),
    TaskTemplate(
        0, "Water the salad tunnel", 25, ActivityType.WATERING, "rocket", repeat_every_days=2
    ),
    TaskTemplate(1, "Bunch carrots for the boxes", 150, ActivityType.HARVEST, "carrot"),
    TaskTemplate(2, "Spread compost", 180, ActivityType.FERTILIZING, "cabbage"),
    TaskTemplate(5, "Sow radishes", 40, ActivityType.SOWING, "radish", repeat_every_days=14),
    TaskTemplate(12, "Service the two-wheel tractor", 120, note="Oil, air filter and tines."),
]


def build_task(context: SeedContext, template: TaskTemplate, *, owner: User) -> Task:
    plot_ids = (plot.id for plot in context.plots_by_owner[owner] if template.crop in plot.crops)
    return Task(
        id=generate_id(context.random),
        owner_id=owner.id,
        revision=increment_revision(owner),
        created_at=context.now - timedelta(days=7),
        title=template.title,
        plot_id=next(plot_ids, None),
        due_date=context.now.date() + timedelta(days=template.days_until_due),
        est_min=template.est_min,
        status=template.status,
        activity_type=template.activity_type,
        crop=template.crop,
        note=template.note,
        repeat_every_days=template.repeat_every_days,
    )


def add_previous_digest(context: SeedContext, tasks: list[Task], *, owner: User) -> None:
    """Add yesterday's digest. Today's is left to the worker."""
    at = (context.now - timedelta(days=1)).replace(hour=7, minute=0)
    due_dates = [task.due_date for task in tasks if task.status is TaskStatus.OPEN]
    digest = TaskDigest(
        kind=NotificationKind.TASK_DIGEST,
        date=at.date(),
        due_count=due_dates.count(at.date()),
        overdue_count=sum(due_date < at.date() for due_date in due_dates),
    )
    add_notification(context, digest, recipient=owner, at=at)


async def seed_tasks(context: SeedContext) -> None:
    accounts = context.accounts
    for owner, templates in [(accounts.amateur, AMATEUR_TASKS), (accounts.pro, PRO_TASKS)]:
        tasks = [build_task(context, template, owner=owner) for template in templates]
        context.session.add_all(tasks)
        add_previous_digest(context, tasks, owner=owner)
