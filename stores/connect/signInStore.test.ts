import { DeviceUnreachableError, hasReplyCode, NotPlayerError } from '@/api/errors';
import { BAR_TICKER, LOBBY_WALL } from '@/dev/fake-device/profiles';
import { LOBBY_WALL_PASSWORD } from '@/dev/testPasswords';
import { waitUntil } from '@/tests/support/appStores';
import { listRequestLines, setUpConnectStores } from '@/tests/support/connectStores';
import { setUpFakeNetwork } from '@/tests/support/fakeNetwork';
import { IdentityMismatchError } from './locateDevice';

const getNetwork = setUpFakeNetwork({ profiles: [BAR_TICKER, { ...LOBBY_WALL, ip: '127.0.0.3' }] });
const openConnect = setUpConnectStores(getNetwork);
const getOpenDevice = () => getNetwork().getDevice(BAR_TICKER.id);
const getLockedDevice = () => getNetwork().getDevice(LOBBY_WALL.id);

/** Answers the next `GET /device` of the locked box as another box that has taken its address. */
function replaceLockedDevice() {
  const body = JSON.stringify({ code: 0, data: { ...getLockedDevice().info, id: 'SN-OTHER' } });
  getLockedDevice().replyRaw({ headers: { 'Content-Type': 'application/json' }, body }, { path: '/device' });
}

async function openPasswordPrompt() {
  const app = openConnect();
  await app.connectToDevice(await app.waitForDevice(LOBBY_WALL.id));
  return app;
}

describe('a discovered box', () => {
  test('has the source address of its reply over real UDP', async () => {
    expect(await openConnect().waitForDevice(LOBBY_WALL.id)).toMatchObject({
      ...getLockedDevice().info,
      ip: '127.0.0.3',
    });
  });

  test('without a password is signed in to with one request', async () => {
    const app = openConnect();
    const device = await app.waitForDevice(BAR_TICKER.id);

    await app.connectToDevice(device);

    expect(app.getConnectedId()).toBe(BAR_TICKER.id);
    expect(listRequestLines(getOpenDevice())).toEqual(['POST /session']);
  });

  test('is not signed in to once the operator cancels', async () => {
    const app = openConnect();
    const releaseReplies = getOpenDevice().holdReplies();
    const request = app.connectToDevice(await app.waitForDevice(BAR_TICKER.id));
    await waitUntil(() => expect(getOpenDevice().requests).toHaveLength(1));

    app.signIn.getState().cancel();
    releaseReplies();
    await request;

    expect(app.session.getState().state).toBe('disconnected');
    expect(app.signIn.getState()).toMatchObject({ isBusy: false, failure: null });
  });

  test('gives way to a second box that is tapped while it is connecting', async () => {
    const app = await openPasswordPrompt();
    getLockedDevice().holdReplies();
    const firstRequest = app.signIn.getState().submitPassword(LOBBY_WALL_PASSWORD);

    await Promise.all([firstRequest, app.connectToDevice(await app.waitForDevice(BAR_TICKER.id))]);

    expect(app.getConnectedId()).toBe(BAR_TICKER.id);
  });
});

describe('a password', () => {
  test('is sent after the identity of the box has been read', async () => {
    const app = await openPasswordPrompt();

    await app.signIn.getState().submitPassword(LOBBY_WALL_PASSWORD);

    expect(app.getConnectedId()).toBe(LOBBY_WALL.id);
    expect(listRequestLines(getLockedDevice()).slice(0, 2)).toEqual(['GET /device', 'POST /session']);
  });

  test('is not sent when the address has passed to another box meanwhile', async () => {
    const app = await openPasswordPrompt();
    replaceLockedDevice();

    await app.signIn.getState().submitPassword(LOBBY_WALL_PASSWORD);

    expect(app.signIn.getState().passwordPrompt?.error).toBeInstanceOf(IdentityMismatchError);
    expect(listRequestLines(getLockedDevice())).toEqual(['GET /device']);
  });

  test.each([
    [1, 'wrongPassword'],
    [6, 'tooManyAttempts'],
  ] as const)('that is wrong %i time(s) keeps the prompt open with %s', async (attemptCount, codeName) => {
    const app = await openPasswordPrompt();

    for (let count = 0; count < attemptCount; count += 1) await app.signIn.getState().submitPassword('wrong');

    expect(hasReplyCode(app.signIn.getState().passwordPrompt?.error, codeName)).toBe(true);
  });

  test('is not stored with the recent device, and neither is the token', async () => {
    const app = await openPasswordPrompt();
    await app.signIn.getState().submitPassword(LOBBY_WALL_PASSWORD);
    const getStoredText = () => [...app.services.storage.entries.values()].join();
    await waitUntil(() => expect(getStoredText()).toContain('Lobby wall'));

    expect(getStoredText()).not.toContain(LOBBY_WALL_PASSWORD);
    expect(getStoredText()).not.toContain(app.session.getState().connection!.link.getState().token);
  });
});

