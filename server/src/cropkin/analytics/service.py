from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from cropkin.accounts.models import User
from cropkin.analytics import formulas
from cropkin.analytics.baselines import build_baseline_response
from cropkin.analytics.charts import fetch_charts
from cropkin.analytics.costs import build_label_costs, fetch_costs
from cropkin.analytics.crop_areas import build_crop_plot_areas, list_area_seasons
from cropkin.analytics.history import build_crop_history, fetch_season_plantings
from cropkin.analytics.logbook_summary import fetch_logbook_summary
from cropkin.analytics.peers import build_comparison, fetch_peer_medians
from cropkin.analytics.periods import build_calendar, build_period
from cropkin.analytics.plantings import filter_counted_in_area
from cropkin.analytics.practices import build_practices, compare_plots, compare_seasons
from cropkin.analytics.prediction import build_season_yields, build_yield_change, predict_yield
from cropkin.analytics.recommendations import build_recommendations
from cropkin.analytics.references import get_default_water_rate
from cropkin.analytics.reports import Scope, load_report
from cropkin.analytics.schemas.peers import ComparisonMetric
from cropkin.analytics.schemas.responses import (
    AnalyticsConstants,
    AnalyticsPeriod,
    AnalyticsQuery,
    AnalyticsResponse,
    CropAnalyticsResponse,
    PlotArea,
)
from cropkin.analytics.varieties import fetch_variety_sums
from cropkin.analytics.weather_recommendations import fetch_weather_recommendations
from cropkin.catalog.service import find_crop_id
from cropkin.core.database import start_query
from cropkin.core.errors import NotFoundError


def build_scope(
    *, owner: User, query: AnalyticsQuery, now: datetime, crop: str | None = None
) -> Scope:
    period = build_period(build_calendar(owner), season=query.season, now=now)
    return Scope(owner, period, query.plot_id, crop)


def describe_period(scope: Scope, *, season: int | None, now: datetime) -> AnalyticsPeriod:
    return AnalyticsPeriod(
        season=season,
        from_date=scope.period.from_date,
        to_date=scope.period.to_date,
        current_season=scope.period.calendar.get_season(now),
        season_start_month=scope.period.calendar.start_month,
    )


def build_constants(owner: User) -> AnalyticsConstants:
    return AnalyticsConstants(
        fertilizer_co2e_kg_per_kg=formulas.FERTILIZER_CO2E_KG_PER_KG,
        treatment_co2e_kg_per_kg=formulas.TREATMENT_CO2E_KG_PER_KG,
        default_weekly_water_l_per_m2=get_default_water_rate(owner),
        min_peer_count=formulas.MIN_PEER_COUNT,
        recommendation_threshold_percent=formulas.RECOMMENDATION_THRESHOLD_PERCENT,
    )


async def get_analytics(
    session: AsyncSession, *, owner: User, query: AnalyticsQuery, now: datetime
) -> AnalyticsResponse:
    scope = build_scope(owner=owner, query=query, now=now)
    period = scope.period
    report = await load_report(session, scope=scope)
    activity_filter = report.activity_filter
    async with start_query(
        fetch_variety_sums(session, activity_filter=activity_filter)
    ) as variety_sums:
        totals = report.build_totals()
    async with start_query(
        fetch_charts(
            session, report=report, figures=totals, water_balances=report.plot_water_balances
        )
    ) as charts:
        crops = sorted(
            map(report.build_crop_figures, report.plantings_by_crop),
            key=lambda figures: (-figures.harvest_kg, figures.crop),
        )
    async with start_query(fetch_costs(session, activity_filter=activity_filter)) as costs:
        practices = build_practices(report, variety_sums=variety_sums.result())
    logbook = await fetch_logbook_summary(session, scope=scope)
    crops_with_costs = [figures.crop for figures in crops if figures.cost_per_kg_eur]
    medians = await fetch_peer_medians(
        session, user=owner, crops=crops_with_costs, metrics=[ComparisonMetric.COST], period=period
    )
    weather_recommendations = await fetch_weather_recommendations(session, report=report, now=now)
    excess_recommendations = build_recommendations(
        report, crops=crops, plot_ids=report.plots, medians=medians, costs=costs.result()
    )
    return AnalyticsResponse(
        period=describe_period(scope, season=query.season, now=now),
        constants=build_constants(owner),
        is_empty=logbook.remaining_activity_count > 0,
        remaining_activity_count=logbook.remaining_activity_count,
        seasons=logbook.seasons,
        totals=totals,
        crops=crops,
        area_by_plot=[
            PlotArea(
                plot_id=summary.plot.id,
                plot_name=summary.plot.name,
                area_m2=summary.plot.area_m2,
                harvest_kg=summary.sums.harvest_kg,
            )
            for summary in filter_counted_in_area(report.summaries)
        ],
        water_by_plot=report.plot_water_balances,
        months=charts.result().months,
        costs_by_label=list(build_label_costs(costs.result().total)),
        labor_by_type=charts.result().labor_by_type,
        practices=practices,
        recommendations=[*weather_recommendations, *excess_recommendations],
    )


async def get_crop_analytics(
    session: AsyncSession, *, owner: User, crop_name: str, query: AnalyticsQuery, now: datetime
) -> CropAnalyticsResponse:
    crop = await find_crop_id(session, owner_id=owner.id, language=owner.language, name=crop_name)
    if crop is None:
        raise NotFoundError("crop", crop_name)
    scope = build_scope(owner=owner, query=query, now=now, crop=crop)
    period = scope.period
    report = await load_report(session, scope=scope)
    references, plantings = report.references, report.plantings_by_crop.get(crop, [])
    figures = report.build_crop_figures(crop)
    water_balances = report.list_crop_water_balances(crop)

    charts = await fetch_charts(
        session, report=report, figures=figures, water_balances=water_balances
    )
    costs = await fetch_costs(session, activity_filter=report.activity_filter)
    plantings_by_season = await fetch_season_plantings(session, report=report, crop=crop)
    history = build_crop_history(plantings_by_season)
    medians = await fetch_peer_medians(
        session, user=owner, crops=[crop], metrics=list(ComparisonMetric), period=period
    )
    season_yields = build_season_yields(history, current_season=period.calendar.get_season(now))
    weather_recommendations = await fetch_weather_recommendations(session, report=report, now=now)
    excess_recommendations = build_recommendations(
        report,
        crops=[figures],
        plot_ids=[planting.plot.id for planting in plantings],
        medians=medians,
        costs=costs,
    )
    return CropAnalyticsResponse(
        period=describe_period(scope, season=query.season, now=now),
        constants=build_constants(owner),
        crop=crop,
        figures=figures,
        baseline=build_baseline_response(owner=owner, crop=crop, reference=references[crop]),
        area_by_plot=build_crop_plot_areas(plantings),
        area_seasons=list_area_seasons(plantings_by_season, period_seasons=period.seasons),
        water_by_plot=water_balances,
        months=charts.months,
        costs_by_label=list(build_label_costs(costs.sum_crop_costs(crop, plantings=plantings))),
        labor_by_type=charts.labor_by_type,
        comparison=build_comparison(user=owner, figures=figures, medians=medians),
        season_yields=season_yields,
        yield_change=build_yield_change(season_yields, seasons=period.seasons),
        prediction=predict_yield(season_yields),
        plot_comparison=compare_plots(plantings, crop=crop, references=references),
        season_comparison=compare_seasons(history, crop=crop, references=references),
        recommendations=[*weather_recommendations, *excess_recommendations],
    )
