import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { ControlledTextBox } from '../../../components/form/ControlledTextBox';
import { ExpandableRow } from '../../../components/form/ExpandableRow';
import { InlineError } from '../../../components/form/InlineError';
import { parseNumber } from '../../../domain/numbers';
import { useFormat } from '../../../hooks/useFormat';
import { useLanguage } from '../../../hooks/useLanguage';
import type { FormControl } from '../useActivityForm';

type Props = { control: FormControl };

const PRESET_MINUTES = [15, 30, 60, 120, 240];

export function LaborRow({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { field, fieldState } = useController({ control, name: 'laborMin' });
  const laborMin = parseNumber(field.value, useLanguage()) ?? 0;

  return (
    <ExpandableRow
      icon="time-outline"
      title={t('activityForm.labor.title')}
      summary={laborMin > 0 ? formatDuration(laborMin) : t('common.add')}
      hasError={fieldState.invalid}
    >
      <ControlledTextBox
        control={control}
        name="laborMin"
        aria-label={t('activityForm.labor.minutes')}
        placeholder={t('activityForm.labor.minutes')}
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
            isSelected={minutes === laborMin}
            onPress={() => field.onChange(String(minutes))}
          />
        ))}
      </ChipRow>
    </ExpandableRow>
  );
}
