import fc from 'fast-check';
import { isInSubnet, listBroadcastIps, listSweepIps } from './subnet';

test('the directed broadcast precedes the limited one', () => {
  expect(listBroadcastIps({ ip: '127.0.4.20', prefixLength: 23 })).toEqual(['127.0.5.255', '255.255.255.255']);
});

test('a sweep lists the other hosts, nearest first', () => {
  expect(listSweepIps({ ip: '127.0.0.5', prefixLength: 29 })).toEqual([4, 6, 3, 2, 1].map((host) => `127.0.0.${host}`));
});

test('a /16 is swept in the /22 around the phone, whose edges are ordinary hosts', () => {
  const ips = listSweepIps({ ip: '127.0.9.7', prefixLength: 16 });

  expect(ips).toHaveLength(1023);
  expect(ips).toEqual(expect.arrayContaining(['127.0.8.0', '127.0.11.255']));
});

test('a sweep never leaves the subnet, exceeds a /22 or includes a broadcast address', () => {
  fc.assert(
    fc.property(fc.record({ ip: fc.ipV4(), prefixLength: fc.integer({ min: 0, max: 32 }) }), (network) => {
      const ips = listSweepIps(network);
      expect(ips.length).toBeLessThan(1024);
      expect(ips.filter((ip) => !isInSubnet(ip, network) || listBroadcastIps(network).includes(ip))).toEqual([]);
    }),
    { numRuns: 30 },
  );
});
