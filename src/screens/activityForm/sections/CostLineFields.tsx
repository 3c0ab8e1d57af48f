import { useMemo, type ReactNode } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ControlledTextBox } from '../../../components/form/ControlledTextBox';
import { InlineError } from '../../../components/form/InlineError';
import { SuggestionChips } from '../../../components/form/SuggestionChips';
import { IconButton } from '../../../components/IconButton';
import { listCostLabels } from '../../../domain/activityHistory';
import type { Activity } from '../../../domain/records';
import { spacing } from '../../../theme/tokens';
import type { FormControl } from '../useActivityForm';

type Props = { control: FormControl; index: number; history: Activity[]; onRemove: () => void };

export function CostLineFields({ control, index, history, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const { field: labelField } = useController({ control, name: `costs.${index}.label` });
  const errors = useFormState({ control, name: 'costs' }).errors.costs?.[index];
  const type = useWatch({ control, name: 'type' });
  const suggestions = useMemo(() => listCostLabels(history, type), [history, type]);
  const number = index + 1;

  return (
    <View style={styles.line}>
      <View style={styles.row}>
        <View style={styles.label}>
          <ControlledTextBox
            control={control}
            name={`costs.${index}.label`}
            aria-label={t('activityForm.costs.label', { number })}
            placeholder={t('activityForm.costs.labelPlaceholder')}
            returnKeyType="done"
          />
        </View>
        <View style={styles.amount}>
          <ControlledTextBox
            control={control}
            name={`costs.${index}.amount`}
            aria-label={t('activityForm.costs.amount', { number })}
            placeholder={t('activityForm.costs.amountPlaceholder')}
            inputMode="decimal"
            suffix="€"
          />
        </View>
        <IconButton
          icon="trash-outline"
          color="muted"
          label={t('activityForm.costs.remove', { number })}
          onPress={onRemove}
          style={styles.removeButton}
        />
      </View>
      <InlineError errorKey={(errors?.label ?? errors?.amount)?.message} />
      <SuggestionChips
        suggestions={suggestions}
        text={labelField.value}
        onSelect={labelField.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 8 },
  amount: { flex: 7 },
  removeButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
