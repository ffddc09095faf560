import { expect, type Locator, type Page } from '@playwright/test';

/** The topmost button of that name: overlays come last in the document. */
export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

export async function pressButton(page: Page, name: string): Promise<void> {
  await getButton(page, name).click();
}

/** Waits until a sheet has slid in: an earlier click would scroll the whole page to reach its target. */
export async function waitForSheet(page: Page, name: string | RegExp): Promise<Locator> {
  const sheet = page.getByRole('dialog', { name });
  await expect(sheet).toBeInViewport({ ratio: 1 });
  return sheet;
}
