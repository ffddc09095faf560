import isEqual from 'fast-deep-equal';
import type { Device } from '@/domain/device';
import { parseProbeReply } from '@/domain/network/datagram';
import type { WifiNetwork } from '@/domain/network/subnet';
import type { ConnectServices } from '@/services/connectServices';
import type { Datagram } from '@/services/datagram';
import { isOnlineAt, isSilentAt } from './presence';
import { PROBE_INTERVAL_MS, probeNetwork } from './probeNetwork';
import { createRateLimiter } from './rateLimiter';

const EXPIRY_CHECK_INTERVAL_MS = 250;

interface DiscoveryOptions {
  services: Pick<ConnectServices, 'datagram' | 'networkInfo' | 'wifi'>;
  /** Devices that an earlier discovery left online. Their silence counts from `lastSeenAt`. */
  onlineDevices: Device[];
  /** Addresses at which devices have been, and which are probed directly. */
  listRecentIps: () => string[];
  /** Called for every valid reply, changed or not. */
  onReply: (device: Device) => void;
  onOffline: (device: Device) => void;
  /** Called with the first network, and then with each different one. */
  onNetwork: (network: WifiNetwork | null) => void;
}

export interface Discovery {
  /** Repeats the opening burst and sweep on fresh sockets. */
  searchAgain: () => void;
  /** Closes every socket and timer. */
  stop: () => void;
}

/** Finds devices on the phone's Wi-Fi and reports when each one falls silent (docs/discovery.md). */
export function discoverDevices(options: DiscoveryOptions): Discovery {
  const { services, listRecentIps, onReply, onOffline, onNetwork } = options;
  const onlineDevices = new Map(options.onlineDevices.map((device) => [device.id, device]));
  const rateLimiter = createRateLimiter();
  let network: WifiNetwork | null | undefined;
  let probeController = new AbortController();
  let isStopped = false;

  function handleDatagram({ ip, text }: Datagram): void {
    const info = parseProbeReply(text);
    if (!info || isStopped) return;
    const device: Device = { ...info, ip, lastSeenAt: new Date().toISOString(), connectionKind: 'lan' };
    onlineDevices.set(device.id, device);
    onReply(device);
  }

  function expireDevices(): void {
    for (const device of onlineDevices.values()) {
      if (isOnlineAt(device, Date.now())) continue;
      onlineDevices.delete(device.id);
      onOffline(device);
    }
  }

  function listKnownIps(): string[] {
    const onlineIps = new Set([...onlineDevices.values()].map(({ ip }) => ip));
    return listRecentIps().filter((ip) => !onlineIps.has(ip));
  }

  function listSilentIps(): string[] {
    return [...onlineDevices.values()].filter((device) => isSilentAt(device, Date.now())).map(({ ip }) => ip);
  }

  async function restartProbing(): Promise<void> {
    probeController.abort();
    if (!network || isStopped) return;
    probeController = new AbortController();
    const { signal } = probeController;
    // A socket keeps the route that it was opened on.
    await services.wifi.bindToWifi();
    if (signal.aborted) return;
    const { datagram } = services;
    probeNetwork({ datagram, rateLimiter, network, listKnownIps, listSilentIps, onDatagram: handleDatagram, signal });
  }

  /** Resolves to whether the network has changed. */
  async function checkNetwork(): Promise<boolean> {
    const currentNetwork = await services.networkInfo.getWifiNetwork().catch(() => network ?? null);
    if (isStopped || isEqual(currentNetwork, network)) return false;
    if (network !== undefined) onlineDevices.clear();
    network = currentNetwork;
    onNetwork(network);
    void restartProbing();
    return true;
  }

  const unsubscribe = services.networkInfo.subscribe(() => void checkNetwork());
  // Joining a Wi-Fi without internet leaves the default network as it was, and then no event arrives.
  const networkTimer = setInterval(() => void checkNetwork(), PROBE_INTERVAL_MS);
  const expiryTimer = setInterval(expireDevices, EXPIRY_CHECK_INTERVAL_MS);
  void checkNetwork();

  return {
    searchAgain: () => void checkNetwork().then((hasChanged) => (hasChanged ? undefined : restartProbing())),
    stop: () => {
      isStopped = true;
      probeController.abort();
      unsubscribe();
      clearInterval(networkTimer);
      clearInterval(expiryTimer);
    },
  };
}
