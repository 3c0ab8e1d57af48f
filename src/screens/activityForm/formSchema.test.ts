import type { FormEnvironment } from './formDefaults';
import { createFormSchema } from './formSchema';
import { convertToFormValues, type FormValues } from './formValues';
import { buildActivity, buildPlot } from '../../../tests/factories';

const plot = buildPlot();

function parseForm(changes: Partial<FormValues>, overrides: Partial<FormEnvironment> = {}) {
  const environment: FormEnvironment = {
    language: 'en',
    unitSystem: 'metric',
    plotsById: { [plot.id]: plot },
    activities: [],
    ...overrides,
  };
  const activity = environment.stored ?? buildActivity(plot);
  const values = { ...convertToFormValues(activity, environment), ...changes };
  const { data, error } = createFormSchema(values, environment, new Date()).safeParse(values);
  const errors = error?.issues.map(({ path, message }) => [path.join('.'), message]);
  return { data, errors };
}

it('reads decimal commas in English', () => {
  const { data } = parseForm({ quantity: '0,5', costs: [{ label: '', amount: '12,50' }] });

  expect(data).toMatchObject({ quantity: 0.5, costs: [{ label: '', amountEur: 12.5 }] });
});

it.each<[Partial<FormValues>, string, string]>([
  [{ quantity: '0' }, 'quantity', 'validation.positive'],
  [{ quantity: '' }, 'quantity', 'activityForm.errors.quantityRequired'],
  [{ quantity: 'a few' }, 'quantity', 'validation.number'],
  [{ type: 'watering', unit: 'L', quantity: '−10' }, 'quantity', 'validation.positive'],
  [{ laborMin: '-30' }, 'laborMin', 'validation.notNegative'],
  [{ crop: null }, 'crop', 'activityForm.errors.cropRequired'],
  [{ plotIds: ['deleted'] }, 'plotIds', 'activityForm.errors.plotRequired'],
  [{ at: '2026-07-14T07:41:00Z' }, 'at', 'activityForm.errors.futureDate'],
  [{ costs: [{ label: '', amount: '1.005' }] }, 'costs.0.amount', 'validation.twoDecimals'],
  [
    { costs: [{ label: 'Fuel', amount: '' }] },
    'costs.0.amount',
    'activityForm.errors.amountRequired',
  ],
  [{ note: 'a'.repeat(5001) }, 'note', 'validation.tooLong'],
  [{ isCounted: true, itemCount: '2.5', itemWeight: '1' }, 'itemCount', 'validation.wholeNumber'],
  [{ isCounted: true, itemCount: '2' }, 'itemWeight', 'activityForm.errors.itemWeightRequired'],
  [
    { isCounted: true, itemCount: '999999999', itemWeight: '5000' },
    'itemCount',
    'validation.tooLarge',
  ],
])('refuses invalid input %#', (changes, path, message) => {
  expect(parseForm(changes).errors).toEqual([[path, message]]);
});

it('reports every invalid field at once', () => {
  expect(parseForm({ crop: null, quantity: '0', laborMin: 'x' }).errors).toHaveLength(3);
});

it('neither validates nor saves the fields of another type', () => {
  const hiddenFields = { quantity: 'x', salePrice: 'x', product: 'Soap', isCompost: true };

  const { data } = parseForm({ type: 'maintenance', ...hiddenFields });

  expect(data).toMatchObject({
    quantity: null,
    unit: null,
    salePricePerKgEur: null,
    product: null,
    isCompost: false,
  });
});

it('drops the variety of a whole-plot activity', () => {
  const { data } = parseForm({ type: 'maintenance', crop: null, variety: 'Marmande' });

  expect(data?.variety).toBeNull();
});

it('drops blank cost lines', () => {
  expect(parseForm({ costs: [{ label: ' ', amount: '' }] }).data?.costs).toEqual([]);
});

it('dates an activity without a picked time at the save', () => {
  expect(parseForm({ at: null }).data?.at).toBe('2026-07-14T07:40:00.000Z');
});

it('stores imperial input in metric units', () => {
  const { data } = parseForm({ quantity: '2', salePrice: '2' }, { unitSystem: 'imperial' });

  expect(data).toMatchObject({ quantity: 0.907185, unit: 'kg', salePricePerKgEur: 4.41 });
});

it('shows a metric quantity in ounces with 2 decimals', () => {
  const activity = buildActivity(plot, { quantity: 750, unit: 'g' });

  const values = convertToFormValues(activity, { language: 'en', unitSystem: 'imperial' });

  expect(values.quantity).toBe('26.46');
});

it('keeps the weight each exact when only the count is edited in imperial units', () => {
  const stored = buildActivity(plot, { quantity: 3.5, unit: 'kg', itemCount: 10 });

  const { data } = parseForm({ itemCount: '20' }, { stored, unitSystem: 'imperial' });

  expect(data?.quantity).toBe(7);
});

describe('an edit of the note', () => {
  it.each([
    ['metric values shown in imperial', { quantity: 750, unit: 'g', salePricePerKgEur: 3.01 }],
    ['a count that does not divide its weight', { quantity: 1, itemCount: 3 }],
    ['fields that its type does not offer', { type: 'maintenance', unit: 'unit', product: 'Net' }],
    ['a time within the clock skew', { at: '2026-07-14T07:45:00Z' }],
  ] as const)('keeps %s', (_description, fields) => {
    const stored = buildActivity(plot, fields);

    const { data } = parseForm({ note: 'Ripe' }, { stored, unitSystem: 'imperial' });

    expect({ ...stored, ...data }).toEqual({ ...stored, note: 'Ripe', plotIds: [plot.id] });
  });
});
