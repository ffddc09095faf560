import { useRef } from 'react';
import { useConnection } from '@/context/ConnectionContext';
import { useServices } from '@/context/ServicesContext';
import type { RemoteKey } from '@/domain/deviceStatus';
import { isKeyRepeat, type KeyPress } from '@/domain/remoteKey';
import { playTickHaptic } from '../haptics';
import { useAction } from '../useAction';

/** Returns a function that sends a remote key at once, unless it repeats the previous key too quickly. */
export function useRemoteKey(): (key: RemoteKey) => void {
  const { createId } = useServices();
  const { status } = useConnection();
  const { run } = useAction();
  const lastSentPress = useRef<KeyPress | null>(null);

  return (key) => {
    const press = { key, timestampMs: Date.now() };
    if (isKeyRepeat(press, lastSentPress.current)) return;
    lastSentPress.current = press;
    playTickHaptic();
    // Retry reuses the id, so the device applies the key once even if only the reply was lost.
    const commandId = createId();
    void run(() => status.getState().sendCommand((client) => client.sendRemoteKey(key, commandId)));
  };
}
