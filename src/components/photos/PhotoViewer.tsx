import { StatusBar } from 'expo-status-bar';
import clamp from 'lodash/clamp';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ZoomablePhoto } from './ZoomablePhoto';
import { ThemeContext } from '../../theme/ThemeContext';
import { themes } from '../../theme/themes';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Overlay } from '../Overlay';

type Props = { urls: string[]; initialIndex: number; onClose: () => void };

/** Full-screen photos with paging and zoom, always in the dark theme. Open while mounted. */
export function PhotoViewer({ urls, initialIndex, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<string>>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [zoomedIndex, setZoomedIndex] = useState<number>();
  const lastIndex = urls.length - 1;

  function formatLabel(index: number): string {
    return t('logbook.photos.label', { position: index + 1, total: urls.length });
  }

  function showPage(index: number): void {
    setPageIndex(index);
    setZoomedIndex(undefined);
    listRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <ThemeContext value={themes.dark}>
      <StatusBar style="light" />
      <Overlay onClose={onClose}>
        <FlatList
          ref={listRef}
          horizontal
          pagingEnabled
          scrollEnabled={zoomedIndex !== pageIndex}
          showsHorizontalScrollIndicator={false}
          data={urls}
          extraData={zoomedIndex}
          keyExtractor={(url) => url}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
          onScroll={({ nativeEvent: { contentOffset } }) =>
            setPageIndex(clamp(Math.round(contentOffset.x / width), 0, lastIndex))
          }
          renderItem={({ item, index }) => (
            <ZoomablePhoto
              url={item}
              label={formatLabel(index)}
              width={width}
              height={height}
              isZoomed={zoomedIndex === index}
              onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? index : undefined)}
            />
          )}
          style={styles.pages}
        />
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={onClose}
          style={[styles.control, { top: insets.top + spacing.sm, left: spacing.md }]}
        />
        {lastIndex > 0 && (
          <View style={[styles.control, styles.pager, { bottom: insets.bottom + spacing.xl }]}>
            <IconButton
              icon="chevron-back"
              label={t('logbook.photos.previous')}
              disabled={pageIndex === 0}
              onPress={() => showPage(Math.min(pageIndex - 1, lastIndex))}
            />
            <AppText variant="label" aria-live="polite">
              {formatLabel(pageIndex)}
            </AppText>
            <IconButton
              icon="chevron-forward"
              label={t('logbook.photos.next')}
              disabled={pageIndex >= lastIndex}
              onPress={() => showPage(pageIndex + 1)}
            />
          </View>
        )}
      </Overlay>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  pages: { backgroundColor: themes.dark.colors.page },
  control: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: themes.dark.colors.track,
  },
  pager: { alignSelf: 'center', flexDirection: 'row', alignItems: 'center' },
});
