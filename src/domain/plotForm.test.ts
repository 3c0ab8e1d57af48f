import {
  buildPlotFormValues,
  createPlotFormSchema,
  formatAreaInput,
  formatMeasuredAreaInput,
  type PlotFormValues,
} from './plotForm';
import { buildPlot } from '../../tests/factories';
import type { UnitSystem } from '../api/generated';

const plot = buildPlot({ areaM2: 48, cropAreas: [{ crop: 'tomato', season: 2025, areaM2: 7 }] });

function parseForm(values: Partial<PlotFormValues>, unitSystem: UnitSystem = 'metric') {
  const settings = { language: 'en', unitSystem } as const;
  return createPlotFormSchema(plot, settings).safeParse({
    ...buildPlotFormValues(plot, settings),
    ...values,
  });
}

it.each([
  ['12,5', 'm²', 'metric', 12.5],
  ['1,500', 'm²', 'metric', 1500],
  ['2.35', 'ha', 'metric', 23_500],
  ['100', 'm²', 'imperial', 9.290304],
  ['2', 'ha', 'imperial', 8093.712845],
] as const)('converts %s in %s (%s) to m²', (area, areaUnit, unitSystem, expectedM2) => {
  expect(parseForm({ area, areaUnit }, unitSystem).data?.areaM2).toBe(expectedM2);
});

it('reopens an area in acres as it was typed', () => {
  expect(formatAreaInput(4046.856422, { language: 'en', unitSystem: 'imperial' })).toEqual({
    area: '1',
    areaUnit: 'ha',
  });
});

it.each([
  ['0.5', 'ha', 'metric'],
  ['12000', 'm²', 'metric'],
  ['0.125', 'ha', 'imperial'],
  ['50000', 'm²', 'imperial'],
] as const)('reopens %s in %s (%s) in the entered unit', (area, areaUnit, unitSystem) => {
  const { data } = parseForm({ area, areaUnit }, unitSystem);

  expect(buildPlotFormValues(data!, { language: 'en', unitSystem })).toMatchObject({
    area,
    areaUnit,
  });
});

it('shows a metric area in ft² with 2 decimals', () => {
  expect(buildPlotFormValues(plot, { language: 'en', unitSystem: 'imperial' }).area).toBe('516.67');
});

it('keeps the stored areas exactly when only the name is edited in imperial units', () => {
  expect(parseForm({ name: ' Tunnel ' }, 'imperial').data).toEqual({
    ...plot,
    name: 'Tunnel',
  });
});

it.each<[Partial<PlotFormValues>, string]>([
  [{ name: '  ' }, 'plots.errors.nameRequired'],
  [{ area: '' }, 'plots.errors.areaRequired'],
  [{ plotCount: '101' }, 'plots.errors.tooManyPlots'],
  [{ plotCount: '2.5' }, 'validation.wholeNumber'],
  [{ name: 'x'.repeat(59), plotCount: '2' }, 'validation.tooLong'],
  [{ area: '0' }, 'validation.positive'],
  [{ area: '4 x 12' }, 'validation.number'],
  [{ area: '200000', areaUnit: 'ha' }, 'validation.tooLarge'],
  [
    { cropAreaEdits: [{ crop: 'tomato', season: 2026, area: '49' }] },
    'plots.errors.cropAreaTooLarge',
  ],
])('refuses %j', (values, expectedMessage) => {
  expect(parseForm(values).error?.issues.map(({ message }) => message)).toEqual([expectedMessage]);
});

it('removes a crop area whose field was cleared', () => {
  const result = parseForm({ cropAreaEdits: [{ crop: 'tomato', season: 2025, area: '' }] });

  expect(result.data?.cropAreas).toEqual([]);
});

it('keeps the past area of a crop that leaves the plot', () => {
  expect(parseForm({ crops: [] }).data?.cropAreas).toEqual(plot.cropAreas);
});

it('rounds a measured area to whole square feet', () => {
  const settings = { language: 'en', unitSystem: 'imperial' } as const;

  expect(formatMeasuredAreaInput(48, settings).area).toBe('517');
});
