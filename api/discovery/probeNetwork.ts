import { listBroadcastIps, listSweepIps, type WifiNetwork } from '@/domain/network/subnet';
import { sleep } from '@/domain/network/timing';
import type { Datagram, DatagramService } from '@/services/datagram';
import { createProbeQueue } from './probeQueue';
import type { RateLimiter } from './rateLimiter';

export const PROBE_INTERVAL_MS = 3000;
/** Seven probes in the first 1.5 s find a device 99 times in 100 when half of the round trips fail. */
const BURST_DELAYS_MS = [100, 150, 250, 300, 300, 400];
/**
 * Six sweeps of a /24 in 5 s cover lost datagrams, and the next ones cover the local-network prompt of iOS. Each
 * pause lets the last replies arrive before a failing send of the next sweep can close their socket.
 */
const EARLY_SWEEP_DELAYS_MS = [200, 200, 200, 200, 200, 2000, 4000, 8000];
const SWEEP_INTERVAL_MS = 15_000;
const SILENT_PROBE_INTERVAL_MS = 500;

interface ProbeOptions {
  datagram: DatagramService;
  rateLimiter: RateLimiter;
  network: WifiNetwork;
  /** Addresses to probe directly in every round. */
  listKnownIps: () => string[];
  /** Addresses to probe directly at a short interval. */
  listSilentIps: () => string[];
  onDatagram: (datagram: Datagram) => void;
  signal: AbortSignal;
}

/** Probes one network by broadcast, directly and by sweep, until `signal` aborts. */
export function probeNetwork({ network, listKnownIps, listSilentIps, ...queueOptions }: ProbeOptions): void {
  const { signal } = queueOptions;
  // Separate sockets keep one kind of failing send from closing the socket on which the others are answered.
  const sendBroadcasts = createProbeQueue({ ...queueOptions, kind: 'broadcast' });
  const sendDirectProbes = createProbeQueue({ ...queueOptions, kind: 'direct' });
  const sendSweep = createProbeQueue({ ...queueOptions, kind: 'sweep' });

  async function repeatTask(task: () => unknown, firstDelaysMs: number[], intervalMs: number): Promise<void> {
    for (let index = 0; !signal.aborted; index += 1) {
      await task();
      await sleep(firstDelaysMs[index] ?? intervalMs, signal);
    }
  }

  function startRound(): void {
    void sendDirectProbes(listKnownIps());
    void sendBroadcasts(listBroadcastIps(network));
  }

  void repeatTask(startRound, BURST_DELAYS_MS, PROBE_INTERVAL_MS);
  void repeatTask(() => void sendDirectProbes(listSilentIps()), [], SILENT_PROBE_INTERVAL_MS);
  void repeatTask(() => sendSweep(listSweepIps(network)), EARLY_SWEEP_DELAYS_MS, SWEEP_INTERVAL_MS);
}
