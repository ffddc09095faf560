import type { Device } from '../device';
import { createSearchMatcher } from '../textSearch';

export interface DeviceEntry {
  device: Device;
  isOnline: boolean;
}

export interface DeviceSections {
  /** Devices that have answered on this Wi-Fi, in the order of discovery. */
  nearby: DeviceEntry[];
  /** Remembered devices that have not. */
  recent: DeviceEntry[];
}

/** A device that reports no name goes by its serial number. */
export function getDeviceName({ name, id }: Pick<Device, 'name' | 'id'>): string {
  return name.trim() || id;
}

export function groupDevices(nearby: DeviceEntry[], recentDevices: Device[]): DeviceSections {
  const nearbyIds = new Set(nearby.map(({ device }) => device.id));
  const recent = recentDevices.filter(({ id }) => !nearbyIds.has(id)).map((device) => ({ device, isOnline: false }));
  return { nearby, recent };
}

/** Searches the name, model, IP and serial number. */
export function filterDevices({ nearby, recent }: DeviceSections, query: string): DeviceSections {
  const matchesText = createSearchMatcher(query);
  const matchesEntry = ({ device: { name, model, ip, id } }: DeviceEntry): boolean =>
    matchesText([name, model, ip, id].join(' '));
  return { nearby: nearby.filter(matchesEntry), recent: recent.filter(matchesEntry) };
}

/** Applies `changes` in place and appends new devices by name, so that no existing row moves. */
export function mergeEntries(entries: DeviceEntry[], changes: Map<string, DeviceEntry>): DeviceEntry[] {
  const listedIds = new Set(entries.map(({ device }) => device.id));
  const addedEntries = [...changes.values()].filter(({ device }) => !listedIds.has(device.id));
  const { compare } = new Intl.Collator(undefined, { numeric: true });
  addedEntries.sort((a, b) => compare(getDeviceName(a.device), getDeviceName(b.device)));
  return [...entries.map((entry) => changes.get(entry.device.id) ?? entry), ...addedEntries];
}
