import { ImageManipulator } from 'expo-image-manipulator';
import { SCAN_PHOTO } from '@/constants/limits';
import { dropCachedFile } from './cache';
import { shrinkPhoto } from './photos';

jest.mock('./cache');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

test('a photo is bounded while it is decoded, and leaves no file or bitmap behind', async () => {
  const image = {
    saveAsync: jest.fn(async () => ({ uri: 'small.jpg', base64: '/9j/' })),
    release: jest.fn(),
  };
  const context = { renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);

  expect(await shrinkPhoto({ uri: 'raw.jpg' }, SCAN_PHOTO)).toBe('/9j/');
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('raw.jpg', { maxWidth: 768, maxHeight: 768 });
  expect(image.saveAsync).toHaveBeenCalledWith({
    format: 'jpeg',
    compress: SCAN_PHOTO.quality,
    base64: true,
  });
  expect(dropCachedFile.mock.calls.flat()).toEqual(['small.jpg', 'raw.jpg']);
  expect([image.release.mock.calls.length, context.release.mock.calls.length]).toEqual([1, 1]);
});

test('a photo that cannot be decoded is erased too', async () => {
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: () => Promise.reject(new Error()),
    release() {},
  });
  await expect(shrinkPhoto({ uri: 'raw.jpg' }, SCAN_PHOTO)).rejects.toMatchObject({
    kind: 'photo_unreadable',
  });
  expect(dropCachedFile).toHaveBeenCalledWith('raw.jpg');
});
