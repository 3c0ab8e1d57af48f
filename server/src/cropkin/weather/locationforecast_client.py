"""An HTTP client that follows the terms of service of MET Norway's Locationforecast 2.0."""

import asyncio
import logging
from datetime import UTC, datetime, timedelta
from email.utils import parsedate_to_datetime
from http import HTTPStatus
from importlib.metadata import version

import httpx
from pydantic import ValidationError

from cropkin.core.logs import describe_error
from cropkin.weather.client import ForecastUpdate, GridCell, WeatherSourceError
from cropkin.weather.locationforecast_format import parse_forecast
from cropkin.weather.schemas import ForecastHour

logger = logging.getLogger(__name__)

# The source allows 20 requests per second in total. This interval applies to each process.
REQUEST_INTERVAL = timedelta(milliseconds=200)
MAX_THROTTLE_DELAY = timedelta(seconds=4)
DEFAULT_FETCH_INTERVAL = timedelta(minutes=30)


def parse_next_fetch_time(header: str) -> datetime:
    """Read an Expires or Retry-After header: an HTTP date, or a number of seconds from now."""
    now = datetime.now(UTC)
    try:
        if header.isdecimal():
            return now + timedelta(seconds=int(header))
        return parsedate_to_datetime(header).replace(tzinfo=UTC)
    except (ValueError, OverflowError):
        return now + DEFAULT_FETCH_INTERVAL


def parse_response(response: httpx.Response) -> list[ForecastHour]:
    if response.status_code == HTTPStatus.NON_AUTHORITATIVE_INFORMATION:
        logger.warning("status 203: the API version in WEATHER_API_URL is deprecated")
    elif response.status_code != HTTPStatus.OK:
        raise WeatherSourceError(f"response has status {response.status_code}")
    try:
        return parse_forecast(response.content)
    except ValidationError as error:
        raise WeatherSourceError("response body is not a compact forecast") from error


class LocationforecastClient:
    def __init__(self, *, url: str, contact: str, timeout_seconds: float = 5) -> None:
        self.url = httpx.URL(url)
        self.user_agent = f"Cropkin/{version('cropkin')} ({contact})"
        self.timeout_seconds = timeout_seconds
        # Loading the certificates blocks, so it happens once and not per request.
        self.ssl_context = httpx.create_ssl_context()
        self.next_request_at = datetime.now(UTC)

    async def fetch_forecast(self, cell: GridCell, *, last_modified: str | None) -> ForecastUpdate:
        await self.throttle_request()
        response = await self.send_request(cell, last_modified=last_modified)
        if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
            self.next_request_at = parse_next_fetch_time(response.headers.get("Retry-After", ""))
            raise WeatherSourceError("response has status 429", retry_at=self.next_request_at)

        expires_at = parse_next_fetch_time(response.headers.get("Expires", ""))
        if response.status_code == HTTPStatus.NOT_MODIFIED and last_modified:
            return ForecastUpdate(hours=None, expires_at=expires_at, last_modified=last_modified)
        return ForecastUpdate(
            hours=parse_response(response),
            expires_at=expires_at,
            last_modified=response.headers.get("Last-Modified"),
        )

    async def throttle_request(self) -> None:
        now = datetime.now(UTC)
        request_at = max(now, self.next_request_at)
        if request_at - now > MAX_THROTTLE_DELAY:
            raise WeatherSourceError(f"requests are paused until {request_at}", retry_at=request_at)
        self.next_request_at = request_at + REQUEST_INTERVAL
        await asyncio.sleep((request_at - now).total_seconds())

    async def send_request(self, cell: GridCell, *, last_modified: str | None) -> httpx.Response:
        url = self.url.copy_merge_params({"lat": f"{cell.lat:.2f}", "lon": f"{cell.lng:.2f}"})
        headers = {"User-Agent": self.user_agent}
        if last_modified:
            headers["If-Modified-Since"] = last_modified
        try:
            # Each job has its own event loop, which a shared connection pool cannot cross.
            # The timeout is asyncio's, because that of httpx restarts with every chunk received.
            async with (
                asyncio.timeout(self.timeout_seconds),
                httpx.AsyncClient(verify=self.ssl_context, timeout=None) as client,
            ):
                return await client.get(url, headers=headers, follow_redirects=True)
        except (httpx.HTTPError, TimeoutError) as error:
            raise WeatherSourceError(f"request failed with {describe_error(error)}") from error
