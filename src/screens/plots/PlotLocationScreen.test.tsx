import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPlot } from '../../../tests/factories';
import { renderPlotList } from '../../../tests/renderPlotList';
import { setDeviceLocation } from '../../../tests/setDeviceLocation';
import type { Coordinate } from '../../api/generated';
import type { Plot } from '../../domain/records';

jest.mock('expo-location');

const SOUTH_WEST = { lat: 48, lng: -2 };
const NORTH_EAST = { lat: 48.0001, lng: -1.9999 };
const SOUTH_EAST = { lat: 48, lng: -1.9999 };
const NORTH_WEST = { lat: 48.0001, lng: -2 };
const RECTANGLE = [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST];

async function renderLocation(fields: Partial<Plot> = { isLocationDefaulted: true }) {
  const app = await renderPlotList({ plots: [buildPlot(fields)] });
  await app.pressControl(/Kitchen garden/);
  await app.pressControl('Edit plot');
  await app.pressControl(/on the map/);
  return app;
}

function pressMap(...coordinates: Coordinate[]) {
  for (const { lat: latitude, lng: longitude } of coordinates) {
    fireEvent.press(screen.getByLabelText('Map of the plot'), {
      nativeEvent: { coordinate: { latitude, longitude } },
    });
  }
}

it('shows an inline error and blocks Done for crossing edges', async () => {
  const { pressControl } = await renderLocation();
  await pressControl('Outline', 'radio');

  pressMap(SOUTH_WEST, NORTH_EAST, SOUTH_EAST, NORTH_WEST);

  expect(screen.getByRole('alert')).toHaveTextContent(/The edges cross/);
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

it('updates the live area on undo', async () => {
  const { pressControl } = await renderLocation();
  await pressControl('Outline', 'radio');
  pressMap(...RECTANGLE);

  await pressControl('Undo');

  expect(screen.getByText('41.4 m²')).toBeVisible();
});

it('fills the area from the outline', async () => {
  const { pressControl } = await renderLocation();
  await pressControl('Outline', 'radio');
  pressMap(...RECTANGLE);

  await pressControl('Done');

  expect(await screen.findByLabelText('Area')).toHaveDisplayValue('82.7');
});

it('keeps a corrected area when the outline is unchanged', async () => {
  const { pressControl } = await renderLocation({ polygon: RECTANGLE, areaM2: 70 });

  await pressControl('Done');

  expect(await screen.findByLabelText('Area')).toHaveDisplayValue('70');
});

it('saves the device position as the point', async () => {
  setDeviceLocation(SOUTH_WEST);
  const { api, pressControl } = await renderLocation();

  await pressControl('My position');
  await pressControl('Done');
  await pressControl('Save');

  await waitFor(() =>
    expect(api.getRecords('plot')).toMatchObject([
      { centroid: SOUTH_WEST, isLocationDefaulted: false },
    ]),
  );
});

it('offers the settings when location is denied', async () => {
  setDeviceLocation('denied');
  const { pressControl } = await renderLocation();

  await pressControl('My position');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeVisible();
});

it('opens the map directly from a plot that is not on it yet', async () => {
  const plots = [buildPlot({ isLocationDefaulted: true })];
  const { api, pressControl } = await renderPlotList({ plots });
  await pressControl(/Kitchen garden/);

  await pressControl('Not on the map yet');
  pressMap(SOUTH_WEST);
  await pressControl('Done');
  await pressControl('Save');

  await waitFor(() => expect(api.getRecords('plot')).toMatchObject([{ centroid: SOUTH_WEST }]));
});
