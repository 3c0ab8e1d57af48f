import { zodResolver } from '@hookform/resolvers/zod';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CropRow } from './CropRow';
import { DueDateField } from './DueDateField';
import { PlotRow } from './PlotRow';
import { RepeatRow } from './RepeatRow';
import {
  convertToTaskFormValues,
  createTaskFormSchema,
  type TaskFormOutput,
  type TaskFormValues,
} from './taskFormSchema';
import { TypeGrid } from '../../../components/activity/TypeGrid';
import { Button } from '../../../components/Button';
import { DurationRow } from '../../../components/form/DurationRow';
import { Field } from '../../../components/form/Field';
import { FormScreen } from '../../../components/form/FormScreen';
import { RejectionBanner } from '../../../components/form/RejectionBanner';
import { TextField } from '../../../components/form/TextField';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { useSingleSubmit } from '../../../components/form/useSingleSubmit';
import { RowGroup } from '../../../components/RowGroup';
import type { Task } from '../../../domain/records';
import { useFormat } from '../../../hooks/useFormat';
import { useLanguage } from '../../../hooks/useLanguage';
import { useRecordCommands } from '../../../hooks/useRecordCommands';
import { useShowToast } from '../../../hooks/useShowToast';
import { useToday } from '../../../hooks/useToday';
import { useAppSelector } from '../../../store/hooks';
import { selectPlotsById } from '../../../store/recordSelectors';

type Props = { header: ReactNode; initial: Task; original?: Task; fixedMutationId?: number };

export function TaskForm({ header, initial, original, fixedMutationId }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const showToast = useShowToast();
  const { saveChanges } = useRecordCommands();
  const plotsById = useAppSelector(selectPlotsById);
  const today = useToday();
  const { control, formState, handleSubmit } = useForm<TaskFormValues, unknown, TaskFormOutput>({
    defaultValues: convertToTaskFormValues(initial),
    resolver: zodResolver(createTaskFormSchema(useLanguage(), today)),
  });
  const { field: typeField } = useController({ control, name: 'activityType' });
  const { discardDialog, closeForm } = useDiscardGuard(formState.isDirty);

  const saveTask = useSingleSubmit(async (fields: TaskFormOutput) => {
    // A plot that was deleted or refused is unlinked, as the form shows it.
    const plotId = plotsById[fields.plotId ?? '']?.id ?? null;
    const record = { ...initial, ...fields, plotId };
    const isStored = await saveChanges([{ kind: 'task', record, original }], fixedMutationId);
    if (!isStored) return false;

    const date = formatDate(parseISO(record.dueDate));
    closeForm();
    showToast({
      message: original ? t('planner.toasts.saved') : t('planner.toasts.planned', { date }),
    });
    return true;
  });

  return (
    <FormScreen
      header={header}
      footer={<Button label={t('common.save')} onPress={() => void handleSubmit(saveTask)()} />}
      submitCount={formState.submitCount}
    >
      <RejectionBanner mutationId={fixedMutationId} />
      <TextField
        control={control}
        name="title"
        label={t('planner.form.title')}
        placeholder={t('planner.form.titlePlaceholder')}
        autoFocus={initial.title === ''}
        returnKeyType="done"
      />
      <DueDateField control={control} today={today} />
      <Field label={t('planner.form.type')}>
        <TypeGrid
          value={typeField.value}
          onChange={(type) => typeField.onChange(type === typeField.value ? null : type)}
        />
      </Field>
      <RowGroup>
        <PlotRow control={control} />
        <CropRow control={control} />
        <DurationRow
          control={control}
          name="estMin"
          title={t('planner.form.duration')}
          inputLabel={t('planner.form.minutes')}
        />
        <RepeatRow control={control} />
      </RowGroup>
      <TextField
        control={control}
        name="note"
        label={t('planner.form.note')}
        placeholder={t('planner.form.notePlaceholder')}
        multiline
      />
      {discardDialog}
    </FormScreen>
  );
}
