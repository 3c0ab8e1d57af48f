import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatTotals } from './formatTotals';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/TextButton';
import { calculateActivityTotals } from '../../domain/activityTotals';
import type { Activity } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';

type Props = { activities: Activity[]; onClear: () => void };

export function FilterSummary({ activities, onClear }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const totals = useMemo(() => calculateActivityTotals(activities), [activities]);
  const totalsText = formatTotals(totals, format);
  const count = totals.activityCount;

  return (
    <View style={styles.summary}>
      <View accessible aria-live="polite" style={styles.texts}>
        <AppText variant="bodyStrong">
          {t('logbook.activityCount', { count, number: format.formatNumber(count) })}
        </AppText>
        {totalsText ? (
          <AppText variant="caption" color="secondary">
            {totalsText}
          </AppText>
        ) : null}
      </View>
      <TextButton label={t('common.clear')} onPress={onClear} />
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: tones.primary.background,
  },
  texts: { flex: 1 },
}));
