import type { Device, DeviceAddress } from '@/domain/device';
import { getDeviceName } from '@/domain/network/deviceList';
import type { HotspotCode, ScanCode } from '@/domain/network/scanCode';
import type { Services } from '@/services/services';
import type { Connection } from '../session/connection';
import type { SessionStore } from '../session/sessionStore';
import { createDiscoveryStore, type DiscoveryStore } from './discoveryStore';
import { createHotspotStore, type HotspotStore } from './hotspotStore';
import { findOnlineDevice, toDeviceTarget } from './locateDevice';
import { createRecentDevicesStore, type RecentDevicesStore } from './recentDevicesStore';
import { createSignInStore, type SignInRequest, type SignInStore } from './signInStore';

export interface ConnectStores {
  recentDevices: RecentDevicesStore;
  discovery: DiscoveryStore;
  signIn: SignInStore;
  hotspot: HotspotStore;
  /** Runs discovery and follows up a lost session. The returned function stops everything in progress. */
  activate: () => () => void;
  connectToDevice: (device: Device) => Promise<void>;
  connectToAddress: (address: DeviceAddress) => Promise<void>;
  connectToCode: (code: ScanCode) => Promise<void>;
  /** Rejects with `StorageWriteError`. */
  forgetDevice: (deviceId: string) => Promise<void>;
  /** Returns the code through which `device` was reached, if the app has not restarted since. */
  findHotspotCode: (device: Device) => HotspotCode | null;
}

interface ConnectStoresOptions {
  services: Services;
  session: SessionStore;
}

const toRequest = (device: Device, origin: SignInRequest['origin']): SignInRequest => ({
  target: toDeviceTarget(device),
  name: getDeviceName(device),
  origin,
});

export function createConnectStores({ services, session }: ConnectStoresOptions): ConnectStores {
  const recentDevices = createRecentDevicesStore(services.storage);
  const discovery = createDiscoveryStore(services, recentDevices);
  const signIn = createSignInStore({ http: services.http, session, discovery });
  const hotspot = createHotspotStore({ services, discovery, signIn });
  let isLossPending = false;

  function findHotspotCode({ connectionKind, hotspotSsid }: Device): HotspotCode | null {
    const { code } = hotspot.getState();
    return connectionKind === 'hotspot' && code?.ssid === hotspotSsid ? code : null;
  }

  function trackConnection({ device, signal }: Connection): void {
    const { networkInfo, wifi } = services.connect;
    // A binding ends with its network, so a Wi-Fi that drops and returns needs a new one.
    const unsubscribe = networkInfo.subscribe(() => void wifi.bindToWifi());
    recentDevices.getState().rememberDevice({ ...device, lastSeenAt: new Date().toISOString() });
    signal.addEventListener('abort', () => {
      unsubscribe();
      recentDevices.getState().rememberDevice({ ...device, lastSeenAt: new Date().toISOString() });
      if (findHotspotCode(device)) hotspot.getState().leaveNetwork();
    });
  }

  function followUpLoss(): void {
    const { device, lastError } = session.getState();
    // A released hotspot is joined again only when the operator asks.
    if (!device || findHotspotCode(device)) return;
    if (lastError === 'passwordRequired') signIn.getState().promptForPassword(toRequest(device, 'restart'), device);
    if (lastError === 'wrongDevice') void signIn.getState().connect(toRequest(device, 'addressChange'));
  }

  session.subscribe(({ connection, state, device }, previous) => {
    if (connection && connection !== previous.connection) trackConnection(connection);
    isLossPending = state === 'error';
    if (isLossPending && device) discovery.getState().dropDevice(device.id);
  });

  return {
    recentDevices,
    discovery,
    signIn,
    hotspot,
    findHotspotCode,

    activate: () => {
      const stopDiscovery = discovery.getState().start();
      if (isLossPending) followUpLoss();
      isLossPending = false;
      return () => {
        stopDiscovery();
        hotspot.getState().cancel();
        signIn.getState().cancel();
      };
    },

    forgetDevice: async (deviceId) => {
      await recentDevices.getState().forgetDevice(deviceId);
      discovery.getState().dropDevice(deviceId);
      // Clears the report of a lost session, which would offer to reconnect.
      if (session.getState().device?.id === deviceId) session.getState().disconnect();
    },

    connectToDevice: (device) => {
      const request = toRequest(device, 'row');
      const code = findOnlineDevice(discovery, request.target) ? null : findHotspotCode(device);
      return code ? hotspot.getState().start(code) : signIn.getState().connect(request);
    },

    connectToAddress: (address) =>
      signIn.getState().connect({
        target: { address, identity: null, connectionKind: 'lan' },
        name: address.ip,
        origin: 'manual',
      }),

    connectToCode: (code) => {
      if (code.kind === 'hotspot') return hotspot.getState().start(code);
      const { deviceId, address } = code;
      const knownDevice = recentDevices.getState().devices.find(({ id }) => id === deviceId);
      return signIn.getState().connect({
        target: { address, identity: { id: deviceId }, connectionKind: 'lan' },
        name: knownDevice ? getDeviceName(knownDevice) : deviceId,
        origin: 'scan',
      });
    },
  };
}
