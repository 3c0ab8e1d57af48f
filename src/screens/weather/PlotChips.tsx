import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { PlotSheet } from '../../components/pickers/PlotSheet';
import type { Plot } from '../../domain/records';

type Props = { plots: Plot[]; selectedPlot: Plot; onSelect: (plotId: string) => void };

const MAX_CHIP_COUNT = 6;

/** A chip for each plot, or one chip that opens a sheet when there are more than MAX_CHIP_COUNT. */
export function PlotChips({ plots, selectedPlot, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ChipRow>
        {plots.length > MAX_CHIP_COUNT ? (
          <Chip
            icon="location-outline"
            label={t('weather.changePlot')}
            trailingIcon="chevron-down"
            onPress={() => setIsSheetOpen(true)}
          />
        ) : (
          plots.map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              isSelected={id === selectedPlot.id}
              onPress={() => onSelect(id)}
            />
          ))
        )}
      </ChipRow>
      {isSheetOpen && (
        <PlotSheet
          title={t('weather.changePlot')}
          plots={plots}
          selectedValues={[selectedPlot.id]}
          onSelect={([plotId = selectedPlot.id]) => onSelect(plotId)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
