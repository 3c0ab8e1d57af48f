import {
  calculateDosePerHectare,
  EMPTY_TREATMENT,
  getTreatmentDefaults,
  listMissingFields,
  prorateTreatedArea,
} from './treatments';
import { buildPlot } from '../../tests/factories';
import { buildTreatment } from '../../tests/treatmentFactories';

const plot = buildPlot();
const activity = buildTreatment(plot);
const selection = { product: ' BORDEAUX mixture', plotIds: [plot.id], crop: 'potato' };

describe('getTreatmentDefaults', () => {
  it('returns every detail for the same product, crop and plot', () => {
    expect(getTreatmentDefaults(selection, [activity])).toEqual(activity.treatment);
  });

  it('omits the area and growth stage on another plot', () => {
    expect(getTreatmentDefaults({ ...selection, plotIds: [buildPlot().id] }, [activity])).toEqual({
      ...activity.treatment,
      treatedAreaM2: null,
      treatedAreaUnit: null,
      growthStage: null,
    });
  });

  it("prefers the same crop's interval to a newer one", () => {
    const tomatoUse = buildTreatment(plot, { crop: 'tomato' }, { preHarvestIntervalDays: 3 });

    expect(getTreatmentDefaults(selection, [tomatoUse, activity]).preHarvestIntervalDays).toBe(14);
  });

  it('returns only the authorization number for another crop', () => {
    expect(getTreatmentDefaults({ ...selection, crop: 'tomato' }, [activity])).toEqual({
      ...EMPTY_TREATMENT,
      authorizationNumber: '1234567',
    });
  });

  it('returns no detail for a new product', () => {
    expect(getTreatmentDefaults({ ...selection, product: 'Sulfur' }, [activity])).toEqual(
      EMPTY_TREATMENT,
    );
  });
});

it('prorates the treated area by plot area', () => {
  const { treatment } = prorateTreatedArea(activity, [plot, buildPlot({ areaM2: 300 })]);

  expect(treatment?.treatedAreaM2).toBe(12);
});

it('converts 60 g on 48 m² to 12.5 kg per hectare', () => {
  expect(calculateDosePerHectare(activity)).toEqual({ quantity: 12.5, unit: 'kg' });
});

describe('listMissingFields', () => {
  it('is empty for a complete record', () => {
    expect(listMissingFields(activity, plot)).toEqual([]);
  });

  it('lists every field that the register would leave blank', () => {
    const blankActivity = {
      ...activity,
      product: null,
      crop: null,
      quantity: null,
      treatment: null,
    };

    expect(listMissingFields(blankActivity, { ...plot, isLocationDefaulted: true })).toEqual([
      'product',
      'authorizationNumber',
      'crop',
      'quantity',
      'treatedArea',
      'location',
    ]);
  });
});
