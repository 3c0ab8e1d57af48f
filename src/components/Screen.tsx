import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/ThemeContext';

type Props = { children: ReactNode };

/** The root of a screen: the page color, clear of the status bar. */
export function Screen({ children }: Props): ReactNode {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  return <View style={[styles.screen, { paddingTop }]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
}));
