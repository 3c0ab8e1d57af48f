import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { AreaField } from '../../../components/form/AreaField';
import { TextField } from '../../../components/form/TextField';
import { Sheet } from '../../../components/Sheet';
import {
  buildPlotFormValues,
  createBlankPlot,
  createPlotFormSchema,
  type PlotFormValues,
} from '../../../domain/plotForm';
import type { Plot } from '../../../domain/records';
import { useClock } from '../../../hooks/useClock';
import { useLanguage } from '../../../hooks/useLanguage';
import { useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../store/sessionSlice';

type Props = {
  /** For a plot that the file names. Without it, the sheet also asks for the name. */
  namedPlot?: Pick<Plot, 'name' | 'areaM2'>;
  onSubmit: (plot: Plot) => void;
  onClose: () => void;
  children?: ReactNode;
};

export function NewPlotSheet({ namedPlot, onSubmit, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const getNow = useClock();
  const user = useAppSelector(selectUser);
  const settings = { language: useLanguage(), unitSystem: user.unitSystem };
  const [initialPlot] = useState(() => ({
    ...createBlankPlot(user, randomUUID(), getNow()),
    ...namedPlot,
  }));
  const { control, handleSubmit, formState } = useForm<PlotFormValues, unknown, Plot>({
    defaultValues: buildPlotFormValues(initialPlot, settings),
    resolver: zodResolver(createPlotFormSchema(initialPlot, settings)),
  });
  const submitForm = handleSubmit((plot) => {
    onClose();
    onSubmit(plot);
  });

  return (
    <Sheet
      title={namedPlot?.name ?? t('imports.plots.newPlot')}
      onClose={onClose}
      footer={
        <Button
          label={t(namedPlot ? 'common.apply' : 'imports.plots.create')}
          disabled={formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      }
    >
      {!namedPlot && (
        <TextField control={control} name="name" label={t('plots.editor.name')} autoFocus />
      )}
      <AreaField
        control={control}
        name="area"
        unitName="areaUnit"
        label={t('plots.editor.area')}
        hint={t('imports.plots.areaHint')}
        autoFocus={namedPlot !== undefined}
      />
      {children}
    </Sheet>
  );
}
