"""Reduces the source's symbol codes to the closed set that the app draws and translates."""

from enum import StrEnum


class WeatherCondition(StrEnum):
    CLEAR = "clear"
    MOSTLY_CLEAR = "mostly_clear"
    PARTLY_CLOUDY = "partly_cloudy"
    CLOUDY = "cloudy"
    FOG = "fog"
    SHOWERS = "showers"
    LIGHT_RAIN = "light_rain"
    RAIN = "rain"
    HEAVY_RAIN = "heavy_rain"
    SLEET = "sleet"
    SNOW = "snow"
    THUNDERSTORM = "thunderstorm"
    UNKNOWN = "unknown"


# A symbol joins several keywords, as in heavysnowshowersandthunder_day. The first match wins.
CONDITIONS_BY_KEYWORD = {
    "thunder": WeatherCondition.THUNDERSTORM,
    "snow": WeatherCondition.SNOW,
    "sleet": WeatherCondition.SLEET,
    "heavyrain": WeatherCondition.HEAVY_RAIN,
    "showers": WeatherCondition.SHOWERS,
    "lightrain": WeatherCondition.LIGHT_RAIN,
    "rain": WeatherCondition.RAIN,
    "fog": WeatherCondition.FOG,
    "partlycloudy": WeatherCondition.PARTLY_CLOUDY,
    "cloudy": WeatherCondition.CLOUDY,
    "fair": WeatherCondition.MOSTLY_CLEAR,
    "clearsky": WeatherCondition.CLEAR,
}


def classify_symbol(symbol: str | None) -> WeatherCondition:
    for keyword, condition in CONDITIONS_BY_KEYWORD.items():
        if symbol and keyword in symbol:
            return condition
    return WeatherCondition.UNKNOWN
