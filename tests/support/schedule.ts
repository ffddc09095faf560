import { SHOP_WINDOW, SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import { createNodeServices } from '@/dev/services/node/createNodeServices';
import { setUpAppStores, signIn, waitUntil } from './appStores';
import { setUpFakeNetwork } from './fakeNetwork';

/** Slots for the free early hours of the sample week. */
export const EARLY_SLOT = { id: 'early', days: [1], start: '05:00', end: '06:00', programId: 'happy-hour' };
export const DAWN_SLOT = { id: 'dawn', days: [2], start: '06:00', end: '07:00', programId: 'happy-hour' };

/** Starts the sample device for each test. `connectPhone` with the `services` of an earlier phone models a restart. */
export function setUpSchedule() {
  const getNetwork = setUpFakeNetwork({ profiles: [SHOP_WINDOW] });
  const createStores = setUpAppStores();
  const getDevice = () => getNetwork().getDevice(SHOP_WINDOW_ID);

  async function connectPhone(services = createNodeServices(getNetwork())) {
    const stores = createStores(services);
    const { connection, workspace } = await signIn(stores, getDevice());
    const getSchedule = workspace.schedule.getState;
    await getSchedule().reload();
    await waitUntil(() => expect(workspace.programs.getState().isReconciled).toBe(true));
    await waitUntil(() => expect(connection.media.getState().items).not.toBeNull());
    const { disconnect } = stores.session.getState();
    return { services, connection, programs: workspace.programs, getSchedule, disconnect };
  }

  async function sendFromOtherPhone(slots) {
    const device = getDevice();
    await device.createClient().saveSchedule(slots, device.getStatus().revisions.schedule);
  }

  return { getNetwork, getDevice, connectPhone, sendFromOtherPhone };
}
