import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { formatTotals } from './formatTotals';
import { SwipeableActivityRow } from './SwipeableActivityRow';
import { RowGroupItem } from '../../components/RowGroupItem';
import { Section } from '../../components/Section';
import { flattenDays, type ActivityDay, type DayListItem } from '../../domain/activityDays';
import type { ActivityFilter } from '../../domain/activityFilters';
import { calculateTotals } from '../../domain/activityTotals';
import { useNow } from '../../hooks/useClock';
import { useContentPadding } from '../../hooks/useContentPadding';
import { useFormat } from '../../hooks/useFormat';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme/tokens';

export type ScrollTarget = { activityId: string };

type Props = {
  days: ActivityDay[];
  /** A change scrolls to the top. */
  filter: ActivityFilter;
  /** Each new object scrolls to its activity once, as soon as the screen has the focus. */
  scrollTarget?: ScrollTarget;
  header: ReactElement;
};

// By default FlashList anchors the first visible row, which hides a row inserted above it.
const VISIBLE_CONTENT_POSITION = { disabled: true };
/** FlashList's default on iOS and Android. Each filter change renders every row within it. */
const DRAW_DISTANCE = 250;

function getItemKey(item: DayListItem): string {
  return item.kind === 'day' ? String(item.day.date.getTime()) : item.activity.id;
}

function getItemType(item: DayListItem): string {
  return item.kind;
}

export function ActivityList({ days, filter, scrollTarget, header }: Props): ReactNode {
  const format = useFormat();
  const now = useNow();
  const isFocused = useIsFocused();
  const padding = useContentPadding({ hasFloatingButton: true });
  const refreshControl = useRefreshControl();
  const listRef = useRef<FlashListRef<DayListItem>>(null);
  const openRowRef = useRef<SwipeableMethods>(null);
  const reachedTargetRef = useRef<ScrollTarget>(undefined);
  const [isLoaded, setIsLoaded] = useState(false);
  const items = useMemo(() => flattenDays(days), [days]);

  useScrollToTop(listRef);

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [filter]);

  useEffect(() => {
    if (!scrollTarget || scrollTarget === reachedTargetRef.current) return;
    if (!isFocused || !isLoaded) return;
    reachedTargetRef.current = scrollTarget;
    const index = items.findIndex((item) => getItemKey(item) === scrollTarget.activityId);
    if (index >= 0) void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }, [scrollTarget, isFocused, isLoaded, items]);

  const closeOtherRow = useCallback((row: SwipeableMethods | null) => {
    if (openRowRef.current !== row) openRowRef.current?.close();
    openRowRef.current = row;
  }, []);

  const renderItem = useCallback(
    ({ item }: { item: DayListItem }): ReactElement =>
      item.kind === 'day' ? (
        <View style={styles.dayHeading}>
          <Section
            title={format.formatDay(item.day.date)}
            summary={formatTotals(calculateTotals([item.day]), format)}
          />
        </View>
      ) : (
        <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
          <SwipeableActivityRow activity={item.activity} onSwipeStart={closeOtherRow} />
        </RowGroupItem>
      ),
    [format, closeOtherRow],
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      // The day headings are relative to the current date.
      extraData={now}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      drawDistance={DRAW_DISTANCE}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      refreshControl={refreshControl}
      contentContainerStyle={padding}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onLoad={() => setIsLoaded(true)}
    />
  );
}

const styles = StyleSheet.create({
  dayHeading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
