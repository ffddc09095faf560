import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { BAR_TICKER_ID, SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import { NIGHT_CLOCK_PROGRAM } from '@/dev/sample-content/programs';
import { COMMON_CANVAS_SIZES } from '@/domain/programs/newProgramForm';
import { pressButton } from '../support/controls';
import { chooseProgramAction, renameProgram } from '../support/programs';
import { expect, test } from './support';

async function createProgram(page: Page, t: TFunction, templateName: string) {
  await pressButton(page, t('programs.create.title'));
  await page.getByRole('radio', { name: templateName }).click();
  await pressButton(page, t('programs.create.action'));
  await expect(page).toHaveURL(/[0-9a-f-]{36}$/);
  await page.goBack();
}

test('the list and its sheets', async ({ page, t, network, connectToDevice, openTab, capture }) => {
  const device = network.getDevice(SHOP_WINDOW_ID);
  const releaseReplies = device.holdReplies({ path: '/programs' });
  await connectToDevice(SHOP_WINDOW_ID);
  await openTab('programs');
  await capture('programs-loading');
  releaseReplies();
  await expect(page.getByTestId('program-row-happy-hour')).toBeVisible();
  await capture('programs-list');

  await pressButton(page, t('programs.create.title'));
  await page.getByRole('radio', { name: t('programs.template.storefront') }).click();
  await capture('programs-new');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('programs.menu.open', { name: 'Summer sale' }));
  await capture('programs-menu');
  await pressButton(page, t('common.delete'));
  await capture('programs-delete');
  await pressButton(page, t('common.cancel'));

  await chooseProgramAction(page, t, 'Lunch menu', t('programs.menu.rename'));
  await page.getByLabel(t('programs.name.label'), { exact: true }).fill('');
  await capture('programs-rename');
  await pressButton(page, t('common.close'));

  await device.createClient().setResolution({ width: 800, height: 600 });
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture('programs-rescale');
  await pressButton(page, t('programs.rescale.later'));
  await capture('programs-other-size');

  device.factoryReset();
  await expect(page.getByText(t('schedule.restore.notice'))).toBeVisible();
  await capture('programs-reset');
});

test('offline, then a conflict', async ({ page, t, network, connectToDevice, openTab, capture }) => {
  await page.goto('/offline');
  await expect(page.getByText(t('programs.empty.title'))).toBeVisible();
  await capture('programs-offline-empty');
  await pressButton(page, t('programs.create.title'));
  for (const size of COMMON_CANVAS_SIZES) {
    await page.getByRole('radio', { name: t('programs.size', size), exact: true }).click();
    await capture(`programs-templates-${size.width}x${size.height}`);
  }
  await pressButton(page, t('common.close'));
  await createProgram(page, t, t('programs.template.offer'));

  await connectToDevice(SHOP_WINDOW_ID);
  await openTab('programs');
  await expect(page.getByTestId('program-row-night-clock')).toBeVisible();
  await page.goto(`/offline/${SHOP_WINDOW_ID}`);
  await renameProgram(page, t, 'Night clock', 'Night clock for the long winter evenings');
  await capture('programs-offline-list');
  await page.goto('/offline');
  await expect(page.getByText('Shop window', { exact: true }).last()).toBeVisible();
  await capture('programs-offline-devices');

  const otherPhone = network.getDevice(SHOP_WINDOW_ID).createClient();
  const { revision } = await otherPhone.getProgram(NIGHT_CLOCK_PROGRAM.id);
  await otherPhone.saveProgram({ ...NIGHT_CLOCK_PROGRAM, name: 'Late clock' }, revision);
  await connectToDevice(SHOP_WINDOW_ID);
  await openTab('programs');
  await expect(page.getByText(t('programs.badge.conflict'))).toBeVisible();
  await capture('programs-unsent');
  await page
    .getByRole('button', { name: t('programs.send.action'), exact: true })
    .last()
    .click();
  await capture('programs-conflict');
});

test('an empty box, and a copy from another', async ({ page, t, network, connectToDevice, openTab, capture }) => {
  network.getDevice(SHOP_WINDOW_ID).seedContent({ programCount: 6 });
  await connectToDevice(SHOP_WINDOW_ID);
  await openTab('programs');
  await page.getByLabel(t('programs.search')).fill('no such name');
  await capture('programs-no-match');

  network.getDevice(BAR_TICKER_ID).replyMalformed({ path: '/programs', count: Infinity });
  await connectToDevice(BAR_TICKER_ID);
  await openTab('programs');
  await expect(page.getByText(t('programs.loadFailedTitle'))).toBeVisible();
  await capture('programs-error');
  network.getDevice(BAR_TICKER_ID).clearFaults();
  await expect(page.getByText(t('programs.empty.title')).last()).toBeVisible();
  await capture('programs-empty');

  await pressButton(page, t('programs.create.title'));
  await pressButton(page, t('programs.copy.title'));
  await capture('programs-copy');
  await page.getByRole('button', { name: /^Summer sale/ }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture('programs-missing-media');
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: t('common.close') })
    .click();
  await capture('programs-copied');
});
