import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SHOP_WINDOW, SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import { pressBack, setUpBackButton } from '../support/backButton';
import { setUpFakeNetwork } from '../support/fakeNetwork';
import { createPlayRequest } from '../support/mediaItems';
import { pressByLabel } from '../support/pressControls';
import { connectToDevice, openTab, renderApp } from '../support/renderApp';

const getNetwork = setUpFakeNetwork({ profiles: [SHOP_WINDOW], getNowMs: () => Date.parse('2027-01-13T11:55Z') });
const getDevice = () => getNetwork().getDevice(SHOP_WINDOW_ID);
setUpBackButton();

async function openMedia() {
  await renderApp(getNetwork());
  await connectToDevice(getNetwork(), SHOP_WINDOW_ID);
  openTab('Media');
  await screen.findByLabelText('Play Sale.png');
}

const getTile = (name: string) => screen.getByLabelText(new RegExp(`^${name}, `));
const listPlayBodies = () =>
  getDevice()
    .requests.filter(({ path }) => path === '/playback/media')
    .map(({ body }) => body);

test('the play button of a tile sends one request, with the scale last chosen in the sheet', async () => {
  await openMedia();
  fireEvent.press(getTile('Waves.mp4'));
  await pressByLabel('Fill');
  await pressByLabel('Close');

  await pressByLabel('Play Sale.png');

  await screen.findByText('Playing “Sale.png”');
  expect(listPlayBodies()).toMatchObject([{ mediaIds: ['sale'], mode: 'single', scale: 'fill' }]);
});

test('a list of one item disables Play now and says why', async () => {
  await openMedia();
  fireEvent.press(getTile('Sale.png'));
  await pressByLabel('List loop');

  expect(screen.getByLabelText('Play now')).toBeDisabled();
  expect(screen.getByText('A list loop needs at least 2 items.')).toBeOnTheScreen();
});

test('the sheet reopens on the playing list, which a screen reader can reorder', async () => {
  await getDevice()
    .createClient()
    .playMedia(createPlayRequest(['sale', 'waves', 'coffee']));
  await openMedia();
  fireEvent.press(getTile('Waves.mp4'));

  const handle = await screen.findByLabelText('Reorder Coffee.jpg, 3 of 3');
  fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });
  await pressByLabel('Play now');

  await waitFor(() => expect(listPlayBodies().at(-1)).toEqual(createPlayRequest(['sale', 'coffee', 'waves'])));
});

test('the sheet says when a slot takes over, and "Until I stop it" overrides the schedule', async () => {
  await openMedia();
  fireEvent.press(getTile('Sale.png'));
  await screen.findByText('“Lunch menu” takes over at 12:00.');

  await pressByLabel('Until I stop it');
  await pressByLabel('Play now');

  await waitFor(() => expect(listPlayBodies()).toMatchObject([{ overridesSchedule: true }]));
});

test('a failed play keeps the sheet open, and Retry sends it again', async () => {
  await openMedia();
  getDevice().replyNonJson({ path: '/playback/media' });
  fireEvent.press(getTile('Sale.png'));
  await pressByLabel('Play now');

  const retryButton = await screen.findByText('Retry');
  expect(screen.getByLabelText('Play now')).toBeEnabled();
  fireEvent.press(retryButton);

  await waitFor(() => expect(getDevice().getStatus().playback.currentName).toBe('Sale.png'));
});

test('media that a program uses is not deleted, and the program is named', async () => {
  await openMedia();
  await screen.findByText('On screen');
  fireEvent(getTile('Sunset loop.mp4'), 'longPress');
  fireEvent.press(await screen.findByText('Delete'));

  expect(await screen.findByText('Remove it from “Summer sale” first, then delete it.')).toBeOnTheScreen();
  expect(getDevice().requests.filter(({ method }) => method === 'DELETE')).toEqual([]);
});

test('deleting a selection asks first, and keeps the items that programs use', async () => {
  await openMedia();
  await screen.findByText('On screen');
  await pressByLabel('Select');
  ['Sale.png', 'Sunset loop.mp4', 'Open.jpg'].forEach((name) => fireEvent.press(getTile(name)));
  await pressByLabel('Delete selected');
  await screen.findByText('Delete 2 items?');
  expect(getDevice().listMedia()).toHaveLength(6);

  await pressByLabel('Delete');

  await screen.findByText('Deleted 2 items');
  expect(
    getDevice()
      .listMedia()
      .map(({ id }) => id),
  ).toEqual(['sunset-loop', 'waves', 'coffee', 'lunch']);
});

test('Back leaves selection mode and stays on Media', async () => {
  await openMedia();
  fireEvent(getTile('Sale.png'), 'longPress');
  fireEvent.press(await screen.findByText('Select'));
  await screen.findByText('1 selected');

  act(pressBack);

  expect(screen.queryByText('1 selected')).toBeNull();
  expect(screen.getByLabelText('Play Sale.png')).toBeOnTheScreen();
});
