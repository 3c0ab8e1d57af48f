import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PublicActivity } from '../../api/generated';
import { joinDetails } from '../../domain/text';
import { useCropCatalog } from '../../hooks/useCropCatalog';
import { useFormat } from '../../hooks/useFormat';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { ActivityTile } from '../activity/ActivityTile';
import { AppText } from '../AppText';
import { PhotoGallery } from '../photos/PhotoGallery';

type Props = { activity: PublicActivity; distanceKm?: number | null; showsNoteAndPhotos?: boolean };

/** The public fields of an activity. */
export function ActivitySummary({
  activity,
  distanceKm = null,
  showsNoteAndPhotos = false,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { getCropName } = useCropCatalog();
  const { type, crop, variety, date, quantity, unit, note, photoUrls } = activity;
  const distance = distanceKm !== null && format.formatMeasure(Math.max(distanceKm, 1), 'km', 0);

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <ActivityTile type={type} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText variant="bodyStrong" style={styles.title}>
              {crop
                ? t(`community.activityTitles.${type}`, { crop: getCropName(crop) })
                : t(`common.activityTypes.${type}`)}
            </AppText>
            {quantity !== null && unit && (
              <AppText variant="bodyStrong">{format.formatQuantity(quantity, unit)}</AppText>
            )}
          </View>
          <AppText variant="caption" color="muted">
            {joinDetails([
              variety,
              format.formatShortDay(parseISO(date)),
              distance && t('community.post.distance', { distance }),
            ])}
          </AppText>
        </View>
      </View>
      {showsNoteAndPhotos && note !== '' && <AppText color="secondary">{note}</AppText>}
      {showsNoteAndPhotos && photoUrls.length > 0 && <PhotoGallery urls={photoUrls} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.page,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
}));
