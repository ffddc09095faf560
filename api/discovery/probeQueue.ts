import { DISCOVERY_PORT } from '@/domain/device';
import { PROBE_TEXT } from '@/domain/network/datagram';
import { sleep, succeedsWithin } from '@/domain/network/timing';
import type { Datagram, DatagramService, DatagramSocket } from '@/services/datagram';
import type { ProbeKind, RateLimiter } from './rateLimiter';

const SEND_TIMEOUT_MS = 100;
/** How long after a probe its reply may still arrive. */
const REPLY_WINDOW_MS = 400;

interface ProbeQueueOptions {
  kind: ProbeKind;
  datagram: DatagramService;
  rateLimiter: RateLimiter;
  onDatagram: (datagram: Datagram) => void;
  /** Closes the socket and drops the queue. */
  signal: AbortSignal;
}

/** Probes each of `ips` that is not already queued, and resolves when the queue is empty. */
type SendProbes = (ips: Iterable<string>) => Promise<void>;

/**
 * Sends probes from one socket, one at a time. On iOS a failed send closes the socket without notice and the
 * replies on their way to it are lost, so the queue reopens it, continues after the failed address, and ends by
 * repeating the probes whose replies were still due.
 */
export function createProbeQueue({ kind, datagram, rateLimiter, onDatagram, signal }: ProbeQueueOptions): SendProbes {
  const queuedIps = new Set<string>();
  const sentAtMsByIp = new Map<string, number>();
  let socket: DatagramSocket | null = null;
  let pendingDrain: Promise<void> | null = null;

  function closeSocket(): void {
    socket?.close();
    socket = null;
  }

  async function waitForRateLimit(): Promise<void> {
    while (!signal.aborted) {
      const delayMs = rateLimiter.reserveSend(kind);
      if (delayMs === 0) return;
      await sleep(delayMs, signal);
    }
  }

  function requeueRecentProbes(beforeMs: number): void {
    sentAtMsByIp.forEach((sentAtMs, ip) => {
      if (beforeMs - sentAtMs < REPLY_WINDOW_MS) queuedIps.add(ip);
    });
    sentAtMsByIp.clear();
  }

  async function drainQueue(): Promise<void> {
    // Iterating a Set also visits the values that are added meanwhile.
    for (const ip of queuedIps) {
      socket ??= await datagram.openSocket({ isBroadcast: kind === 'broadcast', onDatagram });
      await waitForRateLimit();
      if (signal.aborted) return closeSocket();

      const sentAtMs = performance.now();
      const isSent = await succeedsWithin(socket.send(PROBE_TEXT, ip, DISCOVERY_PORT), SEND_TIMEOUT_MS);
      if (signal.aborted) return;
      queuedIps.delete(ip);
      if (isSent) {
        sentAtMsByIp.set(ip, sentAtMs);
      } else {
        closeSocket();
        sentAtMsByIp.delete(ip);
        requeueRecentProbes(sentAtMs);
      }
    }
  }

  signal.addEventListener('abort', closeSocket);

  return async (ips) => {
    if (signal.aborted) return;
    for (const ip of ips) queuedIps.add(ip);
    // A socket that fails to open is tried again by the next call.
    pendingDrain ??= drainQueue()
      .catch(() => undefined)
      .finally(() => (pendingDrain = null));
    await pendingDrain;
  };
}
