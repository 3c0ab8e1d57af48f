import { buildSaveMutation } from './mutations';
import { buildPlot } from '../../tests/factories';

it("sends a plot's area together with its unit", () => {
  const original = buildPlot({ areaM2: 500, areaUnit: 'm²' });

  const mutation = buildSaveMutation({
    kind: 'plot',
    original,
    record: { ...original, areaM2: 8 },
  });

  expect(mutation?.changedFields).toEqual(['areaM2', 'areaUnit']);
});
