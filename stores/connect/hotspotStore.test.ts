import type { FakeDevice } from '@/dev/fake-device/fakeDevice';
import { BAR_TICKER, LOBBY_WALL } from '@/dev/fake-device/profiles';
import { LOOPBACK_WIFI, type FakePhoneState } from '@/dev/services/fakePhone';
import { LOBBY_WALL_PASSWORD } from '@/dev/testPasswords';
import { parseScanCode } from '@/domain/network/scanCode';
import { waitUntil } from '@/tests/support/appStores';
import { listRequestLines, setUpConnectStores } from '@/tests/support/connectStores';
import { setUpFakeNetwork } from '@/tests/support/fakeNetwork';

const getNetwork = setUpFakeNetwork({ profiles: [BAR_TICKER, LOBBY_WALL] });
const openConnect = setUpConnectStores(getNetwork);
const getOpenDevice = () => getNetwork().getDevice(BAR_TICKER.id);
const getLockedDevice = () => getNetwork().getDevice(LOBBY_WALL.id);
const getCode = ({ hotspotCode }: FakeDevice) => parseScanCode(hotspotCode)!;

async function scanHotspot(device: FakeDevice, phoneState: Partial<FakePhoneState> = {}) {
  const app = openConnect();
  Object.assign(app.phone.state, phoneState);
  await app.connectToCode(getCode(device));
  return app;
}

afterEach(() => jest.restoreAllMocks());

describe('joining', () => {
  test('goes through each step and ends signed in on the hotspot', async () => {
    const app = openConnect();
    const stepKinds = new Set();
    app.hotspot.subscribe(({ step }) => step && stepKinds.add(step.kind));

    await app.connectToCode(getCode(getOpenDevice()));

    expect([...stepKinds]).toEqual(['joining', 'locating', 'signingIn']);
    expect(app.phone.state).toMatchObject({ joinedSsid: 'LED-2B88', isBoundToWifi: true });
    expect(app.session.getState().connection?.device).toMatchObject({ id: BAR_TICKER.id, connectionKind: 'hotspot' });
  });

  test('explains a missing permission before asking for it', async () => {
    const app = await scanHotspot(getOpenDevice(), { joinPermission: 'grantedOnRequest' });
    expect(app.hotspot.getState().step).toEqual({ kind: 'permission' });
    expect(app.phone.state.joinPermission).toBe('grantedOnRequest');

    await app.hotspot.getState().requestPermission();

    expect(app.getConnectedId()).toBe(BAR_TICKER.id);
  });

  test('connects when the system reports a failure and the box answers on a later poll', async () => {
    getOpenDevice().loseReply({ path: '/device', count: 3 });

    const app = await scanHotspot(getOpenDevice(), { joinResult: 'unconfirmed' });

    expect(app.getConnectedId()).toBe(BAR_TICKER.id);
  });

  test('does not sign in to a box with another SSID at the shared address', async () => {
    const app = openConnect();

    await app.connectToCode({ ...getCode(getOpenDevice()), address: getLockedDevice().address });

    expect(app.getConnectedId()).toBe(BAR_TICKER.id);
    expect(listRequestLines(getLockedDevice())).not.toContain('POST /session');
  });

  test('offers a manual join after 10 s without an answer', async () => {
    const app = openConnect();
    getOpenDevice().unplug();
    const request = app.connectToCode(getCode(getOpenDevice()));
    await waitUntil(() => expect(app.hotspot.getState().step).toEqual({ kind: 'locating' }));

    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 10_000);
    await request;

    expect(app.hotspot.getState().step).toMatchObject({ kind: 'manual', reason: 'noAnswer' });
  });
});

describe('a manual join', () => {
  test('is offered when the permission is refused', async () => {
    const app = await scanHotspot(getOpenDevice(), { joinPermission: 'refused' });

    await app.hotspot.getState().requestPermission();

    expect(app.hotspot.getState().step).toMatchObject({ kind: 'manual', reason: 'permissionRefused' });
  });

  test('connects on the return to the app', async () => {
    const app = await scanHotspot(getOpenDevice(), { joinResult: 'locationOff' });

    app.services.lifecycle.setForeground(false);
    app.services.lifecycle.setForeground(true);

    await waitUntil(() => expect(app.getConnectedId()).toBe(BAR_TICKER.id));
  });

  test('connects on a network change', async () => {
    const app = await scanHotspot(getOpenDevice(), { joinResult: 'wifiOff' });

    app.phone.setWifiNetwork(LOOPBACK_WIFI);

    await waitUntil(() => expect(app.getConnectedId()).toBe(BAR_TICKER.id));
  });
});

describe('the network', () => {
  const RELEASED = { joinedSsid: null };

  test('is released on Disconnect', async () => {
    const app = await scanHotspot(getOpenDevice());

    app.session.getState().disconnect();

    expect(app.phone.state).toMatchObject(RELEASED);
  });

  test('is kept when Connect closes for Home', async () => {
    const app = await scanHotspot(getOpenDevice());

    app.reopenConnect();

    expect(app.phone.state.joinedSsid).toBe('LED-2B88');
  });

  test('is released when the sign-in fails, and joined again by Retry', async () => {
    getOpenDevice().replyWithCode(42, 'busy', { path: '/session' });
    const app = await scanHotspot(getOpenDevice());
    expect(app.phone.state).toMatchObject(RELEASED);

    app.signIn.getState().failure!.retry();

    await waitUntil(() => expect(app.getConnectedId()).toBe(BAR_TICKER.id));
    expect(app.phone.state.joinedSsid).toBe('LED-2B88');
  });

  test('is kept through a wrong password', async () => {
    const app = await scanHotspot(getLockedDevice());

    await app.signIn.getState().submitPassword('wrong');
    await app.signIn.getState().submitPassword(LOBBY_WALL_PASSWORD);

    expect(app.getConnectedId()).toBe(LOBBY_WALL.id);
    expect(app.phone.state.joinedSsid).toBe('LED-9C04');
  });

  test('is released when the password prompt is closed', async () => {
    const app = await scanHotspot(getLockedDevice());

    app.signIn.getState().cancel();

    expect(app.phone.state).toMatchObject(RELEASED);
  });

  test('is released when the system finishes a join that the operator has cancelled', async () => {
    const app = openConnect();
    const { joinNetwork } = app.services.connect.wifi;
    app.services.connect.wifi.joinNetwork = (ssid, password) => {
      app.hotspot.getState().cancel();
      return joinNetwork(ssid, password);
    };

    await app.connectToCode(getCode(getOpenDevice()));

    expect(app.phone.state).toMatchObject(RELEASED);
    expect(getOpenDevice().requests).toEqual([]);
  });
});
