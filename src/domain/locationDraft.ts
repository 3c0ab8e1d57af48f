import isEqual from 'lodash/isEqual';

import { limits } from './limits.generated';
import type { PlotLocation } from './plots';
import { calculateCentroid, findPolygonError, roundCoordinate } from './polygons';
import type { Coordinate } from '../api/generated';

export const LOCATION_MODES = ['point', 'outline'] as const;

export type LocationMode = (typeof LOCATION_MODES)[number];

/** Each mode has its own undo stack, whose last entry holds its current points. */
export type LocationDraft = {
  mode: LocationMode;
  undoStacks: Record<LocationMode, Coordinate[][]>;
};

export type LocationAction =
  | { type: 'setMode'; mode: LocationMode }
  | { type: 'addPoint' | 'applyDevicePosition'; coordinate: Coordinate }
  | { type: 'movePoint'; index: number; coordinate: Coordinate }
  | { type: 'clear' }
  | { type: 'undo' };

/** An incomplete draft has neither a `location` nor an `errorKey`, which is an i18n key. */
export type LocationResult = { location?: PlotLocation; errorKey?: string };

export function createLocationDraft(
  { centroid, polygon, isLocationDefaulted }: PlotLocation,
  mode: LocationMode = polygon ? 'outline' : 'point',
): LocationDraft {
  return {
    mode,
    undoStacks: { point: [isLocationDefaulted ? [] : [centroid]], outline: [polygon ?? []] },
  };
}

export function getDraftPoints({ mode, undoStacks }: LocationDraft): Coordinate[] {
  return undoStacks[mode].at(-1) ?? [];
}

export function canUndo(draft: LocationDraft, mode = draft.mode): boolean {
  return draft.undoStacks[mode].length > 1;
}

function setUndoStack(draft: LocationDraft, undoStack: Coordinate[][]): LocationDraft {
  return { ...draft, undoStacks: { ...draft.undoStacks, [draft.mode]: undoStack } };
}

function pushPoints(draft: LocationDraft, points: Coordinate[]): LocationDraft {
  return setUndoStack(draft, [...draft.undoStacks[draft.mode], points.map(roundCoordinate)]);
}

export function reduceLocationDraft(draft: LocationDraft, action: LocationAction): LocationDraft {
  const points = getDraftPoints(draft);
  switch (action.type) {
    case 'setMode':
      return { ...draft, mode: action.mode };
    case 'addPoint':
      if (isEqual(points.at(-1), roundCoordinate(action.coordinate))) return draft;
      return pushPoints(draft, [...(draft.mode === 'outline' ? points : []), action.coordinate]);
    case 'applyDevicePosition':
      return draft.mode === 'point' ? pushPoints(draft, [action.coordinate]) : draft;
    case 'movePoint':
      return pushPoints(
        draft,
        points.map((point, index) => (index === action.index ? action.coordinate : point)),
      );
    case 'clear':
      return pushPoints(draft, []);
    case 'undo':
      return canUndo(draft)
        ? setUndoStack(draft, draft.undoStacks[draft.mode].slice(0, -1))
        : draft;
  }
}

export function resolveLocationDraft(draft: LocationDraft): LocationResult {
  const points = getDraftPoints(draft);
  if (draft.mode === 'point') {
    const [centroid] = points;
    return { location: centroid && { centroid, polygon: null, isLocationDefaulted: false } };
  }
  if (points.length > limits.MAX_POLYGON_POINTS) return { errorKey: 'plots.errors.tooManyPoints' };
  const error = findPolygonError(points);
  if (error) return error === 'tooFewPoints' ? {} : { errorKey: `plots.errors.${error}` };
  return {
    location: { centroid: calculateCentroid(points), polygon: points, isLocationDefaulted: false },
  };
}
