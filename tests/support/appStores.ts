import type { FakeDevice } from '@/dev/fake-device/fakeDevice';
import type { Services } from '@/services/services';
import { createAppStores, type AppStores } from '@/stores/appStores';

const POLL_INTERVAL_MS = 10;

/** Returns a factory of real app stores, each one a phone, which are all disconnected after the test. */
export function setUpAppStores() {
  const createdStores: AppStores[] = [];
  afterEach(() => createdStores.splice(0).forEach((stores) => stores.session.getState().disconnect()));

  return (services: Services) => {
    const stores = createAppStores(services);
    createdStores.push(stores);
    return stores;
  };
}

export async function signIn(stores: AppStores, { info, address }: FakeDevice, password?: string) {
  const device = { ...info, ...address, lastSeenAt: new Date().toISOString(), connectionKind: 'lan' as const };
  await stores.session.getState().signIn(device, password);
  return { connection: stores.session.getState().connection!, workspace: stores.getWorkspace(info.id) };
}

/** Repeats `assertion` until it passes, and throws its last error after `timeoutMs`. */
export async function waitUntil(assertion: () => unknown, timeoutMs = 20_000) {
  const deadlineMs = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadlineMs) throw error;
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }
}
