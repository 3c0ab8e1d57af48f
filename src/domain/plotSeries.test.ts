import { randomUUID } from 'node:crypto';

import { buildPlotSeries, listSeriesNames } from './plotSeries';
import { buildPlot } from '../../tests/factories';

it.each([
  ['Bed', 1, ['Bed']],
  ['Bed', 2, ['Bed 1', 'Bed 2']],
  ['Bed 9', 2, ['Bed 9', 'Bed 10']],
  ['A08', 3, ['A08', 'A09', 'A10']],
  ['Block 2 bed', 2, ['Block 2 bed 1', 'Block 2 bed 2']],
])('names a series from "%s" with %i plots', (name, plotCount, expectedNames) => {
  expect(listSeriesNames(name, plotCount)).toEqual(expectedNames);
});

it('gives the outline to the first plot only', () => {
  const polygon = [
    { lat: 48, lng: -2 },
    { lat: 48, lng: -1.999 },
    { lat: 48.001, lng: -2 },
  ];

  const plots = buildPlotSeries(buildPlot({ polygon }), 2, randomUUID);

  expect(plots.map((plot) => plot.polygon)).toEqual([polygon, null]);
});

it('orders the creation times like the names', () => {
  const plots = buildPlotSeries(buildPlot({ createdAt: '2026-07-14T08:00:00Z' }), 2, randomUUID);

  expect(plots[1]?.createdAt).toBe('2026-07-14T08:00:00.001Z');
});
