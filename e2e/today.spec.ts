import {
  checkIn,
  chooseCardAction,
  chooseOption,
  getRegion,
  startTouchDrag,
  swipeUp,
  waitUntilLive,
} from './support/board';
import type { Clinic } from './support/Clinic';
import { insertTemplates, TEMPLATE_TITLE } from './support/consent';
import { expect, test } from './support/fixtures';
import { restartApp } from './support/signIn';

const NAME = 'Mira Holt';
const WITHIN_THREE_SECONDS = { timeout: 3_000 };

async function bookAppointment(clinic: Clinic): Promise<string> {
  return clinic.insertAppointment(
    await clinic.insertCustomer(NAME),
    '2027-01-12T15:00:00-05:00',
  );
}

test(
  'a second tablet follows check-in and discharge',
  { tag: '@acceptance-7' },
  async ({ clinic, openDevice }) => {
    await bookAppointment(clinic);
    const frontDesk = await openDevice(clinic, 'leo');
    const secondTablet = await openDevice(clinic, 'priya');
    await waitUntilLive(secondTablet);

    await checkIn(frontDesk, NAME, 'Treatment 1');
    await expect(getRegion(secondTablet, 'Waiting')).toContainText(
      /Mira Holt.*Treatment 1/,
      WITHIN_THREE_SECONDS,
    );

    await chooseCardAction(frontDesk, NAME, 'Discharge');
    await expect(getRegion(frontDesk, 'Discharged')).toContainText(NAME);
    await expect(getRegion(secondTablet, 'Discharged')).toContainText(
      NAME,
      WITHIN_THREE_SECONDS,
    );
  },
);

test('a booking inserted by SQL appears live', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice(clinic, 'leo');
  await waitUntilLive(page);

  await bookAppointment(clinic);

  await expect(getRegion(page, 'Expected')).toContainText(
    /Mira Holt.*15:00/,
    WITHIN_THREE_SECONDS,
  );
});

test('a booking moved to tomorrow leaves the board and is on that date', async ({
  clinic,
  openDevice,
}) => {
  const appointmentId = await bookAppointment(clinic);
  const page = await openDevice(clinic, 'leo');
  await expect(getRegion(page, 'Expected')).toContainText(NAME);

  await clinic.query(
    `UPDATE appointments SET start_at = start_at + interval '1 day' WHERE id = $1`,
    [appointmentId],
  );
  await expect(page.getByText('No one on the board')).toBeVisible();

  await page.getByRole('button', { name: /Open another date/ }).tap();
  await chooseOption(page, '13');
  await expect(getRegion(page, 'Expected')).toContainText(NAME);
});

test('a touch drag changes the status', async ({ clinic, openDevice }) => {
  await bookAppointment(clinic);
  const page = await openDevice(clinic, 'leo');
  await checkIn(page, NAME, 'Treatment 1');

  const drop = await startTouchDrag(
    getRegion(page, 'Waiting').getByText(NAME),
    getRegion(page, 'In progress'),
  );
  await drop();

  await expect(page.getByText('Mira Holt is in progress')).toBeVisible();
  await expect(getRegion(page, 'In progress')).toContainText(NAME);
});

test('a touch drag changes the room', async ({ clinic, openDevice }) => {
  await bookAppointment(clinic);
  const page = await openDevice(clinic, 'leo');
  await checkIn(page, NAME, 'Reception');
  await page.getByRole('tab', { name: 'Rooms' }).tap();

  const drop = await startTouchDrag(
    getRegion(page, 'Reception').getByText(NAME),
    getRegion(page, 'Treatment 2'),
  );
  await drop();

  await expect(page.getByText('Mira Holt moved to Treatment 2')).toBeVisible();
  await expect(getRegion(page, 'Treatment 2')).toContainText(NAME);
});

test('a long press without a move changes nothing and opens nothing', async ({
  clinic,
  openDevice,
}) => {
  await bookAppointment(clinic);
  const page = await openDevice(clinic, 'leo');
  const card = getRegion(page, 'Expected').getByText(NAME);

  const drop = await startTouchDrag(card, card);
  await drop();

  await checkIn(page, NAME, 'Lounge');
});

test('a swipe scrolls a column', async ({ demoClinic, openDevice }) => {
  const page = await openDevice(demoClinic, 'leo');
  const firstCard = getRegion(page, 'Expected').getByText('Marcus Webb');
  await expect(firstCard).toBeInViewport();

  await swipeUp(getRegion(page, 'Expected').getByText('Grace Liu'), 400);

  await expect(firstCard).not.toBeInViewport();
});

