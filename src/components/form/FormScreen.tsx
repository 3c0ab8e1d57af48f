import { useCallback, useContext, useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastHeightContext } from '../../hooks/useShowToast';
import { createThemedStyles } from '../../theme/ThemeContext';
import { sizes, spacing } from '../../theme/tokens';
import { Screen } from '../Screen';
import { ToastSlot } from '../ToastSlot';
import { ErrorScrollContext } from './ErrorScrollContext';
import { ScrollIntoViewContext } from './ScrollIntoViewContext';

type Props = {
  header: ReactNode;
  /** Stays above the keyboard. */
  footer: ReactNode;
  /** Each submit scrolls to the first error. */
  submitCount: number;
  children: ReactNode;
};

/** Leaves the label and the field above an error in view. */
const ERROR_SCROLL_MARGIN = 160;

export function FormScreen({ header, footer, submitCount, children }: Props): ReactNode {
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const scrolledSubmitCount = useRef(0);
  const scrollOffset = useRef(0);
  const viewportHeight = useRef(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const toastHeight = useContext(ToastHeightContext);

  const scrollIntoView = useCallback((view: View): void => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top, _width, height) => {
      // The upper bound keeps the row above a tall view on screen.
      const y = Math.min(top + height + spacing.sm - viewportHeight.current, top - sizes.control);
      if (y > scrollOffset.current) scrollViewRef.current?.scrollTo({ y });
    });
  }, []);

  const errorScroll = useMemo(
    () => ({
      // Errors call this in tree order, so the first call of a submit is for the topmost one.
      scrollToError(errorView: View): void {
        if (scrolledSubmitCount.current === submitCount || !contentRef.current) return;
        scrolledSubmitCount.current = submitCount;
        errorView.measureLayout(contentRef.current, (_left, top) => {
          scrollViewRef.current?.scrollTo({ y: Math.max(top - ERROR_SCROLL_MARGIN, 0) });
        });
      },
    }),
    [submitCount],
  );

  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight - bottomInset + spacing.xl + toastHeight}
        onLayout={({ nativeEvent }) => {
          viewportHeight.current = nativeEvent.layout.height;
        }}
        onScroll={({ nativeEvent }) => {
          scrollOffset.current = nativeEvent.contentOffset.y;
        }}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ErrorScrollContext value={errorScroll}>
            <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
          </ErrorScrollContext>
        </View>
      </KeyboardAwareScrollView>
      <ToastSlot />
      <KeyboardStickyView offset={{ opened: bottomInset }}>
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
}));
