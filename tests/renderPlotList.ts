import { screen } from '@testing-library/react-native';

import { buildPlot } from './factories';
import { renderApp, type AppOptions } from './renderApp';

/** Renders the app and opens the plot list. By default the grower has one plot, "Kitchen garden". */
export async function renderPlotList(options: AppOptions = {}) {
  const app = await renderApp({ plots: [buildPlot()], ...options });

  async function pressControl(name: string | RegExp, role = 'button') {
    await app.user.press(await screen.findByRole(role, { name }));
  }

  await pressControl('Plots');
  return { ...app, pressControl };
}
