import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';

import { ActivityCell } from './ActivityCell';
import { DayHeading } from './DayHeading';
import { usePageSize } from './usePageSize';
import { useRowCommands } from './useRowCommands';
import { getDrawDistance } from '../../components/getDrawDistance';
import { flattenDays, groupActivitiesByDay, type DayListItem } from '../../domain/activityDays';
import type { ActivityFilter } from '../../domain/activityFilters';
import type { Activity } from '../../domain/records';
import { useContentPadding } from '../../hooks/useContentPadding';
import { useFormat } from '../../hooks/useFormat';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useToday } from '../../hooks/useToday';

type Props = {
  /** Newest first. */
  activities: Activity[];
  /** A change returns to the top. */
  filter: ActivityFilter;
  isScrolled: boolean;
  header: ReactElement;
  onScroll: (offset: number) => void;
};

// By default FlashList anchors the first visible row, which hides a row inserted above it.
const VISIBLE_CONTENT_POSITION = { disabled: true };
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

export function ActivityList({
  activities,
  filter,
  isScrolled,
  header,
  onScroll,
}: Props): ReactNode {
  const { formatDay } = useFormat();
  const today = useToday();
  const padding = useContentPadding({ hasFloatingButton: true });
  const refreshControl = useRefreshControl();
  const commands = useRowCommands();
  const listRef = useRef<FlashListRef<DayListItem>>(null);
  const [pageSize, setPageSize] = usePageSize(filter);

  const items = useMemo(
    () => flattenDays(groupActivitiesByDay(activities, pageSize)),
    [activities, pageSize],
  );

  function extendPage(): void {
    if (pageSize < activities.length) setPageSize(2 * items.length);
  }

  useScrollToTop(listRef);

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [filter]);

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
      drawDistance={getDrawDistance(isScrolled)}
      overrideProps={FIRST_RENDER_OPTIONS}
      maxItemsInRecyclePool={RECYCLE_POOL_SIZE}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      refreshControl={refreshControl}
      contentContainerStyle={padding}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
      onEndReached={extendPage}
      onEndReachedThreshold={END_REACHED_THRESHOLD}
    />
  );
}
