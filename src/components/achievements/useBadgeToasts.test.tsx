import { act, screen } from '@testing-library/react-native';

import { renderFormApp } from '../../../tests/activityForm';
import type { EarnedBadge } from '../../api/generated';

const FIRST_HARVEST = { code: 'first_harvest', title: 'First harvest' };
const FULL_CRATES = { code: 'harvest_kg_100', title: 'Full crates' };

/** Each item of `awards` is the earnedBadges of one create response. */
async function renderWithAwards(awards: EarnedBadge[][]) {
  const app = await renderFormApp();
  app.api.setHandler('POST /activities', ({ body }) => ({
    data: { ...app.api.putRecord('activity', body), earnedBadges: awards.shift() },
  }));

  async function logHarvest() {
    const requestCount = app.api.getRequests('POST /activities').length;
    await app.pressControl('Add activity');
    await app.fillField('Quantity', '2');
    await app.pressControl('Save');
    await app.waitForActivities(requestCount + 1);
    await act(() => jest.advanceTimersByTimeAsync(0));
    await act(() => jest.advanceTimersByTimeAsync(2_000));
  }

  return { logHarvest };
}

it('names several badges in one toast', async () => {
  const { logHarvest } = await renderWithAwards([[FIRST_HARVEST, FULL_CRATES]]);

  await logHarvest();

  expect(screen.getByText('2 new badges: First harvest, Full crates')).toBeOnTheScreen();
});

it('leaves out a badge that was already announced', async () => {
  const { logHarvest } = await renderWithAwards([[FIRST_HARVEST], [FIRST_HARVEST, FULL_CRATES]]);
  await logHarvest();
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  await logHarvest();

  expect(screen.getByText('New badge: Full crates')).toBeOnTheScreen();
});
