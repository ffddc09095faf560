import type { Services } from '@/services/services';
import { createConnectStores, type ConnectStores } from './connect/connectStores';
import { createLanguageStore, type LanguageStore } from './languageStore';
import { createSessionStore, type SessionStore } from './session/sessionStore';
import { attachWorkspace, createWorkspace, type Workspace } from './workspace';

export interface AppStores {
  session: SessionStore;
  connect: ConnectStores;
  language: LanguageStore;
  /** Returns the same workspace for the same `deviceId`, creating it on first use. */
  getWorkspace: (deviceId: string | null) => Workspace;
}

export function createAppStores(services: Services): AppStores {
  const workspaces = new Map<string | null, Workspace>();

  function getWorkspace(deviceId: string | null): Workspace {
    const workspace = workspaces.get(deviceId) ?? createWorkspace(services, deviceId);
    workspaces.set(deviceId, workspace);
    return workspace;
  }

  const session = createSessionStore(services);
  session.subscribe(({ connection }, previous) => {
    if (connection && connection !== previous.connection)
      attachWorkspace(getWorkspace(connection.device.id), connection);
  });

  return {
    session,
    connect: createConnectStores({ services, session }),
    language: createLanguageStore(services.storage),
    getWorkspace,
  };
}
