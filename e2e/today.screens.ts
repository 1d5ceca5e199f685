import type { Page } from '@playwright/test';

import {
  checkIn,
  chooseCardAction,
  chooseOption,
  getRegion,
  startTouchDrag,
} from './support/board';
import {
  assignLongNamedStaff,
  LONG_NAME,
  LONG_STAFF_NAME,
} from './support/booking';
import { captureScreen } from './support/captureScreen';
import { VIEWPORTS } from './support/environment';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

function isPhone(): boolean {
  return test.info().project.use.viewport?.width === VIEWPORTS.phone.width;
}

/** Taps a header control, which in a small window is an item of the board's menu. */
async function tapHeaderControl(
  page: Page,
  name: string,
  menuItem = name,
): Promise<void> {
  await expect(
    page.getByRole('button', { name: /Open another date/ }),
  ).toBeVisible();
  const menuButton = page.getByRole('button', { name: 'Board options' });
  if (await menuButton.isVisible()) {
    await menuButton.tap();
    await chooseOption(page, menuItem);
  } else {
    await page
      .getByRole('button', { name, exact: true })
      .or(page.getByRole('tab', { name }))
      .tap();
  }
}

async function showColumn(page: Page, name: string): Promise<void> {
  if (isPhone()) {
    await page.getByRole('tab', { name }).tap();
  }
}

async function closeDialog(page: Page): Promise<void> {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Close/ })
    .first()
    .tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a day under way', async ({ demoClinic, openDevice }) => {
  const page = await openDevice(demoClinic, 'dana');
  await page.getByRole('button', { name: 'Check in: Marcus Webb' }).tap();
  await captureScreen(page, 'today-check-in');
  await closeDialog(page);

  await showColumn(page, 'Waiting');
  await captureScreen(page, 'today-status');

  await page.getByRole('button', { name: 'More actions: Elena Petrova' }).tap();
  await captureScreen(page, 'today-card-actions');
  await closeDialog(page);

  await showColumn(page, 'Discharged');
  await chooseCardAction(page, 'Hannah Brooks', 'Book next visit');
  await expect(page.getByText(/^Next free times/)).toBeVisible();
  await captureScreen(page, 'today-next-visit');
  await closeDialog(page);

  await tapHeaderControl(page, 'Rooms', 'Show by room');
  await expect(getRegion(page, 'Lounge')).toBeVisible();
  await captureScreen(page, 'today-rooms');

  if (await page.getByRole('button', { name: 'Board options' }).isVisible()) {
    await page.getByRole('button', { name: 'Board options' }).tap();
    await captureScreen(page, 'today-menu');
    await page.getByRole('button', { name: /^Events/ }).tap();
    await captureScreen(page, 'today-events');
  }
});

test('search', async ({ demoClinic, openDevice }) => {
  const page = await openDevice(demoClinic, 'leo');
  await tapHeaderControl(page, 'Find by name');
  await page.getByRole('textbox', { name: 'Find by name' }).fill('alvarez');
  await expect(page.getByText('Marcus Webb')).toBeHidden();
  await captureScreen(page, 'today-search');
  await page.getByRole('textbox', { name: 'Find by name' }).fill('zzz');
  await expect(page.getByText('No one matches')).toBeVisible();
  await captureScreen(page, 'today-no-matches');
});

test('a walk-in', async ({ demoClinic, openDevice }) => {
  const page = await openDevice(demoClinic, 'leo');
  await tapHeaderControl(page, 'Walk-in');
  await page.getByLabel('Name, phone or chart number').fill('marcus webb');
  await page.getByRole('button', { name: /^Marcus Webb, #/ }).tap();
  await captureScreen(page, 'today-walk-in');
});

test('another date', async ({ demoClinic, openDevice }) => {
  const page = await openDevice(demoClinic, 'leo');
  await page.getByRole('button', { name: /Open another date/ }).tap();
  await captureScreen(page, 'today-date-picker');
  await chooseOption(page, '13');
  await expect(getRegion(page, 'Expected')).toBeVisible();
  await captureScreen(page, 'today-other-date');
});

test('empty, long names, dragging and offline', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice(clinic, 'leo');
  await expect(page.getByText('No one on the board')).toBeVisible();
  await captureScreen(page, 'today-empty');

  const longName =
    'Maria Guadalupe Fernández de Córdoba y Montenegro-Villaseñor';
  for (const name of [longName, 'Mira Holt', 'Mira Holt']) {
    await clinic.insertAppointment(
      await clinic.insertCustomer(name),
      '2027-01-12T09:15:00-05:00',
    );
  }
  await checkIn(page, longName, 'Treatment 1');
  await showColumn(page, 'Waiting');
  const drop = await startTouchDrag(
    getRegion(page, 'Waiting').getByText(longName),
    isPhone()
      ? page.getByRole('tab', { name: 'Discharged' })
      : getRegion(page, 'Discharged'),
  );
  await expect(page.getByText('Move to Discharged')).toBeVisible();
  await page.screenshot({
    path: `screenshots/${test.info().project.metadata.size}/today-drag.png`,
  });
  await drop();
  await expect(page.getByText(`${longName} discharged`)).toBeVisible();

  await page.context().setOffline(true);
  await showColumn(page, 'Expected');
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await captureScreen(page, 'today-offline');
});

test('a long staff name', async ({ clinic, openDevice }) => {
  await clinic.insertAppointment(
    await clinic.insertCustomer(LONG_NAME),
    '2027-01-12T11:00:00-05:00',
  );
  await assignLongNamedStaff(clinic);
  const page = await openDevice(clinic, 'leo');
  await chooseCardAction(page, LONG_NAME, 'Change staff');
  await expect(
    page.getByRole('radio', { name: LONG_STAFF_NAME }),
  ).toBeVisible();
  await captureScreen(page, 'today-change-staff');
  await closeDialog(page);

  await tapHeaderControl(page, 'Filter by staff: All staff', 'Filter by staff');
  await chooseOption(page, LONG_STAFF_NAME);
  await captureScreen(page, 'today-long-staff');
});

test('a clinic without rooms', async ({ clinic, openDevice }) => {
  await clinic.query('DELETE FROM rooms WHERE clinic_id = $1', [clinic.id]);
  const page = await openDevice(clinic, 'dana');
  await tapHeaderControl(page, 'Rooms', 'Show by room');
  await expect(page.getByText('No rooms yet')).toBeVisible();
  await captureScreen(page, 'today-no-rooms');
});

test('loading and timeout', async ({ clinic, openDevice }) => {
  const page = await openDevice(clinic);
  // Never answered, so the request runs into the app's timeout.
  await page.route('**/board?*', () => {});
  await signIn(page, 'leo');
  await expect(page.getByLabel('Loading')).toBeVisible();
  await captureScreen(page, 'today-loading');

  await expect(page.getByText('This is taking too long')).toBeVisible({
    timeout: 20_000,
  });
  await captureScreen(page, 'today-timeout');
});
