import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ExpandableRow } from '../../../components/form/ExpandableRow';
import { TextField } from '../../../components/form/TextField';
import { PhotoField } from '../../../components/photos/PhotoField';
import type { PhotoPicker } from '../../../components/photos/usePhotoPicker';
import { joinDetails } from '../../../domain/text';
import type { FormControl } from '../useActivityForm';

type Props = { control: FormControl; photoPicker: PhotoPicker };

export function PhotosAndNoteRow({ control, photoPicker }: Props): ReactNode {
  const { t } = useTranslation();
  const note = useWatch({ control, name: 'note' });
  const { errors } = useFormState({ control, name: ['note', 'photoUrls'] });
  const photoCount = photoPicker.photoUrls.length;
  const summary = joinDetails([
    photoCount > 0 && t('activityForm.photos.count', { count: photoCount }),
    note.trim() !== '' && t('activityForm.note.label'),
  ]);

  return (
    <ExpandableRow
      icon="camera-outline"
      title={t('activityForm.photosAndNote')}
      summary={summary || t('common.add')}
      hasError={Boolean(errors.note ?? errors.photoUrls)}
    >
      <PhotoField picker={photoPicker} errorKey={errors.photoUrls?.message} />
      <TextField
        control={control}
        name="note"
        label={t('activityForm.note.label')}
        placeholder={t('activityForm.note.placeholder')}
        multiline
      />
    </ExpandableRow>
  );
}
