import { createElement, memo, type FC, type ReactNode } from 'react';
import type { SvgProps } from 'react-native-svg';

import CloudImage from '../../../assets/illustrations/cloud.svg';
import FogImage from '../../../assets/weather/fog.svg';
import HeavyRainImage from '../../../assets/weather/heavy-rain.svg';
import LightRainImage from '../../../assets/weather/light-rain.svg';
import MoonCloudImage from '../../../assets/weather/moon-cloud.svg';
import MoonImage from '../../../assets/weather/moon.svg';
import RainImage from '../../../assets/weather/rain.svg';
import ShowersImage from '../../../assets/weather/showers.svg';
import SleetImage from '../../../assets/weather/sleet.svg';
import SnowImage from '../../../assets/weather/snow.svg';
import SunCloudImage from '../../../assets/weather/sun-cloud.svg';
import SunSmallCloudImage from '../../../assets/weather/sun-small-cloud.svg';
import SunImage from '../../../assets/weather/sun.svg';
import ThermometerImage from '../../../assets/weather/thermometer.svg';
import ThunderstormImage from '../../../assets/weather/thunderstorm.svg';
import type { ForecastHour, WeatherCondition } from '../../api/generated';

type Props = {
  period: Pick<ForecastHour, 'condition' | 'symbol'>;
  size: number;
  isMuted?: boolean;
};

const IMAGES: Record<WeatherCondition, { day: FC<SvgProps>; night?: FC<SvgProps> }> = {
  clear: { day: SunImage, night: MoonImage },
  mostly_clear: { day: SunSmallCloudImage, night: MoonCloudImage },
  partly_cloudy: { day: SunCloudImage, night: MoonCloudImage },
  cloudy: { day: CloudImage },
  fog: { day: FogImage },
  showers: { day: ShowersImage, night: RainImage },
  light_rain: { day: LightRainImage },
  rain: { day: RainImage },
  heavy_rain: { day: HeavyRainImage },
  sleet: { day: SleetImage },
  snow: { day: SnowImage },
  thunderstorm: { day: ThunderstormImage },
  unknown: { day: ThermometerImage },
};

const MUTED_OPACITY = 0.5;

export const WeatherImage = memo(function WeatherImage({
  period,
  size,
  isMuted = false,
}: Props): ReactNode {
  const { day, night = day } = IMAGES[period.condition];
  return createElement(period.symbol?.endsWith('_night') ? night : day, {
    width: size,
    height: size,
    opacity: isMuted ? MUTED_OPACITY : 1,
    'aria-hidden': true,
  });
});
