import { screen } from '@testing-library/react-native';

import { buildAnalytics, buildFigures } from '../../../../tests/analyticsFactories';
import { renderAnalytics } from '../../../../tests/renderAnalytics';

it('shows the value of a pressed month', async () => {
  const { pressControl } = await renderAnalytics();

  await pressControl(/^June 2026/, 'radio');

  expect(screen.getByText('2.5 kg')).toBeOnTheScreen();
});

it.each([
  [45, 'min', '45'],
  [150, 'h', '2.5'],
])('labels a bar of %i minutes in %s', async (laborMin, expectedUnit, expectedValue) => {
  const months = [{ ...buildAnalytics().months[0]!, laborMin }];
  const { pressControl } = await renderAnalytics({
    report: { months, totals: buildFigures({ laborMin }) },
  });

  await pressControl('Labor', 'radio');

  expect(screen.getByRole('radio', { name: /^June 2026/ })).toHaveTextContent(`${expectedValue}J`);
  // The labor tile shows the unit too.
  expect(screen.getAllByText(expectedUnit, { includeHiddenElements: true })).toHaveLength(2);
});

it('lists every month as text', async () => {
  const { pressControl } = await renderAnalytics();

  await pressControl('Show as a list');

  expect(screen.getAllByText(/^(June|July) 2026$/)).toHaveLength(2);
});
