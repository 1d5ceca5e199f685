import { expect, type Page } from '@playwright/test';

/** Opens a chart from the search results, or offline from the recently opened charts. */
export async function openChart(page: Page, name: string, searchText = name): Promise<void> {
  await page.getByRole('tab', { name: 'Customers' }).last().tap();
  await page.getByLabel('Name, phone or chart number').fill(searchText);
  await page.getByRole('button', { name: `${name}, #` }).first().tap();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

export async function selectChartTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).tap();
}

/** Fails every API request while the preview's own files still load, so that the app can restart. */
export async function disconnectServer(page: Page): Promise<void> {
  await page.route('**/api/**', route => route.abort());
}

export async function reconnectServer(page: Page): Promise<void> {
  await page.unroute('**/api/**');
}
