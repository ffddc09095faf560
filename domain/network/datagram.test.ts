import fc from 'fast-check';
import { createReply } from '@/dev/services/node/simulatedNetwork';
import { parseProbeReply, PROBE_TEXT } from './datagram';

const REPLY = JSON.parse(createReply(9).text);

describe('parseProbeReply', () => {
  test('a reply gives the device info without its envelope or unknown fields', () => {
    const { type, protocolVersion, ...info } = REPLY;

    expect(parseProbeReply(JSON.stringify({ ...REPLY, ip: '127.0.0.99' }))).toEqual(info);
  });

  test('a reply of 2 KB is read, and one byte more is ignored', () => {
    const text = JSON.stringify(REPLY);

    expect(parseProbeReply(text.padEnd(2048))).not.toBeNull();
    expect(parseProbeReply(text.padEnd(2049))).toBeNull();
  });

  test.each([
    ['the probe of another phone', PROBE_TEXT],
    ['another protocol version', JSON.stringify({ ...REPLY, protocolVersion: 2 })],
    ['another protocol', 'M-SEARCH * HTTP/1.1\r\n'],
  ])('%s is ignored', (_, text) => {
    expect(parseProbeReply(text)).toBeNull();
  });

  test('a reply that is cut short or lacks any field is ignored', () => {
    const text = JSON.stringify(REPLY);
    const truncated = fc.nat(text.length - 1).map((length) => text.slice(0, length));
    const incomplete = fc
      .constantFrom(...Object.keys(REPLY))
      .map((key) => JSON.stringify({ ...REPLY, [key]: undefined }));
    fc.assert(
      fc.property(fc.oneof(truncated, incomplete, fc.json()), (damagedText) => {
        expect(parseProbeReply(damagedText)).toBeNull();
      }),
    );
  });
});
