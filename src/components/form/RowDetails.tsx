import { useContext, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollIntoViewContext } from './ScrollIntoViewContext';
import { spacing } from '../../theme/tokens';

type Props = { scrollsIntoView: boolean; children: ReactNode };

/** Content that appears under a row, and optionally scrolls into view on its first layout. */
export function RowDetails({ scrollsIntoView, children }: Props): ReactNode {
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const viewRef = useRef<View>(null);
  const isScrollPending = useRef(scrollsIntoView);

  function handleLayout(): void {
    if (isScrollPending.current && viewRef.current) scrollIntoView?.(viewRef.current);
    isScrollPending.current = false;
  }

  return (
    <View ref={viewRef} onLayout={handleLayout} style={styles.details}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
