import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { convertToRepeatValues, type TaskFormControl } from './taskFormSchema';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { ControlledTextBox } from '../../../components/form/ControlledTextBox';
import { ExpandableRow } from '../../../components/form/ExpandableRow';
import { Field } from '../../../components/form/Field';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { describeRepeat } from '../../../components/tasks/describeRepeat';
import { parseNumber } from '../../../domain/numbers';
import { convertToDays } from '../../../domain/taskRecurrence';
import { useLanguage } from '../../../hooks/useLanguage';
import { spacing } from '../../../theme/tokens';

type Props = { control: TaskFormControl };

const PRESET_DAY_COUNTS = [null, 1, 3, 7, 14];
const UNITS = ['days', 'weeks'] as const;

export function RepeatRow({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const { field: countField, fieldState } = useController({ control, name: 'repeatCount' });
  const { field: unitField } = useController({
    control,
    name: 'repeatUnit',
    rules: { deps: 'repeatCount' },
  });
  const count = parseNumber(countField.value, useLanguage()) ?? 0;
  const repeatEveryDays = count > 0 ? convertToDays({ count, unit: unitField.value }) : null;

  function describeInterval(dayCount: number | null): string {
    return dayCount === null ? t('planner.form.noRepeat') : describeRepeat(t, dayCount);
  }

  function selectPreset(dayCount: number | null): void {
    const { repeatCount, repeatUnit } = convertToRepeatValues(dayCount);
    unitField.onChange(repeatUnit);
    countField.onChange(repeatCount);
  }

  return (
    <ExpandableRow
      icon="repeat"
      title={t('planner.form.repeat')}
      summary={describeInterval(repeatEveryDays)}
      hasError={fieldState.invalid}
    >
      <ChipRow wrap>
        {PRESET_DAY_COUNTS.map((dayCount) => (
          <Chip
            key={String(dayCount)}
            role="radio"
            label={describeInterval(dayCount)}
            isSelected={dayCount === repeatEveryDays}
            onPress={() => selectPreset(dayCount)}
          />
        ))}
      </ChipRow>
      <Field label={t('planner.form.repeatCount')} errorKey={fieldState.error?.message}>
        <View style={styles.interval}>
          <View style={styles.count}>
            <ControlledTextBox
              control={control}
              name="repeatCount"
              aria-label={t('planner.form.repeatCount')}
              inputMode="numeric"
            />
          </View>
          <View style={styles.unit}>
            <SegmentedControl
              label={t('planner.form.repeatUnit')}
              options={UNITS.map((value) => ({
                value,
                label: t(`planner.form.repeatUnits.${value}`),
              }))}
              value={unitField.value}
              onChange={unitField.onChange}
            />
          </View>
        </View>
      </Field>
    </ExpandableRow>
  );
}

const styles = StyleSheet.create({
  interval: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  count: { flex: 1 },
  unit: { flex: 2 },
});
