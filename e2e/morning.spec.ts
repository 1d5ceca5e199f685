import type { Page } from '@playwright/test';

import { openAdminSection } from './support/admin';
import {
  checkIn,
  chooseCardAction,
  chooseOption,
  getRegion,
  waitUntilLive,
} from './support/board';
import { startBooking, tapDialogButton } from './support/booking';
import type { Clinic } from './support/Clinic';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

const NAME = 'Wren Calloway';

async function requestRegistration(page: Page, clinic: Clinic): Promise<void> {
  // The development server defaults to the shared demo clinic.
  await page.route('**/devices/requests', route =>
    route.continue({
      postData: { ...route.request().postDataJSON(), clinic_code: clinic.code },
    }),
  );
  await page.goto('/?device=new');
  await page.getByLabel('Device name').fill('Morning desk');
  await page.getByRole('button', { name: 'Request registration' }).tap();
}

test('a second tablet follows a morning on a newly registered one', async ({
  page: frontDesk,
  clinic,
  openDevice,
}) => {
  await clinic.insertCustomer(NAME);
  const secondTablet = await openDevice(clinic, 'dana');
  const expectCard = (status: string, detail: string) =>
    expect(
      getRegion(secondTablet, status).getByRole('button', {
        name: new RegExp(`^${NAME}`),
      }),
    ).toContainText(detail, { timeout: 3_000 });

  await test.step('register and sign in', async () => {
    await requestRegistration(frontDesk, clinic);
    await openAdminSection(secondTablet, 'Requests');
    await secondTablet
      .getByRole('button', { name: 'Approve Morning desk' })
      .tap();
    await tapDialogButton(secondTablet, 'Approve');
    await secondTablet.getByRole('tab', { name: 'Today' }).tap();
    await waitUntilLive(secondTablet);
    await signIn(frontDesk, 'leo');
  });

  await test.step('book', async () => {
    await startBooking(frontDesk, NAME);
    await frontDesk.getByLabel('Start time').fill('11:05');
    await tapDialogButton(frontDesk, /^Book/);
    await expectCard('Expected', '11:05');
  });

  await test.step('check in', async () => {
    await checkIn(frontDesk, NAME, 'Lounge');
    await expectCard('Waiting', 'Lounge');
  });

  await test.step('start treatment', async () => {
    await frontDesk.getByRole('button', { name: `Start: ${NAME}` }).tap();
    await chooseOption(frontDesk, 'Treatment 3');
    await expectCard('In progress', 'Treatment 3');
  });

  await test.step('change room', async () => {
    await chooseCardAction(frontDesk, NAME, 'Change room');
    await chooseOption(frontDesk, 'Recovery 1');
    await expectCard('In progress', 'Recovery 1');
  });

  await test.step('discharge', async () => {
    await frontDesk.getByRole('button', { name: `Discharge: ${NAME}` }).tap();
    await expectCard('Discharged', 'Left');
  });
});
