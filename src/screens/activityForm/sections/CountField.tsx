import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ControlledTextBox } from '../../../components/form/ControlledTextBox';
import { Field } from '../../../components/form/Field';
import { Icon } from '../../../components/Icon';
import { calculateCountedWeight } from '../../../domain/countedHarvests';
import { parseNumber } from '../../../domain/numbers';
import { convertToMetric, getUnitSymbol } from '../../../domain/units';
import { useFormat } from '../../../hooks/useFormat';
import { useLanguage } from '../../../hooks/useLanguage';
import { useAppSelector } from '../../../store/hooks';
import { selectUnitSystem } from '../../../store/sessionSlice';
import { spacing } from '../../../theme/tokens';
import type { FormControl } from '../useActivityForm';

type Props = { control: FormControl; autoFocus: boolean; onToggleMode: () => void };

/** A harvest's quantity as count × weight each. */
export function CountField({ control, autoFocus, onToggleMode }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const language = useLanguage();
  const unitSystem = useAppSelector(selectUnitSystem);
  const [countText, weightText] = useWatch({ control, name: ['itemCount', 'itemWeight'] });
  const { errors } = useFormState({ control, name: ['itemCount', 'itemWeight'] });

  const { quantity, unit } = calculateCountedWeight(
    parseNumber(countText, language) ?? 0,
    convertToMetric(parseNumber(weightText, language) ?? 0, 'g', unitSystem),
    unitSystem,
  );
  const errorKey = (errors.itemCount ?? errors.itemWeight)?.message;

  return (
    <Field
      label={t('activityForm.quantity.label')}
      action={{ label: t('activityForm.quantity.weightMode'), onPress: onToggleMode }}
      errorKey={errorKey}
    >
      <View style={styles.row}>
        <View style={styles.column}>
          <ControlledTextBox
            control={control}
            name="itemCount"
            aria-label={t('activityForm.quantity.itemCount')}
            isLarge
            inputMode="numeric"
            placeholder="0"
            autoFocus={autoFocus}
          />
          <AppText variant="caption" color="muted">
            {t('activityForm.quantity.itemCount')}
          </AppText>
        </View>
        <View style={styles.operator}>
          <Icon name="close" color="muted" />
        </View>
        <View style={styles.column}>
          <ControlledTextBox
            control={control}
            name="itemWeight"
            aria-label={t('activityForm.quantity.itemWeight')}
            isLarge
            inputMode="decimal"
            placeholder="0"
            suffix={getUnitSymbol('g', unitSystem)}
          />
          <AppText variant="caption" color="muted">
            {t('activityForm.quantity.itemWeight')}
          </AppText>
        </View>
      </View>
      {quantity > 0 && !errorKey && (
        <AppText variant="bodyStrong" color="primary" aria-live="polite">
          {t('activityForm.quantity.total', { weight: formatQuantity(quantity, unit) })}
        </AppText>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, gap: spacing.xs },
  operator: { paddingTop: spacing.xl },
});
