import { act, screen, waitFor } from '@testing-library/react-native';
import { buildFoodLog } from '@tests/support/factories';
import { tapButton } from '@tests/support/gestures';
import { buildNewPhoto } from '@tests/support/photos';
import { renderApp } from '@tests/support/renderApp';

const { base64 } = buildNewPhoto();

async function openEditor() {
  const services = await renderApp('/reactions', {
    foodLogs: [buildFoodLog({ foodId: 'egg', reaction: 'mild' })],
  });
  await tapButton('Edit reaction to Egg');
  const photoPicker = jest.mocked(services.photoPicker);
  photoPicker.takePhoto.mockResolvedValue([base64]);
  return { services, photoPicker };
}

function queryPhotos() {
  return screen.queryAllByRole('button', { name: /^View photo/ });
}

describe('the photo field', () => {
  it('saves a photo offline, and its card says that it waits', async () => {
    await openEditor();

    await tapButton('Take photo');
    await tapButton('Save');

    expect(
      await screen.findByRole('button', { name: /^View photo 1. Saved on this phone/ }),
    ).toBeVisible();
  });

  it('takes at most three photos', async () => {
    const { photoPicker } = await openEditor();
    photoPicker.choosePhotos.mockResolvedValue([base64, base64]);

    await tapButton('Take photo');
    await tapButton('Choose photo');

    expect(photoPicker.choosePhotos).toHaveBeenCalledWith(2);
    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
  });

  it('asks before a photo is discarded, and then stores nothing', async () => {
    await openEditor();
    await tapButton('Take photo');

    await tapButton('Close');
    await tapButton('Discard');

    expect(queryPhotos()).toEqual([]);
  });

  it('removes a saved photo on Save', async () => {
    await openEditor();
    await tapButton('Take photo');
    await tapButton('Save');
    await tapButton('Edit reaction to Egg');

    await tapButton('Remove photo 1');
    await tapButton('Save');

    await screen.findByRole('button', { name: 'Edit reaction to Egg' });
    await waitFor(() => expect(queryPhotos()).toHaveLength(0));
  });

  it('links to the settings when the camera is denied', async () => {
    const { services, photoPicker } = await openEditor();
    photoPicker.takePhoto.mockResolvedValue('denied');

    await tapButton('Take photo');
    await tapButton('Open settings');

    expect(services.systemSettings.openAppSettings).toHaveBeenCalled();
  });

  it('says when a photo cannot be read', async () => {
    const { photoPicker } = await openEditor();
    photoPicker.choosePhotos.mockRejectedValue(new Error('Corrupt image'));

    await tapButton('Choose photo');

    expect(await screen.findByText(/That photo couldn’t be added/)).toBeVisible();
  });

  it('says when a photo arrives after the editor was saved', async () => {
    const { photoPicker } = await openEditor();
    let resolveFiles = (_files: string[]) => {};
    photoPicker.choosePhotos.mockReturnValue(new Promise((resolve) => (resolveFiles = resolve)));
    await tapButton('Choose photo');
    await tapButton('Save');

    await act(async () => resolveFiles([base64]));

    expect(await screen.findByText(/The photo wasn’t ready yet/)).toBeOnTheScreen();
  });
});

describe('the photo viewer', () => {
  it('opens at the tapped photo and wraps to the first', async () => {
    await openEditor();
    await tapButton('Take photo');
    await tapButton('Take photo');

    await tapButton('View photo 2');
    expect(screen.getByText('Photo 2 of 2')).toBeVisible();
    await tapButton('Next photo');

    expect(screen.getByText('Photo 1 of 2')).toBeVisible();
  });
});
