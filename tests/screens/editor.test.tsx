import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import * as keyboardController from 'react-native-keyboard-controller';
import { HAPPY_HOUR_PROGRAM } from '@/dev/sample-content/programs';
import { setUpFakeNetwork } from '../support/fakeNetwork';
import { pressButton } from '../support/pressControls';
import { connectToDevice, openTab, renderApp } from '../support/renderApp';

const DEVICE_ID = 'SN7F21';

const getNetwork = setUpFakeNetwork();
const getDevice = () => getNetwork().getDevice(DEVICE_ID);
const getDeviceLayers = (programId: string) =>
  getDevice()
    .listPrograms()
    .find(({ id }) => id === programId)?.layers;
const pressRadio = (name: string) => fireEvent.press(screen.getByRole('radio', { name }));

afterEach(() => jest.restoreAllMocks());

async function openProgram(name: string) {
  fireEvent.press(await screen.findByText(name));
  await screen.findByTestId('editor-canvas');
}

async function connectAndOpenProgram(name: string) {
  await renderApp(getNetwork());
  await connectToDevice(getNetwork(), DEVICE_ID);
  openTab('Programs');
  await openProgram(name);
}

test('a number that is still being typed is clamped and sent by Save', async () => {
  await connectAndOpenProgram('Happy hour');
  pressRadio('Position');
  fireEvent.changeText(screen.getByLabelText('Y'), '9 000 px');
  expect(screen.getByLabelText('Y')).toHaveDisplayValue('9 000 px');
  await pressButton('Save');

  await screen.findByText('Saved on the box');
  expect(getDeviceLayers('happy-hour')).toMatchObject([{ y: 160, h: 200 }]);
});

test('a paste past 2,000 characters is refused whole, with the limit', async () => {
  await connectAndOpenProgram('Happy hour');
  fireEvent.changeText(screen.getByLabelText('Message'), 'x'.repeat(2001));

  expect(screen.getByText(/up to 2,000 characters/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('HAPPY HOUR · TWO FOR ONE');
});

test('with the keyboard open, the editor ends above it and offers Done', async () => {
  const useKeyboardState = jest.mocked(keyboardController.useKeyboardState);
  const keyboard = { ...keyboardController.KeyboardController.state(), isVisible: true, height: 300 };
  await useKeyboardState.withImplementation(
    (select) => select?.(keyboard),
    () => connectAndOpenProgram('Happy hour'),
  );

  expect(screen.getByTestId('editor-layout')).toHaveStyle({ paddingBottom: 300 });
  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
});

test('a video layer past the box’s limit is refused with the reason', async () => {
  await connectAndOpenProgram('Summer sale');
  pressRadio('Video');
  await pressButton('Duplicate');
  await pressButton('Duplicate');

  expect(await screen.findByText('This box plays up to 2 video layers at a time.')).toBeOnTheScreen();
  expect(screen.getAllByTestId('canvas-layer-video', { includeHiddenElements: true })).toHaveLength(2);
});

test('a drag that reaches the top edge gives one haptic', async () => {
  const playHaptic = jest.spyOn(Haptics, 'selectionAsync').mockResolvedValue();
  await connectAndOpenProgram('Happy hour');
  pressRadio('Position');
  const touches = [230, 230, 200, 20, 10, 10].map((y) => ({ x: 200, y }));
  await act(async () => fireGestureHandler(getByGestureTestId('canvas-drag'), touches));

  await waitFor(() => expect(screen.getByLabelText('Y')).toHaveDisplayValue('0'));
  expect(playHaptic).toHaveBeenCalledTimes(1);
});

test('a screen reader action in the layer list sends a layer to the back', async () => {
  await connectAndOpenProgram('Summer sale');
  await pressButton('Layer list');
  const handle = await screen.findByRole('button', { name: /^Reorder SUMMER SALE/ });
  fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'moveToBottom' } });
  fireEvent.press(screen.getByRole('radio', { name: /Analog clock/ }));
  await pressButton('Save');

  await screen.findByText('Saved on the box');
  expect(getDeviceLayers('summer-sale')?.map(({ type }) => type)).toEqual(['scroll', 'video', 'clock']);
});

test('media that another phone deleted is marked on its layer, and Save does not send the program', async () => {
  await connectAndOpenProgram('Happy hour');
  await pressButton('Layer');
  fireEvent.press(await screen.findByText('One picture or a slideshow'));
  fireEvent.press(await screen.findByRole('checkbox', { name: /^Coffee/ }));
  await pressButton('Use 1 item');
  await getDevice().createClient().deleteMedia('coffee');
  await screen.findByText('Not on this box');
  await pressButton('Save');

  await screen.findByText('Saved, not sent', { includeHiddenElements: true });
  await screen.findByText(/“Happy hour” uses/);
  expect(getDeviceLayers('happy-hour')).toEqual(HAPPY_HOUR_PROGRAM.layers);
});

test('after another phone’s edit, Save asks first, and Keep both sends the draft as a copy', async () => {
  await connectAndOpenProgram('Happy hour');
  fireEvent.changeText(screen.getByLabelText('Message'), 'Quiz night');
  const client = getDevice().createClient();
  const { program, revision } = await client.getProgram('happy-hour');
  await client.saveProgram({ ...program, layers: [] }, revision);
  await screen.findByText(/Your draft is safe/);
  await pressButton('Save');
  await pressButton('Keep both');

  await screen.findByText('Your version is now “Happy hour (2)”.');
  expect(getDeviceLayers('happy-hour')).toEqual([]);
  const copy = getDevice()
    .listPrograms()
    .find(({ name }) => name === 'Happy hour (2)');
  expect(copy?.layers).toMatchObject([{ text: 'Quiz night' }]);
});

test('a confirmed Delete removes the program from the box and returns to the list', async () => {
  await connectAndOpenProgram('Night clock');
  await pressButton('Program actions');
  await pressButton('Delete program');
  const dialog = await screen.findByLabelText(/^Delete “Night clock”/);
  fireEvent.press(within(dialog).getByRole('button', { name: 'Delete' }));

  await screen.findByRole('tab', { name: 'Programs' });
  expect(getDeviceLayers('night-clock')).toBeUndefined();
});

test('after a lost connection the draft opens offline, and Save keeps it on the phone', async () => {
  await connectAndOpenProgram('Happy hour');
  fireEvent.changeText(screen.getByLabelText('Message'), 'Quiz night');
  getDevice().unplug();
  await screen.findByTestId('manual-address', {}, { timeout: 45_000 });
  act(() => router.navigate(`/offline/${DEVICE_ID}`));
  await openProgram('Happy hour');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Quiz night');
  expect(screen.getByRole('button', { name: 'Preview' })).toBeDisabled();
  await pressButton('Save');
  await screen.findByText('Saved, not sent');
  expect(getDeviceLayers('happy-hour')).toEqual(HAPPY_HOUR_PROGRAM.layers);
});
