import { SHOP_WINDOW } from '@/dev/fake-device/profiles';
import { createNodeServices } from '@/dev/services/node/createNodeServices';
import { setUpAppStores, signIn, waitUntil } from '@/tests/support/appStores';
import { setUpFakeNetwork } from '@/tests/support/fakeNetwork';
import { createMediaItem, createPlayRequest } from '@/tests/support/mediaItems';

const LIST_REQUEST = { method: 'GET', path: '/media' };

const getNetwork = setUpFakeNetwork({ profiles: [SHOP_WINDOW] });
const createStores = setUpAppStores();
const getDevice = () => getNetwork().getDevice(SHOP_WINDOW.id);

async function connectPhone() {
  const { connection } = await signIn(createStores(createNodeServices(getNetwork())), getDevice());
  const listIds = () => connection.media.getState().items?.map(({ id }) => id);
  return { ...connection, listIds };
}

async function connectAndLoad() {
  const connection = await connectPhone();
  await waitUntil(() => expect(connection.listIds()).toHaveLength(6));
  return connection;
}

/** Starts a reload whose reply is read from the device now and delivered by the returned function. */
async function startStaleReload(reload: () => Promise<void>) {
  const device = getDevice();
  const releaseReply = device.holdReplies({ ...LIST_REQUEST, count: 1 });
  const pendingReload = reload();
  await waitUntil(() => expect(device.listArmedFaults()).toEqual([]));
  return () => {
    releaseReply();
    return pendingReload;
  };
}

test("another phone's upload appears first, by itself", async () => {
  const { listIds } = await connectAndLoad();
  getDevice().seedContent({ mediaCount: 1 });
  await waitUntil(() => expect(listIds()?.[0]).toMatch(/^seed-media/));
});

test('an unchanged item keeps its identity when another item changes', async () => {
  const { media, listIds } = await connectAndLoad();
  const itemBefore = media.getState().itemsById.get('sale');

  await getDevice().createClient().deleteMedia('open');
  await media.getState().reload();

  expect(listIds()).not.toContain('open');
  expect(media.getState().itemsById.get('sale')).toBe(itemBefore);
});

test('a reload without changes keeps the identity of the list', async () => {
  const { media } = await connectAndLoad();
  const itemsBefore = media.getState().items;
  await media.getState().reload();
  expect(media.getState().items).toBe(itemsBefore);
});

test('a stale reload does not remove a newer upload', async () => {
  const { media, listIds } = await connectAndLoad();
  const finishReload = await startStaleReload(media.getState().reload);

  media.getState().addItem(createMediaItem('uploaded'));
  await finishReload();

  expect(listIds()?.[0]).toBe('uploaded');
});

test('a stale reload does not restore a deleted item', async () => {
  const { media, listIds } = await connectAndLoad();
  const finishReload = await startStaleReload(media.getState().reload);
  getDevice().replyWithCode(99, 'Storage is busy', { ...LIST_REQUEST, count: Infinity });

  await media.getState().deleteItem('open');
  await finishReload();

  expect(listIds()).toEqual(['sunset-loop', 'sale', 'waves', 'coffee', 'lunch']);
});

test('a stale reload does not replace a newer reload', async () => {
  const { media, listIds } = await connectAndLoad();
  const finishReload = await startStaleReload(media.getState().reload);

  await getDevice().createClient().deleteMedia('open');
  await media.getState().reload();
  await finishReload();

  expect(listIds()).not.toContain('open');
});

test('adding an item that a reload has already listed leaves one copy', async () => {
  const { media, listIds } = await connectAndLoad();
  media.getState().addItem({ ...media.getState().itemsById.get('sale')! });
  expect(listIds()).toHaveLength(6);
});

test('a refused deletion keeps the item', async () => {
  const { media, listIds } = await connectAndLoad();
  await expect(media.getState().deleteItem('lunch')).rejects.toThrow('code 10');
  expect(listIds()).toContain('lunch');
});

test('deleting an item of the playing list updates the playback status at once', async () => {
  const { media, status } = await connectAndLoad();
  await status.getState().sendCommand((client) => client.playMedia(createPlayRequest(['sale', 'coffee'])));

  await media.getState().deleteItem('sale');

  expect(status.getState().status.playback).toMatchObject({
    currentName: 'Coffee.jpg',
    source: { request: { mode: 'single', mediaIds: ['coffee'] } },
  });
});

test('a failed first load is recorded, and repeated until it succeeds', async () => {
  getDevice().replyWithCode(99, 'Storage is busy', { ...LIST_REQUEST, count: Infinity });
  const { media, listIds } = await connectPhone();
  await waitUntil(() => expect(media.getState().loadError).toBeInstanceOf(Error));

  getDevice().clearFaults();

  await waitUntil(() => expect(listIds()).toHaveLength(6));
  expect(media.getState().loadError).toBeNull();
});
