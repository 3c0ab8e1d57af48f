import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActivityIcon } from '../../components/activity/ActivityIcon';
import { AppText } from '../../components/AppText';
import { CropImage } from '../../components/art/CropImage';
import { Icon } from '../../components/Icon';
import { PendingTag } from '../../components/PendingTag';
import { getActivityRules } from '../../domain/activityRules';
import type { Activity } from '../../domain/records';
import { useCropCatalog } from '../../hooks/useCropCatalog';
import { useFormat } from '../../hooks/useFormat';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';

type Props = { activity: Activity };

const IMAGE_SIZE = 48;

export function ActivityHero({ activity }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { getCropName } = useCropCatalog();
  const { type, crop, variety, quantity, unit } = activity;
  const backgroundColor = useTheme().tones[type].background;
  const date = new Date(activity.at);

  return (
    <View style={[styles.hero, { backgroundColor }]}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="figure">{crop ? getCropName(crop) : t('common.wholePlot')}</AppText>
          {variety ? <AppText color="secondary">{variety}</AppText> : null}
          {quantity !== null && unit && (
            <View accessible style={styles.quantity}>
              <AppText variant="display" tone={type} maxFontSizeMultiplier={1}>
                {format.formatQuantity(quantity, unit)}
              </AppText>
              {getActivityRules(type).isUndiluted && (
                <AppText variant="caption" color="secondary">
                  {t('logbook.fields.beforeDilution')}
                </AppText>
              )}
            </View>
          )}
        </View>
        <View style={styles.image}>
          {crop ? (
            <CropImage cropId={crop} size={IMAGE_SIZE} />
          ) : (
            <ActivityIcon type={type} size={IMAGE_SIZE} />
          )}
        </View>
      </View>
      <View style={styles.row}>
        <Icon name="calendar-outline" size={18} tone={type} />
        <AppText variant="label" color="secondary" style={styles.texts}>
          {`${format.formatDay(date)}, ${format.formatTime(date)}`}
        </AppText>
        <PendingTag recordId={activity.id} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.hero },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  quantity: { marginTop: spacing.xs },
  image: {
    width: IMAGE_SIZE + 2 * spacing.lg,
    height: IMAGE_SIZE + 2 * spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
}));
