import type { FormEnvironment } from './formDefaults';
import { convertToFormValues } from './formValues';
import {
  convertToTreatmentValues,
  createTreatmentSchema,
  type TreatmentValues,
} from './treatmentValues';
import { buildPlot } from '../../../tests/factories';
import { buildTreatment } from '../../../tests/treatmentFactories';

const plot = buildPlot({ areaM2: 5000, areaUnit: 'ha' });
const settings = { language: 'en', unitSystem: 'metric' } as const;

function parseTreatment(changes: Partial<TreatmentValues>, overrides?: Partial<FormEnvironment>) {
  const environment = { ...settings, plotsById: { [plot.id]: plot }, activities: [], ...overrides };
  const values = convertToFormValues(environment.stored ?? buildTreatment(plot), environment);
  const treatment = { ...values.treatment, ...changes };
  return createTreatmentSchema({ ...values, treatment }, environment).parse(treatment);
}

it.each([
  { area: '0.25', areaUnit: 'ha' },
  { area: '12000', areaUnit: 'm²' },
] as const)('reopens a treated area of $area $areaUnit in the entered unit', (areaInput) => {
  expect(convertToTreatmentValues(parseTreatment(areaInput), settings)).toMatchObject(areaInput);
});

it('does not edit a stored treatment that has no area unit', () => {
  const stored = buildTreatment(plot);
  delete stored.treatment?.treatedAreaUnit;

  expect(parseTreatment({}, { stored })).toStrictEqual(stored.treatment);
});

it('clears the unit with the area', () => {
  expect(parseTreatment({ area: '' }, { stored: buildTreatment(plot) })).toMatchObject({
    treatedAreaM2: null,
    treatedAreaUnit: null,
  });
});

it('stores the exact plot area for its rounded value in acres', () => {
  const treatment = parseTreatment({ area: '1.24', areaUnit: 'ha' }, { unitSystem: 'imperial' });

  expect(treatment?.treatedAreaM2).toBe(5000);
});

it("stores the exact area of the product's last use for its rounded value in ft²", () => {
  const activities = [buildTreatment(plot)];

  const treatment = parseTreatment({ area: '516.67' }, { unitSystem: 'imperial', activities });

  expect(treatment?.treatedAreaM2).toBe(48);
});