describe('an address that belongs to another box', () => {
  test('in a LAN code leads to the right box by id, with no sign-in to the other', async () => {
    const app = openConnect();

    await app.connectToCode({ kind: 'lan', deviceId: BAR_TICKER.id, address: getLockedDevice().address });

    expect(app.getConnectedId()).toBe(BAR_TICKER.id);
    expect(listRequestLines(getLockedDevice())).toEqual(['GET /device']);
  });

  test('in a recent device fails, with no sign-in, when the right box is not on the network', async () => {
    const app = openConnect();
    const movedDevice = { ...(await app.waitForDevice(BAR_TICKER.id)), id: 'SN-ABSENT' };

    await app.connectToDevice(movedDevice);

    expect(app.signIn.getState().failure?.error).toBeInstanceOf(IdentityMismatchError);
    expect(listRequestLines(getOpenDevice())).toEqual(['GET /device']);
  });
});

describe('a typed address', () => {
  test('at which something else answers fails as not a player', async () => {
    const app = openConnect();
    getOpenDevice().replyNonJson();

    await app.connectToAddress(getOpenDevice().address);

    expect(app.signIn.getState().failure?.error).toBeInstanceOf(NotPlayerError);
  });

  test('that did not answer connects on Retry', async () => {
    const app = openConnect();
    getOpenDevice().unplug();
    await app.connectToAddress(getOpenDevice().address);
    const { error, retry } = app.signIn.getState().failure!;
    expect(error).toBeInstanceOf(DeviceUnreachableError);

    getOpenDevice().plugIn();
    retry();

    await waitUntil(() => expect(app.getConnectedId()).toBe(BAR_TICKER.id));
  });
});

describe('a lost session', () => {
  test('takes the box out of the online list at once', async () => {
    const app = openConnect();
    await app.connectToDevice(await app.waitForDevice(BAR_TICKER.id));
    const { client } = app.session.getState().connection!;

    getOpenDevice().unplug();
    await Promise.allSettled([client.getStatus(), client.getStatus(), client.getStatus()]);

    expect(app.discovery.getState().entries.map(({ device }) => device.id)).not.toContain(BAR_TICKER.id);
    expect(app.recentDevices.getState().devices).toMatchObject([{ id: BAR_TICKER.id }]);
  });

  test('after a restart of a locked box opens the password prompt, once', async () => {
    const app = await openPasswordPrompt();
    await app.signIn.getState().submitPassword(LOBBY_WALL_PASSWORD);
    getLockedDevice().restart();
    await waitUntil(() => expect(app.session.getState().lastError).toBe('passwordRequired'));

    app.reopenConnect();
    expect(app.signIn.getState().passwordPrompt?.device.id).toBe(LOBBY_WALL.id);
    app.reopenConnect();
    expect(app.signIn.getState().passwordPrompt).toBeNull();
  });

  test('whose address went to another box continues at the new address of the box', async () => {
    const app = openConnect();
    const device = { ...(await app.waitForDevice(BAR_TICKER.id)), ...getLockedDevice().address };
    app.session.setState({ state: 'error', lastError: 'wrongDevice', device });

    app.reopenConnect();

    await waitUntil(() => expect(app.session.getState().connection?.device).toMatchObject(getOpenDevice().address));
    expect(listRequestLines(getLockedDevice())).toEqual(['GET /device']);
  });
});
