import { useMemo } from 'react';

import { api, type Coordinate } from '../../api/generated';
import { buildMapItems, type MapItem, type MapLayer } from '../../domain/mapItems';
import { useAppSelector } from '../../store/hooks';
import { selectActivePlots } from '../../store/recordSelectors';

/** The largest page that the API returns. */
export const MAX_RESULT_COUNT = 200;

const QUERY_OPTIONS = { refetchOnMountOrArgChange: true };

export type NearbyItems = {
  /** Sorted by distance from the origin. */
  items: MapItem[];
  isFetching: boolean;
  hasFailed: boolean;
  isTruncated: boolean;
  refetch(): void;
};

type Options = { origin: Coordinate; searchCenter: Coordinate; hiddenLayers: MapLayer[] };

export function useNearbyItems({ origin, searchCenter, hiddenLayers }: Options): NearbyItems {
  const plots = useAppSelector(selectActivePlots);
  const params = { ...searchCenter, limit: MAX_RESULT_COUNT };
  const activityQuery = api.useListNearbyActivitiesQuery(params, QUERY_OPTIONS);
  const placeQuery = api.useListNearbyPlacesQuery(params, QUERY_OPTIONS);
  const queries = [activityQuery, placeQuery];

  // Unlike currentData, data keeps the previous markers on the map while the next ones load.
  const activities = activityQuery.data?.items;
  const places = placeQuery.data?.items;
  const items = useMemo(
    () =>
      buildMapItems({ plots, activities, places }, origin).filter(
        ({ layer }) => !hiddenLayers.includes(layer),
      ),
    [plots, activities, places, origin, hiddenLayers],
  );

  return {
    items,
    isFetching: queries.some((query) => query.isFetching),
    hasFailed: queries.some((query) => query.isError),
    isTruncated: queries.some((query) => query.data?.nextCursor),
    refetch: () => queries.forEach((query) => void query.refetch()),
  };
}
