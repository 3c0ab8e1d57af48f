import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PlaceLocationField } from './PlaceLocationField';
import { useSavePlace } from './useSavePlace';
import type { Coordinate, PlaceResponse } from '../../api/generated';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SuspensionBanner } from '../../components/community/SuspensionBanner';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackHeader } from '../../components/StackHeader';
import { limits } from '../../domain/limits.generated';
import { PLACE_KINDS } from '../../domain/mapItems';
import { placeFormSchema, type PlaceFields } from '../../domain/placeForm';
import { useIsSuspended } from '../../hooks/useIsSuspended';
import { describeError } from '../../i18n/describeError';

type Props = StaticScreenProps<
  { place: PlaceResponse } | { place?: undefined; coordinate: Coordinate }
>;

export function PlaceFormScreen({ route: { params } }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSuspended = useIsSuspended();
  const { place } = params;
  const { lat, lng } = params.place ?? params.coordinate;
  const { error, savePlace } = useSavePlace(place?.id);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(placeFormSchema),
    defaultValues: {
      kind: place?.kind ?? 'farm',
      name: place?.name ?? '',
      openingNote: place?.openingNote ?? '',
      coordinate: { lat, lng },
    },
  });
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const { value: coordinate, onChange: setCoordinate } = useController({
    control,
    name: 'coordinate',
  }).field;
  const { discardDialog, closeForm } = useDiscardGuard(formState.isDirty);

  async function submitPlace(fields: PlaceFields): Promise<void> {
    // The user can leave during the request, and going back again would close the map.
    if ((await savePlace(fields)) && navigation.isFocused()) closeForm();
  }

  return (
    <FormScreen
      header={
        <StackHeader
          title={t(place ? 'map.place.edit' : 'map.form.createTitle')}
          dismissAction="close"
        />
      }
      footer={
        <>
          {error && (
            <Banner
              tone="error"
              icon="alert-circle-outline"
              message={t('common.sync.rejected', { reason: describeError(t, error) })}
            />
          )}
          <Button
            label={t('common.save')}
            disabled={isSuspended}
            isLoading={formState.isSubmitting}
            onPress={() => handleSubmit(submitPlace)()}
          />
        </>
      }
      submitCount={formState.submitCount}
    >
      {isSuspended && <SuspensionBanner />}
      <Field label={t('map.form.kind')}>
        <SegmentedControl
          label={t('map.form.kind')}
          options={PLACE_KINDS.map((value) => ({ value, label: t(`map.placeKinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      </Field>
      <TextField
        control={control}
        name="name"
        label={t('map.form.name')}
        maxLength={limits.MAX_NAME_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('openingNote')}
      />
      <TextField
        control={control}
        name="openingNote"
        label={t('map.form.openingNote')}
        placeholder={t('map.form.openingNoteExample')}
        maxLength={limits.MAX_OPENING_NOTE_LENGTH}
        returnKeyType="done"
      />
      <PlaceLocationField kind={kind} value={coordinate} onChange={setCoordinate} />
      <Banner tone="neutral" icon="people-outline" message={t('map.form.publicNotice')} />
      {discardDialog}
    </FormScreen>
  );
}
