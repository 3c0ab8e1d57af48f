import { useBottomInset } from './useBottomInset';
import { sizes, spacing } from '../theme/tokens';

type ContentPadding = { paddingHorizontal: number; paddingBottom: number };

/** Returns the padding of a screen's scrolling content. */
export function useContentPadding({ hasFloatingButton = false } = {}): ContentPadding {
  const endPadding = hasFloatingButton ? sizes.floatingButtonInset : spacing.xl;
  return { paddingHorizontal: spacing.lg, paddingBottom: useBottomInset() + endPadding };
}
