import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { AreaShare } from './AreaShare';
import { EditorIntro } from './EditorIntro';
import { useMeasureInput } from './useMeasureInput';
import type { PlotSeason } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { useSingleSubmit } from '../../../components/form/useSingleSubmit';
import { useSeasons } from '../../../components/plots/useSeasons';
import { StackHeader } from '../../../components/StackHeader';
import type { RecordChange } from '../../../domain/mutations';
import { findCropAreaError, findCropAreaM2, setCropArea } from '../../../domain/plots';
import { useFormat } from '../../../hooks/useFormat';
import { useRecordCommands } from '../../../hooks/useRecordCommands';
import { useShowToast } from '../../../hooks/useShowToast';
import { useAppSelector } from '../../../store/hooks';
import { selectPlotsById } from '../../../store/recordSelectors';

type Props = StaticScreenProps<{
  crop: string;
  areaSeasons: PlotSeason[];
}>;

export function CropAreaScreen({ route }: Props): ReactNode {
  const { crop, areaSeasons } = route.params;
  const { t } = useTranslation();
  const { formatSeason } = useSeasons();
  const showToast = useShowToast();
  const { formatMeasure } = useFormat();
  const { saveChanges } = useRecordCommands();
  const plotsById = useAppSelector(selectPlotsById);
  const areaInput = useMeasureInput('m²', 'quantity');
  const fields = areaSeasons.flatMap(({ plotId, season }) => {
    const plot = plotsById[plotId];
    if (!plot) return [];
    const areaM2 = findCropAreaM2(plot.cropAreas, { crop, season });
    return [{ name: `${plotId}_${season}`, plot, season, areaM2 }];
  });
  const fieldSchemas = fields.map(({ name, plot, areaM2 }) => {
    const schema = areaInput.createSchema(areaM2).superRefine((value, context) => {
      const message = findCropAreaError(plot, value);
      if (message) context.addIssue({ code: 'custom', message });
    });
    return [name, schema] as const;
  });
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(z.object(Object.fromEntries(fieldSchemas))),
    defaultValues: Object.fromEntries(
      fields.map(({ name, areaM2 }) => [name, areaInput.formatInput(areaM2)]),
    ),
  });
  const areaTexts = useWatch({ control });
  const { dirtyFields, isDirty, isSubmitting, submitCount, touchedFields } = formState;
  const { discardDialog, closeForm } = useDiscardGuard(isDirty);

  /** An area in only one season would make its yield incomparable with the earlier ones. */
  function fillEarlierSeasons(plotId: string, editedSeason: number, text: string): void {
    for (const { name, plot, season, areaM2 } of fields) {
      if (plot.id === plotId && season < editedSeason && areaM2 === null && !touchedFields[name]) {
        setValue(name, text, { shouldDirty: true, shouldValidate: submitCount > 0 });
      }
    }
  }

  const saveAreas = useSingleSubmit(async (areasByName: Record<string, number | null>) => {
    const editedFields = fields.filter(({ name }) => dirtyFields[name]);
    const changes = uniq(editedFields.map(({ plot }) => plot)).map((original): RecordChange => {
      let record = original;
      for (const { name, season } of editedFields.filter(({ plot }) => plot === original)) {
        record = setCropArea(record, { crop, season }, areasByName[name] ?? null);
      }
      return { kind: 'plot', original, record };
    });
    if (!(await saveChanges(changes))) return false;
    closeForm();
    showToast({ message: t('analytics.area.saved') });
    return true;
  });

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
      {fields.map(({ name, plot, season, areaM2 }) => (
        <Card key={name}>
          <TextField
            control={control}
            name={name}
            label={t('analytics.area.field', { plot: plot.name, season: formatSeason(season) })}
            hint={t('analytics.area.hint', { area: formatMeasure(plot.areaM2, 'm²') })}
            suffix={areaInput.symbol}
            inputMode="decimal"
            onChangeText={(text) => fillEarlierSeasons(plot.id, season, text)}
          />
          <AreaShare
            areaM2={areaInput.createSchema(areaM2).safeParse(areaTexts[name]).data ?? plot.areaM2}
            plotAreaM2={plot.areaM2}
          />
        </Card>
      ))}
      {discardDialog}
    </FormScreen>
  );
}
