from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.notifications.kinds import FrostWarning, NotificationKind
from cropkin.notifications.service import send_notification
from cropkin.planner.weather_advice import list_next_advice
from cropkin.weather.advice import NIGHT_START_HOUR
from cropkin.weather.schemas import FrostAdvice

# Local hours in which a grower can still cover crops.
WARNING_HOURS = range(NIGHT_START_HOUR, 22)


async def send_frost_warning(session: AsyncSession, *, owner: User, now: datetime) -> None:
    """Send at most one warning per night, for all plots of owner together."""
    local_time = now.astimezone(ZoneInfo(owner.time_zone))
    if local_time.hour not in WARNING_HOURS:
        return
    today = local_time.date()
    frost_advice = [
        advice
        for advice in await list_next_advice(session, owner=owner, now=now)
        if isinstance(advice, FrostAdvice) and advice.date == today
    ]
    if not frost_advice:
        return

    warning = FrostWarning(
        kind=NotificationKind.FROST_WARNING,
        date=today,
        min_temp_c=min(advice.min_temp_c for advice in frost_advice),
        plot_ids=[advice.plot_id for advice in frost_advice],
        crops=sorted({crop for advice in frost_advice for crop in advice.crops}),
    )
    await send_notification(
        session, recipient_id=owner.id, content=warning, deduplication_key=str(today)
    )
