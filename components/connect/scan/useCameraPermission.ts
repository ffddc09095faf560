import { useCallback, useEffect, useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import type { CameraPermission } from '@/services/scanner';

interface CameraAccess {
  /** `null` while the system is asking. */
  permission: CameraPermission | null;
  requestPermission: () => void;
}

/** Asks for the camera on mount, and reads the answer again on each return from the system settings. */
export function useCameraPermission(): CameraAccess {
  const { connect, lifecycle } = useServices();
  const { scanner } = connect;
  const [permission, setPermission] = useState<CameraPermission | null>(null);
  const requestPermission = useCallback(() => void scanner.requestPermission().then(setPermission), [scanner]);

  useEffect(requestPermission, [requestPermission]);
  useEffect(
    () => lifecycle.subscribe((isForeground) => isForeground && void scanner.getPermission().then(setPermission)),
    [lifecycle, scanner],
  );

  return { permission, requestPermission };
}
