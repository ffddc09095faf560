import type { FakeDevice } from '@/dev/fake-device/fakeDevice';
import type { FakeNetwork } from '@/dev/fake-device/fakeNetwork';
import { createNodeServices } from '@/dev/services/node/createNodeServices';
import { setUpAppStores, waitUntil } from './appStores';

/** Returns a factory of phones on which Connect is open, over real loopback UDP and HTTP. */
export function setUpConnectStores(getNetwork: () => FakeNetwork) {
  const deactivations: (() => void)[] = [];
  const closeConnect = () => deactivations.splice(0).forEach((deactivate) => deactivate());
  afterEach(closeConnect);
  const createStores = setUpAppStores();

  return () => {
    const services = createNodeServices(getNetwork());
    const { connect, session } = createStores(services);

    function reopenConnect() {
      closeConnect();
      deactivations.push(connect.activate());
    }

    async function waitForDevice(deviceId: string) {
      const findEntry = () => connect.discovery.getState().entries.find(({ device }) => device.id === deviceId);
      await waitUntil(() => expect(findEntry()).toBeDefined());
      return findEntry()!.device;
    }

    reopenConnect();
    const getConnectedId = () => session.getState().connection?.device.id;
    return {
      ...connect,
      services,
      session,
      phone: services.connect.phone,
      reopenConnect,
      waitForDevice,
      getConnectedId,
    };
  };
}

export const listRequestLines = ({ requests }: FakeDevice) => requests.map(({ method, path }) => `${method} ${path}`);
