import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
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

import { ActivityCell } from './ActivityCell';
import { DayHeading } from './DayHeading';
import { useRowCommands } from './useRowCommands';
import { flattenDays, groupActivitiesByDay, type DayListItem } from '../../domain/activityDays';
import type { ActivityFilter } from '../../domain/activityFilters';
import type { Activity } from '../../domain/records';
import { useContentPadding } from '../../hooks/useContentPadding';
import { useFormat } from '../../hooks/useFormat';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useToday } from '../../hooks/useToday';

export type ScrollTarget = { activityId: string };

type Props = {
  /** Newest first. */
  activities: Activity[];
  /** A change returns to the top of the first page. */
  filter: ActivityFilter;
  /** Each new object scrolls to its activity once, as soon as the screen has the focus. */
  scrollTarget?: ScrollTarget;
  header: ReactElement;
};

// By default FlashList anchors the first visible row, which hides a row inserted above it.
const VISIBLE_CONTENT_POSITION = { disabled: true };
/** Each filter change renders every mounted row, so few are mounted until its result is scrolled. */
const DRAW_DISTANCES = { initial: 40, scrolled: 250 };
const RECYCLE_POOL_SIZE = 4;
/** Grouping and FlashList's layout are linear in the item count, so the list grows as it scrolls. */
const FIRST_PAGE_SIZE = 100;
/** In viewport heights. */
const END_REACHED_THRESHOLD = 4;

function getItemKey(item: DayListItem): string {
  return item.kind === 'day' ? String(item.day.date.getTime()) : item.activity.id;
}

function getItemType(item: DayListItem): string {
  return item.kind;
}

export function ActivityList({ activities, filter, scrollTarget, header }: Props): ReactNode {
  const { formatDay } = useFormat();
  const today = useToday();
  const padding = useContentPadding({ hasFloatingButton: true });
  const refreshControl = useRefreshControl();
  const commands = useRowCommands();
  const listRef = useRef<FlashListRef<DayListItem>>(null);
  const reachedTargetRef = useRef<ScrollTarget>(undefined);
  const [isLoaded, setIsLoaded] = useState(false);
  const [page, setPage] = useState({ filter, size: FIRST_PAGE_SIZE });
  const [scrolledFilter, setScrolledFilter] = useState<ActivityFilter>();

  const targetIndex = scrollTarget
    ? activities.findIndex(({ id }) => id === scrollTarget.activityId)
    : 0;
  const pageSize = Math.max(page.filter === filter ? page.size : 0, targetIndex + FIRST_PAGE_SIZE);
  const items = useMemo(
    () => flattenDays(groupActivitiesByDay(activities, pageSize)),
    [activities, pageSize],
  );

  function extendPage(): void {
    if (pageSize < activities.length) setPage({ filter, size: 2 * items.length });
  }

  useScrollToTop(listRef);

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [filter]);

  useFocusEffect(
    useCallback(() => {
      if (!isLoaded || !scrollTarget || scrollTarget === reachedTargetRef.current) return;
      reachedTargetRef.current = scrollTarget;
      const index = items.findIndex((item) => getItemKey(item) === scrollTarget.activityId);
      // scrollToIndex renders the list five times, and the row under the first heading needs none.
      if (index === 1) listRef.current?.scrollToTop({ animated: false });
      if (index <= 1) return;
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
      // The page keeps its size, and the list its position, if the target is then deleted.
      setPage({ filter, size: pageSize });
    }, [scrollTarget, isLoaded, items, filter, pageSize]),
  );

  const renderItem = useCallback(
    ({ item }: { item: DayListItem }): ReactElement =>
      item.kind === 'day' ? (
        <DayHeading title={formatDay(item.day.date)} activities={item.day.activities} />
      ) : (
        <ActivityCell
          activity={item.activity}
          isFirst={item.isFirst}
          isLast={item.isLast}
          commands={commands}
        />
      ),
    [formatDay, commands],
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      // The day headings are relative to the current date.
      extraData={today}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      drawDistance={scrolledFilter === filter ? DRAW_DISTANCES.scrolled : DRAW_DISTANCES.initial}
      maxItemsInRecyclePool={RECYCLE_POOL_SIZE}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      refreshControl={refreshControl}
      contentContainerStyle={padding}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onScroll={({ nativeEvent }) => {
        if (nativeEvent.contentOffset.y > 0) setScrolledFilter(filter);
      }}
      onEndReached={extendPage}
      onEndReachedThreshold={END_REACHED_THRESHOLD}
      onLoad={() => setIsLoaded(true)}
    />
  );
}
