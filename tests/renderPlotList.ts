import { buildPlot } from './factories';
import { pressControl } from './pressControl';
import { renderApp, type AppOptions } from './renderApp';

/** Renders the app and opens the plot list. By default the grower has one plot, "Kitchen garden". */
export async function renderPlotList(options: AppOptions = {}) {
  const app = await renderApp({ plots: [buildPlot()], ...options });

  await pressControl('Plots');
  return { ...app, pressControl };
}
