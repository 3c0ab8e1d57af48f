import union from 'lodash/union';
import xor from 'lodash/xor';
import { useState, type ReactNode } from 'react';

import { CropSheet } from './CropSheet';
import { useCropCatalog } from '../../hooks/useCropCatalog';
import { CropImage } from '../art/CropImage';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { IconTile } from '../IconTile';

type Props = {
  selectedIds: string[];
  /** Read once, on mount. */
  suggestedIds: string[];
  sheetTitle: string;
  /** The label of the chip that opens the whole catalog. */
  searchLabel: string;
  onChange: (cropIds: string[]) => void;
};

export function CropChecklist({
  selectedIds,
  suggestedIds,
  sheetTitle,
  searchLabel,
  onChange,
}: Props): ReactNode {
  const { getCropName } = useCropCatalog();
  // A deselected crop keeps its chip, so that the other chips do not move.
  const [chipIds, setChipIds] = useState(() => union(selectedIds, suggestedIds));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectCrops(cropIds: string[]): void {
    setChipIds(union(chipIds, cropIds));
    onChange(cropIds);
  }

  return (
    <>
      <ChipRow wrap>
        {chipIds.map((cropId) => (
          <Chip
            key={cropId}
            role="checkbox"
            label={getCropName(cropId)}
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
        <Chip icon="search" label={searchLabel} onPress={() => setIsSheetOpen(true)} />
      </ChipRow>
      {isSheetOpen && (
        <CropSheet
          isMultiple
          title={sheetTitle}
          selectedValues={selectedIds}
          onSelect={selectCrops}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
