import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, type SelectionProps } from './OptionSheet';
import { listPlotSearchTerms, sortPlotsByName } from '../../domain/plots';
import type { Plot } from '../../domain/records';
import { joinDetails } from '../../domain/text';
import { useCropCatalog } from '../../hooks/useCropCatalog';
import { useFormat } from '../../hooks/useFormat';
import { IconTile } from '../IconTile';
import { PlotIcon } from '../plots/PlotIcon';

type Props = SelectionProps & {
  plots: Plot[];
  /** Adds a first option that selects no plot. For a single selection. */
  emptyOptionLabel?: string;
};

const EMPTY_VALUE = '';

export function PlotSheet({
  plots,
  emptyOptionLabel,
  selectedValues,
  onSelect,
  ...sheetProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatArea } = useFormat();

  const catalog = useCropCatalog();
  const options = sortPlotsByName(plots).map((plot) => ({
    value: plot.id,
    label: plot.name,
    description: joinDetails([
      plot.archived && t('common.plotPicker.archived'),
      formatArea(plot.areaM2),
      plot.crops.map(catalog.getCropName).join(', '),
    ]),
    image: <PlotIcon plot={plot} />,
    searchTerms: listPlotSearchTerms(plot, catalog),
  }));

  return (
    <OptionSheet
      {...sheetProps}
      options={
        emptyOptionLabel
          ? [
              {
                value: EMPTY_VALUE,
                label: emptyOptionLabel,
                image: <IconTile icon="apps-outline" />,
              },
              ...options,
            ]
          : options
      }
      selectedValues={
        emptyOptionLabel && selectedValues.length === 0 ? [EMPTY_VALUE] : selectedValues
      }
      onSelect={(values) => onSelect(values.filter((value) => value !== EMPTY_VALUE))}
      searchLabel={t('common.plotPicker.search')}
    />
  );
}
