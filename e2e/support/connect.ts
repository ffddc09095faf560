import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { FakePhoneState } from '@/dev/services/fakePhone';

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

/** Replaces the datagram relay with one that answers each probe to the fake network with `replies`. */
export async function answerProbes(page: Page, replies: { ip: string; text: string }[], onProbe?: () => void) {
  await page.routeWebSocket(/\/datagrams$/, (relay) =>
    relay.onMessage((frame) => {
      if (JSON.parse(String(frame)).address !== '127.0.0.1') return;
      replies.forEach(({ ip, text }) => relay.send(JSON.stringify({ address: ip, text })));
      onProbe?.();
    }),
  );
}
