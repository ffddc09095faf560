import assert from 'node:assert/strict';
import { createNodeServices } from '@/dev/services/node/createNodeServices';
import { createMemoryStorage } from '@/dev/services/node/memoryStorage';
import { DISCOVERY_PORT } from '@/domain/device';
import { createAppStores } from '@/stores/appStores';
import type { FaultyNetwork } from './faultyNetwork';
import type { Scheduler } from './scheduler';

/** The real stores on a storage that outlives them and whose writes can fail. */
export function createPhone(network: FaultyNetwork, scheduler: Scheduler, log: (line: string) => void) {
  const storage = createMemoryStorage();
  let idCount = 0;

  function scheduleCall<Result>(call: () => Promise<Result>) {
    return new Promise<Result>((resolve, reject) => scheduler.addEvent('storage', () => call().then(resolve, reject)));
  }

  function scheduleWrite(key: string, value: string | null) {
    return new Promise<void>((resolve, reject) =>
      scheduler.addEvent('storage', () => {
        const isSecret = [...network.secrets].some((secret) => `${key} ${value}`.includes(secret));
        assert(!isSecret, `the record ${key} contains a token or a password`);
        storage.isWriteFailing = scheduler.drawFault();
        log(`  phone ${storage.isWriteFailing ? 'fails to write' : 'writes'} ${key}`);
        return (value === null ? storage.removeItem(key) : storage.setItem(key, value)).then(resolve, reject);
      }),
    );
  }

  function startApp() {
    const nodeServices = createNodeServices({ discoveryPort: DISCOVERY_PORT });
    const { files } = nodeServices.upload;
    const services = {
      ...nodeServices,
      http: network.http,
      createId: () => `id-${++idCount}`,
      connect: { ...nodeServices.connect, datagram: network.datagram },
      storage: {
        getItem: (key) => scheduleCall(() => storage.getItem(key)),
        getAllKeys: () => scheduleCall(storage.getAllKeys),
        setItem: scheduleWrite,
        removeItem: (key) => scheduleWrite(key, null),
      },
      upload: {
        ...nodeServices.upload,
        files: {
          ...files,
          getSize: (uri) => scheduleCall(() => files.getSize(uri)),
          readBytes: (uri, offset, length) => scheduleCall(() => files.readBytes(uri, offset, length)),
        },
      },
    };
    const stores = createAppStores(services);

    // The router shows the Connect screen, which runs discovery, whenever there is no connection.
    let deactivateConnect = stores.connect.activate();
    stores.session.subscribe(({ connection }, previous) => {
      if (connection && !previous.connection) queueMicrotask(deactivateConnect);
      if (!connection && previous.connection) deactivateConnect = stores.connect.activate();
    });
    return { services, stores };
  }

  const phone = {
    ...startApp(),
    getConnection: () => phone.stores.session.getState().connection,

    /** Kills the app: without its events and timers, no task of the old stores ever resumes. */
    restartApp: () => {
      scheduler.clearEvents();
      // Clearing the timers also rewinds the fake clock.
      const nowMs = Date.now();
      jest.clearAllTimers();
      jest.setSystemTime(nowMs);
      Object.assign(phone, startApp());
    },
  };
  return phone;
}
