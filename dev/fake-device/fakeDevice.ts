import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import express from 'express';
import { createDeviceClient, type DeviceClient, type MediaVariant } from '@/api/deviceClient';
import { createHttpTransport } from '@/api/httpTransport';
import { deviceInfoSchema, type DeviceAddress, type DeviceInfo } from '@/domain/device';
import type { DeviceStatus } from '@/domain/deviceStatus';
import type { MediaItem } from '@/domain/media';
import type { ProgramContent } from '@/domain/program';
import type { ScheduleSlot } from '@/domain/slot';
import { loopbackHttp } from '../services/loopbackHttp';
import { HOTSPOT_PASSWORD } from '../testPasswords';
import { createFirmware, type Firmware } from './firmware/firmware';
import { createFactoryState } from './firmware/state';
import { createApiRouter, type LoggedRequest } from './http/apiRouter';
import { createFaults, type FaultControls, type Faults } from './http/faults';
import { allowLocalOrigins, closeServer, startServer } from './httpServer';
import type { DeviceProfile } from './profiles';
import { seedBulkContent, seedSampleContent, type SeedCounts } from './seed';
import { loadState, saveState } from './stateFile';

export interface FakeDevice extends FaultControls {
  info: DeviceInfo;
  address: DeviceAddress;
  /** The JSON text of the two QR codes. */
  lanCode: string;
  hotspotCode: string;
  /** The requests that reached the device, oldest first. */
  requests: LoggedRequest[];
  firmware: Firmware;
  listArmedFaults: Faults['listArmedKinds'];

  getStatus: () => DeviceStatus;
  listMedia: () => MediaItem[];
  listPrograms: () => ProgramContent[];
  listSlots: () => ScheduleSlot[];
  listUploadIds: () => string[];
  readMediaFile: (mediaId: string, variant?: MediaVariant) => Buffer;
  seedContent: (counts: SeedCounts) => void;
  /** Returns a signed-in client: another phone. */
  createClient: () => DeviceClient;

  isOnline: () => boolean;
  /** Cuts the network: connections are reset and probes get no reply. Tokens and playback continue. */
  unplug: () => void;
  plugIn: () => void;
  /** Leaves `freeBytes` of storage free. */
  fillStorage: (freeBytes?: number) => void;
  setClock: (epochMs: number, timeZone?: string) => void;
  /** Lets time pass for the clock, list rotation and every timeout of the device. */
  advanceTime: (durationMs: number) => void;
  /** Forgets tokens, previews and open uploads, and stays offline for `durationMs`. */
  restart: (durationMs?: number) => void;
  factoryReset: () => void;
  saveState: () => void;
  close: () => Promise<void>;
}

interface FakeDeviceOptions {
  profile: DeviceProfile;
  port: number;
  deviceDirectory: string;
  getNowMs: () => number;
}

export async function startFakeDevice({
  profile,
  port,
  deviceDirectory,
  getNowMs,
}: FakeDeviceOptions): Promise<FakeDevice> {
  const savedState = loadState(deviceDirectory);
  const state = savedState ?? createFactoryState(profile);
  const firmware = createFirmware({ profile, state, mediaDirectory: path.join(deviceDirectory, 'media'), getNowMs });
  if (!savedState && profile.hasSampleContent) seedSampleContent(firmware);

  const app = express().set('etag', false);
  // No request deadline: one chunk may be a whole 2 GB file.
  const server = createServer({ requestTimeout: 0, keepAliveTimeout: 120_000 }, app);
  const address = { ip: profile.ip, port: await startServer(server, profile.ip, port) };
  const info = deviceInfoSchema.parse({ ...profile, port: address.port, needsPassword: profile.password !== null });
  const faults = createFaults();
  const requests: LoggedRequest[] = [];
  let isPluggedIn = true;
  const isOnline = (): boolean => isPluggedIn && !firmware.isRestarting();

  app.use((request, _response, next) => (isOnline() ? next() : request.socket.resetAndDestroy()));
  app.use(allowLocalOrigins);
  app.use('/api', createApiRouter({ firmware, info, faults, requests }));

  return {
    ...faults.controls,
    info,
    address,
    lanCode: JSON.stringify({ t: 'lan', id: info.id, ...address }),
    hotspotCode: JSON.stringify({ t: 'hotspot', ssid: info.hotspotSsid, pwd: HOTSPOT_PASSWORD, ...address }),
    requests,
    firmware,
    listArmedFaults: faults.listArmedKinds,

    getStatus: firmware.getStatus,
    listMedia: () => state.media.map(({ item }) => item),
    listPrograms: () => state.programs.map(({ program }) => program),
    listSlots: () => state.slots,
    listUploadIds: () => firmware.uploads.listUploadIds(),
    readMediaFile: (mediaId, variant = 'file') => readFileSync(firmware.library.getFilePath(mediaId, variant)),
    seedContent: (counts) => seedBulkContent(firmware, counts),
    createClient: () => {
      const token = firmware.sessions.issueToken();
      return createDeviceClient(createHttpTransport({ http: loopbackHttp, address, getToken: () => token }));
    },

    isOnline,
    unplug: () => {
      isPluggedIn = false;
      server.closeAllConnections();
    },
    plugIn: () => {
      isPluggedIn = true;
    },
    fillStorage: (freeBytes = 0) => {
      state.fillerBytes = 0;
      state.fillerBytes = Math.max(0, firmware.uploads.getFreeBytes() - freeBytes);
    },
    setClock: (epochMs, timeZone = state.timeZone) => firmware.clock.setTime(epochMs, timeZone),
    advanceTime: firmware.clock.advanceTime,
    restart: (durationMs = 0) => firmware.restart(durationMs),
    factoryReset: firmware.resetToFactory,
    saveState: () => saveState(deviceDirectory, state),
    close: () => closeServer(server),
  };
}
