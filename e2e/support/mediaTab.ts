import { expect, type Locator, type Page } from '@playwright/test';

/** The tile of the media named `name`: a button, or a checkbox while selecting. */
export function getMediaTile(scope: Page | Locator, name: string): Locator {
  return scope.getByTestId('media-grid').getByText(name, { exact: true });
}

/** Holds `target` until a sheet opens. */
export async function longPress(target: Locator): Promise<void> {
  await target.hover();
  await target.page().mouse.down();
  await expect(target.page().getByRole('dialog')).toBeVisible();
  await target.page().mouse.up();
}
