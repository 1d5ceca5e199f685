import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 667, height: 375 } });

test('a failed validation scrolls to the first error', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice(clinic, 'leo');
  await page.getByRole('tab', { name: 'Customers' }).tap();
  await page.getByRole('button', { name: 'New customer' }).tap();
  await page.getByLabel('Memo').fill('Prefers mornings');

  await page.getByRole('button', { name: 'Create customer' }).tap();

  await expect(page.getByLabel('Name', { exact: true })).toBeInViewport({
    ratio: 0.99,
  });
});
