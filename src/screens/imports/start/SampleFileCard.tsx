import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { CropImage } from '../../../components/art/CropImage';
import { PrimaryGradient } from '../../../components/PrimaryGradient';
import { RowGroup } from '../../../components/RowGroup';
import { useNow } from '../../../hooks/useClock';
import { useCropCatalog } from '../../../hooks/useCropCatalog';
import { useFormat } from '../../../hooks/useFormat';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { radii, spacing } from '../../../theme/tokens';

const HEADERS = ['date', 'crop', 'quantity'] as const;
const SAMPLE_ROWS = [
  { monthIndex: 5, day: 25, cropId: 'carrot', weightKg: 1.5 },
  { monthIndex: 6, day: 14, cropId: 'courgette', weightKg: 0.85 },
  { monthIndex: 7, day: 23, cropId: 'tomato', weightKg: 4.2 },
];

export function SampleFileCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPattern, formatWeight } = useFormat();
  const { getCropName } = useCropCatalog();
  const year = useNow().getFullYear() - 1;

  return (
    <PrimaryGradient style={styles.hero}>
      <AppText role="heading" variant="figure" color="onFill">
        {t('imports.start.heading')}
      </AppText>
      <AppText color="onFill">{t('imports.start.message')}</AppText>
      <View accessible role="img" aria-label={t('imports.start.sample')} style={styles.table}>
        {/* As an illustration, the table keeps its text size. */}
        <View aria-hidden>
          <RowGroup>
            <View style={[styles.row, styles.headerRow]}>
              {HEADERS.map((field) => (
                <AppText
                  key={field}
                  variant="captionStrong"
                  tone="primary"
                  allowFontScaling={false}
                  style={styles[field]}
                >
                  {t(`imports.fields.${field}`)}
                </AppText>
              ))}
            </View>
            {SAMPLE_ROWS.map(({ monthIndex, day, cropId, weightKg }) => (
              <View key={cropId} style={styles.row}>
                <AppText variant="caption" allowFontScaling={false} style={styles.date}>
                  {formatPattern(new Date(year, monthIndex, day), 'P')}
                </AppText>
                <View style={[styles.crop, styles.cropCell]}>
                  <CropImage cropId={cropId} size={18} />
                  <AppText variant="caption" allowFontScaling={false}>
                    {getCropName(cropId)}
                  </AppText>
                </View>
                <AppText variant="caption" allowFontScaling={false} style={styles.quantity}>
                  {formatWeight(weightKg)}
                </AppText>
              </View>
            ))}
          </RowGroup>
        </View>
      </View>
    </PrimaryGradient>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  hero: { gap: spacing.xs, padding: spacing.lg, borderRadius: radii.hero },
  table: { marginTop: spacing.md },
  row: { flexDirection: 'row', paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  headerRow: { backgroundColor: tones.primary.background },
  date: { flex: 4 },
  crop: { flex: 5 },
  quantity: { flex: 3 },
  cropCell: { flexDirection: 'row', gap: spacing.xs },
}));
