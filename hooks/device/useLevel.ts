import { useMemo, useState } from 'react';
import { useConnection } from '@/context/ConnectionContext';
import { createLatestValueSender } from '@/stores/session/latestValueSender';
import { setLevel, type Level } from '@/stores/session/screenCommands';
import { useAction } from '../useAction';
import { useStatus } from './useStatus';

/** The device's volume or brightness. A requested value shows at once, and rolls back if it cannot be sent. */
export function useLevel(level: Level): [value: number, requestValue: (value: number) => void] {
  const { status } = useConnection();
  const { run, isBusy } = useAction();
  const deviceValue = useStatus(({ playback }) => playback[level]);
  const [requestedValue, setRequestedValue] = useState(deviceValue);
  const sendValue = useMemo(
    () => createLatestValueSender((value: number) => setLevel(status, level, value)),
    [status, level],
  );

  function requestValue(value: number): void {
    void run(() => {
      setRequestedValue(value);
      return sendValue(value);
    });
  }

  return [isBusy ? requestedValue : deviceValue, requestValue];
}
