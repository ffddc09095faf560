import { LOBBY_WALL_ID, SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import { HAPPY_HOUR_PROGRAM, SUMMER_SALE_PROGRAM } from '@/dev/sample-content/programs';
import { SAMPLE_SLOTS } from '@/dev/sample-content/schedule';
import { loopbackHttp } from '@/dev/services/loopbackHttp';
import { LOBBY_WALL_PASSWORD } from '@/dev/testPasswords';
import { REPLY_CODES } from '@/domain/replyCode';
import { setUpFakeNetwork } from '@/tests/support/fakeNetwork';
import { createDeviceClient } from './deviceClient';
import { DeviceUnreachableError } from './errors';
import { createHttpTransport } from './httpTransport';

const getNetwork = setUpFakeNetwork({ getNowMs: () => 0 });
const NEW_PROGRAM = { ...HAPPY_HOUR_PROGRAM, id: 'new program/1', name: '<b>50%</b> & {{name}}' };

let shop;
let lobby;
let client;

beforeEach(() => {
  shop = getNetwork().getDevice(SHOP_WINDOW_ID);
  lobby = getNetwork().getDevice(LOBBY_WALL_ID);
  client = shop.createClient();
});

const createClientWithToken = ({ address }, token = null) =>
  createDeviceClient(createHttpTransport({ http: loopbackHttp, address, getToken: () => token }));
const expectRefusal = (reply, codeName) => expect(reply).rejects.toMatchObject({ code: REPLY_CODES[codeName] });

describe('sessions', () => {
  const signIn = (password) => createClientWithToken(lobby).createSession(LOBBY_WALL_ID, password);

  test('device info needs no token', async () => {
    await expect(createClientWithToken(lobby).getDeviceInfo()).resolves.toEqual(lobby.info);
  });

  test('status needs a token, also on a device without a password', async () => {
    await expectRefusal(createClientWithToken(shop).getStatus(), 'invalidToken');
  });

  test('the right password gives a working token', async () => {
    const { token } = await signIn(LOBBY_WALL_PASSWORD);
    await expect(createClientWithToken(lobby, token).getStatus()).resolves.toEqual(lobby.getStatus());
  });

  test('a token of another device is refused', async () => {
    const { token } = await signIn(LOBBY_WALL_PASSWORD);
    await expectRefusal(createClientWithToken(shop, token).getStatus(), 'invalidToken');
  });

  test('the id of another device is refused', async () => {
    await expectRefusal(createClientWithToken(shop).createSession(LOBBY_WALL_ID), 'wrongDevice');
  });

  test('five wrong passwords lock sign-in for 30 s', async () => {
    for (let attempt = 0; attempt < 5; attempt += 1) await expectRefusal(signIn('wrong'), 'wrongPassword');
    await expectRefusal(signIn(LOBBY_WALL_PASSWORD), 'tooManyAttempts');
    lobby.advanceTime(30_000);
    await expect(signIn(LOBBY_WALL_PASSWORD)).resolves.toHaveProperty('token');
  });

  test('signing out ends only that session', async () => {
    const otherClient = shop.createClient();
    await client.deleteSession();
    await expectRefusal(client.getStatus(), 'invalidToken');
    await expect(otherClient.getStatus()).resolves.toHaveProperty('playback');
  });
});

describe('a request repeated after a lost reply', () => {
  test.each([
    ['sendRemoteKey', () => client.sendRemoteKey('up', 'command-1')],
    ['saveProgram', () => client.saveProgram(NEW_PROGRAM, null)],
    ['deleteProgram', () => client.deleteProgram(SUMMER_SALE_PROGRAM.id, 1)],
    ['saveSchedule', () => client.saveSchedule(SAMPLE_SLOTS.slice(1), 1)],
    ['deleteMedia', () => client.deleteMedia('waves')],
  ])('%s succeeds and is applied once', async (_name, sendRequest) => {
    const initialStatus = shop.getStatus();
    shop.loseReply();
    await expect(sendRequest()).rejects.toThrow(DeviceUnreachableError);
    const appliedStatus = shop.getStatus();

    await sendRequest();

    expect(appliedStatus).not.toEqual(initialStatus);
    expect(shop.getStatus()).toEqual(appliedStatus);
  });
});

describe('programs', () => {
  test('a saved program reads back without the fields of the phone', async () => {
    const { revision } = await client.saveProgram({ ...NEW_PROGRAM, deviceId: 'x', syncState: 'local' }, null);
    expect(shop.requests[0].body.program).toEqual(NEW_PROGRAM);
    await expect(client.getProgram(NEW_PROGRAM.id)).resolves.toEqual({ program: NEW_PROGRAM, revision });
  });

  test('a save on a stale revision is a conflict', async () => {
    const { revision } = await client.saveProgram(NEW_PROGRAM, null);
    await shop.createClient().saveProgram({ ...NEW_PROGRAM, name: 'Theirs' }, revision);
    await expectRefusal(client.saveProgram({ ...NEW_PROGRAM, name: 'Mine' }, revision), 'revisionConflict');
  });

  test('a delete on a stale revision is a conflict', async () => {
    await expectRefusal(client.deleteProgram(SUMMER_SALE_PROGRAM.id, 0), 'revisionConflict');
  });

  test('a baseRevision for a deleted program is not found', async () => {
    await expectRefusal(client.saveProgram(NEW_PROGRAM, 3), 'notFound');
  });

  test('a program that names missing media is not found', async () => {
    await expectRefusal(lobby.createClient().saveProgram(SUMMER_SALE_PROGRAM, null), 'notFound');
  });

  test('program 501 is refused', async () => {
    lobby.seedContent({ programCount: 500 });
    await expectRefusal(lobby.createClient().saveProgram(NEW_PROGRAM, null), 'invalidRequest');
  });

  test('deleting a program removes its slots', async () => {
    await client.deleteProgram(SUMMER_SALE_PROGRAM.id, 1);
    const slots = SAMPLE_SLOTS.filter(({ programId }) => programId !== SUMMER_SALE_PROGRAM.id);
    await expect(client.getSchedule()).resolves.toEqual({ slots, revision: 2 });
  });

  test('media that a program uses cannot be deleted', async () => {
    await expectRefusal(client.deleteMedia('sunset-loop'), 'mediaInUse');
  });
});

describe('schedule', () => {
  const [slot] = SAMPLE_SLOTS;

  test.each([
    ['a stale revision', [slot], 0, 'revisionConflict'],
    ['overlapping slots', [slot, { ...slot, id: 'copy' }], 1, 'invalidRequest'],
    ['a missing program', [{ ...slot, programId: 'missing' }], 1, 'notFound'],
  ])('%s is refused and the stored week stays', async (_description, slots, baseRevision, codeName) => {
    await expectRefusal(client.saveSchedule(slots, baseRevision), codeName);
    await expect(client.getSchedule()).resolves.toEqual({ slots: SAMPLE_SLOTS, revision: 1 });
  });

  test('a week of 700 slots is accepted', async () => {
    shop.seedContent({ slotCount: 700 });
    const { slots, revision } = await client.getSchedule();
    await client.saveSchedule(slots.reverse(), revision);
    expect(shop.listSlots()).toEqual(slots);
  });
});

describe('settings', () => {
  test('a resolution outside the load range is refused', async () => {
    await expectRefusal(client.setResolution({ width: 2000, height: 64 }), 'invalidRequest');
  });

  test('a device that restarts for a resolution is offline for the duration that it reports', async () => {
    const { restartDurationSec } = await lobby.createClient().setResolution({ width: 1280, height: 720 });
    await expect(lobby.createClient().getStatus()).rejects.toThrow(DeviceUnreachableError);
    lobby.advanceTime(restartDurationSec * 1000);
    await expect(lobby.createClient().getStatus()).resolves.toHaveProperty('resolution.width', 1280);
  });

  test('the clock reports the UTC offset of its time zone', async () => {
    const { clock } = await client.setClock(Date.UTC(2027, 0, 1), 'America/St_Johns');
    expect(clock).toEqual({ epochMs: Date.UTC(2027, 0, 1), timeZone: 'America/St_Johns', utcOffsetMinutes: -210 });
  });

  test('an unknown time zone is refused', async () => {
    await expectRefusal(client.setClock(0, 'Mars/Olympus'), 'invalidRequest');
  });
});
