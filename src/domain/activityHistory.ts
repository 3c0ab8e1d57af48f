/** Suggestions from a grower's history. Every `activities` parameter is sorted newest first. */
import compact from 'lodash/compact';
import union from 'lodash/union';
import uniqBy from 'lodash/uniqBy';

import type { Activity, Plot } from './records';
import { normalizeName } from './text';
import type { ActivityType } from '../api/generated';

/** Keeps the first spelling of each name. */
function listDistinctNames(names: (string | null)[]): string[] {
  // normalizeName is too slow to run on every row of a long history.
  return uniqBy(compact([...new Set(names)]), normalizeName);
}

/** Plots without an activity come last, in their given order. */
export function sortPlotsByRecency(plots: Plot[], activities: Activity[]): Plot[] {
  const plotsById = new Map(plots.map((plot) => [plot.id, plot]));
  const loggedPlotIds = new Set(activities.map(({ plotId }) => plotId));
  return union(compact([...loggedPlotIds].map((plotId) => plotsById.get(plotId))), plots);
}

/** The crops of `plots`, recently logged ones first, then the other crops logged on them. */
export function listPlotCropIds(plots: Plot[], activities: Activity[]): string[] {
  const plotIds = new Set(plots.map((plot) => plot.id));
  const currentCropIds = plots.flatMap((plot) => plot.crops);
  const loggedCropIds = listDistinctNames(
    activities.filter(({ plotId }) => plotIds.has(plotId)).map(({ crop }) => crop),
  );
  return listDistinctNames([
    ...loggedCropIds.filter((cropId) => currentCropIds.includes(cropId)),
    ...currentCropIds,
    ...loggedCropIds,
  ]);
}

export function listVarieties(activities: Activity[], cropId: string | null): string[] {
  return listDistinctNames(
    activities.filter(({ crop }) => crop === cropId).map(({ variety }) => variety),
  );
}

export function listProducts(activities: Activity[], type: ActivityType): string[] {
  return listDistinctNames(
    activities.filter((activity) => activity.type === type).map(({ product }) => product),
  );
}

/** Labels used with `type` come first. */
export function listCostLabels(activities: Activity[], type: ActivityType): string[] {
  return listDistinctNames(
    [...activities.filter((activity) => activity.type === type), ...activities]
      .flatMap(({ costs }) => costs)
      .map(({ label }) => label),
  );
}
