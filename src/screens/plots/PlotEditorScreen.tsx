import { useNavigation, useRoute, type StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useController, useWatch, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { CropAreasField } from './CropAreasField';
import { CropsField } from './CropsField';
import { KindField } from './KindField';
import { LocationField } from './LocationField';
import { PlotCountRow } from './PlotCountRow';
import { usePlotForm } from './usePlotForm';
import { Button } from '../../components/Button';
import { AreaField } from '../../components/form/AreaField';
import { FormScreen } from '../../components/form/FormScreen';
import { RejectionBanner } from '../../components/form/RejectionBanner';
import { TextField } from '../../components/form/TextField';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useSingleSubmit } from '../../components/form/useSingleSubmit';
import { useSeasons } from '../../components/plots/useSeasons';
import { RowGroup } from '../../components/RowGroup';
import { StackHeader } from '../../components/StackHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { limits } from '../../domain/limits.generated';
import type { LocationMode } from '../../domain/locationDraft';
import type { RecordChange } from '../../domain/mutations';
import { createBlankPlot, type PlotFormOutput, type PlotFormValues } from '../../domain/plotForm';
import type { PlotLocation } from '../../domain/plots';
import { buildPlotSeries } from '../../domain/plotSeries';
import { useClock } from '../../hooks/useClock';
import { useEditedRecord, type EditorParams } from '../../hooks/useEditedRecord';
import { useRecordCommands } from '../../hooks/useRecordCommands';
import { useShowToast } from '../../hooks/useShowToast';
import { useAppSelector } from '../../store/hooks';
import { selectPlotsById } from '../../store/recordSelectors';
import { selectUser } from '../../store/sessionSlice';

/** `pickedLocation` is the result of the location screen. */
type Props = StaticScreenProps<(EditorParams & { pickedLocation?: PlotLocation }) | undefined>;

export function PlotEditorScreen({ route }: Props): ReactNode {
  const { fixedMutationId, pickedLocation } = route.params ?? {};
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editorRouteKey = useRoute().key;
  const showToast = useShowToast();
  const getNow = useClock();
  const { saveChanges } = useRecordCommands();
  const user = useAppSelector(selectUser);
  const { initial, original } = useEditedRecord(selectPlotsById, route.params);
  const [initialPlot] = useState(() => initial ?? createBlankPlot(user, randomUUID(), getNow()));
  const [cropAreaSeason, setCropAreaSeason] = useState(useSeasons().currentSeason);

  const { control, formState, getValues, handleSubmit, setFocus } = usePlotForm(
    initialPlot,
    pickedLocation,
  );
  const { field: coveredField } = useController({ control, name: 'covered' });
  const [kind, crops] = useWatch({ control, name: ['kind', 'crops'] });
  const { discardDialog, closeForm } = useDiscardGuard(formState.isDirty);

  const savePlot = useSingleSubmit(async ({ plot, plotCount }: PlotFormOutput) => {
    const changes = buildPlotSeries(plot, plotCount, randomUUID).map((record): RecordChange => ({
      kind: 'plot',
      record,
      original,
    }));
    if (!(await saveChanges(changes, fixedMutationId))) return false;
    closeForm();
    showToast({ message: t('plots.toasts.saved', { count: plotCount }) });
    return true;
  });

  function openMap(mode?: LocationMode): void {
    Keyboard.dismiss();
    const location = getValues('location');
    navigation.navigate('PlotLocation', { plotId: initialPlot.id, location, mode, editorRouteKey });
  }

  function showInvalidSeason(errors: FieldErrors<PlotFormValues>): void {
    const edit = getValues('cropAreaEdits').find((_, index) => errors.cropAreaEdits?.[index]);
    if (edit) setCropAreaSeason(edit.season);
  }

  return (
    <FormScreen
      header={
        <StackHeader
          title={t(initial ? 'plots.editor.editTitle' : 'plots.editor.createTitle')}
          dismissAction="close"
        />
      }
      footer={
        <Button
          label={t('common.save')}
          isLoading={formState.isSubmitting}
          onPress={() => handleSubmit(savePlot, showInvalidSeason)()}
        />
      }
      submitCount={formState.submitCount}
    >
      <RejectionBanner mutationId={fixedMutationId} />
      <TextField
        control={control}
        name="name"
        label={t('plots.editor.name')}
        placeholder={t('plots.editor.namePlaceholder')}
        maxLength={limits.MAX_NAME_LENGTH}
        autoFocus={!initial}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('area')}
      />
      <AreaField
        control={control}
        name="area"
        unitName="areaUnit"
        label={t('plots.editor.area')}
        action={{ label: t('plots.editor.measureArea'), onPress: () => openMap('outline') }}
        placeholder="0"
        isLarge
      />
      <CropsField control={control} plotId={initialPlot.id} />
      <CropAreasField
        control={control}
        crops={crops}
        storedAreas={initialPlot.cropAreas}
        season={cropAreaSeason}
        onSeasonChange={setCropAreaSeason}
      />
      <KindField control={control} />
      <LocationField control={control} kind={kind} onPress={openMap} />
      <RowGroup>
        <SwitchRow
          icon="umbrella-outline"
          title={t('plots.covered')}
          subtitle={t('plots.editor.coveredHint')}
          value={coveredField.value}
          onChange={coveredField.onChange}
        />
        {!initial && <PlotCountRow control={control} />}
      </RowGroup>
      {discardDialog}
    </FormScreen>
  );
}
