import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, type SelectionProps } from './OptionSheet';
import type { Plot } from '../../domain/records';
import { joinDetails } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';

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

  const options = plots.map((plot) => ({
    value: plot.id,
    label: plot.name,
    description: joinDetails([
      t(`common.plotKinds.${plot.kind}`),
      formatArea(plot.areaM2),
      plot.archived && t('common.plotPicker.archived'),
    ]),
  }));

  return (
    <OptionSheet
      {...sheetProps}
      options={
        emptyOptionLabel ? [{ value: EMPTY_VALUE, label: emptyOptionLabel }, ...options] : options
      }
      selectedValues={
        emptyOptionLabel && selectedValues.length === 0 ? [EMPTY_VALUE] : selectedValues
      }
      onSelect={(values) => onSelect(values.filter((value) => value !== EMPTY_VALUE))}
      searchLabel={t('common.plotPicker.search')}
    />
  );
}
