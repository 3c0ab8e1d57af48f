import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../Chip';

export type FilterName = 'type' | 'plot' | 'crop' | 'dates';

type Props = { name: FilterName; selectedLabels?: string[]; onPress: (name: FilterName) => void };

export const FilterChip = memo(function FilterChip({
  name,
  selectedLabels = [],
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const title = t(`logbook.filters.${name}`);
  const [label = title, ...otherLabels] = selectedLabels;
  const isSelected = selectedLabels.length > 0;
  const value = selectedLabels.join(', ');

  return (
    <Chip
      label={otherLabels.length > 0 ? `${label} +${otherLabels.length}` : label}
      aria-label={isSelected ? t('logbook.labeledValue', { label: title, value }) : title}
      isSelected={isSelected}
      trailingIcon="chevron-down"
      onPress={() => onPress(name)}
    />
  );
});
