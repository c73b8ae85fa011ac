import { File, Paths } from 'expo-file-system';
import { deleteTemporaryFiles } from '@/platform/cacheDirectories';

it.each([
  { directoryName: 'DocumentPicker', isKept: false },
  { directoryName: 'ImageManipulator', isKept: false },
  { directoryName: 'Print', isKept: false },
  { directoryName: 'ImagePicker', isKept: true },
])(
  'keeps a file that a killed app left in $directoryName: $isKept',
  ({ directoryName, isKept }) => {
    const file = new File(Paths.cache, directoryName, 'file');
    file.create({ intermediates: true });

    deleteTemporaryFiles();

    expect(file.exists).toBe(isKept);
  },
);
