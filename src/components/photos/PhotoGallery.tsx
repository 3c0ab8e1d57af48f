import chunk from 'lodash/chunk';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';
import { radii, spacing } from '../../theme/tokens';
import { Touchable } from '../Touchable';

type Props = { urls: string[] };

/** A grid of photos that fills its width. A press opens the PhotoViewer. */
export function PhotoGallery({ urls }: Props): ReactNode {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number>();
  const total = urls.length;
  const rows = chunk([...urls.entries()], total === 4 ? 2 : 3);

  return (
    <View>
      <View style={styles.grid}>
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {row.map(([index, url]) => {
              const label = t('logbook.photos.label', { position: index + 1, total });
              return (
                <Touchable
                  key={url}
                  aria-label={label}
                  onPress={() => setOpenIndex(index)}
                  style={styles.cell}
                >
                  <Photo
                    url={url}
                    label={label}
                    size="thumbnail"
                    style={{ aspectRatio: row.length === 3 ? 1 : 3 / 2 }}
                  />
                </Touchable>
              );
            })}
          </View>
        ))}
      </View>
      {openIndex !== undefined && (
        <PhotoViewer urls={urls} initialIndex={openIndex} onClose={() => setOpenIndex(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs, borderRadius: radii.card, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: spacing.xs },
  cell: { flex: 1 },
});
