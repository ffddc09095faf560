import { deviceInfoSchema, PROTOCOL_VERSION, type DeviceInfo } from '@/domain/device';
import type { Datagram, DatagramService } from '@/services/datagram';
import { SHOP_WINDOW } from '../../fake-device/profiles';

const LATENCY_MS = 5;

interface SimulatedNetwork extends DatagramService {
  /** What each address answers to a probe. Change it to move, rename or unplug a device. */
  repliesByIp: Map<string, string>;
  sentProbes: { ip: string; atMs: number }[];
  countOpenSockets: () => number;
}

export interface SimulationOptions {
  replies?: Datagram[];
  /** `dropped` is an access point that filters it; `failing` is iOS without the multicast entitlement. */
  broadcast?: 'delivered' | 'dropped' | 'failing';
  /** As on iOS, a send to one of these closes the socket, and neither settles nor reports it. */
  failingIps?: Set<string>;
  /** Asked once for each datagram, in each direction. */
  isLost?: () => boolean;
}

/** Returns the probe reply of the device at 127.0.0.`hostNumber`. */
export function createReply(hostNumber: number, fields: Partial<DeviceInfo> = {}): Datagram {
  const identity = { id: `SN${hostNumber}`, name: `Screen ${hostNumber}`, needsPassword: false };
  const info = deviceInfoSchema.parse({ ...SHOP_WINDOW, ...identity, ...fields });
  const text = JSON.stringify({ type: 'device', protocolVersion: PROTOCOL_VERSION, ...info });
  return { ip: `127.0.0.${hostNumber}`, text };
}

/** A subnet in memory, for sweeps, packet loss and many devices. It opens no real socket. */
export function createSimulatedNetwork(options: SimulationOptions = {}): SimulatedNetwork {
  const { replies = [], broadcast = 'delivered', failingIps = new Set(), isLost = () => false } = options;
  const repliesByIp = new Map(replies.map(({ ip, text }) => [ip, text]));
  const sentProbes: SimulatedNetwork['sentProbes'] = [];
  const openSockets = new Set<object>();

  function listReceivers(ip: string, isBroadcast: boolean): string[] {
    if (!isBroadcast) return [ip];
    // Only the directed broadcast stays on the Wi-Fi.
    return broadcast === 'delivered' && ip !== '255.255.255.255' ? [...repliesByIp.keys()] : [];
  }

  return {
    repliesByIp,
    sentProbes,
    countOpenSockets: () => openSockets.size,

    openSocket: async ({ isBroadcast, onDatagram }) => {
      let hasFailed = false;

      function deliverReply(ip: string): void {
        const text = repliesByIp.get(ip);
        if (text === undefined || isLost() || isLost()) return;
        setTimeout(() => openSockets.has(socket) && !hasFailed && onDatagram({ ip, text }), LATENCY_MS);
      }

      const socket = {
        send: async (_text: string, ip: string): Promise<void> => {
          hasFailed ||= isBroadcast ? broadcast === 'failing' : failingIps.has(ip);
          if (hasFailed) return new Promise(() => undefined);
          sentProbes.push({ ip, atMs: Date.now() });
          listReceivers(ip, isBroadcast).forEach(deliverReply);
        },
        close: () => void openSockets.delete(socket),
      };
      openSockets.add(socket);
      return socket;
    },
  };
}
