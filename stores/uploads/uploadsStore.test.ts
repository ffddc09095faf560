import { readFileSync } from 'node:fs';
import { LOBBY_WALL_ID } from '@/dev/fake-device/profiles';
import { LOBBY_WALL_PASSWORD } from '@/dev/testPasswords';
import { waitUntil } from '@/tests/support/appStores';
import { getFixturePath, hashBytes, MIB } from '@/tests/support/mediaFiles';
import {
  CHUNK_PATH,
  COMPLETE_PATH,
  listChunkOffsets,
  setUpUploadQueue,
  setUpVideoFiles,
} from '@/tests/support/uploads';
import { watchOutcomes } from './watchOutcomes';

const VIDEO = getFixturePath('h264.mp4');
const PHOTO = getFixturePath('with_location.jpg');
const EMPTY = getFixturePath('empty.mp4');

const connectQueue = setUpUploadQueue();
const createVideo = setUpVideoFiles();

describe('files', () => {
  test('a video is listed under the id that the pick returned, with its size and duration', async () => {
    const { connection, pickFiles, waitForPhases } = await connectQueue();

    const [id] = await pickFiles(VIDEO);
    await waitForPhases('done');

    await waitUntil(() =>
      expect(connection.media.getState().items).toMatchObject([
        { id, name: 'h264.mp4', kind: 'video', width: 320, height: 180, durationSec: 2 },
      ]),
    );
  });

  test('refused files carry their cause, and the rest of the batch uploads', async () => {
    const { device, getQueue, pickFiles, waitForPhases } = await connectQueue();

    await pickFiles(EMPTY, getFixturePath('text_named_png.png'), VIDEO);
    await waitForPhases('failed', 'failed', 'done');

    expect(getQueue().uploads.map(({ error }) => error)).toMatchObject([
      { refusal: { reason: 'empty' } },
      { refusal: { reason: 'unsupportedType' } },
      null,
    ]);
    expect(device.listMedia()).toHaveLength(1);
  });

  test('an HEVC video is refused without a request when the device does not list hevc', async () => {
    const { device, pickFiles, waitForPhases } = await connectQueue();

    await pickFiles(getFixturePath('hevc.mp4'));
    await waitForPhases('failed');

    expect(device.requests.filter(({ path }) => path.startsWith('/uploads'))).toEqual([]);
  });

  test('an HEVC video goes to a device that lists hevc, even if the phone cannot decode it', async () => {
    const { device, services, pickFiles, waitForPhases } = await connectQueue(LOBBY_WALL_ID, LOBBY_WALL_PASSWORD);
    jest.spyOn(services.upload, 'decodeVideoFrame').mockRejectedValue(new Error('no decoder'));

    const [id] = await pickFiles(getFixturePath('hevc.mp4'));
    await waitForPhases('done');

    expect(device.readMediaFile(id!, 'thumbnail').toString('hex')).toMatch(/^ffd8ff.+ffd9$/);
  });

  test('a HEIC photo that the phone decodes is sent as a JPEG with a .jpg name', async () => {
    const { device, pickFiles, waitForPhases } = await connectQueue();

    await pickFiles({ path: getFixturePath('heic_named_jpeg.jpeg'), name: 'IMG_0042.HEIC' });
    await waitForPhases('done');

    const openRequest = device.requests.find(({ method }) => method === 'PUT');
    expect(openRequest?.body).toMatchObject({ name: 'IMG_0042.jpg', mimeType: 'image/jpeg' });
  });

  test.each([
    ["Café's 50% & more.mp4", VIDEO],
    ['菜单 #2.png', getFixturePath('TRANSPARENT.PNG')],
  ])('the name %s survives upload, listing, play and delete', async (name, path) => {
    const { connection, pickFiles, waitForPhases } = await connectQueue();
    const { client } = connection;

    const mediaIds = await pickFiles({ path, name });
    await waitForPhases('done');

    expect(await client.listMedia()).toMatchObject([{ name }]);
    const request = { mediaIds, mode: 'single', scale: 'fit', imageDurationSec: 10, overridesSchedule: false } as const;
    expect((await client.playMedia(request)).playback.currentName).toBe(name);
    await client.deleteMedia(mediaIds[0]!);
    expect(await client.listMedia()).toEqual([]);
  });

  test('two different files with one name are both kept', async () => {
    const { device, pickFiles, waitForPhases } = await connectQueue();
    const paths = [VIDEO, getFixturePath('portrait_rotated.mp4')];

    const ids = await pickFiles(...paths.map((path) => ({ path, name: 'clip.mp4' })));
    await waitForPhases('done', 'done');

    expect(ids.map((id) => hashBytes(device.readMediaFile(id)))).toEqual(
      paths.map((path) => hashBytes(readFileSync(path))),
    );
  });

  test('only thumbnails stay in the cache after a batch', async () => {
    const { services, getQueue, pickFiles, waitForPhases } = await connectQueue();
    const { pathsByUri } = services.upload.files;

    await pickFiles(VIDEO, PHOTO, EMPTY);
    await waitForPhases('done', 'done', 'failed');
    expect([...pathsByUri.keys()]).toEqual(getQueue().uploads.flatMap(({ prepared }) => prepared?.thumbnailUri ?? []));
  });

  test('nothing stays in the cache after the list is cleared', async () => {
    const { services, getQueue, pickFiles, waitForPhases } = await connectQueue();
    const { pathsByUri } = services.upload.files;
    await pickFiles(VIDEO, PHOTO, EMPTY);
    await waitForPhases('done', 'done', 'failed');
    getQueue().removeUploads(() => true);
    expect(pathsByUri.size).toBe(0);
  });

  test('a file that the system purges during its transfer fails as unreadable', async () => {
    const { device, services, getQueue, pickFiles, waitForPhases } = await connectQueue();
    const releaseReplies = device.holdReplies({ path: CHUNK_PATH });
    await pickFiles(createVideo('purged.mp4', 3 * MIB));
    await waitUntil(() => expect(listChunkOffsets(device)).toEqual([0]));

    services.upload.files.pathsByUri.clear();
    releaseReplies();

    await waitForPhases('failed');
    expect(getQueue().uploads[0]?.error).toMatchObject({ refusal: { reason: 'unreadable' } });
  });
});

