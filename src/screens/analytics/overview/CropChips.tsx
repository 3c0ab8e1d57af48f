import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CropFigures } from '../../../api/generated';
import { CropImage } from '../../../components/art/CropImage';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { OptionSheet } from '../../../components/pickers/OptionSheet';
import { useCropCatalog } from '../../../hooks/useCropCatalog';
import { useFigureFormats } from '../figures/useFigureFormats';

type Props = { crops: CropFigures[]; selectedCrop: string; onSelect: (crop: string) => void };

const MAX_CHIP_COUNT = 6;

/** Chips for the first crops, and a searchable sheet when there are more. */
export function CropChips({ crops, selectedCrop, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const { getCropName, getSearchTerms } = useCropCatalog();
  const { formatHarvest } = useFigureFormats();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const firstCropIds = crops.slice(0, MAX_CHIP_COUNT).map(({ crop }) => crop);
  const chipCropIds = firstCropIds.includes(selectedCrop)
    ? firstCropIds
    : [selectedCrop, ...firstCropIds];

  return (
    <>
      <ChipRow>
        {crops.length > MAX_CHIP_COUNT && (
          <Chip
            icon="search"
            label={t('analytics.crop.allCrops')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {chipCropIds.map((crop) => (
          <Chip
            key={crop}
            role="radio"
            label={getCropName(crop)}
            image={<CropImage cropId={crop} />}
            isSelected={crop === selectedCrop}
            onPress={() => onSelect(crop)}
          />
        ))}
      </ChipRow>
      {isSheetOpen && (
        <OptionSheet
          title={t('analytics.crop.choose')}
          options={crops.map(({ crop, harvestKg }) => ({
            value: crop,
            label: getCropName(crop),
            description:
              harvestKg > 0 ? formatHarvest(harvestKg) : t('analytics.missing.no_harvest.title'),
            image: <CropImage cropId={crop} size={28} />,
            searchTerms: getSearchTerms(crop),
          }))}
          searchLabel={t('common.cropPicker.search')}
          selectedValues={[selectedCrop]}
          onSelect={([crop = selectedCrop]) => onSelect(crop)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
