import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
  type Mod,
} from 'expo/config-plugins';

type ResourceMod = Mod<AndroidConfig.Resources.ResourceXML>;

const { Colors, Styles } = AndroidConfig;
const COLOR_NAME = 'colorAccent';

function createColorMod(value: string): ResourceMod {
  return (config) => ({
    ...config,
    modResults: Colors.assignColorValue(config.modResults, { name: COLOR_NAME, value }),
  });
}

const addThemeItem: ResourceMod = (config) => ({
  ...config,
  modResults: Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  }),
});

/** Colors the date and time dialogs and the text selection handles, which are teal by default. */
export default function withAndroidAccentColor(
  config: ExpoConfig,
  colors: { light: string; dark: string },
): ExpoConfig {
  return withPlugins(config, [
    [withAndroidColors, createColorMod(colors.light)],
    [withAndroidColorsNight, createColorMod(colors.dark)],
    [withAndroidStyles, addThemeItem],
  ]);
}
