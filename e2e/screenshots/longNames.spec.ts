import { SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import { LUNCH_MENU_PROGRAM } from '@/dev/sample-content/programs';
import { readFileSync } from 'node:fs';
import { pressButton } from '../support/controls';
import { getMediaTile } from '../support/mediaTab';
import { pickFiles } from '../support/uploads';
import { expect, test } from './support';

const PROGRAM_NAME = 'Weekday lunch menu for the upstairs room';
const MEDIA_NAME = 'WeekendBrunchMenu_SecondFloor_final2.jpg';
const WEDNESDAY_MORNING_MS = Date.UTC(2027, 0, 13, 10, 8);

test('names of 40 characters', async ({ page, t, network, connectToDevice, openTab, capture }) => {
  const device = network.getDevice(SHOP_WINDOW_ID);
  device.setClock(WEDNESDAY_MORNING_MS, 'UTC');
  const client = device.createClient();
  const { revision } = await client.getProgram(LUNCH_MENU_PROGRAM.id);
  await client.saveProgram({ ...LUNCH_MENU_PROGRAM, name: PROGRAM_NAME }, revision);
  await connectToDevice(SHOP_WINDOW_ID);

  await openTab('schedule');
  await page.getByTestId('schedule-weekday-3').click();
  await capture('long-schedule-day');
  await page.getByRole('button', { name: PROGRAM_NAME }).last().click();
  await capture('long-slot');
  await pressButton(page, t('common.close'));

  await openTab('media');
  const buffer = readFileSync(require.resolve('../../dev/sample-content/media/coffee.jpg'));
  await pickFiles(page, t, { name: MEDIA_NAME, mimeType: 'image/jpeg', buffer });
  await expect(getMediaTile(page, MEDIA_NAME)).toBeVisible();
  await capture('long-media');
  await getMediaTile(page, MEDIA_NAME).click();
  await capture('long-play');
  await pressButton(page, t('media.play.now'));
  await openTab('home');
  await capture('long-home');
});
