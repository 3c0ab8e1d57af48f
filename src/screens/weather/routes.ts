import { WeatherScreen } from './WeatherScreen';

export const weatherScreens = {
  Weather: WeatherScreen,
};
