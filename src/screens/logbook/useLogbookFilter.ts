import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';

import { EMPTY_FILTER, type ActivityFilter } from '../../domain/activityFilters';

export type LogbookParams = { plotId?: string; crop?: string } | undefined;

/** Holds the filter. Route `params` that name a plot or a crop replace it once. */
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

  useEffect(() => {
    // A tab press navigates with the route's params, which would restore a cleared filter.
    if (appliedParams) navigation.setParams({ plotId: undefined, crop: undefined });
  }, [navigation, appliedParams]);

  return [filter, setFilter];
}
