import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../theme/ThemeContext';
import { radii, sizes, spacing } from '../theme/tokens';

type Props = {
  route: Route<string>;
  isSelected: boolean;
  navigation: BottomTabBarProps['navigation'];
};

const TAB_ICONS = {
  Home: 'home',
  Logbook: 'book',
  Planner: 'calendar',
  Analytics: 'stats-chart',
  Community: 'people',
} as const;

export const TabButton = memo(function TabButton({
  route,
  isSelected,
  navigation,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = route.name as keyof typeof TAB_ICONS;
  const color = isSelected ? 'primary' : 'muted';

  function openTab(): void {
    // Lists listen to this event to scroll to their top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(name, route.params);
  }

  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={openTab} style={styles.tab}>
      <View collapsable={false} style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={22}
          color={color}
        />
      </View>
      <AppText variant="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
        {t(`common.tabs.${name}`)}
      </AppText>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ tones }) => ({
  tab: { flex: 1, height: sizes.tabBar, alignItems: 'center', justifyContent: 'center', gap: 2 },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  selectedIndicator: { backgroundColor: tones.primary.background },
}));
