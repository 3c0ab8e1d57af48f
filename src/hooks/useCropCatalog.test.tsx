import { screen } from '@testing-library/react-native';

import { buildActivity, buildPlot } from '../../tests/factories';
import { renderApp } from '../../tests/renderApp';
import { setDeviceRegion } from '../../tests/setDeviceRegion';

describe.each([
  ['GB', 'Courgette'],
  ['US', 'Zucchini'],
])('in the region %s', (regionCode, expectedName) => {
  setDeviceRegion(regionCode);

  it(`names the crop "${expectedName}"`, async () => {
    const plot = buildPlot();

    await renderApp({ plots: [plot], activities: [buildActivity(plot, { crop: 'courgette' })] });

    expect(await screen.findByText(expectedName)).toBeOnTheScreen();
  });
});
