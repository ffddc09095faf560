import { router } from 'expo-router';
import { useCallback } from 'react';
import { useOptionalConnection } from '@/context/ConnectionContext';
import { useWorkspace } from '@/context/WorkspaceContext';

/** The `deviceKey` route parameter of the programs made before any device is known. */
const NO_DEVICE_KEY = 'no-device';

export function toDeviceId(deviceKey: string): string | null {
  return deviceKey === NO_DEVICE_KEY ? null : deviceKey;
}

export function getOfflineListPath(deviceId: string | null): string {
  return `/offline/${encodeURIComponent(deviceId ?? NO_DEVICE_KEY)}`;
}

/** Returns a function that opens a program of the enclosing workspace in the connected or the offline editor. */
export function useOpenEditor(): (programId: string) => void {
  const { deviceId } = useWorkspace();
  const basePath = useOptionalConnection() ? '/editor' : getOfflineListPath(deviceId);
  return useCallback((programId) => router.navigate(`${basePath}/${encodeURIComponent(programId)}`), [basePath]);
}
