import { launchImageLibraryAsync, VideoExportPreset } from 'expo-image-picker';
import { nativePicker } from './picker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const launchPicker = jest.mocked(launchImageLibraryAsync);
const output = { width: 640, height: 360 };

beforeEach(() => launchPicker.mockResolvedValue({ canceled: true, assets: null }));

test('the picker offers photos and videos, in order, in their compatible formats and at full quality', async () => {
  await nativePicker.pickFiles({ output });

  expect(launchPicker.mock.lastCall?.[0]).toMatchObject({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    preferredAssetRepresentationMode: 'compatible',
    quality: 1,
  });
});

test('a kind limits the picker to that kind', async () => {
  await nativePicker.pickFiles({ kind: 'video', output });
  expect(launchPicker.mock.lastCall?.[0]?.mediaTypes).toEqual(['videos']);
});

test.each([
  [640, 360, 'H264_640x480'],
  [640, 480, 'H264_960x540'],
  [1024, 64, 'H264_1280x720'],
  [1080, 1920, 'H264_1920x1080'],
  [3840, 540, 'H264_3840x2160'],
  [4096, 512, 'H264_3840x2160'],
] as const)('a %i×%i output exports videos with %s', async (width, height, presetName) => {
  await nativePicker.pickFiles({ output: { width, height } });
  expect(launchPicker.mock.lastCall?.[0]?.videoExportPreset).toBe(VideoExportPreset[presetName]);
});

test('a cancelled picker gives no files', async () => {
  expect(await nativePicker.pickFiles({ output })).toEqual([]);
});

test('an asset without a file name is named after its copy', async () => {
  const assets = [
    { uri: 'file:///cache/ImagePicker/1.jpeg', fileName: '菜单 #2.png', width: 0, height: 0 },
    { uri: 'file:///cache/ImagePicker/2.mp4', fileName: null, width: 0, height: 0 },
  ];
  launchPicker.mockResolvedValue({ canceled: false, assets });

  expect((await nativePicker.pickFiles({ output })).map(({ name }) => name)).toEqual(['菜单 #2.png', '2.mp4']);
});
