import { createDeviceClient } from '@/api/deviceClient';
import { RequestCancelledError } from '@/api/errors';
import { createHttpTransport } from '@/api/httpTransport';
import type { Device, DeviceAddress, DeviceInfo } from '@/domain/device';
import { isSameAddress } from '@/domain/network/address';
import { sleep } from '@/domain/network/timing';
import type { HttpService } from '@/services/http';
import type { DiscoveryStore } from './discoveryStore';

/** Covers the opening burst and a sweep of a /22. */
const DISCOVERY_TIMEOUT_MS = 3000;
const DISCOVERY_POLL_INTERVAL_MS = 50;

/** A device answered, and it is not the expected one. */
export class IdentityMismatchError extends Error {
  override name = 'IdentityMismatchError';
}

/** Where a device is thought to be, and the fields by which it is recognized. */
export interface DeviceTarget {
  address: DeviceAddress;
  /** `null` for a typed address, which means whichever device is there. */
  identity: Pick<DeviceInfo, 'id'> | { hotspotSsid: string } | null;
  connectionKind: Device['connectionKind'];
}

interface LocateOptions {
  http: HttpService;
  discovery: DiscoveryStore;
  signal: AbortSignal;
  requestTimeoutMs?: number;
}

export function toDeviceTarget({ id, ip, port, connectionKind }: Device): DeviceTarget {
  return { address: { ip, port }, identity: { id }, connectionKind };
}

function hasIdentity(info: DeviceInfo, { identity }: DeviceTarget): boolean {
  if (identity === null) return true;
  return 'id' in identity ? info.id === identity.id : info.hotspotSsid === identity.hotspotSsid;
}

export function findOnlineDevice(discovery: DiscoveryStore, target: DeviceTarget): Device | undefined {
  if (target.identity === null) return undefined;
  return discovery.getState().entries.find(({ device, isOnline }) => isOnline && hasIdentity(device, target))?.device;
}

/** Asks the device at `address` who it is. Nothing else is sent. */
export async function verifyDevice(
  target: DeviceTarget,
  address: DeviceAddress,
  options: LocateOptions,
): Promise<Device> {
  const { http, signal, requestTimeoutMs } = options;
  const { ip, port } = address;
  const info = await createDeviceClient(createHttpTransport({ http, address, signal })).getDeviceInfo(requestTimeoutMs);
  if (!hasIdentity(info, target)) {
    throw new IdentityMismatchError(`device ${info.id} at ${ip}:${port} is not ${JSON.stringify(target.identity)}`);
  }
  // The address that answered wins over the reported port, which differs behind port forwarding.
  return { ...info, ip, port, lastSeenAt: new Date().toISOString(), connectionKind: target.connectionKind };
}

/** Verifies the device at its expected address and, if it is not there, wherever discovery finds it. */
export async function locateDevice(target: DeviceTarget, options: LocateOptions): Promise<Device> {
  const { discovery, signal } = options;
  const deadlineMs = Date.now() + DISCOVERY_TIMEOUT_MS;
  const firstAddress = findOnlineDevice(discovery, target) ?? target.address;
  try {
    return await verifyDevice(target, firstAddress, options);
  } catch (error) {
    if (target.identity === null || signal.aborted) throw error;
    discovery.getState().searchAgain();
    do {
      await sleep(DISCOVERY_POLL_INTERVAL_MS, signal);
      if (signal.aborted)
        throw new RequestCancelledError(`search for ${JSON.stringify(target.identity)} was cancelled`);
      const discovered = findOnlineDevice(discovery, target);
      if (discovered && !isSameAddress(discovered, firstAddress)) return verifyDevice(target, discovered, options);
    } while (Date.now() < deadlineMs);
    throw error;
  }
}
