import { convertToFormValues } from './formValues';
import { buildActivity, buildPlot } from '../../../tests/factories';
import { calculateCountedWeight } from '../../domain/countedHarvests';
import { convertToMetric } from '../../domain/units';

it('reopens a weight each as it was typed in ounces', () => {
  const weight = calculateCountedWeight(10, convertToMetric(2.375, 'g', 'imperial'), 'imperial');
  const activity = buildActivity(buildPlot(), { ...weight, itemCount: 10 });

  const values = convertToFormValues(activity, { language: 'en', unitSystem: 'imperial' });

  expect(values.itemWeight).toBe('2.375');
});
