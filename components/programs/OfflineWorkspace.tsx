import type { ReactNode } from 'react';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { useAppStores } from '@/context/AppStoresContext';
import { WorkspaceContext } from '@/context/WorkspaceContext';

/** Provides a workspace without a connection. Another `deviceId` unmounts every editor, sheet and dialog below. */
export function OfflineWorkspace({ deviceId, children }: { deviceId: string | null; children: ReactNode }): ReactNode {
  const { getWorkspace } = useAppStores();

  return (
    <WorkspaceContext key={deviceId} value={getWorkspace(deviceId)}>
      <OverlayHost>{children}</OverlayHost>
    </WorkspaceContext>
  );
}
