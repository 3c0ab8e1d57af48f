import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { Glyph } from './Icon';
import { ListRow } from './ListRow';
import { createThemedStyles } from '../theme/ThemeContext';
import { radii } from '../theme/tokens';

type Props = {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
};

const THUMB_SIZE = 24;
const THUMB_INSET = 3;
const THUMB_TRAVEL = 20;

/** The whole row is the touch target and the accessible switch. */
export function SwitchRow({ value, onChange, ...rowProps }: Props): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * THUMB_INSET,
    padding: THUMB_INSET,
    borderRadius: radii.pill,
    backgroundColor: colors.fieldBorder,
  },
  checkedTrack: { backgroundColor: colors.primaryFill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onFill,
  },
}));
