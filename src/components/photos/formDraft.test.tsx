import { screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';

import { buildPost } from '../../../tests/communityFactories';
import { buildPermission, buildPickerResult, openPhotoField } from '../../../tests/photoPicker';
import { pressControl } from '../../../tests/pressControl';
import { renderCommunity } from '../../../tests/renderCommunity';

jest.mock('expo-image-picker');

const picker = jest.mocked(ImagePicker);

type PendingResult = Awaited<ReturnType<typeof ImagePicker.getPendingResultAsync>>;

async function restartDuringCapture(restartApp: () => Promise<void>, result: PendingResult) {
  picker.requestCameraPermissionsAsync.mockResolvedValue(buildPermission('granted'));
  picker.launchCameraAsync.mockReturnValue(new Promise(() => undefined));
  picker.getPendingResultAsync.mockResolvedValue(result);
  await pressControl('Camera');
  await waitFor(() => expect(picker.launchCameraAsync).toHaveBeenCalled());
  await restartApp();
}

describe('the activity form', () => {
  /** The form holds a quantity of 1 and one library photo. */
  async function restoreActivityForm(pendingResult: PendingResult) {
    const app = await openPhotoField();
    await pressControl('Library');
    await restartDuringCapture(app.restartApp, pendingResult);
    await screen.findByLabelText('Quantity');
    return app;
  }

  it('saves the typed values, the earlier photo and the captured photo', async () => {
    const app = await restoreActivityForm(buildPickerResult(1));
    await screen.findByText('2 photos');

    const activity = await app.saveActivity();

    expect(activity).toMatchObject({ quantity: 1, photoUrls: Array(2).fill(expect.any(String)) });
    expect(app.api.getRequests('POST /media')).toHaveLength(2);
  });

  it('reports a capture that failed', async () => {
    await restoreActivityForm({ code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed to read' });

    await pressControl(/^Photos and note/);

    expect(await screen.findByText(/^A photo could not be added/)).toBeOnTheScreen();
  });

  it('deletes the photos of a restored form that is discarded', async () => {
    const { device } = await restoreActivityForm(null);

    await pressControl('Close');
    await pressControl('Discard');

    await waitFor(() => expect(device.photoFiles.photoIds.size).toBe(0));
  });

  it('is restored only once', async () => {
    const { restartApp } = await restoreActivityForm(null);

    await restartApp();
    await pressControl('Add activity');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('');
  });

  it('is not restored once the picker has returned', async () => {
    const app = await openPhotoField();
    await pressControl('Library');
    await app.saveActivity();

    await app.restartApp();
    await pressControl('Add activity');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('');
  });
});

describe('the post composer', () => {
  async function restoreComposer(pendingResult: PendingResult) {
    const app = await renderCommunity([]);
    app.api.setHandler('POST /posts', ({ body }) => ({ data: buildPost(body) }));
    await pressControl('New post');
    await app.fillField('Your post', 'First crate');
    await restartDuringCapture(app.restartApp, pendingResult);
    await screen.findByLabelText('Your post');
    return app;
  }

  it('publishes the typed text with the captured photo', async () => {
    const { api } = await restoreComposer(buildPickerResult(1));
    await screen.findByText('Photos (1 of 6)');

    await pressControl('Publish');

    const body = { text: 'First crate', photoUrls: [expect.any(String)] };
    await waitFor(() => expect(api.getRequests('POST /posts')).toMatchObject([{ body }]));
  });

  it('asks before discarding the restored text', async () => {
    await restoreComposer(null);

    await pressControl('Close');

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });
});
