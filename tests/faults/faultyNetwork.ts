import assert from 'node:assert/strict';
import type { FakeDevice } from '@/dev/fake-device/fakeDevice';
import { loopbackHttp } from '@/dev/services/loopbackHttp';
import { createReply, createSimulatedNetwork } from '@/dev/services/node/simulatedNetwork';
import { DEFAULT_HTTP_PORT } from '@/domain/device';
import type { Scheduler } from './scheduler';

const HOST_NUMBERS = [2, 3];
const FAULTS = ['timeout', 'lostReply', 'truncatedReply', 'malformedReply', 'nonJsonReply', 'refusal'] as const;
const UNKNOWN_REPLY_CODE = 99;

type Fault = (typeof FAULTS)[number];

/** Resolves to the body of the reply, or to `null` if none arrives. */
async function forwardRequest(device: FakeDevice, url: URL, init: RequestInit, fault: Fault | null) {
  if (fault === 'timeout') return null;
  if (fault === 'malformedReply') device.replyMalformed();
  if (fault === 'nonJsonReply') device.replyNonJson();
  if (fault === 'refusal') device.replyWithCode(UNKNOWN_REPLY_CODE, 'injected refusal');

  const { ip, port } = device.address;
  const deviceUrl = `http://${ip}:${port}${url.pathname}${url.search}`;
  const body = await (await loopbackHttp.fetch(deviceUrl, { ...init, signal: null })).text();
  if (fault === 'lostReply') return null;
  return fault === 'truncatedReply' ? body.slice(0, body.length / 2) : body;
}

export type FaultyNetwork = ReturnType<typeof createFaultyNetwork>;

/** Puts `devices` behind two addresses that they can swap. A request and its reply are separate events. */
export function createFaultyNetwork(devices: FakeDevice[], scheduler: Scheduler, log: (line: string) => void) {
  const addresses = HOST_NUMBERS.map((hostNumber) => ({ ip: `127.0.0.${hostNumber}`, port: DEFAULT_HTTP_PORT }));
  const devicesByAddress = [...devices];
  const datagram = createSimulatedNetwork();
  const secrets = new Set(devices.flatMap(({ firmware }) => firmware.profile.password ?? []));
  /** The device that last answered `GET /device` at each origin. */
  const identifiedDevices = new Map<string, FakeDevice>();

  function announceDevices() {
    devicesByAddress.forEach(({ info }, index) => {
      const { ip, text } = createReply(HOST_NUMBERS[index], { ...info, port: DEFAULT_HTTP_PORT });
      datagram.repliesByIp.set(ip, text);
    });
  }

  function assertPasswordRecipient(url: URL, { body }: RequestInit) {
    const owner = devices.find(({ firmware: { profile } }) => profile.password && `${body}`.includes(profile.password));
    assert(!owner || identifiedDevices.get(url.origin) === owner, `a password went to the unverified ${url.origin}`);
  }

  async function deliverRequest(url: URL, init: RequestInit) {
    const device = devicesByAddress[addresses.findIndex(({ ip, port }) => url.origin === `http://${ip}:${port}`)];
    assert(device, `request ${url} is not addressed to a device`);
    assertPasswordRecipient(url, init);

    const fault = scheduler.drawFault() ? scheduler.pickItem(FAULTS) : null;
    const body = await forwardRequest(device, url, init, fault);
    if (url.pathname === '/api/device' && !fault) identifiedDevices.set(url.origin, device);
    device.firmware.sessions.tokens.forEach((token) => secrets.add(token));
    log(`  ${device.info.id} receives ${init.method} ${url.pathname}: ${fault ?? /"code":\d+/.exec(body!)}`);
    return body;
  }

  function fetch(url: string, init: RequestInit = {}) {
    return new Promise<Response>((resolve, reject) => {
      let cancelEvent = scheduler.addEvent('network', async () => {
        const body = await deliverRequest(new URL(url), init);
        cancelEvent = scheduler.addEvent('network', () => {
          log(`  phone ${body === null ? 'times out on' : 'receives the reply to'} ${init.method} ${url}`);
          if (body === null) reject(new TypeError('injected timeout'));
          else resolve(new Response(body));
        });
      });
      const abortRequest = () => cancelEvent() && reject(init.signal?.reason);
      if (init.signal?.aborted) abortRequest();
      init.signal?.addEventListener('abort', abortRequest);
    });
  }

  announceDevices();
  return {
    http: { ...loopbackHttp, fetch },
    datagram,
    /** The passwords, and every token issued so far. */
    secrets,
    getAddress: (device: FakeDevice) => addresses[devicesByAddress.indexOf(device)],
    swapAddresses: () => {
      devicesByAddress.reverse();
      announceDevices();
    },
  };
}
