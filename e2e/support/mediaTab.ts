import type { Locator, Page } from '@playwright/test';

/** The tile of the media named `name`: a button, or a checkbox while selecting. */
export function getMediaTile(scope: Page | Locator, name: string): Locator {
  return scope.getByTestId('media-grid').getByText(name, { exact: true });
}

export async function longPress(target: Locator): Promise<void> {
  await target.click({ delay: 900 });
}
