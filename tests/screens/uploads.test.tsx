import { screen, waitFor, within } from '@testing-library/react-native';
import { BAR_TICKER_ID } from '@/dev/fake-device/profiles';
import { setUpFakeNetwork } from '../support/fakeNetwork';
import { getFixturePath, MIB } from '../support/mediaFiles';
import { pressButton } from '../support/pressControls';
import { connectToDevice, openTab, renderApp } from '../support/renderApp';
import { CHUNK_PATH, COMPLETE_PATH, setUpVideoFiles } from '../support/uploads';

const VIDEO = getFixturePath('h264.mp4');
const PHOTO = getFixturePath('with_location.jpg');

// A stopped clock keeps the change of minute from re-rendering the Media tab during a test.
const getNetwork = setUpFakeNetwork({ getNowMs: () => Date.parse('2027-01-13T10:00:00Z') });
const createVideo = setUpVideoFiles();

async function openMediaTab() {
  const services = await renderApp(getNetwork());
  await connectToDevice(getNetwork(), BAR_TICKER_ID);
  openTab('Media');
  return {
    device: getNetwork().getDevice(BAR_TICKER_ID),
    picker: services.upload.picker,
    uploadFiles: (...filePaths: string[]) => {
      services.upload.picker.selectFiles(filePaths);
      return pressButton('Upload');
    },
  };
}

test('an upload shows Finishing, then a Play action that plays it with one tap', async () => {
  const { device, uploadFiles } = await openMediaTab();
  const releaseReply = device.holdReplies({ path: COMPLETE_PATH });

  await uploadFiles(VIDEO);
  await screen.findByText('Finishing…');
  releaseReply();
  await pressButton('Play uploaded file h264.mp4');

  await waitFor(() => expect(device.getStatus().playback.currentName).toBe('h264.mp4'));
});

test('a full device says how much is needed, and Retry uploads once there is room', async () => {
  const { device, uploadFiles } = await openMediaTab();
  device.fillStorage(MIB);

  await uploadFiles(createVideo('three_mib.mp4', 3 * MIB));
  await screen.findByText('Device storage full');
  expect(screen.getByText(/It needs 2 MB more/)).toBeOnTheScreen();
  device.fillStorage(3 * MIB);
  await pressButton('Retry uploading three_mib.mp4');

  expect(await screen.findByText('Uploaded · 3 MB')).toBeOnTheScreen();
});

test('progress shows the time left and re-renders only its own row', async () => {
  const { device, uploadFiles } = await openMediaTab();
  const releaseFirstChunk = device.holdReplies({ path: CHUNK_PATH });
  await uploadFiles(createVideo('large.mp4', 3 * MIB), PHOTO);
  await pressButton(/^Show all uploads/);
  await screen.findAllByText('0 B of 3 MB');
  await screen.findByText('Queued');
  await waitFor(() => expect(device.requests.some(({ path }) => CHUNK_PATH.test(path))).toBe(true));
  // A component that renders again gives its elements new props objects.
  const getOtherProps = () =>
    [screen.getAllByTestId('upload-list-row')[1], screen.getByTestId('upload-panel', { hidden: true })].map(
      (element) => element?.props,
    );
  const propsBefore = getOtherProps();

  device.holdReplies({ path: CHUNK_PATH });
  releaseFirstChunk();
  await screen.findAllByText(/^1 MB of 3 MB · .+ left$/);

  expect(getOtherProps().map((props, index) => props === propsBefore[index])).toEqual([true, true]);
});

test('with 30 files the panel has one row, and cancelling it moves to the next file', async () => {
  const { device, uploadFiles } = await openMediaTab();
  device.holdReplies({ path: CHUNK_PATH });

  await uploadFiles(VIDEO, ...Array(29).fill(PHOTO));
  await screen.findByText('Uploading 1 of 30 · h264.mp4');
  expect(within(screen.getByTestId('upload-panel')).getAllByRole('button')).toHaveLength(2);
  await pressButton('Cancel uploading h264.mp4');

  expect(await screen.findByText('Uploading 1 of 29 · with_location.jpg')).toBeOnTheScreen();
});

test('Cancel all asks first, then empties the queue and frees the storage', async () => {
  const { device, uploadFiles } = await openMediaTab();
  device.holdReplies({ path: CHUNK_PATH });
  await uploadFiles(VIDEO, PHOTO);
  await waitFor(() => expect(device.listUploadIds()).toHaveLength(1));

  await pressButton(/^Show all uploads/);
  await pressButton('Cancel all');
  await pressButton('Cancel uploads');

  await waitFor(() => expect(device.listUploadIds()).toEqual([]));
  expect(screen.queryByTestId('upload-panel', { hidden: true })).toBeNull();
});

test('a batch that ends while another tab is open is announced, and View shows the cause of its failure', async () => {
  const { device, uploadFiles } = await openMediaTab();
  const releaseReply = device.holdReplies({ path: COMPLETE_PATH });
  await uploadFiles(getFixturePath('empty.mp4'), VIDEO);
  await screen.findByText('Finishing…');

  openTab('Schedule');
  releaseReply();
  await screen.findByText('1 file wasn’t uploaded');
  await pressButton('View');

  expect(await screen.findByText('This file is empty')).toBeOnTheScreen();
});

test('a picker failure is shown with what to do', async () => {
  const { picker } = await openMediaTab();
  jest.spyOn(picker, 'pickFiles').mockRejectedValue(new Error('export failed'));

  await pressButton('Upload');

  expect(await screen.findByText('Couldn’t get those files')).toBeOnTheScreen();
});
