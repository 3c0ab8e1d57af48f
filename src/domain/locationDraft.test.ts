import {
  createLocationDraft,
  getDraftPoints,
  reduceLocationDraft,
  type LocationAction,
} from './locationDraft';

const TRIANGLE = [
  { lat: 48, lng: -2 },
  { lat: 48, lng: -1.9999 },
  { lat: 48.0001, lng: -1.9999 },
];
const coordinate = { lat: 48.0001, lng: -2 };

function applyActions(...actions: LocationAction[]) {
  const draft = createLocationDraft({
    centroid: { lat: 48, lng: -2 },
    polygon: TRIANGLE,
    isLocationDefaulted: false,
  });
  return getDraftPoints(actions.reduce(reduceLocationDraft, draft));
}

it.each<LocationAction>([
  { type: 'addPoint', coordinate },
  { type: 'movePoint', index: 0, coordinate },
  { type: 'clear' },
])('undoes $type', (action) => {
  expect(applyActions(action)).not.toEqual(TRIANGLE);
  expect(applyActions(action, { type: 'undo' })).toEqual(TRIANGLE);
});

it('adds one vertex for a double tap', () => {
  expect(
    applyActions({ type: 'addPoint', coordinate }, { type: 'addPoint', coordinate }),
  ).toHaveLength(4);
});

it('replaces the point in point mode', () => {
  expect(
    applyActions({ type: 'setMode', mode: 'point' }, { type: 'addPoint', coordinate }),
  ).toEqual([coordinate]);
});

it('keeps the outline across a change of mode', () => {
  const points = applyActions(
    { type: 'setMode', mode: 'point' },
    { type: 'addPoint', coordinate },
    { type: 'setMode', mode: 'outline' },
  );

  expect(points).toEqual(TRIANGLE);
});

it('adds no vertex for the device position', () => {
  expect(applyActions({ type: 'applyDevicePosition', coordinate })).toEqual(TRIANGLE);
});