test('a room chosen after another tablet discharged is refused with the reason', async ({
  clinic,
  openDevice,
}) => {
  await bookAppointment(clinic);
  const firstTablet = await openDevice(clinic, 'leo');
  const secondTablet = await openDevice(clinic, 'priya');
  await checkIn(firstTablet, NAME, 'Lounge');
  await chooseCardAction(firstTablet, NAME, 'Change room');
  await chooseCardAction(secondTablet, NAME, 'Discharge');
  await expect(secondTablet.getByText('Mira Holt discharged')).toBeVisible();

  await chooseOption(firstTablet, 'Treatment 1');

  await expect(
    firstTablet.getByText(
      'Not saved. Mira Holt was updated elsewhere and is now under Discharged.',
    ),
  ).toBeVisible();
  await expect(getRegion(firstTablet, 'Discharged')).toContainText(NAME);
});

test('a walk-in waits, and undo takes the card off the board', async ({
  clinic,
  openDevice,
}) => {
  await clinic.insertCustomer(NAME);
  const page = await openDevice(clinic, 'leo');
  await page.getByRole('button', { name: 'Walk-in', exact: true }).tap();
  await page.getByLabel('Name, phone or chart number').fill('mira');
  await page.getByRole('button', { name: /^Mira Holt, #/ }).tap();
  await page.getByRole('button', { name: /^Procedure/ }).tap();
  await chooseOption(page, 'Skin check');

  await page.getByRole('button', { name: 'Check in', exact: true }).tap();
  await expect(getRegion(page, 'Waiting')).toContainText(
    /Mira Holt.*Walk-in · Skin check.*Any clinician/,
  );

  await page.getByRole('button', { name: 'Undo' }).tap();
  await expect(page.getByText('No one on the board')).toBeVisible();
});

test('a walk-in who has a booking is checked in on that booking', async ({
  clinic,
  openDevice,
}) => {
  await bookAppointment(clinic);
  const page = await openDevice(clinic, 'leo');

  await page.getByRole('button', { name: 'Walk-in', exact: true }).tap();
  await page.getByRole('button', { name: /^Mira Holt, #/ }).tap();
  await page.getByRole('button', { name: 'Use booking' }).tap();
  await chooseOption(page, 'Lounge');

  await expect(getRegion(page, 'Waiting')).toContainText(/Mira Holt.*15:00/);
});

test('without the socket the board polls', async ({ clinic, openDevice }) => {
  const page = await openDevice(clinic, 'leo');
  await page.routeWebSocket(/visits\/stream/, socket => socket.close());
  await restartApp(page);
  await expect(page.getByText('No one on the board')).toBeVisible();

  await bookAppointment(clinic);

  await expect(getRegion(page, 'Expected')).toContainText(NAME);
  await expect(page.getByText('Reconnecting')).toBeVisible();
});

test('a tap on a card opens the chart', async ({ clinic, openDevice }) => {
  await bookAppointment(clinic);
  const page = await openDevice(clinic, 'leo');

  await getRegion(page, 'Expected').getByText(NAME).tap();

  await expect(page.getByRole('heading', { name: NAME })).toBeVisible();
});

test('a card’s menu edits its appointment', async ({ clinic, openDevice }) => {
  await bookAppointment(clinic);
  const page = await openDevice(clinic, 'leo');
  await chooseCardAction(page, NAME, 'Edit appointment');

  await page.getByLabel('Start time').fill('16:00');
  await page.getByRole('button', { name: /16:00 – 16:30$/ }).tap();

  await expect(getRegion(page, 'Expected')).toContainText(/Mira Holt.*16:00/);
});

test('a card’s menu starts a consent for its customer and procedure', async ({
  clinic,
  openDevice,
}) => {
  await bookAppointment(clinic);
  await insertTemplates(clinic);
  const page = await openDevice(clinic, 'priya');
  await chooseCardAction(page, NAME, 'Collect consent');

  await page.getByRole('radio', { name: TEMPLATE_TITLE }).tap();
  await page.getByRole('button', { name: 'Start signing' }).tap();

  await expect(page.getByRole('tab', { name: 'Today' })).toBeHidden();
  expect(
    await clinic.query(
      `SELECT c.name, d.procedure_name FROM consent_documents d
       JOIN customers c ON c.id = d.customer_id WHERE d.clinic_id = $1`,
      [clinic.id],
    ),
  ).toEqual([{ name: NAME, procedure_name: 'Consultation' }]);
});

test('a customer whose ID has no UUID version can be checked in', async ({
  clinic,
  openDevice,
}) => {
  const customerId = clinic.id.replace(/-4(\w{3})-\w/, '-0$1-0');
  await clinic.query(
    'INSERT INTO customers (id, clinic_id, name) VALUES ($1, $2, $3)',
    [customerId, clinic.id, NAME],
  );
  await clinic.insertAppointment(customerId, '2027-01-12T15:00:00-05:00');
  const page = await openDevice(clinic, 'leo');

  await checkIn(page, NAME, 'Lounge');

  await expect(getRegion(page, 'Waiting')).toContainText(NAME);
});
