import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { InlineError } from '../../components/form/InlineError';
import { TextButton } from '../../components/TextButton';
import type { LocationMode, LocationResult } from '../../domain/locationDraft';
import { calculateAreaM2 } from '../../domain/polygons';
import { useFormat } from '../../hooks/useFormat';
import { spacing, textVariants } from '../../theme/tokens';

type Props = LocationResult & { mode: LocationMode; pointCount: number; onClear: () => void };

/** The live area or the next step, above a hint or the outline's error. */
export function LocationStatus({
  mode,
  pointCount,
  location,
  errorKey,
  onClear,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatArea } = useFormat();

  function describeStatus(): { title: string; hint: string } {
    if (location?.polygon) {
      return {
        title: formatArea(calculateAreaM2(location.polygon)),
        hint: t('plots.location.moveCornerHint'),
      };
    }
    if (location) {
      return { title: t('plots.location.pointSet'), hint: t('plots.location.movePointHint') };
    }
    return {
      title:
        pointCount > 0
          ? t('plots.location.cornerCount', { count: pointCount })
          : t(`plots.location.${mode}Prompt`),
      hint: t(`plots.location.${mode}Hint`),
    };
  }

  const { title, hint } = describeStatus();
  return (
    <View style={styles.status}>
      <View style={styles.titleRow}>
        <AppText aria-live="polite" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {mode === 'outline' && pointCount > 0 && (
          <TextButton label={t('common.clear')} onPress={onClear} />
        )}
      </View>
      <View style={styles.message}>
        {errorKey ? (
          <InlineError errorKey={errorKey} />
        ) : (
          <AppText variant="caption" color="secondary">
            {hint}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  // Two lines are reserved, so that a new message does not resize the map between two taps.
  message: { minHeight: 2 * textVariants.caption.lineHeight },
});
