import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { ControlledTextBox } from './ControlledTextBox';
import { ExpandableRow } from './ExpandableRow';
import { InlineError } from './InlineError';
import { parseNumber } from '../../domain/numbers';
import { useFormat } from '../../hooks/useFormat';
import { useLanguage } from '../../hooks/useLanguage';

type Props<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  title: string;
  inputLabel: string;
};

const PRESET_MINUTES = [15, 30, 60, 120, 240];

/** A row of a RowGroup for a number of minutes. */
export function DurationRow<Values extends FieldValues, Output>({
  control,
  name,
  title,
  inputLabel,
}: Props<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { field, fieldState } = useController({ control, name });
  const enteredMinutes = parseNumber(field.value, useLanguage()) ?? 0;

  return (
    <ExpandableRow
      icon="time-outline"
      title={title}
      summary={enteredMinutes > 0 ? formatDuration(enteredMinutes) : t('common.add')}
      hasError={fieldState.invalid}
    >
      <ControlledTextBox
        control={control}
        name={name}
        aria-label={inputLabel}
        placeholder={inputLabel}
        inputMode="numeric"
        suffix={t('activityForm.labor.unit')}
      />
      <InlineError errorKey={fieldState.error?.message} />
      <ChipRow>
        {PRESET_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            role="radio"
            label={formatDuration(minutes)}
            isSelected={minutes === enteredMinutes}
            onPress={() => field.onChange(String(minutes))}
          />
        ))}
      </ChipRow>
    </ExpandableRow>
  );
}
