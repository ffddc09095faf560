import { useCallback, useEffect, useRef, useState } from 'react';
import { toWallClockMs } from '@/domain/deviceClock';
import type { ControlCommand, DeviceSnapshot } from '../fake-device/control/controlProtocol';
import { fetchSnapshot, sendCommand } from './controlClient';

const POLL_INTERVAL_MS = 200;

interface DeviceControl {
  snapshot: DeviceSnapshot | null;
  errorMessage: string | null;
  /** The device's wall-clock time, running between polls. */
  getWallClockMs: () => number;
  runCommand: (command: ControlCommand) => void;
}

export function useDeviceControl(deviceId: string): DeviceControl {
  const [snapshot, setSnapshot] = useState<DeviceSnapshot | null>(null);
  const [pollError, setPollError] = useState<Error | null>(null);
  const [commandError, setCommandError] = useState<Error | null>(null);
  const wallClockOffsetMs = useRef(0);

  useEffect(() => {
    let isMounted = true;
    const pollSnapshot = async (): Promise<void> => {
      if (!isMounted) return;
      try {
        const nextSnapshot = await fetchSnapshot(deviceId);
        wallClockOffsetMs.current = toWallClockMs(nextSnapshot.status.clock) - Date.now();
        setSnapshot(nextSnapshot);
        setPollError(null);
      } catch (error) {
        setPollError(error as Error);
      }
      setTimeout(pollSnapshot, POLL_INTERVAL_MS);
    };
    void pollSnapshot();
    return () => {
      isMounted = false;
    };
  }, [deviceId]);

  const getWallClockMs = useCallback(() => Date.now() + wallClockOffsetMs.current, []);
  const runCommand = (command: ControlCommand): void => {
    sendCommand(deviceId, command).then(() => setCommandError(null), setCommandError);
  };

  return { snapshot, errorMessage: (pollError ?? commandError)?.message ?? null, getWallClockMs, runCommand };
}
