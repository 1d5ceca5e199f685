import {
  chooseRole,
  openAdminSection,
  requestRegistration,
  sendAccessRequest,
  tapDialogButton,
} from './support/admin';
import { expect, test } from './support/fixtures';
import { choosePin, submitSignIn } from './support/signIn';

test(
  'a device that the administrator approves opens sign-in',
  { tag: '@acceptance-1' },
  async ({ page, clinic, openDevice }) => {
    const adminPage = await openDevice(clinic, 'dana');
    await page.goto('/?device=new');
    const code = await page.getByText(/^\w{4}-\w{4}$/).innerText();

    await page.getByLabel('Device name').fill('Lounge iPad');
    await requestRegistration(page, clinic.code);
    await expect(page.getByText('Pending', { exact: true })).toBeVisible();

    await openAdminSection(adminPage, 'Requests');
    await expect(adminPage.getByText(code)).toBeVisible();
    await adminPage.getByRole('button', { name: 'Approve Lounge iPad' }).tap();
    await tapDialogButton(adminPage, 'Approve');

    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  },
);

test(
  'an access request reaches the administrator, whose approval unlocks the app',
  { tag: '@acceptance-2' },
  async ({ clinic, openDevice }) => {
    const adminPage = await openDevice(clinic, 'dana');
    const page = await openDevice(clinic);

    await submitSignIn(page, 'sam');
    await expect(
      page.getByRole('heading', { name: 'Request access' }),
    ).toBeVisible();
    await sendAccessRequest(page);

    await expect(
      adminPage.getByRole('tab', { name: 'Admin, 1' }),
    ).toBeVisible();
    await openAdminSection(adminPage, 'Requests');
    await expect(adminPage.getByText('I start on Thursday.')).toBeVisible();
    await adminPage.getByRole('button', { name: 'Approve Sam Whitlock' }).tap();
    await chooseRole(adminPage, 'Coordinator');
    await tapDialogButton(adminPage, 'Approve');

    await expect(page.getByText('Choose a PIN')).toBeVisible();
    await choosePin(page);
    await page.getByRole('button', { name: /^Account/ }).tap();
    await expect(page.getByText('Coordinator · Test Clinic')).toBeVisible();
  },
);

test('a rejected requester can ask again', async ({ clinic, openDevice }) => {
  const adminPage = await openDevice(clinic, 'dana');
  const page = await openDevice(clinic);
  await submitSignIn(page, 'sam');
  await sendAccessRequest(page);

  await openAdminSection(adminPage, 'Requests');
  await adminPage.getByRole('button', { name: 'Reject Sam Whitlock' }).tap();
  await tapDialogButton(adminPage, 'Reject');

  await expect(page.getByText('Your request was rejected')).toBeVisible();
  await sendAccessRequest(page);
});

test('revoking a membership signs that person out', async ({
  clinic,
  openDevice,
}) => {
  const adminPage = await openDevice(clinic, 'dana');
  const page = await openDevice(clinic, 'leo');

  await openAdminSection(adminPage, 'Staff');
  await adminPage.getByRole('button', { name: /Leo Brandt/ }).tap();
  await tapDialogButton(adminPage, 'Revoke access');
  await tapDialogButton(adminPage, 'Revoke access');

  await expect(page.getByText('Your access was revoked')).toBeVisible();
});