describe('storage', () => {
  test('a file that does not fit after the queue is refused with the missing amount', async () => {
    const { device, connection, getQueue, pickFiles, waitForPhases } = await connectQueue();
    const video = createVideo('one_mib.mp4', MIB);
    device.fillStorage(2.75 * MIB);
    await connection.status.getState().refresh();
    device.holdReplies({ path: CHUNK_PATH });
    await pickFiles(video);
    await waitUntil(() => expect(device.listUploadIds()).toHaveLength(1));

    await pickFiles(video, video, VIDEO);

    await waitForPhases('sending', 'queued', 'failed', 'queued');
    expect(getQueue().uploads[2]?.error).toMatchObject({ refusal: { reason: 'storageFull', neededBytes: MIB / 4 } });
  });

  test('when another phone has just filled the device, the refusal still names the missing amount', async () => {
    const { device, getQueue, pickFiles, waitForPhases } = await connectQueue();
    device.fillStorage(19_000);

    await pickFiles(VIDEO);

    await waitForPhases('failed');
    expect(getQueue().uploads[0]?.error).toMatchObject({ refusal: { reason: 'storageFull', neededBytes: 34 } });
  });

  test('Retry sends a refused file once there is room', async () => {
    const { device, connection, getQueue, pickFiles, waitForPhases } = await connectQueue();
    device.fillStorage();
    await connection.status.getState().refresh();
    const [id] = await pickFiles(PHOTO);
    await waitForPhases('failed');

    device.fillStorage(MIB);
    getQueue().retryUpload(id!);

    await waitForPhases('done');
  });
});

describe('queue', () => {
  test('the next files are prepared while the first is sent', async () => {
    const { device, pickFiles, waitForPhases } = await connectQueue();
    device.holdReplies({ path: CHUNK_PATH });

    await pickFiles(VIDEO, PHOTO, PHOTO);

    await waitForPhases('sending', 'queued', 'queued');
  });

  test('cancelling a transfer frees its storage and starts the next file', async () => {
    const { device, getQueue, pickFiles, waitForPhases } = await connectQueue();
    device.holdReplies({ path: CHUNK_PATH, count: 1 });
    const [cancelledId, nextId] = await pickFiles(VIDEO, PHOTO);
    await waitUntil(() => expect(listChunkOffsets(device)).toEqual([0]));

    getQueue().removeUploads(({ id }) => id === cancelledId);

    await waitForPhases('done');
    await waitUntil(() => expect(device.listUploadIds()).toEqual([]));
    expect(device.listMedia()).toMatchObject([{ id: nextId }]);
  });

  test('cancelling while finishing leaves no media on the device', async () => {
    const { device, getQueue, pickFiles } = await connectQueue();
    device.holdReplies({ path: COMPLETE_PATH });
    await pickFiles(VIDEO);
    await waitUntil(() => expect(device.listMedia()).toHaveLength(1));

    getQueue().removeUploads(() => true);

    await waitUntil(() => expect(device.listMedia()).toEqual([]));
  });

  test('cancelling while preparing leaves no file in the cache', async () => {
    const { services, getQueue, pickFiles, waitForPhases } = await connectQueue();
    const { decodePhoto, files } = services.upload;
    jest.spyOn(services.upload, 'decodePhoto').mockImplementationOnce(async (uri) => {
      const image = await decodePhoto(uri);
      getQueue().removeUploads(({ pickedUri }) => pickedUri === uri);
      return image;
    });

    await pickFiles(PHOTO, EMPTY);

    await waitForPhases('failed');
    expect(files.pathsByUri.size).toBe(0);
  });

  test('a new batch replaces the finished uploads and keeps the failed ones', async () => {
    const { getQueue, pickFiles, waitForPhases } = await connectQueue();
    await pickFiles(VIDEO, EMPTY);
    await waitForPhases('done', 'failed');

    await pickFiles(PHOTO);

    expect(getQueue().uploads.map(({ name }) => name)).toEqual(['empty.mp4', 'with_location.jpg']);
  });

  test('the phone stays awake until the queue ends', async () => {
    const { device, services, pickFiles, waitForPhases } = await connectQueue();
    const releaseReplies = device.holdReplies({ path: COMPLETE_PATH });

    await pickFiles(VIDEO);
    await waitForPhases('finishing');
    expect(services.upload.keepAwake.isAwake()).toBe(true);

    releaseReplies();
    await waitForPhases('done');
    expect(services.upload.keepAwake.isAwake()).toBe(false);
  });

  test('a failure is reported at once, and the whole batch when it ends', async () => {
    const { uploadsStore, pickFiles, waitForPhases } = await connectQueue();
    const reports: string[][] = [];
    watchOutcomes(uploadsStore, (results) => reports.push(results.map(({ phase }) => phase)));

    await pickFiles(EMPTY, VIDEO, PHOTO);
    await waitForPhases('failed', 'done', 'done');

    expect(reports).toEqual([['failed'], ['failed', 'done', 'done']]);
  });
});
