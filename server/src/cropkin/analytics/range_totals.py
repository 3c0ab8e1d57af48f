"""Totals over any date range, comparable between growers."""

from dataclasses import replace
from datetime import date
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.analytics.periods import Period, build_calendar
from cropkin.analytics.reports import Scope, load_report


class RangeTotals(NamedTuple):
    """A saving is None when it cannot be computed, and negative above its baseline."""

    water_saved_l: Decimal | None
    co2_saved_kg: Decimal | None
    # The weeks with a watering in liters on any plot.
    watered_week_count: int


async def fetch_range_totals(
    session: AsyncSession, *, owner: User, from_date: date, to_date: date
) -> RangeTotals:
    """Include both dates, in the owner's time zone. Water always uses the default weekly rate."""
    scope = Scope(owner, Period(build_calendar(owner), from_date, to_date))
    report = await load_report(session, scope=scope)
    default_references = {
        crop: reference._replace(own_water_baseline_l_per_m2=None)
        for crop, reference in report.references.items()
    }
    totals = replace(report, references=default_references).build_totals()
    week_indexes = {
        part.week_index for summary in report.summaries for part in summary.watered_week_parts
    }
    return RangeTotals(totals.water_saved_l, totals.co2_saved_kg, len(week_indexes))
