import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';

import { EMPTY_FILTER, type ActivityFilter } from '../../domain/activityFilters';
import { buildPresetRange } from '../../domain/dateRanges';
import { useToday } from '../../hooks/useToday';

export type LogbookParams = { plotId?: string; crop?: string } | undefined;

/**
 * Holds the filter. Route `params` that name a plot or a crop replace it once, and a date preset
 * follows the current date.
 */
export function useLogbookFilter(
  params: LogbookParams,
): [ActivityFilter, Dispatch<SetStateAction<ActivityFilter>>] {
  const navigation = useNavigation();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [appliedParams, setAppliedParams] = useState<LogbookParams>();
  const { plotId, crop } = params ?? {};

  if ((plotId || crop) && params !== appliedParams) {
    setAppliedParams(params);
    setFilter({ ...EMPTY_FILTER, plotIds: plotId ? [plotId] : [], cropIds: crop ? [crop] : [] });
  }

  const today = useToday();
  const [presetDate, setPresetDate] = useState(today);
  if (today !== presetDate) {
    const { preset } = filter.dateRange;
    setPresetDate(today);
    if (preset) setFilter({ ...filter, dateRange: buildPresetRange(preset, parseISO(today)) });
  }

  useEffect(() => {
    // A tab press navigates with the route's params, which would restore a cleared filter.
    if (appliedParams) navigation.setParams({ plotId: undefined, crop: undefined });
  }, [navigation, appliedParams]);

  return [filter, setFilter];
}
