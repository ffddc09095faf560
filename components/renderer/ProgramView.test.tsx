import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { ServicesContext } from '@/context/ServicesContext';
import {
  createClockLayer,
  createImageLayer,
  createProgram,
  createScrollLayer,
  createTextLayer,
  createVideoLayer,
} from '@/tests/support/rendererSamples';
import { LayerView } from './LayerView';
import { ProgramView } from './ProgramView';

const HIDDEN = { includeHiddenElements: true };
const services = { mediaSource: { useLoadableSource: (source) => source } };

function resolveMedia(id) {
  if (id === 'missing') return undefined;
  const source = { uri: `http://127.0.0.1/${id}`, cacheKey: id };
  return { item: { id, kind: id === 'clip' ? 'video' : 'image' }, file: source, thumbnail: source };
}

function Sample({ layers, motion = 'playing', ...props }) {
  return (
    <ServicesContext value={services}>
      <ProgramView program={createProgram(layers)} width={320} resolveMedia={resolveMedia} motion={motion} {...props} />
    </ServicesContext>
  );
}

const listMediaTestIds = () => screen.getAllByTestId(/^media-/, HIDDEN).map((element) => element.props.testID);
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  // Reanimated stops its frame loop in a timer, which must run before the fake timers are discarded.
  advanceTime(100);
  jest.useRealTimers();
});

test('a still program shows thumbnails and 10:08, and leaves no timer running', () => {
  const layers = [
    createVideoLayer({ mediaIds: ['clip'] }),
    createImageLayer({ mediaIds: ['first', 'second'] }),
    createScrollLayer({ scrollPath: 'diamond' }),
    createClockLayer(),
    createClockLayer({ clockStyle: 'digital', showSeconds: false }),
  ];
  render(<Sample layers={layers} motion="still" />);
  advanceTime(100);
  expect(listMediaTestIds()).toEqual(['media-thumbnail-clip', 'media-thumbnail-first']);
  expect(screen.getByTestId('digital-clock', HIDDEN)).toHaveTextContent(/^1008:/);
  expect(jest.getTimerCount()).toBe(0);
});

test('usesThumbnails starts no video player', () => {
  render(<Sample layers={[createVideoLayer({ mediaIds: ['clip'] })]} usesThumbnails />);
  expect(listMediaTestIds()).toEqual(['media-thumbnail-clip']);
});

test('an image layer skips missing media as it rotates', () => {
  render(<Sample layers={[createImageLayer({ mediaIds: ['first', 'missing', 'second'], imageDurationSec: 5 })]} />);
  advanceTime(5000);
  expect(listMediaTestIds()).toEqual(['media-image-second']);
});

test('paused time does not count towards an image duration', () => {
  const layers = [createImageLayer({ mediaIds: ['first', 'second'], imageDurationSec: 5 })];
  render(<Sample layers={layers} />);
  advanceTime(3000);
  screen.rerender(<Sample layers={layers} motion="paused" />);
  advanceTime(60_000);
  screen.rerender(<Sample layers={layers} />);

  advanceTime(1999);
  expect(listMediaTestIds()).toEqual(['media-image-first']);
  advanceTime(1);
  expect(listMediaTestIds()).toEqual(['media-image-second']);
});

test('a text layer reports overflow from the measured widths, not from its estimate', () => {
  const onOverflowChange = jest.fn();
  const layer = createTextLayer({ text: 'Q', w: 30, h: 40, fontSize: 24 });
  render(
    <LayerView
      layer={layer}
      scale={1}
      motion="still"
      resolveMedia={resolveMedia}
      onOverflowChange={onOverflowChange}
    />,
  );
  fireEvent(screen.getByTestId('width-probe', HIDDEN), 'layout', {
    nativeEvent: { layout: { width: 128, height: 64 } },
  });
  expect(onOverflowChange.mock.calls).toEqual([[layer.id, true]]);
});

test('italic Latin text uses the italic family without fontStyle, and ignores the text size setting', () => {
  render(<Sample layers={[createScrollLayer({ text: 'A', italic: true, scrollPath: 'ellipse' })]} motion="still" />);
  const { style, allowFontScaling } = screen.getByTestId('scroll-item', HIDDEN).props;
  const { fontFamily, fontStyle } = StyleSheet.flatten(style);
  expect([fontFamily, fontStyle, allowFontScaling]).toEqual(['Inter_700Bold_Italic', undefined, false]);
});

test('italic Chinese text is skewed on iOS and uses the system italic on Android', () => {
  render(<Sample layers={[createTextLayer({ text: '欢', italic: true })]} />);
  const expectedStyle = Platform.select({
    ios: { fontStyle: 'normal', transform: [{ skewX: '-12deg' }] },
    android: { fontStyle: 'italic', transform: [] },
  });
  expect(screen.getByText('欢', HIDDEN)).toHaveStyle(expectedStyle);
});

test('text scrolls and clocks run without a React commit', () => {
  jest.setSystemTime(Date.parse('2027-01-10T10:08:00Z'));
  const onRender = jest.fn();
  const layers = [
    createScrollLayer({ text: 'A', scrollPath: 'ellipse' }),
    createClockLayer(),
    createClockLayer({ clockStyle: 'digital' }),
  ];
  render(
    <Profiler id="program" onRender={onRender}>
      <Sample layers={layers} />
    </Profiler>,
  );
  const readPoses = () =>
    ['scroll-item', 'clock-hand-second'].map(
      (testID) => screen.getByTestId(testID, HIDDEN).props.jestAnimatedStyle.value.transform,
    );
  advanceTime(100);
  const [initialItemPose, initialHandPose] = readPoses();
  onRender.mockClear();

  advanceTime(2000);

  const [itemPose, handPose] = readPoses();
  expect(itemPose).not.toEqual(initialItemPose);
  expect(handPose).not.toEqual(initialHandPose);
  expect(onRender).not.toHaveBeenCalled();
});

test('network delay in the device time does not move a clock', () => {
  jest.setSystemTime(Date.parse('2027-01-10T10:08:00Z'));
  let delayMs = 0;
  render(<Sample layers={[createClockLayer()]} getWallClockMs={() => Date.now() - delayMs} />);
  delayMs = 600;
  advanceTime(2000);
  const [{ rotate }] = screen.getByTestId('clock-hand-second', HIDDEN).props.jestAnimatedStyle.value.transform;
  expect(parseFloat(rotate)).toBeCloseTo(12, 0);
});
