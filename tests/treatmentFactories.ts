import { buildActivity } from './factories';
import type { Treatment } from '../src/api/generated';
import type { Activity, Plot } from '../src/domain/records';

/** By default, a complete record: 60 g on 48 m² of potatoes, with a 14-day interval. */
export function buildTreatment(
  plot: Plot,
  fields: Partial<Activity> = {},
  details: Partial<Treatment> = {},
) {
  return buildActivity(plot, {
    type: 'treatment',
    crop: 'potato',
    product: 'Bordeaux mixture',
    quantity: 60,
    unit: 'g',
    treatment: {
      authorizationNumber: '1234567',
      target: 'Late blight',
      treatedAreaM2: 48,
      treatedAreaUnit: 'm²',
      growthStage: '65',
      preHarvestIntervalDays: 14,
      ...details,
    },
    ...fields,
  });
}
