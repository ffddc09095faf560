import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { RescalePrompt } from '@/components/programs/RescalePrompt';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { UploadNotifier } from '@/components/uploads/UploadNotifier';
import { useAppStores } from '@/context/AppStoresContext';
import { ConnectionContext } from '@/context/ConnectionContext';
import { WorkspaceContext } from '@/context/WorkspaceContext';

/** Keyed by device: switching device unmounts every editor, sheet and dialog below. */
export default function DeviceLayout(): ReactNode {
  const { session, getWorkspace } = useAppStores();
  const connection = useStore(session, (state) => state.connection);
  if (!connection) return null;

  return (
    <ConnectionContext key={connection.device.id} value={connection}>
      <WorkspaceContext value={getWorkspace(connection.device.id)}>
        <OverlayHost>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(tabs)" />
          </Stack>
          <UploadNotifier />
          <RescalePrompt />
        </OverlayHost>
      </WorkspaceContext>
    </ConnectionContext>
  );
}
