import fc from 'fast-check';
import { parseScanCode } from './scanCode';

const LAN = { t: 'lan', ip: '127.0.0.1', id: 'SN7F21' };
const HOTSPOT = { t: 'hotspot', ssid: 'LED-7F21', pwd: 'k7Qm-2941', ip: '127.0.0.1' };
const ADDRESS = { ip: '127.0.0.1', port: 8940 };

const parseFields = (fields: unknown) => parseScanCode(JSON.stringify(fields));

describe('parseScanCode', () => {
  test('a LAN code without a port uses the default one', () => {
    expect(parseFields(LAN)).toEqual({ kind: 'lan', deviceId: 'SN7F21', address: ADDRESS });
  });

  test('a hotspot code keeps its port and ignores unknown fields', () => {
    expect(parseFields({ ...HOTSPOT, port: 9000, v: 2 })).toEqual({
      kind: 'hotspot',
      ssid: 'LED-7F21',
      password: 'k7Qm-2941',
      address: { ip: '127.0.0.1', port: 9000 },
    });
  });

  test('a port written as text is the same port', () => {
    expect(parseFields({ ...LAN, port: '9000' })?.address.port).toBe(9000);
  });

  test.each(['', null, undefined])('a hotspot code whose pwd is %j is an open network', (pwd) => {
    expect(parseFields({ ...HOTSPOT, pwd })).toMatchObject({ password: '' });
  });

  test('a byte order mark, indentation and Windows line ends change nothing', () => {
    const text = `\ufeff${JSON.stringify(LAN, null, 2).replaceAll('\n', '\r\n')}\r\n`;

    expect(parseScanCode(text)).toEqual(parseFields(LAN));
  });

  test.each(['https://shop.example', 'WIFI:T:WPA;S:LED-7F21;P:k7Qm-2941;;', 'null', '[]', '{"t":"lan"}', ''])(
    '%j is not a player code',
    (text) => {
      expect(parseScanCode(text)).toBeNull();
    },
  );

  test.each([
    ['a public IP', { ...LAN, ip: '203.0.113.9' }],
    ['a host name', { ...LAN, ip: 'shop.example' }],
    ['port 0', { ...LAN, port: 0 }],
    ['an empty SSID', { ...HOTSPOT, ssid: '' }],
    ['an SSID of 33 bytes', { ...HOTSPOT, ssid: '屏'.repeat(11) }],
    ['a password of 7 characters', { ...HOTSPOT, pwd: '1234567' }],
    ['a password outside ASCII', { ...HOTSPOT, pwd: 'contraseña' }],
    ['more than 1 KB', { ...LAN, note: 'é'.repeat(512) }],
  ])('a code with %s is not a player code', (_, fields) => {
    expect(parseFields(fields)).toBeNull();
  });

  test('any valid SSID and password are kept exactly, spaces included', () => {
    const ssid = fc.string({ unit: 'binary', minLength: 1, maxLength: 8 });
    fc.assert(
      fc.property(ssid, fc.string({ minLength: 8, maxLength: 63 }), (ssid, pwd) => {
        expect(parseFields({ ...HOTSPOT, ssid, pwd })).toMatchObject({ ssid, password: pwd });
      }),
    );
  });

  test('arbitrary text and JSON are never a player code', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), (text) => {
        expect(parseScanCode(text)).toBeNull();
      }),
    );
  });
});
