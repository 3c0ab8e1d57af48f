import { randomUUID } from 'node:crypto';

import type { NearbyPlace } from '../src/api/generated';

export function buildPlace(fields: Partial<NearbyPlace> = {}): NearbyPlace {
  return {
    id: randomUUID(),
    kind: 'market',
    name: 'Quay market',
    lat: 48.25,
    lng: -2.8,
    openingNote: null,
    addedBy: null,
    isOwn: false,
    distanceKm: 0,
    isReportedByViewer: false,
    ...fields,
  };
}
