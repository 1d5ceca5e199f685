import {
  getDayCell,
  insertBusyMonth,
  openCalendar,
  showDayView,
} from './support/calendar';
import { VIEWPORTS } from './support/environment';
import { expect, test } from './support/fixtures';

const TOMORROW_AT_TEN = '2027-01-13T10:00:00-05:00';

test(
  'the month of a new clinic shows zero on every day',
  { tag: '@acceptance-3' },
  async ({ clinic, openDevice }) => {
    const page = await openDevice(clinic, 'leo');

    await openCalendar(page);

    const month = page.getByRole('radiogroup', { name: 'January 2027' });
    await expect(month.getByText('0', { exact: true })).toHaveCount(31);
  },
);

test('the month and its day list follow a desktop booking and cancellation', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice(clinic, 'leo');
  await openCalendar(page);
  const cell = getDayCell(page, '13 January');
  await cell.tap();
  await expect(cell).toHaveAccessibleName(/0 appointments/);

  const id = await clinic.insertAppointment(
    await clinic.insertCustomer('Mira Holt'),
    TOMORROW_AT_TEN,
  );
  await expect(cell).toHaveAccessibleName(/1 appointment/);
  await expect(
    page.getByRole('button', { name: /10:00.*Mira Holt/ }),
  ).toBeVisible();

  await clinic.query(
    `UPDATE appointments SET status = 'cancelled' WHERE id = $1`,
    [id],
  );
  await expect(cell).toHaveAccessibleName(/0 appointments/);
});

test('the day view shows overlapping desktop bookings live and side by side', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice(clinic, 'leo');
  await openCalendar(page);
  await getDayCell(page, '13 January').tap();
  await showDayView(page);
  await expect(
    page.getByRole('button', { name: 'Book 10:00 with Dr. Hana Seo' }),
  ).toBeVisible();

  for (const name of ['Mira Holt', 'Ben Carter']) {
    await clinic.insertAppointment(
      await clinic.insertCustomer(name),
      TOMORROW_AT_TEN,
    );
  }

  const blocks = page.getByRole('button', { name: /, 10:00 · Consultation/ });
  await expect(blocks).toHaveCount(2);
  const [left, right] = await blocks.evaluateAll(elements =>
    elements.map(element => element.getBoundingClientRect().toJSON()),
  );
  expect(right.top).toBe(left.top);
  expect(right.left).toBeGreaterThanOrEqual(left.right - 1);
});

test('a known customer is booked from a free slot in at most five taps', async ({
  clinic,
  openDevice,
}) => {
  await clinic.insertCustomer('Mira Holt');
  const page = await openDevice(clinic, 'leo');
  await openCalendar(page);
  await getDayCell(page, '13 January').tap();

  await page
    .getByRole('button', {
      name: 'Book 09:00 – 18:00, free with Dr. Omar Haddad',
    })
    .tap();
  await expect(page.getByLabel('Name, phone or chart number')).toBeFocused();
  await page.keyboard.type('holt');
  await expect(page.getByText('1 match')).toBeVisible();
  await page.getByRole('button', { name: /^Mira Holt/ }).tap();
  await page.getByRole('button', { name: /^Procedure/ }).tap();
  await page
    .getByRole('dialog', { name: 'Procedure' })
    .getByText('Consultation')
    .tap();
  await page.getByRole('button', { name: 'Book 09:00 – 09:30' }).tap();

  await expect(
    page.getByRole('button', { name: /09:00.*Mira Holt.*Dr. Omar Haddad/ }),
  ).toBeVisible();
});

test('an evening booking on 31 January is counted in January, although it is February in UTC', async ({
  clinic,
  openDevice,
}) => {
  await clinic.insertAppointment(
    await clinic.insertCustomer('Mira Holt'),
    '2027-01-31T20:30:00-05:00',
  );
  const page = await openDevice(clinic, 'leo');
  await openCalendar(page);

  await expect(getDayCell(page, '31 January')).toHaveAccessibleName(
    /1 appointment/,
  );
  await page.getByRole('button', { name: 'Next month' }).tap();
  await expect(getDayCell(page, '1 February')).toHaveAccessibleName(
    /0 appointments/,
  );
});

test('an evening booking is listed on its date in the clinic’s time zone', async ({
  clinic,
  openDevice,
}) => {
  await clinic.insertAppointment(
    await clinic.insertCustomer('Mira Holt'),
    '2027-01-31T20:30:00-05:00',
  );
  const page = await openDevice(clinic, 'leo');
  await openCalendar(page);

  await getDayCell(page, '31 January').tap();

  await expect(
    page.getByRole('button', { name: /20:30.*Mira Holt/ }),
  ).toBeVisible();
});

test('swiping left opens the next month', async ({ clinic, openDevice }) => {
  const page = await openDevice(clinic, 'leo');
  await openCalendar(page);
  await expect(getDayCell(page, '31 January')).toBeVisible();

  const devtools = await page.context().newCDPSession(page);
  for (const x of [600, 570, 520, 450, 400]) {
    await devtools.send('Input.dispatchTouchEvent', {
      type: x === 600 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y: 400 }],
    });
  }
  await devtools.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });

  await expect(getDayCell(page, '1 February')).toBeVisible();
});

for (const [size, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(`3,000 appointments in a month, at ${size} size`, () => {
    test.use({ viewport });
    test.beforeEach(({ clinic }) => insertBusyMonth(clinic));

    test('the month counts them and scrolls to the last of a day’s 150', async ({
      clinic,
      openDevice,
    }) => {
      const page = await openDevice(clinic, 'leo');
      await openCalendar(page);
      await expect(page.getByLabel(/, 150 appointments/)).toHaveCount(20);
      await getDayCell(page, '13 January').tap();

      await page.getByText('150 appointments', { exact: true }).hover();

      const lastRow = page.getByText('17:10', { exact: true }).last();
      // The virtualized list grows as it scrolls, so one wheel event does not reach its end.
      await expect(async () => {
        await page.mouse.wheel(0, 20_000);
        await expect(lastRow).toBeInViewport({
          timeout: 500,
        });
      }).toPass({ intervals: [0] });
    });

    test('the day view scrolls to the last of its 150 and opens it', async ({
      clinic,
      openDevice,
    }) => {
      const page = await openDevice(clinic, 'leo');
      await openCalendar(page);
      await getDayCell(page, '13 January').tap();
      await showDayView(page);
      await expect(
        page.getByLabel(/^Customer \d+, .* · Consultation, /),
      ).toHaveCount(150);

      await page.getByLabel(/^Customer 150, .* · Consultation, /).tap();

      await expect(page.getByRole('dialog')).toContainText('Customer 150');
    });
  });
}
