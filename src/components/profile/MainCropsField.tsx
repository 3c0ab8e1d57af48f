import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CatalogPlaceholder } from './CatalogPlaceholder';
import type { ProfileControl } from './useProfileForm';
import { api } from '../../api/generated';
import { useCropCatalog } from '../../hooks/useCropCatalog';
import { useAppDispatch } from '../../store/hooks';
import { refreshCatalog } from '../../sync/refreshCatalog';
import { Field } from '../form/Field';
import { CropChecklist } from '../pickers/CropChecklist';

type Props = { control: ProfileControl };

const SUGGESTED_CROP_IDS = [
  'tomato',
  'potato',
  'lettuce',
  'carrot',
  'courgette',
  'strawberry',
  'onion',
];

export function MainCropsField({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const catalog = useCropCatalog();
  const { isError } = api.endpoints.listCrops.useQueryState();
  const {
    field: { value: selectedIds, onChange },
    fieldState: { error },
  } = useController({ control, name: 'cropTypes' });
  const label = t('onboarding.profile.crops');

  return (
    <Field label={label} errorKey={error?.message}>
      {catalog.listCropIds().length > 0 ? (
        <CropChecklist
          selectedIds={selectedIds}
          suggestedIds={SUGGESTED_CROP_IDS}
          sheetTitle={label}
          searchLabel={t('onboarding.profile.moreCrops')}
          onChange={onChange}
        />
      ) : (
        <CatalogPlaceholder
          catalog="crops"
          isError={isError}
          onRetry={() => dispatch(refreshCatalog())}
        />
      )}
    </Field>
  );
}
