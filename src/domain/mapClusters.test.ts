import { buildClusterIndex, findExpansionRegion, listClusters } from './mapClusters';
import { buildMapItems } from './mapItems';
import { fitRegion, type MapRegion } from './projection';
import { buildPlace } from '../../tests/mapFactories';

const CENTER = { lat: 48, lng: -2 };
const WIDE_REGION = fitRegion([CENTER], 50_000);

function clusterLatitudes(latitudes: number[], region: MapRegion) {
  const places = latitudes.map((lat) => buildPlace({ lat, lng: CENTER.lng }));
  return listClusters(buildClusterIndex(buildMapItems({ plots: [], places }, CENTER)), region, 390);
}

it('groups only the markers that would overlap', () => {
  const clusters = clusterLatitudes([48, 48.01, 48.2], WIDE_REGION);

  expect(clusters.map(({ items }) => items.length).sort()).toEqual([1, 2]);
});

it('omits markers far outside the region', () => {
  expect(clusterLatitudes([50], WIDE_REGION)).toEqual([]);
});

it('keeps markers on one coordinate grouped at any zoom', () => {
  expect(clusterLatitudes([48, 48], fitRegion([CENTER], 10))).toHaveLength(1);
});

it('splits a cluster in its expansion region', () => {
  const [cluster] = clusterLatitudes([48, 48.01], WIDE_REGION);

  const region = findExpansionRegion(cluster!, WIDE_REGION);

  expect(clusterLatitudes([48, 48.01], region!)).toHaveLength(2);
});

it.each([
  ['on one coordinate', [48, 48], WIDE_REGION],
  ['that overlap at street level', [48, 48.00001], fitRegion([CENTER], 250)],
])('finds no expansion region for markers %s', (_name, latitudes, region) => {
  const [cluster] = clusterLatitudes(latitudes, region);

  expect(findExpansionRegion(cluster!, region)).toBeNull();
});
