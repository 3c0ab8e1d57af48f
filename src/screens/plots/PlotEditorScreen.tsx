import type { StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useController, useWatch, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CropAreasField } from './CropAreasField';
import { CropsField } from './CropsField';
import { LocationField } from './LocationField';
import { usePlotForm } from './usePlotForm';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { AreaField } from '../../components/form/AreaField';
import { Field } from '../../components/form/Field';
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
import { createBlankPlot, type PlotFormValues } from '../../domain/plotForm';
import { PLOT_KINDS, type PlotLocation } from '../../domain/plots';
import type { Plot } from '../../domain/records';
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
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const { value: covered, onChange: setCovered } = useController({
    control,
    name: 'covered',
  }).field;
  const crops = useWatch({ control, name: 'crops' });
  const { discardDialog, closeForm } = useDiscardGuard(formState.isDirty);

  const savePlot = useSingleSubmit(async (record: Plot) => {
    if (!(await saveChanges([{ kind: 'plot', record, original }], fixedMutationId))) return false;
    closeForm();
    showToast({ message: t('plots.toasts.saved') });
    return true;
  });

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
        placeholder="0"
        isLarge
      />
      <Field label={t('plots.editor.kind')}>
        <ChipRow wrap>
          {PLOT_KINDS.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`common.plotKinds.${option}`)}
              isSelected={option === kind}
              onPress={() => setKind(option)}
            />
          ))}
        </ChipRow>
      </Field>
      <LocationField control={control} plotId={initialPlot.id} kind={kind} />
      <RowGroup>
        <SwitchRow
          icon="umbrella-outline"
          title={t('plots.covered')}
          subtitle={t('plots.editor.coveredHint')}
          value={covered}
          onChange={setCovered}
        />
      </RowGroup>
      <CropsField control={control} />
      <CropAreasField
        control={control}
        crops={crops}
        storedAreas={initialPlot.cropAreas}
        season={cropAreaSeason}
        onSeasonChange={setCropAreaSeason}
      />
      {discardDialog}
    </FormScreen>
  );
}
