from datetime import datetime

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from cropkin.core.database import Base
from cropkin.weather.series import ForecastSeries


class CachedForecast(Base):
    """The forecast that all plots in one grid cell share."""

    __tablename__ = "weather_cache"

    lat: Mapped[float] = mapped_column(primary_key=True)
    lng: Mapped[float] = mapped_column(primary_key=True)
    # Text, not JSONB: no query reads into it, and Pydantic parses it several times faster.
    hours_json: Mapped[str] = mapped_column(default="[]")
    # The steps of hours_json that advice needs. None until the first successful response.
    series: Mapped[ForecastSeries | None] = mapped_column(JSON(none_as_null=True))
    # The time of the last successful response. None until the first one.
    fetched_at: Mapped[datetime | None]
    last_modified: Mapped[str | None]
    # The source's Expires value, or the end of the backoff after a failure.
    next_fetch_at: Mapped[datetime]
    has_fetch_failed: Mapped[bool] = mapped_column(default=False)
