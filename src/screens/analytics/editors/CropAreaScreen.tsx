import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EditorIntro } from './EditorIntro';
import { useMeasureInput } from './useMeasureInput';
import type { CropPlotArea } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { useSeasons } from '../../../components/plots/useSeasons';
import { StackHeader } from '../../../components/StackHeader';
import type { RecordChange } from '../../../domain/mutations';
import { findCropAreaError, findCropAreaM2, setCropArea } from '../../../domain/plots';
import { useFormat } from '../../../hooks/useFormat';
import { useRecordCommands } from '../../../hooks/useRecordCommands';
import { useToast } from '../../../hooks/useToast';
import { useAppSelector } from '../../../store/hooks';
import { selectPlotsById } from '../../../store/recordSelectors';

type Props = StaticScreenProps<{
  crop: string;
  areaByPlot: Pick<CropPlotArea, 'plotId' | 'season'>[];
}>;

export function CropAreaScreen({ route }: Props): ReactNode {
  const { crop, areaByPlot } = route.params;
  const { t } = useTranslation();
  const { formatSeason } = useSeasons();
  const showToast = useToast();
  const { formatMeasure } = useFormat();
  const { saveChanges } = useRecordCommands();
  const plotsById = useAppSelector(selectPlotsById);
  const areaInput = useMeasureInput('m²', 'quantity');
  const fields = areaByPlot.flatMap(({ plotId, season }) => {
    const plot = plotsById[plotId];
    return plot ? [{ plot, season, areaM2: findCropAreaM2(plot.cropAreas, { crop, season }) }] : [];
  });
  const fieldSchemas = fields.map(({ plot, areaM2 }) => {
    const schema = areaInput.createSchema(areaM2).superRefine((value, context) => {
      const message = findCropAreaError(plot, value);
      if (message) context.addIssue({ code: 'custom', message });
    });
    return [plot.id, schema] as const;
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object(Object.fromEntries(fieldSchemas))),
    defaultValues: Object.fromEntries(
      fields.map(({ plot, areaM2 }) => [plot.id, areaInput.formatInput(areaM2)]),
    ),
  });
  const { dirtyFields, isDirty, isSubmitting, submitCount } = formState;
  const { discardDialog, closeForm } = useDiscardGuard(isDirty);

  async function saveAreas(areasByPlotId: Record<string, number | null>): Promise<void> {
    const changes = fields
      .filter(({ plot }) => dirtyFields[plot.id])
      .map(({ plot, season }): RecordChange => ({
        kind: 'plot',
        original: plot,
        record: setCropArea(plot, { crop, season }, areasByPlotId[plot.id] ?? null),
      }));
    if (!(await saveChanges(changes))) return;
    closeForm();
    showToast({ message: t('analytics.area.saved') });
  }

  return (
    <FormScreen
      header={<StackHeader title={t('analytics.area.set')} dismissAction="close" />}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSubmitting}
          onPress={handleSubmit(saveAreas)}
        />
      }
      submitCount={submitCount}
    >
      <EditorIntro crop={crop} message={t('analytics.area.intro')} />
      {fields.map(({ plot, season }) => (
        <TextField
          key={plot.id}
          control={control}
          name={plot.id}
          label={t('analytics.area.field', { plot: plot.name, season: formatSeason(season) })}
          hint={t('analytics.area.hint', { area: formatMeasure(plot.areaM2, 'm²') })}
          suffix={areaInput.symbol}
          inputMode="decimal"
        />
      ))}
      {discardDialog}
    </FormScreen>
  );
}
