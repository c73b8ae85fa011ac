import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { PixelSize } from '@/domain/photos/photos';
import { systemPhotoPicker } from '@/platform/photoPicker';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const launchCamera = launchCameraAsync as jest.Mock;
const launchLibrary = launchImageLibraryAsync as jest.Mock;
const requestPermission = requestCameraPermissionsAsync as jest.Mock;
const manipulate = ImageManipulator.manipulate as jest.Mock;

let createdFiles: File[];

function writeCacheFile(directoryName: string, content: string): File {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, `${createdFiles.length}.jpg`);
  file.write(content);
  createdFiles.push(file);
  return file;
}

/** An image file is the JSON of its upright size. */
function buildPickerResult(...sizes: PixelSize[]) {
  const assets = sizes.map((size) => ({
    uri: writeCacheFile('ImagePicker', JSON.stringify(size)).uri,
    // The picker documents that these can be 0.
    width: 0,
    height: 0,
  }));
  return { canceled: false, assets };
}

/** Saves the JSON of the image's size and of the save options. */
function createImageRef(size: PixelSize) {
  return {
    ...size,
    release: jest.fn(),
    saveAsync: async (options: object) => ({
      uri: writeCacheFile('ImageManipulator', JSON.stringify({ ...size, ...options })).uri,
    }),
  };
}

function createManipulatorContext(uri: string) {
  let targetSize: PixelSize | undefined;
  const context = {
    release: jest.fn(),
    renderAsync: async () => createImageRef(targetSize ?? JSON.parse(await new File(uri).text())),
    resize(size: PixelSize) {
      targetSize = size;
      return context;
    },
  };
  return context;
}

function decodeImages(result: string[] | 'denied') {
  return result === 'denied' ? result : result.map((base64) => JSON.parse(atob(base64)));
}

beforeEach(() => {
  createdFiles = [];
  jest.clearAllMocks();
  requestPermission.mockResolvedValue({ granted: true });
  manipulate.mockImplementation(createManipulatorContext);
});

describe('takePhoto', () => {
  it('returns a JPEG whose longer side has 1280 pixels', async () => {
    launchCamera.mockResolvedValue(buildPickerResult({ width: 3024, height: 4032 }));

    expect(decodeImages(await systemPhotoPicker.takePhoto())).toEqual([
      { width: 960, height: 1280, format: 'jpeg', compress: 0.7 },
    ]);
  });

  it('returns no photo when the user cancels', async () => {
    launchCamera.mockResolvedValue({ canceled: true, assets: null });

    expect(await systemPhotoPicker.takePhoto()).toEqual([]);
  });

  it('reports a denied camera permission without opening the camera', async () => {
    requestPermission.mockResolvedValue({ granted: false });

    expect(await systemPhotoPicker.takePhoto()).toBe('denied');
    expect(launchCamera).not.toHaveBeenCalled();
  });

  it('reports the denied storage permission of Android 9', async () => {
    const error = Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
    launchCamera.mockRejectedValue(error);

    expect(await systemPhotoPicker.takePhoto()).toBe('denied');
  });
});

describe('choosePhotos', () => {
  it('opens the system picker for at most maxCount images, and asks for no permission', async () => {
    launchLibrary.mockResolvedValue({ canceled: true, assets: null });

    await systemPhotoPicker.choosePhotos(2);

    expect(launchLibrary).toHaveBeenCalledWith({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      selectionLimit: 2,
    });
    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('encodes a small image again, to drop its location, and does not enlarge it', async () => {
    launchLibrary.mockResolvedValue(buildPickerResult({ width: 640, height: 480 }));

    expect(decodeImages(await systemPhotoPicker.choosePhotos(1))).toEqual([
      { width: 640, height: 480, format: 'jpeg', compress: 0.7 },
    ]);
  });
});

describe('temporary files', () => {
  const size = { width: 4032, height: 3024 };

  it('are deleted once the photos are read', async () => {
    launchLibrary.mockResolvedValue(buildPickerResult(size, size));

    await systemPhotoPicker.choosePhotos(2);

    expect(createdFiles.map((file) => file.exists)).toEqual([false, false, false, false]);
  });

  it('are deleted when an image cannot be decoded', async () => {
    launchLibrary.mockResolvedValue(buildPickerResult(size, size));
    manipulate.mockReturnValue({ renderAsync: () => Promise.reject(new Error('Corrupt image')) });

    await expect(systemPhotoPicker.choosePhotos(2)).rejects.toThrow('Corrupt image');

    expect(createdFiles.map((file) => file.exists)).toEqual([false, false]);
  });
});

describe('recoverPhotos', () => {
  it('resizes the photo that the camera wrote for a killed app, once', async () => {
    buildPickerResult({ width: 3024, height: 4032 });

    expect(decodeImages(await systemPhotoPicker.recoverPhotos(1))).toMatchObject([{ width: 960 }]);
    expect(await systemPhotoPicker.recoverPhotos(1)).toEqual([]);
  });

  it('skips the empty output file of a canceled camera', async () => {
    writeCacheFile('ImagePicker', '');

    expect(await systemPhotoPicker.recoverPhotos(1)).toEqual([]);
  });

  it('deletes the photos beyond maxCount', async () => {
    const file = writeCacheFile('ImagePicker', 'original');

    expect(await systemPhotoPicker.recoverPhotos(0)).toEqual([]);
    expect(file.exists).toBe(false);
  });
});
