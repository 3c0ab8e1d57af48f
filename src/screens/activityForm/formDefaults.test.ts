import { applySelection, buildInitialValues, type FormEnvironment } from './formDefaults';
import { buildActivity, buildPlot } from '../../../tests/factories';

const tomatoBed = buildPlot({ crops: ['tomato'] });
const carrotBed = buildPlot({ crops: ['carrot'] });
const mixedBed = buildPlot({ crops: ['tomato', 'carrot'] });
const leekBed = buildPlot({ crops: ['leek'] });
const environment: FormEnvironment = {
  language: 'en',
  unitSystem: 'metric',
  plotsById: Object.fromEntries(
    [tomatoBed, carrotBed, mixedBed, leekBed].map((plot) => [plot.id, plot]),
  ),
  activities: [buildActivity(carrotBed, { crop: 'carrot', quantity: 600, unit: 'g' })],
};
const tomatoHarvest = buildInitialValues(environment, tomatoBed.id);

it('preselects the only crop of the plot', () => {
  expect(tomatoHarvest.crop).toBe('tomato');
});

it('preselects no crop on a plot with several', () => {
  expect(buildInitialValues(environment, mixedBed.id).crop).toBeNull();
});

it('opens a prefilled crop in its remembered count mode', () => {
  const activities = [buildActivity(mixedBed, { quantity: 2, itemCount: 8 })];

  const values = buildInitialValues({ ...environment, activities }, mixedBed.id, {
    crop: 'tomato',
  });

  expect(values).toMatchObject({ isCounted: true, itemCount: '', itemWeight: '250' });
});

it('replaces a preselected crop and its unit when the plot changes', () => {
  const values = applySelection(tomatoHarvest, { plotIds: [carrotBed.id] }, environment);

  expect(values).toMatchObject({ crop: 'carrot', unit: 'g' });
});

it('replaces a crop chosen among those of the previous plot when the next plot lacks it', () => {
  const previous = buildInitialValues(environment, mixedBed.id, { crop: 'carrot' });

  expect(applySelection(previous, { plotIds: [leekBed.id] }, environment).crop).toBe('leek');
});

it('keeps a chosen crop that the previous plot did not list', () => {
  const previous = buildInitialValues(environment, mixedBed.id, { crop: 'basil' });

  expect(applySelection(previous, { plotIds: [leekBed.id] }, environment).crop).toBe('basil');
});

it('keeps the unit of a typed quantity when the crop changes', () => {
  const values = applySelection(
    { ...tomatoHarvest, quantity: '2' },
    { crop: 'carrot' },
    environment,
  );

  expect(values).toMatchObject({ quantity: '2', unit: 'kg' });
});

it("does not apply one crop's remembered weight each to another", () => {
  const activities = [buildActivity(tomatoBed, { quantity: 2, itemCount: 8 })];
  const countedEnvironment = { ...environment, activities };
  const previous = { ...buildInitialValues(countedEnvironment, tomatoBed.id), itemCount: '5' };

  const values = applySelection(previous, { crop: 'carrot' }, countedEnvironment);

  expect(values).toMatchObject({ itemCount: '5', itemWeight: '' });
});

it('clears the variety and price of the previous crop', () => {
  const previous = { ...tomatoHarvest, variety: 'Marmande', salePrice: '4' };

  const values = applySelection(previous, { crop: 'carrot' }, environment);

  expect(values).toMatchObject({ variety: '', salePrice: '' });
});

it('defaults a watering to the whole plot, in liters', () => {
  const values = applySelection(tomatoHarvest, { type: 'watering' }, environment);

  expect(values).toMatchObject({ crop: null, unit: 'L' });
});

it('keeps one plot when the type changes to harvest', () => {
  const plotIds = [carrotBed.id, tomatoBed.id];
  const watering = applySelection(tomatoHarvest, { type: 'watering', plotIds }, environment);

  expect(applySelection(watering, { type: 'harvest' }, environment).plotIds).toEqual([
    carrotBed.id,
  ]);
});

it('changes no other field of a stored activity', () => {
  const editEnvironment = { ...environment, stored: buildActivity(tomatoBed, { variety: 'Roma' }) };
  const previous = buildInitialValues(editEnvironment);
  const change = { plotIds: [carrotBed.id] };

  expect(applySelection(previous, change, editEnvironment)).toEqual({ ...previous, ...change });
});
