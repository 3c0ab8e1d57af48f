import { useState, type ReactNode } from 'react';

import { CropImage } from '../../../components/art/CropImage';
import { Chip } from '../../../components/Chip';
import { CropSheet } from '../../../components/pickers/CropSheet';
import { useCropCatalog } from '../../../hooks/useCropCatalog';

type Props = {
  sheetTitle: string;
  placeholder: string;
  cropId?: string | null;
  onChange: (cropId: string) => void;
};

export function CropChip({ sheetTitle, placeholder, cropId, onChange }: Props): ReactNode {
  const { getCropName } = useCropCatalog();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);

  return (
    <>
      {cropId ? (
        <Chip
          isSelected
          image={<CropImage cropId={cropId} />}
          label={getCropName(cropId)}
          trailingIcon="chevron-down"
          onPress={openSheet}
        />
      ) : (
        <Chip icon="search" label={placeholder} onPress={openSheet} />
      )}
      {isSheetOpen && (
        <CropSheet
          title={sheetTitle}
          selectedValues={cropId ? [cropId] : []}
          onSelect={([selectedId]) => selectedId && onChange(selectedId)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
