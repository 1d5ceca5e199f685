import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import {
  choosePin,
  enterPin,
  lockApp,
  signInAsSomeoneElse,
  submitSignIn,
  unlockApp,
} from './support/signIn';
import { blockServer } from './support/storedData';
import { logins } from '../dev/logins';

const OTHER_PIN = '135790';

async function enterWrongPins(page: Page, remainingCounts: number[]) {
  for (const remainingCount of remainingCounts) {
    await enterPin(page, OTHER_PIN);
    await expect(
      page.getByText(`Wrong PIN. ${remainingCount} tr`),
    ).toBeVisible();
  }
}

function getAccountButton(page: Page, name: string) {
  return page.getByRole('button', { name: `Account: ${name}` });
}

test('the first sign-in sets the PIN that unlocks the app', async ({
  clinic,
  openDevice,
}) => {
  await clinic.query(
    'UPDATE memberships SET pin_hash = NULL WHERE clinic_id = $1',
    [clinic.id],
  );
  const page = await openDevice(clinic);
  await submitSignIn(page, 'leo');
  await choosePin(page, OTHER_PIN);

  await lockApp(page);
  await enterPin(page, OTHER_PIN);

  await expect(getAccountButton(page, 'Leo Brandt')).toBeVisible();
});

test('five wrong PINs across a restart end the session', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice(clinic, 'leo');
  await lockApp(page);
  await enterWrongPins(page, [4, 3]);
  await page.reload();
  await enterWrongPins(page, [2, 1]);

  await enterPin(page, OTHER_PIN);

  await expect(
    page.getByText('Signed out after five wrong PINs'),
  ).toBeVisible();
  await expect(page.getByLabel('Staff ID')).toBeVisible();
});

test('the password replaces a forgotten PIN', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice(clinic, 'leo');
  await lockApp(page);
  await page.getByRole('button', { name: 'Forgot PIN?' }).tap();
  await page.getByLabel('Password', { exact: true }).fill(logins.password);
  await page.getByRole('button', { name: 'Continue' }).tap();
  await choosePin(page, OTHER_PIN);

  await page.reload();
  await enterPin(page, OTHER_PIN);

  await expect(getAccountButton(page, 'Leo Brandt')).toBeVisible();
});

test('a name and a PIN switch user and permissions', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice(clinic, 'leo');
  await signInAsSomeoneElse(page, 'dana');
  await page.getByRole('tab', { name: 'Admin' }).tap();

  await lockApp(page);
  await page.getByRole('radio', { name: 'Leo Brandt' }).tap();
  await unlockApp(page);

  await expect(getAccountButton(page, 'Leo Brandt')).toBeVisible();
  await expect(
    page.getByRole('tab', { name: 'Today', selected: true }),
  ).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Admin' })).toHaveCount(0);
});

test('signing out leaves the others on the lock screen', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice(clinic, 'leo');
  await signInAsSomeoneElse(page, 'dana');

  await getAccountButton(page, 'Dana Okafor').tap();
  await page.getByRole('button', { name: 'Sign out' }).tap();

  await expect(page.getByRole('radio')).toHaveText([/Leo Brandt/]);
});

test('a locked device learns of its revocation at start', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice(clinic, 'leo');
  const unblockServer = await blockServer(page);
  await page.reload();
  await clinic.query(
    `UPDATE devices SET status = 'revoked' WHERE clinic_id = $1`,
    [clinic.id],
  );

  await unblockServer();
  await page.reload();

  await expect(
    page.getByText('This device’s access was revoked'),
  ).toBeVisible();
});

test.describe('after five idle minutes with a form open', () => {
  async function typeAndIdle(page: Page) {
    await page.getByRole('tab', { name: 'Customers' }).tap();
    await page.getByRole('button', { name: 'New customer' }).first().tap();
    await page.getByLabel('Name', { exact: true }).fill('Mira Ho');
    await page.clock.setSystemTime(Date.now() + 301_000);
    await expect(
      page.getByText('Locked after 5 minutes without activity'),
    ).toBeVisible();
  }

  test('the lock covers the form, and the same person gets it back', async ({
    clinic,
    openDevice,
  }) => {
    const page = await openDevice(clinic, 'leo');
    await typeAndIdle(page);
    await expect(page.getByRole('dialog')).toHaveCount(0);

    await enterPin(page);

    await expect(
      page.getByRole('textbox', { name: 'Name', exact: true }),
    ).toHaveValue('Mira Ho');
  });

  test('another person does not get the form', async ({
    clinic,
    openDevice,
  }) => {
    const page = await openDevice(clinic, 'dana');
    await signInAsSomeoneElse(page, 'leo');
    await typeAndIdle(page);

    await page.getByRole('radio', { name: 'Dana Okafor' }).tap();
    await unlockApp(page);

    await expect(page.getByLabel('Name', { exact: true })).toHaveCount(0);
  });
});
