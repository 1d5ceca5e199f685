import { expect, type Page } from '@playwright/test';

export async function openAdminMenu(page: Page): Promise<void> {
  await page.getByRole('tab', { name: /^Admin/ }).tap();
  const menuItem = page.getByRole('tab', { name: 'Requests' });
  // On a phone, an open section hides the menu.
  const backButton = page.getByRole('button', { name: 'Back to Admin' });
  await expect(menuItem.or(backButton)).toBeVisible();
  if (await backButton.isVisible()) {
    await backButton.tap();
  }
}

export async function openAdminSection(
  page: Page,
  name: string,
): Promise<void> {
  await openAdminMenu(page);
  await page.getByRole('tab', { name }).tap();
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** Taps a button of the topmost dialog or sheet. */
export async function tapDialogButton(page: Page, name: string): Promise<void> {
  await page
    .getByRole('dialog')
    .last()
    .getByRole('button', { name, exact: true })
    .tap();
}

export async function chooseRole(page: Page, role: string): Promise<void> {
  await page.getByRole('button', { name: /^Role:/ }).tap();
  await page.getByRole('radio', { name: new RegExp(`^${role}`) }).tap();
}

export async function sendAccessRequest(page: Page): Promise<void> {
  await chooseRole(page, 'Nurse');
  await page.getByLabel('Note').fill('I start on Thursday.');
  await page.getByRole('button', { name: 'Send request' }).tap();
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
}

/** The test server hosts several clinics, so the first request makes the form ask for `clinicCode`. */
export async function requestRegistration(
  page: Page,
  clinicCode: string,
): Promise<void> {
  const button = page.getByRole('button', { name: 'Request registration' });
  await button.tap();
  await page.getByLabel('Clinic code').fill(clinicCode);
  await button.tap();
}
