import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TaskFormControl } from './taskFormSchema';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Field } from '../../../components/form/Field';
import { addCalendarDays, formatCalendarDate } from '../../../domain/calendarDates';
import { getMaxDueDate } from '../../../domain/tasks';
import { useFormat } from '../../../hooks/useFormat';
import { useServices } from '../../../services/ServicesContext';

type Props = { control: TaskFormControl; today: string };

export function DueDateField({ control, today }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatShortDay } = useFormat();
  const { DateTimeDialog } = useServices();
  const { field, fieldState } = useController({ control, name: 'dueDate' });
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const presetDates = [today, addCalendarDays(today, 1)];
  const isPreset = presetDates.includes(field.value);
  const maximumDate = parseISO(getMaxDueDate(today));
  const label = t('planner.form.dueDate');

  return (
    <Field label={label} errorKey={fieldState.error?.message}>
      <ChipRow wrap>
        {presetDates.map((date) => (
          <Chip
            key={date}
            role="radio"
            label={formatShortDay(parseISO(date))}
            isSelected={date === field.value}
            onPress={() => field.onChange(date)}
          />
        ))}
        <Chip
          role="radio"
          icon="calendar-outline"
          label={isPreset ? t('planner.form.otherDate') : formatShortDay(parseISO(field.value))}
          isSelected={!isPreset}
          onPress={() => setIsDialogOpen(true)}
        />
      </ChipRow>
      {isDialogOpen && (
        <DateTimeDialog
          title={label}
          mode="date"
          value={min([parseISO(field.value), maximumDate])}
          maximumDate={maximumDate}
          onConfirm={(date) => field.onChange(formatCalendarDate(date))}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Field>
  );
}
