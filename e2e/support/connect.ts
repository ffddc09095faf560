import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { WebSocketServer } from 'ws';
import { LOOPBACK_IP } from '@/dev/fake-device/profiles';
import type { FakePhoneState } from '@/dev/services/fakePhone';
import type { Datagram } from '@/services/datagram';

/** Opens Connect on a fake phone whose Wi-Fi and permissions differ from the defaults by `phoneState`. */
export async function openConnect(page: Page, phoneState: Partial<FakePhoneState> = {}) {
  await page.addInitScript((state) => (globalThis.dotcastInitialPhoneState = state), phoneState);
  await page.goto('/');
}

export async function scanCode(page: Page, t: TFunction, text: string) {
  await page.getByRole('button', { name: t('connect.scan.action'), exact: true }).click();
  await page.getByLabel('Code text').fill(text);
  await page.keyboard.press('Enter');
}

export const getJoinedSsid = (page: Page) => page.evaluate(() => globalThis.dotcastPhone.state.joinedSsid);

export const getDeviceRow = (page: Page, deviceId: string) => page.getByTestId(`device-row-${deviceId}`);

/** Points the page at a relay of its own, which answers each broadcast with `replies`, until the page closes. */
export async function answerProbes(page: Page, replies: Datagram[], onProbe?: () => void) {
  const server = new WebSocketServer({ host: LOOPBACK_IP, port: 0 });
  await once(server, 'listening');
  page.on('close', () => server.close());
  server.on('connection', (relay) =>
    relay.on('message', (frame) => {
      if (JSON.parse(String(frame)).address !== LOOPBACK_IP) return;
      replies.forEach(({ ip, text }) => relay.send(JSON.stringify({ address: ip, text })));
      onProbe?.();
    }),
  );
  await page.addInitScript((port) => (globalThis.dotcastControlPort = port), (server.address() as AddressInfo).port);
}
