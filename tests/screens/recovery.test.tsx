import { fireEvent, screen } from '@testing-library/react-native';
import { SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import * as dial from '@/domain/clock/dial';
import { setUpFakeNetwork } from '../support/fakeNetwork';
import { pressButton } from '../support/pressControls';
import { connectToDevice, openTab, renderApp } from '../support/renderApp';

const getNetwork = setUpFakeNetwork();

afterEach(() => jest.restoreAllMocks());

async function openProgram(name: string) {
  await screen.findByRole('tab', { name: 'Programs' });
  openTab('Programs');
  fireEvent.press(await screen.findByText(name));
  await screen.findByTestId('editor-canvas');
}

/** Adds a clock layer whose first render throws. */
async function causeRenderError() {
  await pressButton('Layer');
  const clockRow = await screen.findByText('Analog or digital');
  // React logs the error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const getDial = jest.spyOn(dial, 'getDial').mockImplementation(() => {
    throw new Error('injected render error');
  });
  fireEvent.press(clockRow);
  await screen.findByText('Something went wrong');
  getDial.mockRestore();
}

test('a render error shows the recovery screen, and after Reopen the editor still has its draft', async () => {
  await renderApp(getNetwork());
  await connectToDevice(getNetwork(), SHOP_WINDOW_ID);
  await openProgram('Happy hour');
  fireEvent.changeText(screen.getByLabelText('Message'), 'Quiz night');

  await causeRenderError();
  expect(screen.queryByTestId('editor-canvas')).toBeNull();
  await pressButton('Reopen Dotcast');
  await openProgram('Happy hour');

  fireEvent.press(screen.getByRole('radio', { name: 'Scroll' }));
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Quiz night');
});
