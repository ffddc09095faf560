import type { Device } from '@/domain/device';
import type { HotspotCode } from '@/domain/network/scanCode';
import { sleep } from '@/domain/network/timing';
import type { Services } from '@/services/services';
import type { DiscoveryStore } from './discoveryStore';
import { findOnlineDevice, verifyDevice, type DeviceTarget } from './locateDevice';

/** A join can report success before DHCP has finished, and failure although it has worked. */
const POLL_DURATION_MS = 10_000;
const POLL_INTERVAL_MS = 500;
const POLL_REQUEST_TIMEOUT_MS = 2000;

interface PollOptions {
  services: Services;
  discovery: DiscoveryStore;
  signal: AbortSignal;
}

/** Resolves to the device whose hotspot the code names, or to `null`. Hotspot devices share one address. */
export async function pollHotspotDevice(code: HotspotCode, options: PollOptions): Promise<Device | null> {
  const { services, discovery, signal } = options;
  const { ssid, address } = code;
  const target: DeviceTarget = { address, identity: { hotspotSsid: ssid }, connectionKind: 'hotspot' };
  const verifyOptions = { http: services.http, discovery, signal, requestTimeoutMs: POLL_REQUEST_TIMEOUT_MS };

  await services.connect.wifi.bindToWifi();
  // Two hotspots can give the phone the same address, which discovery cannot tell from no change.
  discovery.getState().searchAgain();

  const deadlineMs = Date.now() + POLL_DURATION_MS;
  while (!signal.aborted && Date.now() < deadlineMs) {
    const discovered = findOnlineDevice(discovery, target);
    for (const candidate of discovered ? [address, discovered] : [address]) {
      const device = await verifyDevice(target, candidate, verifyOptions).catch(() => null);
      if (device) return device;
    }
    await sleep(POLL_INTERVAL_MS, signal);
  }
  return null;
}

/** Calls `listener` on each return to the app and each network change, until the returned function is called. */
export function watchForManualJoin(services: Services, listener: () => void): () => void {
  const unsubscribeLifecycle = services.lifecycle.subscribe((isForeground) => isForeground && listener());
  // A join from the Control Centre or the quick settings never sends the app to the background.
  const unsubscribeNetwork = services.connect.networkInfo.subscribe(listener);
  return () => {
    unsubscribeLifecycle();
    unsubscribeNetwork();
  };
}
