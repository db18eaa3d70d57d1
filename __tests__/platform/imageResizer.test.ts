import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { Images } from 'react-native-nitro-image';

import { imageResizer as iosResizer } from '@/platform/imageResizer';
import { imageResizer as androidResizer } from '@/platform/imageResizer.android';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('react-native-fs', () => ({ CachesDirectoryPath: '/cache' }));
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn() },
}));

const options = { maxEdgePixels: 2048, quality: 85 };

describe('iOS', () => {
  const setSourceImage = (width, height) => {
    const resized = {
      saveToFileAsync: jest.fn(async () => {}),
      dispose: jest.fn(),
    };
    const source = {
      width,
      height,
      resizeAsync: jest.fn(async () => resized),
      dispose: jest.fn(),
    };
    Images.loadFromFileAsync.mockResolvedValue(source);
    return { source, resized };
  };

  it('scales the long edge down to maxEdgePixels', async () => {
    setSourceImage(3024, 4032);

    expect(await iosResizer.resizeToJpeg('/tmp/a.heic', options)).toMatchObject(
      { width: 1536, height: 2048 },
    );
  });

  it('redraws a small image at its own size', async () => {
    const { source } = setSourceImage(640, 480);

    await iosResizer.resizeToJpeg('/tmp/a.png', options);

    expect(source.resizeAsync).toHaveBeenCalledWith(640, 480);
  });

  it('writes a JPEG to the cache directory', async () => {
    const { resized } = setSourceImage(640, 480);

    const { path } = await iosResizer.resizeToJpeg('/tmp/a.png', options);

    expect(path).toMatch(/^\/cache\/[\w-]+\.jpg$/);
    expect(resized.saveToFileAsync).toHaveBeenCalledWith(path, 'jpg', 85);
  });

  it('releases both bitmaps when the write fails', async () => {
    const { source, resized } = setSourceImage(640, 480);
    resized.saveToFileAsync.mockRejectedValue(new Error('No space left'));

    await expect(
      iosResizer.resizeToJpeg('/tmp/a.png', options),
    ).rejects.toThrow('No space left');
    expect(source.dispose).toHaveBeenCalled();
    expect(resized.dispose).toHaveBeenCalled();
  });
});

describe('Android', () => {
  beforeEach(() => {
    NativeImageResizer.createResizedImage.mockResolvedValue({
      path: '/cache/b.JPEG',
      uri: 'file:///cache/b.JPEG',
      width: 1536,
      height: 2048,
    });
  });

  it('requests a JPEG without metadata or upscaling', async () => {
    await androidResizer.resizeToJpeg('/tmp/a.jpg', options);

    expect(NativeImageResizer.createResizedImage).toHaveBeenLastCalledWith(
      'file:///tmp/a.jpg',
      2048,
      2048,
      'JPEG',
      85,
      0,
      '/cache',
      false,
      { mode: 'contain', onlyScaleDown: true },
    );
  });

  it('returns the path and size of the output', async () => {
    expect(await androidResizer.resizeToJpeg('/tmp/a.jpg', options)).toEqual({
      path: '/cache/b.JPEG',
      width: 1536,
      height: 2048,
    });
  });
});
