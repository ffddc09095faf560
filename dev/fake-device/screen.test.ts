import { MS_PER_MINUTE } from '@/domain/timeUnits';
import { setUpFakeNetwork } from '@/tests/support/fakeNetwork';
import { HAPPY_HOUR_PROGRAM } from '../sample-content/programs';
import { SHOP_WINDOW, SHOP_WINDOW_ID } from './profiles';

const getNetwork = setUpFakeNetwork({ profiles: [SHOP_WINDOW], getNowMs: () => 0 });

let device;
let client;

const setMondayTime = (time) => device.setClock(Date.parse(`2027-01-11T${time}Z`), 'UTC');
const getPlayback = () => device.getStatus().playback;
const getScreenName = () => getPlayback().currentName;
const saveSlots = (...slots) => client.saveSchedule(slots, device.getStatus().revisions.schedule);

function playMedia(mediaIds, overridesSchedule = false) {
  const mode = mediaIds.length === 1 ? 'single' : 'list';
  return client.playMedia({ mediaIds, mode, scale: 'fit', imageDurationSec: 10, overridesSchedule });
}

// On Monday the sample schedule plays "Summer sale" from 09:00 to 12:00 and "Lunch menu" from 12:00 to 15:00.
beforeEach(() => {
  device = getNetwork().getDevice(SHOP_WINDOW_ID);
  client = device.createClient();
  setMondayTime('11:55');
});

describe('slots', () => {
  test.each([
    ['11:59:59', 'Summer sale'],
    ['12:00:00', 'Lunch menu'],
  ])('with slots that touch at 12:00, %s plays %s', (time, expectedName) => {
    setMondayTime(time);
    expect(getPlayback()).toMatchObject({ currentName: expectedName, source: { kind: 'schedule' } });
  });

  test.each([
    ['2027-03-28T00:59Z', '00:59 GMT', 'program'],
    ['2027-03-28T01:00Z', '02:00 BST', 'schedule'],
    ['2027-03-28T02:00Z', '03:00 BST', 'program'],
    ['2027-04-04T00:29Z', '01:29 BST', 'program'],
    ['2027-04-04T00:30Z', '01:30 BST', 'schedule'],
  ])('with Sunday 01:30–03:00 in London, %s (%s) has source kind %s', async (instant, _localTime, expectedKind) => {
    await saveSlots({ id: 'night', days: [7], start: '01:30', end: '03:00', programId: 'night-clock' });
    device.setClock(Date.parse(instant), 'Europe/London');
    expect(getPlayback().source.kind).toBe(expectedKind);
  });

  test('a looping menu plays before and after the first slot', async () => {
    await saveSlots();
    await playMedia(['lunch']);
    await saveSlots({ id: 'evening', days: [1], start: '17:00', end: '19:00', programId: 'happy-hour' });
    const names = ['16:59', '17:00', '19:00'].map((time) => {
      setMondayTime(time);
      return getScreenName();
    });
    expect(names).toEqual(['Lunch.png', 'Happy hour', 'Lunch.png']);
  });
});

describe('on-demand play', () => {
  test('at 11:55 overrides the current slot until the next starts at 12:00', async () => {
    await playMedia(['sale']);
    device.advanceTime(5 * MS_PER_MINUTE - 1);
    expect(getScreenName()).toBe('Sale.png');
    device.advanceTime(1);
    expect(getScreenName()).toBe('Lunch menu');
  });

  test('with overridesSchedule outlasts the next slot start', async () => {
    await playMedia(['sale'], true);
    device.advanceTime(10 * MS_PER_MINUTE);
    expect(getScreenName()).toBe('Sale.png');
  });

  test('yields to a new schedule', async () => {
    await playMedia(['sale'], true);
    await saveSlots({ id: 'all-day', days: [1], start: '00:00', end: '24:00', programId: 'night-clock' });
    expect(getScreenName()).toBe('Night clock');
  });

  test('continues when the program of the next slot is deleted', async () => {
    await playMedia(['sale']);
    await client.deleteProgram('lunch-menu', 2);
    expect(getScreenName()).toBe('Sale.png');
  });

  test('stopped inside a slot returns to the slot and is kept for later', async () => {
    await playMedia(['sale'], true);
    await client.stopPlayback('media');
    expect(getPlayback()).toMatchObject({ currentName: 'Summer sale', onDemandName: 'Sale.png' });
  });

  test('stopped outside a slot leaves a black screen', async () => {
    setMondayTime('16:00');
    await client.stopPlayback('program');
    expect(getPlayback()).toMatchObject({ source: { kind: 'idle' }, playing: false, onDemandName: null });
  });

  test('ignores a stop for another source kind', async () => {
    await playMedia(['sale']);
    await client.stopPlayback('preview');
    expect(getScreenName()).toBe('Sale.png');
  });
});

