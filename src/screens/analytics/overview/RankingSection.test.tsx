import { screen } from '@testing-library/react-native';

import { buildAnalytics, buildFigures } from '../../../../tests/analyticsFactories';
import { buildPlot } from '../../../../tests/factories';
import { renderAnalytics } from '../../../../tests/renderAnalytics';
import type { Plot } from '../../../domain/records';

const field = buildPlot({ name: 'Lower field' });
const tunnel = buildPlot({ name: 'Tunnel' });

function buildRankingEntry({ id, name }: Plot) {
  return { ...buildFigures(), crop: null, variety: null, plotId: id, plotName: name };
}

async function openPlotRanking() {
  const plots = {
    byMargin: [field, tunnel].map(buildRankingEntry),
    byMarginPerM2: [tunnel, field].map(buildRankingEntry),
  };
  const app = await renderAnalytics({
    plots: [field, tunnel],
    report: { practices: { ...buildAnalytics().practices, plots } },
  });
  await app.pressControl('2025', 'radio');
  await app.pressControl('Plots', 'radio');
  return app;
}

it('ranks by margin per m² on request', async () => {
  const { pressControl } = await openPlotRanking();

  await pressControl('Show per m²');

  expect(screen.getAllByText(/^(Lower field|Tunnel)$/)[0]).toHaveTextContent('Tunnel');
});

it('opens the margin of a pressed plot in the selected season', async () => {
  const { api, pressControl } = await openPlotRanking();
  api.setResponse('GET /analytics', buildAnalytics({ totals: buildFigures({ marginEur: 42.5 }) }));

  await pressControl(/^Tunnel/);

  expect(await screen.findByRole('button', { name: /^Margin/ })).toHaveTextContent(/€42.50/);
  expect(api.getRequests('GET /analytics').at(-1)?.params).toEqual({
    season: 2025,
    plotId: tunnel.id,
  });
});

it('offers no plot ranking within one plot', async () => {
  const { pressControl } = await openPlotRanking();

  await pressControl(/^Tunnel/);

  await screen.findByRole('radio', { name: 'Crops' });
  expect(screen.queryByRole('radio', { name: 'Plots' })).toBeNull();
});
