import { getClusterSymbol } from './mapSymbols';
import { buildPlot } from '../../../tests/factories';
import { buildPlace } from '../../../tests/mapFactories';
import { buildMapItems } from '../../domain/mapItems';

const place = buildPlace();

it('gives a cluster of places the symbol of the first', () => {
  const items = buildMapItems({ plots: [], places: [place, buildPlace({ kind: 'farm' })] }, place);

  expect(getClusterSymbol(items)).toBe('market');
});

it('prefers a plot to a nearer place', () => {
  const items = buildMapItems({ plots: [buildPlot()], places: [place] }, place);

  expect(getClusterSymbol(items)).toBe('plot');
});
