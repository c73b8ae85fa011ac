import { screen } from '@testing-library/react-native';
import { buildFoodLog } from '@tests/support/factories';
import { tapButton } from '@tests/support/gestures';
import { buildNewPhoto } from '@tests/support/photos';
import { remountApp, renderApp } from '@tests/support/renderApp';

const DASHBOARD_TEXT = '7 months, 2 weeks';
const RECOVERY_TITLE = 'This isn’t saved yet';
const { base64 } = buildNewPhoto();

it('keeps the open database when the app is mounted again', async () => {
  const services = await renderApp('/');
  await screen.findByText(DASHBOARD_TEXT);
  const openDatabase = jest.spyOn(services.databaseStore, 'open');

  remountApp(services, '/');

  expect(await screen.findByText(DASHBOARD_TEXT)).toBeVisible();
  expect(openDatabase).not.toHaveBeenCalled();
});

describe('an app that ends behind the camera', () => {
  async function addUnsavedPhoto() {
    const services = await renderApp('/reactions', {
      foodLogs: [buildFoodLog({ foodId: 'egg', reaction: 'mild' })],
    });
    const photoPicker = jest.mocked(services.photoPicker);
    photoPicker.choosePhotos.mockResolvedValue([base64]);
    photoPicker.takePhoto.mockReturnValue(new Promise(() => {}));
    await tapButton('Edit reaction to Egg');
    await tapButton('Choose photo');
    return { services, photoPicker };
  }

  it('reopens the unsaved reaction with the new photo, and saves both', async () => {
    const { services, photoPicker } = await addUnsavedPhoto();
    await tapButton('Take photo');
    photoPicker.recoverPhotos.mockResolvedValueOnce([base64]);

    remountApp(services, '/reactions');
    await screen.findByText(RECOVERY_TITLE);
    await tapButton('Save');

    expect(photoPicker.recoverPhotos).toHaveBeenLastCalledWith(2);
    expect(
      await screen.findByRole('button', { name: /^View photo 2. Saved on this phone/ }),
    ).toBeVisible();
  });

  it('reopens the reaction without an unreadable photo, and asks before discarding it', async () => {
    const { services, photoPicker } = await addUnsavedPhoto();
    await tapButton('Take photo');
    photoPicker.recoverPhotos.mockRejectedValueOnce(new Error('Corrupt image'));

    remountApp(services, '/');
    await screen.findByText(RECOVERY_TITLE);
    await tapButton('Close');

    expect(await screen.findByRole('button', { name: 'Discard' })).toBeVisible();
  });

  it('reopens nothing once the picker has returned', async () => {
    const { services, photoPicker } = await addUnsavedPhoto();

    remountApp(services, '/');
    await screen.findByText(DASHBOARD_TEXT);

    expect(photoPicker.recoverPhotos.mock.calls).toEqual([[0], [0]]);
    expect(screen.queryByText(RECOVERY_TITLE)).toBeNull();
  });
});
