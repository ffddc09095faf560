import { EventEmitter } from 'node:events';
import { createVideoPlayer } from 'expo-video';
import { decodeImage } from './images';
import { decodeVideoFrame } from './videoFrames';

const mockLiveObjects = new Set<object>();
const mockSaveImage = jest.fn();

/** A native object that holds memory until it is released. */
function mockSharedObject<Members extends object>(members: Members) {
  const sharedObject = { ...members, release: () => void mockLiveObjects.delete(sharedObject) };
  mockLiveObjects.add(sharedObject);
  return sharedObject;
}

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: (source: string | { width: number; height: number }) => {
      if (typeof source === 'object' && !mockLiveObjects.has(source)) throw new Error('source has been released');
      let { width, height } = typeof source === 'string' ? { width: 4032, height: 3024 } : source;
      return mockSharedObject({
        resize: (size: { width: number; height: number }) => ({ width, height } = size),
        renderAsync: async () => {
          if (source === 'file:///damaged.jpg') throw new Error('Loading bitmap failed');
          const saveAsync = async (options: object) => mockSaveImage({ width, height, ...options });
          return mockSharedObject({ width, height, saveAsync });
        },
      });
    },
  },
}));

/** As on iOS, the player loads after its creation and returns no thumbnail before that. */
function mockPlayer(finalStatus: string) {
  const events = new EventEmitter();
  const player = mockSharedObject({
    status: 'loading' as string,
    addListener: (name: string, listener: () => void) => {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    generateThumbnailsAsync: async (): Promise<object[]> =>
      player.status === 'readyToPlay' ? [mockSharedObject({ width: 180, height: 320 })] : [],
  });
  setImmediate(() => {
    player.status = finalStatus;
    events.emit('statusChange');
  });
  jest.mocked(createVideoPlayer).mockReturnValue(player as never);
}

beforeEach(() => {
  mockLiveObjects.clear();
  mockSaveImage.mockReturnValue({ uri: 'file:///cache/saved' });
});
afterEach(() => jest.useRealTimers());

describe('photos', () => {
  const size = { width: 1920, height: 1440 };

  test.each(['jpeg', 'png'] as const)('a photo is resized, then saved as %s', async (format) => {
    const image = await decodeImage('file:///photo.heic');

    expect(await image.encode({ size, format, quality: 0.85 })).toBe('file:///cache/saved');
    expect(mockSaveImage).toHaveBeenLastCalledWith({ ...size, format, compress: 0.85 });
  });

  test('no native memory stays allocated after the release', async () => {
    const image = await decodeImage('file:///photo.heic');
    await image.encode({ size, format: 'jpeg', quality: 1 });

    image.release();

    expect(mockLiveObjects.size).toBe(0);
  });

  test('a file that cannot be decoded rejects and leaks nothing', async () => {
    await expect(decodeImage('file:///damaged.jpg')).rejects.toThrow('Loading bitmap failed');
    expect(mockLiveObjects.size).toBe(0);
  });
});

describe('video frames', () => {
  test('the frame is taken once the player is ready, and only the image stays allocated', async () => {
    mockPlayer('readyToPlay');

    expect(await decodeVideoFrame('file:///clip.mp4', 1)).toMatchObject({ width: 180, height: 320 });
    expect(mockLiveObjects.size).toBe(1);
  });

  test('a player error rejects and releases the player', async () => {
    mockPlayer('error');

    await expect(decodeVideoFrame('file:///clip.mp4', 1)).rejects.toThrow('status error');
    expect(mockLiveObjects.size).toBe(0);
  });

  test('a video that never loads times out', async () => {
    jest.useFakeTimers();
    mockPlayer('loading');

    const frame = decodeVideoFrame('file:///clip.mp4', 1);
    jest.runAllTimers();

    await expect(frame).rejects.toThrow('status loading');
  });
});
