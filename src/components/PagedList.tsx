import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner } from './Banner';
import { LoadError } from './LoadError';
import { RowGroupItem } from './RowGroupItem';
import { SkeletonRows } from './SkeletonRows';
import { ToastSlot } from './ToastSlot';
import { useContentPadding } from '../hooks/useContentPadding';
import type { PagedQuery } from '../hooks/usePagedQuery';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useTheme } from '../theme/ThemeContext';
import { spacing } from '../theme/tokens';

type Props<Item> = {
  ref?: Ref<FlashListRef<Item>>;
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  /** `rows` joins the items in one card. `cards` leaves a gap between them. */
  layout?: 'rows' | 'cards';
  header?: ReactElement;
  skeleton?: ReactElement;
  emptyState: ReactElement;
  hasFloatingButton?: boolean;
};

// By default FlashList anchors the first visible item, which hides an item inserted above it.
const VISIBLE_CONTENT_POSITION = { disabled: true };

/** The list of a usePagedQuery, with infinite scroll, pull to refresh and its loading states. */
export function PagedList<Item extends { id: string }>({
  ref,
  query: { items, error, nextPageStatus, fetchNextPage, refetch },
  renderItem,
  layout = 'rows',
  header,
  skeleton = <SkeletonRows />,
  emptyState,
  hasFloatingButton,
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const padding = useContentPadding({ hasFloatingButton });
  const refreshControl = useRefreshControl(refetch);
  const placeholder = error ? <LoadError error={error} onRetry={refetch} /> : skeleton;
  const lastId = items?.at(-1)?.id;
  const [reachedId, setReachedId] = useState<string>();
  const isEndReached = lastId === undefined || lastId === reachedId;

  // onEndReached fires once, possibly during a refetch, when no other page can be requested.
  useEffect(() => {
    if (isEndReached && nextPageStatus === 'idle') fetchNextPage();
  }, [isEndReached, nextPageStatus, fetchNextPage]);

  return (
    <>
      <FlashList
        ref={ref}
        data={items ?? []}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) =>
          layout === 'rows' ? (
            <RowGroupItem isFirst={index === 0} isLast={item.id === lastId}>
              {renderItem(item)}
            </RowGroupItem>
          ) : (
            <View style={styles.card}>{renderItem(item)}</View>
          )
        }
        ListHeaderComponent={header}
        ListEmptyComponent={items && nextPageStatus === 'none' ? emptyState : placeholder}
        ListFooterComponent={
          nextPageStatus === 'none' ? null : (
            <View style={styles.footer}>
              {nextPageStatus === 'failed' ? (
                <Banner
                  tone="warning"
                  icon="cloud-offline-outline"
                  message={t('common.loadFailed')}
                  action={{ label: t('common.retry'), onPress: fetchNextPage }}
                />
              ) : (
                <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
              )}
            </View>
          )
        }
        onEndReached={() => setReachedId(lastId)}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        refreshControl={refreshControl}
        contentContainerStyle={padding}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      <ToastSlot />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  footer: { paddingVertical: spacing.lg },
});
