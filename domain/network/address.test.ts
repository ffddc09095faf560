import fc from 'fast-check';
import { parseAddress } from './address';

const octet = fc.integer({ min: 0, max: 255 });

describe('parseAddress', () => {
  test.each([
    ' 127.0.0.1 ',
    '127.0.0.1:8940',
    'http://127.0.0.1:8940/',
    'HTTP://127.0.0.1:8940/api',
    '127,0,0,1',
    '127.000.000.001',
    '127. 0. 0. 1',
    '127.0.0.1.',
    '１２７。０。０。１：８９４０',
    '\u202a127.0.0.1\u202c\n',
  ])('%j is the box at 127.0.0.1:8940', (text) => {
    expect(parseAddress(text)).toEqual({ address: { ip: '127.0.0.1', port: 8940 } });
  });

  test('a zero-padded octet is decimal, not octal', () => {
    expect(parseAddress('127.0.0.010').address?.ip).toBe('127.0.0.10');
  });

  test.each([
    '',
    '127.0.1',
    '300.1.1.1',
    'shop.example',
    '127.0.0.1.5',
    '0x7f.0.0.1',
    '::1',
    'a@127.0.0.1',
    '12 7.0.0.1',
  ])('%j is malformed', (text) => {
    expect(parseAddress(text)).toEqual({ problem: 'malformed' });
  });

  test.each(['127.0.0.1:0', '127.0.0.1:65536'])('%j has an invalid port', (text) => {
    expect(parseAddress(text)).toEqual({ problem: 'invalidPort' });
  });

  test.each(['203.0.113.9', '0.0.0.0', '224.0.0.1', '255.255.255.255'])('%j is not local', (text) => {
    expect(parseAddress(text)).toEqual({ problem: 'notLocal' });
  });

  test('an address outside the private ranges is local when the Wi-Fi uses its subnet', () => {
    expect(parseAddress('203.0.113.9', { ip: '203.0.113.2', prefixLength: 24 }).address?.ip).toBe('203.0.113.9');
  });

  test('any padding and separator give the same address', () => {
    const widths = fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 4, maxLength: 4 });
    const port = fc.integer({ min: 1, max: 65535 });
    fc.assert(
      fc.property(
        fc.tuple(octet, octet, octet),
        widths,
        fc.constantFrom('.', ',', ' . '),
        port,
        (rest, pads, dot, port) => {
          const octets = [127, ...rest];
          const text = octets.map((value, index) => String(value).padStart(pads[index]!, '0')).join(dot);
          expect(parseAddress(`${text}:${port}`)).toEqual({ address: { ip: octets.join('.'), port } });
        },
      ),
    );
  });

  test('any text gives a problem or an address that reads back unchanged', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.ipV4(), fc.ipV4Extended(), fc.webUrl()), (text) => {
        const { address, problem } = parseAddress(text);
        if (address) expect(parseAddress(`${address.ip}:${address.port}`)).toEqual({ address });
        else expect(problem).toBeDefined();
      }),
    );
  });
});
