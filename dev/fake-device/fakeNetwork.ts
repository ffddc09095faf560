import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DISCOVERY_PORT } from '@/domain/device';
import { DEFAULT_CONTROL_PORT } from '../controlServerUrl';
import { startControlServer } from './control/controlServer';
import { startDiscoveryResponder } from './discoveryResponder';
import { startFakeDevice, type FakeDevice } from './fakeDevice';
import { DEFAULT_PROFILES, LOOPBACK_IP, type DeviceProfile } from './profiles';

const SAVE_INTERVAL_MS = 2000;

export interface FakeNetworkOptions {
  profiles?: DeviceProfile[];
  /** Keeps the content of the devices between runs. The default is a temporary directory, removed on close. */
  dataDirectory?: string;
  /** Uses each profile's port and the default discovery and control ports instead of free ones. */
  useFixedPorts?: boolean;
  /** The address on which one probe reaches all devices. */
  discoveryHost?: string;
  /** The time source of all devices. A constant stops their clocks, so that only `advanceTime` moves them. */
  getNowMs?: () => number;
}

export interface FakeNetwork {
  discoveryPort: number;
  controlPort: number;
  devices: FakeDevice[];
  getDevice: (deviceId: string) => FakeDevice;
  close: () => Promise<void>;
}

export async function startFakeNetwork(options: FakeNetworkOptions = {}): Promise<FakeNetwork> {
  const { profiles = DEFAULT_PROFILES, discoveryHost = LOOPBACK_IP, getNowMs = () => Date.now() } = options;
  const selectPort = (fixedPort: number): number => (options.useFixedPorts ? fixedPort : 0);
  const dataDirectory = path.resolve(options.dataDirectory ?? mkdtempSync(path.join(tmpdir(), 'dotcast-')));
  const devices: FakeDevice[] = [];

  const cleanups: (() => void | Promise<void>)[] = [];
  const close = async (): Promise<void> => {
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
  };

  if (options.dataDirectory) {
    const saveStates = (): void => devices.forEach((device) => device.saveState());
    const saveTimer = setInterval(saveStates, SAVE_INTERVAL_MS);
    cleanups.push(saveStates, () => clearInterval(saveTimer));
  } else {
    cleanups.push(() => rmSync(dataDirectory, { recursive: true, force: true }));
  }

  const getDevice = (deviceId: string): FakeDevice => {
    const device = devices.find(({ info }) => info.id === deviceId);
    if (!device) throw new Error(`deviceId ${deviceId} is not in this fake network`);
    return device;
  };

  try {
    for (const profile of profiles) {
      const deviceDirectory = path.join(dataDirectory, profile.id);
      const device = await startFakeDevice({ profile, port: selectPort(profile.port), deviceDirectory, getNowMs });
      devices.push(device);
      cleanups.push(device.close);
    }
    const responder = await startDiscoveryResponder(devices, discoveryHost, selectPort(DISCOVERY_PORT));
    cleanups.push(responder.close);
    const controlServer = await startControlServer(devices, responder.port, selectPort(DEFAULT_CONTROL_PORT));
    cleanups.push(controlServer.close);
    return { discoveryPort: responder.port, controlPort: controlServer.port, devices, getDevice, close };
  } catch (error) {
    await close();
    throw error;
  }
}
