import { BAR_TICKER_ID, SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import { signIn, waitUntil } from '@/tests/support/appStores';
import { setUpFakeNetwork } from '@/tests/support/fakeNetwork';
import { createTextProgram, deleteFromOtherPhone, renameFromOtherPhone, setUpPhones } from '@/tests/support/programs';

const getNetwork = setUpFakeNetwork();
const startPhone = setUpPhones(getNetwork);

async function connectPhone() {
  const phone = await startPhone(SHOP_WINDOW_ID);
  return { phone, connection: await phone.connect(), device: getNetwork().getDevice(SHOP_WINDOW_ID) };
}

test('the programs of a new device appear, last edited first', async () => {
  const { phone } = await connectPhone();
  expect(phone.listNames()).toEqual(['Summer sale', 'Lunch menu', 'Night clock', 'Happy hour']);
});

test('a reload fetches only the program whose revision changed', async () => {
  const { phone, device } = await connectPhone();
  await renameFromOtherPhone(device, 'happy-hour', 'Happier hour');
  device.requests.length = 0;
  await phone.getState().reload();
  const paths = device.requests.map(({ path }) => path).filter((path) => path.startsWith('/programs/'));
  expect(paths).toEqual(['/programs/happy-hour']);
});

test('the first programs of a long list show before the last are fetched', async () => {
  const device = getNetwork().getDevice(BAR_TICKER_ID);
  device.seedContent({ programCount: 50 });
  const releaseReply = device.holdReplies({ path: /^\/programs\/seed-program-1$/ });
  const phone = await startPhone(BAR_TICKER_ID);
  await signIn(phone.stores, device);
  await waitUntil(() => expect(phone.listNames()).toContain('Program 50'));
  expect(phone.getState().isReconciled).toBe(false);
  releaseReply();
});

test('a malformed program does not keep the others from loading', async () => {
  const device = getNetwork().getDevice(SHOP_WINDOW_ID);
  device.replyMalformed({ path: '/programs/happy-hour' });
  const phone = await startPhone(SHOP_WINDOW_ID);
  await signIn(phone.stores, device);
  await waitUntil(() => expect(phone.getState().loadError).not.toBeNull());
  expect(phone.listNames()).toEqual(['Summer sale', 'Lunch menu', 'Night clock']);
});

test('a program that another phone deleted is removed and announced', async () => {
  const { phone, device } = await connectPhone();
  const listener = jest.fn();
  phone.getState().subscribeToDeletions(listener);
  await deleteFromOtherPhone(device, 'happy-hour');
  await phone.getState().reload();
  expect(phone.findProgram('happy-hour')).toBeUndefined();
  expect(listener).toHaveBeenCalledWith('happy-hour');
});

test('a deleted program with unsent edits stays as local', async () => {
  const { phone, device } = await connectPhone();
  await phone.getState().renameProgram('happy-hour', 'Mine');
  await deleteFromOtherPhone(device, 'happy-hour');
  await phone.getState().reload();
  expect(phone.findProgram('happy-hour')).toMatchObject({ name: 'Mine', syncState: 'local', isRestorable: false });
});

test('a deleted program with a draft stays as local', async () => {
  const { phone, device } = await connectPhone();
  const base = phone.findProgram('happy-hour')!;
  phone.workspace.drafts.getState().setDraft('happy-hour', { base, design: { ...base, layers: [] } });
  await deleteFromOtherPhone(device, 'happy-hour');
  await phone.getState().reload();
  expect(phone.findProgram('happy-hour')?.syncState).toBe('local');
});

test('a factory reset that no status has reported yet erases nothing', async () => {
  const { phone, device } = await connectPhone();
  device.factoryReset();
  await phone.getState().reload();
  expect(phone.getState().programs.map(({ isRestorable }) => isRestorable)).toEqual([true, true, true, true]);
});

test('an older version that another phone restores after a reset does not replace the one on this phone', async () => {
  const { phone, device } = await connectPhone();
  device.factoryReset();
  await device.createClient().saveProgram(createTextProgram('happy-hour', 'Old version'), null);
  await phone.getState().reload();
  expect(phone.findProgram('happy-hour')).toMatchObject({ name: 'Happy hour', hasConflict: true });
});

test('the names of lost media are remembered across a reset and a restart', async () => {
  const { phone, device, connection } = await connectPhone();
  device.factoryReset();
  await connection.media.getState().reload();
  phone.disconnect();
  await waitUntil(async () => {
    const restartedPhone = await startPhone(SHOP_WINDOW_ID, phone.services);
    expect(restartedPhone.getState().deviceSummary?.mediaNames).toEqual({
      'sunset-loop': 'Sunset loop.mp4',
      lunch: expect.any(String),
    });
  });
});

test('a program that is sent while the list is in flight is not taken for deleted', async () => {
  const { phone, device } = await connectPhone();
  device.requests.length = 0;
  const releaseList = device.holdReplies({ method: 'GET', path: /^\/programs$/ });
  const reload = phone.getState().reload();
  await waitUntil(() => expect(device.requests.map(({ path }) => path)).toContain('/programs'));
  await phone.getState().saveProgram(createTextProgram('new'));
  await phone.getState().sendProgram('new');
  releaseList();
  await reload;
  expect(phone.findProgram('new')?.syncState).toBe('synced');
});

test('an edit saved while another version is being fetched is kept, as a conflict', async () => {
  const { phone, device } = await connectPhone();
  await renameFromOtherPhone(device, 'happy-hour', 'Theirs');
  device.requests.length = 0;
  const releaseProgram = device.holdReplies({ path: '/programs/happy-hour' });
  const reload = phone.getState().reload();
  await waitUntil(() => expect(device.requests.map(({ path }) => path)).toContain('/programs/happy-hour'));
  await phone.getState().renameProgram('happy-hour', 'Mine');
  releaseProgram();
  await reload;
  expect(phone.findProgram('happy-hour')).toMatchObject({ name: 'Mine', hasConflict: true });
});

test('a new resolution makes the programs of another size dirty', async () => {
  const { phone, device, connection } = await connectPhone();
  await device.createClient().setResolution({ width: 800, height: 600 });
  await connection.status.getState().refresh();
  expect(phone.findProgram('happy-hour')).toMatchObject({ syncState: 'dirty', hasUnsentEdits: false });
});
