import { screen } from '@testing-library/react-native';

import { buildPlot } from '../../tests/factories';
import { renderApp } from '../../tests/renderApp';

function FailingDialog(): never {
  throw new Error('render failed');
}

async function causeRenderError() {
  // React logs each error that a boundary catches.
  const errorSpy = jest.spyOn(console, 'error').mockImplementation();
  const app = await renderApp({
    plots: [buildPlot()],
    services: { DateTimeDialog: FailingDialog },
  });
  await app.user.press((await screen.findAllByRole('button', { name: /activity/i })).at(-1)!);
  await app.user.press(await screen.findByRole('button', { name: /^When/ }));
  errorSpy.mockRestore();
  return app;
}

it('shows the recovery screen after a render error', async () => {
  await causeRenderError();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

it('returns to Home from the recovery screen', async () => {
  const { user } = await causeRenderError();

  await user.press(screen.getByRole('button', { name: 'Back to Home' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
