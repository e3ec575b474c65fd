import type { Page } from '@playwright/test';

/** A string must equal the button's whole name. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function fillFields(page: Page, textsByLabel: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}