describe('a preview', () => {
  beforeEach(async () => {
    await playMedia(['sale'], true);
    await client.previewProgram(HAPPY_HOUR_PROGRAM);
  });

  test('outranks an override', () => {
    expect(getScreenName()).toBe('Happy hour');
  });

  test.each([
    ['on stop', () => client.stopPlayback('preview')],
    ['after 5 minutes', () => device.advanceTime(5 * MS_PER_MINUTE)],
    ['at the next play request', () => playMedia(['sale'])],
    ['on a restart', () => device.restart()],
  ])('ends %s', async (_description, endPreview) => {
    await endPreview();
    expect(getScreenName()).toBe('Sale.png');
  });
});

describe('a list', () => {
  beforeEach(() => playMedia(['sale', 'waves', 'open']));

  test.each([
    [9999, 'Sale.png'],
    [10_000, 'Waves.mp4'],
    [18_000, 'Open.jpg'],
    [28_000, 'Sale.png'],
  ])('after %i ms shows %s', (elapsedMs, expectedName) => {
    device.advanceTime(elapsedMs);
    expect(getScreenName()).toBe(expectedName);
  });

  test('does not rotate during a pause', async () => {
    await client.pausePlayback();
    device.advanceTime(15_000);
    await client.resumePlayback();
    expect(getScreenName()).toBe('Sale.png');
  });

  test('that is paused gives way to a slot that plays', async () => {
    await client.pausePlayback();
    device.advanceTime(5 * MS_PER_MINUTE);
    expect(getPlayback()).toMatchObject({ currentName: 'Lunch menu', playing: true });
  });

  test('becomes a single loop when all other items are deleted', async () => {
    await client.deleteMedia('sale');
    await client.deleteMedia('waves');
    expect(getPlayback().source.request).toMatchObject({ mediaIds: ['open'], mode: 'single' });
  });

  test.each([
    ['next', { currentName: 'Waves.mp4' }],
    ['right', { currentName: 'Waves.mp4' }],
    ['previous', { currentName: 'Open.jpg' }],
    ['left', { currentName: 'Open.jpg' }],
    ['up', { volume: 40 }],
    ['down', { volume: 30 }],
    ['ok', { playing: false }],
    ['back', { currentName: 'Summer sale' }],
  ])('after remote key %s has %j', async (key, expected) => {
    const { playback } = await client.sendRemoteKey(key, 'command-1');
    expect(playback).toMatchObject(expected);
  });
});

describe('power timed from 18:00 to 02:00', () => {
  const setTimer = (on) => client.setPower({ mode: 'timed', on, onTime: '18:00', offTime: '02:00' });

  test.each([
    ['2027-01-11T17:59Z', false],
    ['2027-01-11T18:00Z', true],
    ['2027-01-12T01:59Z', true],
    ['2027-01-12T02:00Z', false],
  ])('at %s has on = %s', async (instant, expectedOn) => {
    await setTimer(false);
    device.setClock(Date.parse(instant));
    expect(device.getStatus().power.on).toBe(expectedOn);
  });

  test('switched on at 11:55 stays on that day and is off at 11:55 the next', async () => {
    await setTimer(true);
    setMondayTime('17:59');
    expect(device.getStatus().power.on).toBe(true);
    device.setClock(Date.parse('2027-01-12T11:55Z'));
    expect(device.getStatus().power.on).toBe(false);
  });
});
