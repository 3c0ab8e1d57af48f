import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { ToastSlot } from './ToastSlot';
import { useContentPadding } from '../hooks/useContentPadding';
import { spacing } from '../theme/tokens';

type Props = Pick<ScrollViewProps, 'refreshControl' | 'children'> & { hasFloatingButton?: boolean };

/** The scrolling body of a screen, with its blocks evenly spaced. */
export function ScrollContent({ hasFloatingButton, ...scrollViewProps }: Props): ReactNode {
  const padding = useContentPadding({ hasFloatingButton });
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <>
      <ScrollView
        ref={scrollRef}
        {...scrollViewProps}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding]}
      />
      <ToastSlot />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
