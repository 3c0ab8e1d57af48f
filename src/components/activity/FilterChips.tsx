import { createSelector } from '@reduxjs/toolkit';
import compact from 'lodash/compact';
import union from 'lodash/union';
import uniq from 'lodash/uniq';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityIcon } from './ActivityIcon';
import { FilterChip, type FilterName } from './FilterChip';
import type { ActivityFilter } from '../../domain/activityFilters';
import type { DateRange } from '../../domain/dateRanges';
import { ACTIVITY_TYPES } from '../../domain/records';
import { useCropCatalog } from '../../hooks/useCropCatalog';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../store/hooks';
import { selectActivities, selectPlots } from '../../store/recordSelectors';
import { ChipRow } from '../ChipRow';
import { CropSheet } from '../pickers/CropSheet';
import { DateRangeSheet } from '../pickers/DateRangeSheet';
import { OptionSheet } from '../pickers/OptionSheet';
import { PlotSheet } from '../pickers/PlotSheet';

type Props = {
  names: readonly FilterName[];
  filter: ActivityFilter;
  onChange: (filter: ActivityFilter) => void;
};

const selectLoggedCropIds = createSelector([selectActivities], (activities) =>
  compact(uniq(activities.map(({ crop }) => crop))),
);

export const FilterChips = memo(function FilterChips({
  names,
  filter,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { getCropName } = useCropCatalog();
  const plots = useAppSelector(selectPlots);
  const [openSheet, setOpenSheet] = useState<FilterName>();
  const loggedCropIds = useAppSelector((state) =>
    openSheet === 'crop' ? selectLoggedCropIds(state) : undefined,
  );
  const closeSheet = (): void => setOpenSheet(undefined);

  function formatDateRange({ startDate, endDate, preset }: DateRange): string | undefined {
    if (preset) return t(`logbook.dates.presets.${preset}`);
    const start = startDate && formatDate(startDate);
    const end = endDate && formatDate(endDate);
    if (start && end) return start === end ? start : t('logbook.dates.range', { start, end });
    if (start) return t('logbook.dates.since', { date: start });
    return end && t('logbook.dates.until', { date: end });
  }

  const labelsByName: Record<FilterName, string[]> = {
    type: filter.types.map((type) => t(`common.activityTypes.${type}`)),
    plot: plots.filter(({ id }) => filter.plotIds.includes(id)).map(({ name }) => name),
    crop: filter.cropIds.map(getCropName),
    dates: compact([formatDateRange(filter.dateRange)]),
  };

  return (
    <>
      <ChipRow>
        {names.map((name) => (
          <FilterChip
            key={name}
            name={name}
            selectedLabels={labelsByName[name].length > 0 ? labelsByName[name] : undefined}
            onPress={setOpenSheet}
          />
        ))}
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
});
