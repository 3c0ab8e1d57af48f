import without from 'lodash/without';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PlotFormControl } from './usePlotForm';
import { CropImage } from '../../components/art/CropImage';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Field } from '../../components/form/Field';
import { CropSheet } from '../../components/pickers/CropSheet';
import { useCropCatalog } from '../../hooks/useCropCatalog';

type Props = { control: PlotFormControl };

export function CropsField({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const { getCropName } = useCropCatalog();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {
    field: { value: crops, onChange },
    fieldState: { error },
  } = useController({ control, name: 'crops' });
  return (
    <Field label={t('plots.crops')} errorKey={error?.message}>
      <ChipRow wrap>
        {crops.map((crop) => (
          <Chip
            key={crop}
            label={getCropName(crop)}
            aria-label={t('plots.editor.removeCrop', { crop: getCropName(crop) })}
            image={<CropImage cropId={crop} />}
            trailingIcon="close"
            onPress={() => onChange(without(crops, crop))}
          />
        ))}
        <Chip icon="add" label={t('plots.addCrops')} onPress={() => setIsSheetOpen(true)} />
      </ChipRow>
      {isSheetOpen && (
        <CropSheet
          title={t('plots.crops')}
          isMultiple
          selectedValues={crops}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}
