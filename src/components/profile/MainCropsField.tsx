import union from 'lodash/union';
import xor from 'lodash/xor';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CatalogPlaceholder } from './CatalogPlaceholder';
import type { ProfileControl } from './useProfileForm';
import { api } from '../../api/generated';
import { useCropCatalog } from '../../hooks/useCropCatalog';
import { useAppDispatch } from '../../store/hooks';
import { refreshCatalog } from '../../sync/refreshCatalog';
import { CropImage } from '../art/CropImage';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { Field } from '../form/Field';
import { IconTile } from '../IconTile';
import { CropSheet } from '../pickers/CropSheet';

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
  // A deselected crop keeps its chip, so that the other chips do not move.
  const [chipIds, setChipIds] = useState(() => union(selectedIds, SUGGESTED_CROP_IDS));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('onboarding.profile.crops');

  function selectCrops(cropIds: string[]): void {
    setChipIds(union(chipIds, cropIds));
    onChange(cropIds);
  }

  return (
    <Field label={label} errorKey={error?.message}>
      {catalog.cropIds.length > 0 ? (
        <ChipRow wrap>
          {chipIds.map((cropId) => (
            <Chip
              key={cropId}
              role="checkbox"
              label={catalog.getCropName(cropId)}
              image={
                // The tile keeps a green crop visible on a selected chip.
                <IconTile size={28} isRound>
                  <CropImage cropId={cropId} />
                </IconTile>
              }
              isSelected={selectedIds.includes(cropId)}
              onPress={() => selectCrops(xor(selectedIds, [cropId]))}
            />
          ))}
          <Chip
            icon="search"
            label={t('onboarding.profile.moreCrops')}
            onPress={() => setIsSheetOpen(true)}
          />
        </ChipRow>
      ) : (
        <CatalogPlaceholder
          catalog="crops"
          isError={isError}
          onRetry={() => dispatch(refreshCatalog())}
        />
      )}
      {isSheetOpen && (
        <CropSheet
          isMultiple
          title={label}
          selectedValues={selectedIds}
          onSelect={selectCrops}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}
