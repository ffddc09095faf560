import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { LayerType } from '@/domain/layer';
import { expect } from './fixtures';

interface Point {
  x: number;
  y: number;
}

export async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return box;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await getBox(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

/** The operator's steps in the editor, in the language of `t`. */
export function createEditorPage(page: Page, t: TFunction) {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const getRadio = (name: string) => page.getByRole('radio', { name, exact: true });
  const getField = (name: string) => page.getByRole('textbox', { name, exact: true });
  const getLayer = (type: LayerType) => page.getByTestId(`canvas-layer-${type}`);
  const waitUntilOpen = () => expect(page.getByTestId('editor-canvas')).toBeVisible();
  const waitUntilSheetClosed = () => expect(page.getByRole('dialog')).toHaveCount(0);

  return {
    getButton,
    getRadio,
    getField,
    getLayer,
    waitUntilSheetClosed,

    /** Starts on a program list. */
    async openProgram(name: string) {
      await page
        .getByTestId(/^program-row-/)
        .getByText(name, { exact: true })
        .click();
      await waitUntilOpen();
    },

    /** Starts on a program list. */
    async createBlankProgram(name: string) {
      await getButton(t('programs.create.title')).first().click();
      await getField(t('programs.name.label')).fill(name);
      await getButton(t('programs.create.action')).click();
      await waitUntilOpen();
      await waitUntilSheetClosed();
    },

    async addLayer(type: LayerType, mediaNames: string[] = []) {
      await getButton(t('editor.layers.add')).click();
      await page
        .getByRole('dialog')
        .getByText(t(`editor.types.${type}.description`))
        .click();
      for (const name of mediaNames) await page.getByRole('checkbox', { name }).click();
      if (mediaNames.length > 0) await getButton(t('media.picker.confirm', { count: mediaNames.length })).click();
      await waitUntilSheetClosed();
    },

    selectLayer: (type: LayerType) =>
      page
        .getByRole('radiogroup', { name: t('editor.layers.title'), exact: true })
        .getByRole('radio', { name: t(`editor.types.${type}.shortName`) })
        .click(),

    openTab: (name: 'text' | 'motion' | 'clock' | 'media' | 'position') =>
      page
        .getByRole('radiogroup', { name: t('editor.tabs.label') })
        .getByRole('radio', { name: t(`editor.tabs.${name}`) })
        .click(),

    /** Reads the fields of the Position tab. */
    async readFrame() {
      const readField = async (field: 'x' | 'y' | 'w' | 'h') =>
        Number(await getField(t(`editor.position.${field}`)).inputValue());
      return { x: await readField('x'), y: await readField('y'), w: await readField('w'), h: await readField('h') };
    },

    /** Presses the mouse on the centre of `target`, moves it by `offset` points, and keeps it pressed. */
    async startDrag(target: Locator, offset: Point) {
      const { x, y } = await getCenter(target);
      await page.mouse.move(x, y);
      await page.mouse.down();
      await page.mouse.move(x + offset.x, y + offset.y, { steps: 10 });
    },

    /** Moves one finger along each path, all at once. */
    async moveFingers(paths: { from: Point; to: Point }[]) {
      const session = await page.context().newCDPSession(page);
      const getTouchPoints = (progress: number) =>
        paths.map(({ from, to }, id) => ({
          id,
          x: from.x + (to.x - from.x) * progress,
          y: from.y + (to.y - from.y) * progress,
        }));
      await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
      for (let step = 1; step <= 10; step++) {
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(step / 10) });
      }
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}
