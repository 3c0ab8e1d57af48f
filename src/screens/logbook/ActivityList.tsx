import { useScrollToTop } from '@react-navigation/native';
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
import type { ActivitySave } from '../../store/queueSlice';

type Props = {
  /** Newest first. */
  activities: Activity[];
  /** A change returns to the top. */
  filter: ActivityFilter;
  /** The list ends with the day that holds this many activities. */
  pageSize: number;
  /** Each new object scrolls to its activity once. */
  scrollTarget?: ActivitySave;
  header: ReactElement;
  onPageSizeChange: (pageSize: number) => void;
};

// By default FlashList anchors the first visible row, which hides a row inserted above it.
const VISIBLE_CONTENT_POSITION = { disabled: true };
/** Each filter change renders every mounted row, so few are mounted until the user scrolls. */
const DRAW_DISTANCES = { initial: 40, scrolled: 250 };
const RECYCLE_POOL_SIZE = 4;
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 16 };
/** In viewport heights. */
const END_REACHED_THRESHOLD = 4;

function getItemKey(item: DayListItem): string {
  return item.kind === 'day' ? String(item.day.date.getTime()) : item.activity.id;
}

function getItemType(item: DayListItem): string {
  return item.kind;
}

function getCenteringOffset(list: FlashListRef<DayListItem>, index: number): number {
  const { y = 0, height = 0 } = list.getLayout(index) ?? {};
  const margin = (list.getWindowSize().height - height) / 2;
  return Math.max(list.getFirstItemOffset() + y - margin, 0);
}

export function ActivityList({
  activities,
  filter,
  pageSize,
  scrollTarget,
  header,
  onPageSizeChange,
}: Props): ReactNode {
  const { formatDay } = useFormat();
  const today = useToday();
  const padding = useContentPadding({ hasFloatingButton: true });
  const refreshControl = useRefreshControl();
  const commands = useRowCommands();
  const listRef = useRef<FlashListRef<DayListItem>>(null);
  const reachedTargetRef = useRef<ActivitySave>(undefined);
  const targetOffsetRef = useRef(0);
  const [isLoaded, setIsLoaded] = useState(false);
  const [scrolledFilter, setScrolledFilter] = useState<ActivityFilter>();

  const items = useMemo(
    () => flattenDays(groupActivitiesByDay(activities, pageSize)),
    [activities, pageSize],
  );

  function extendPage(): void {
    if (pageSize < activities.length) onPageSizeChange(2 * items.length);
  }

  useScrollToTop(listRef);

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [filter]);

  useEffect(() => {
    const list = listRef.current;
    if (!list || !isLoaded || scrollTarget === reachedTargetRef.current) return;
    reachedTargetRef.current = scrollTarget;
    const index = items.findIndex((item) => getItemKey(item) === scrollTarget?.activityId);
    if (index < 0) return;
    // scrollToIndex would also render the two screens of rows that precede the target.
    const offset = getCenteringOffset(list, index);
    targetOffsetRef.current = offset;
    list.scrollToOffset({ offset, animated: false });
    // Android runs a scroll command before it mounts the same frame's rows, and can clamp offset.
    requestAnimationFrame(() => list.scrollToOffset({ offset, animated: false }));
  }, [scrollTarget, isLoaded, items]);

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
      overrideProps={FIRST_RENDER_OPTIONS}
      maxItemsInRecyclePool={RECYCLE_POOL_SIZE}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      refreshControl={refreshControl}
      contentContainerStyle={padding}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onScroll={({ nativeEvent }) => {
        const { y } = nativeEvent.contentOffset;
        if (y > 0 && Math.abs(y - targetOffsetRef.current) > 1) setScrolledFilter(filter);
      }}
      onEndReached={extendPage}
      onEndReachedThreshold={END_REACHED_THRESHOLD}
      onLoad={() => setIsLoaded(true)}
    />
  );
}
