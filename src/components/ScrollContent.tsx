import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { useToastInset } from '../hooks/useBottomInset';
import { useContentPadding } from '../hooks/useContentPadding';
import { spacing } from '../theme/tokens';

type Props = Pick<ScrollViewProps, 'refreshControl' | 'children'> & { hasFloatingButton?: boolean };

/** The scrolling body of a screen, with its blocks evenly spaced. */
export function ScrollContent({ hasFloatingButton, ...scrollViewProps }: Props): ReactNode {
  const padding = useContentPadding({ hasFloatingButton });
  // Lets the last rows scroll clear of a toast.
  const paddingBottom = padding.paddingBottom + useToastInset();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <ScrollView
      ref={scrollRef}
      {...scrollViewProps}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, padding, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
