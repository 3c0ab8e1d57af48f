import { createSelector } from '@reduxjs/toolkit';
import compact from 'lodash/compact';
import union from 'lodash/union';
import uniq from 'lodash/uniq';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { DateRangeSheet } from './DateRangeSheet';
import { ActivityIcon } from '../../components/activity/ActivityIcon';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { CropSheet } from '../../components/pickers/CropSheet';
import { OptionSheet } from '../../components/pickers/OptionSheet';
import { PlotSheet } from '../../components/pickers/PlotSheet';
import type { ActivityFilter } from '../../domain/activityFilters';
import type { DateRange } from '../../domain/dateRanges';
import { ACTIVITY_TYPES } from '../../domain/records';
import { useCropCatalog } from '../../hooks/useCropCatalog';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../store/hooks';
import { selectActivities, selectPlots } from '../../store/recordSelectors';

type Props = { filter: ActivityFilter; onChange: (filter: ActivityFilter) => void };
type FilterName = 'type' | 'plot' | 'crop' | 'dates';

const selectLoggedCropIds = createSelector([selectActivities], (activities) =>
  compact(uniq(activities.map(({ crop }) => crop))),
);

export function FilterChips({ filter, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { getCropName } = useCropCatalog();
  const plots = useAppSelector(selectPlots);
  const loggedCropIds = useAppSelector(selectLoggedCropIds);
  const [openSheet, setOpenSheet] = useState<FilterName>();
  const closeSheet = (): void => setOpenSheet(undefined);

  function formatDateRange({ startDate, endDate, preset }: DateRange): string | undefined {
    if (preset) return t(`logbook.dates.presets.${preset}`);
    const start = startDate && formatDate(startDate);
    const end = endDate && formatDate(endDate);
    if (start && end) return start === end ? start : t('logbook.dates.range', { start, end });
    if (start) return t('logbook.dates.since', { date: start });
    return end && t('logbook.dates.until', { date: end });
  }

  function renderChip(name: FilterName, selectedLabels: string[]): ReactElement {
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
        onPress={() => {
          Keyboard.dismiss();
          setOpenSheet(name);
        }}
      />
    );
  }

  const typeLabels = filter.types.map((type) => t(`common.activityTypes.${type}`));
  const plotNames = plots.filter(({ id }) => filter.plotIds.includes(id)).map(({ name }) => name);

  return (
    <>
      <ChipRow>
        {renderChip('type', typeLabels)}
        {renderChip('plot', plotNames)}
        {renderChip('crop', filter.cropIds.map(getCropName))}
        {renderChip('dates', compact([formatDateRange(filter.dateRange)]))}
      </ChipRow>
      {openSheet === 'type' && (
        <OptionSheet
          isMultiple
          title={t('logbook.filters.type')}
          options={ACTIVITY_TYPES.map((type) => ({
            value: type,
            label: t(`common.activityTypes.${type}`),
            image: <ActivityIcon type={type} />,
          }))}
          selectedValues={filter.types}
          onSelect={(types) => onChange({ ...filter, types })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'plot' && (
        <PlotSheet
          isMultiple
          title={t('logbook.filters.plot')}
          plots={plots}
          selectedValues={filter.plotIds}
          onSelect={(plotIds) => onChange({ ...filter, plotIds })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'crop' && (
        <CropSheet
          isMultiple
          title={t('logbook.filters.crop')}
          cropIds={union(filter.cropIds, loggedCropIds)}
          selectedValues={filter.cropIds}
          onSelect={(cropIds) => onChange({ ...filter, cropIds })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'dates' && (
        <DateRangeSheet
          range={filter.dateRange}
          onSelect={(dateRange) => onChange({ ...filter, dateRange })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
