import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildPlot } from '../../tests/factories';
import { openSettings } from '../../tests/openSettings';
import { pressControl } from '../../tests/pressControl';
import { buildTreatment } from '../../tests/treatmentFactories';

it('keeps the export sheet mounted after sharing on iOS only', async () => {
  const plot = buildPlot();
  const downloads = {
    downloadFile: async () => ({ uri: 'file:///register.csv' }),
    shareFile: jest.fn(),
    deleteDownloads: jest.fn(),
  };
  await openSettings({
    plots: [plot],
    activities: [buildTreatment(plot)],
    services: { downloads },
  });
  await pressControl('Treatment register');
  await pressControl('Export the register');

  await pressControl('Share the CSV file');

  await waitFor(() => expect(downloads.shareFile).toHaveBeenCalled());
  const expectedCount = Platform.OS === 'ios' ? 1 : 0;
  expect(screen.queryAllByRole('button', { name: 'Share the CSV file' })).toHaveLength(
    expectedCount,
  );
});
