import { SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import { pickTime } from '../support/pickTime';
import { expect, test } from './support';

test('Settings', async ({ page, t, network, capture, connectToDevice, openTab }) => {
  const getButton = (name: string) => page.getByRole('button', { name }).last();
  network.getDevice(SHOP_WINDOW_ID).setClock(Date.now() - 3_600_000, 'UTC');
  await connectToDevice(SHOP_WINDOW_ID);
  await openTab('settings');
  await capture('settings');

  await page.getByLabel(t('settings.resolution.width')).fill('2000');
  await page.getByLabel(t('settings.resolution.height')).fill('256');
  await page.getByRole('radio', { name: t('settings.power.timed') }).click();
  await page.getByLabel(t('settings.resolution.width')).scrollIntoViewIfNeeded();
  await capture('settings-resolution-limit');

  await getButton(`${t('settings.power.onTime')},`).click();
  await capture('settings-time-picker');
  await getButton(t('common.close')).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await pickTime(page, t, t('settings.power.offTime'), '07:00');
  await getButton(t('settings.power.save.timed')).scrollIntoViewIfNeeded();
  await capture('settings-timer-equal');
  await pickTime(page, t, t('settings.power.onTime'), '10:00');
  await page.getByText(t('settings.patterns.title')).scrollIntoViewIfNeeded();
  await capture('settings-timer-warnings');
  await getButton(t('settings.power.save.timed')).click();
  await capture('settings-clock-dialog');
  await getButton(t('common.cancel')).click();

  await page.getByRole('radio', { name: t('settings.patterns.grid') }).click();
  await getButton(t('settings.patterns.stop')).scrollIntoViewIfNeeded();
  await capture('settings-test-pattern');

  await page.getByText(t('settings.app.privacy')).scrollIntoViewIfNeeded();
  await capture('settings-device-and-app');
  await getButton(t('settings.app.licenses')).click();
  await capture('settings-licenses');
  await getButton(t('common.close')).click();
  await getButton(t('common.language.title')).click();
  await capture('settings-language');
});
