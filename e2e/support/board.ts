import { expect, type Locator, type Page } from '@playwright/test';

const DRAG_STEP_COUNT = 8;

/** A status column or a room. */
export function getRegion(page: Page, name: string): Locator {
  return page.getByRole('region', { name, exact: true });
}

export async function waitUntilLive(page: Page): Promise<void> {
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
}

export async function chooseOption(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').last().getByText(name, { exact: true }).tap();
}

export async function chooseCardAction(
  page: Page,
  customerName: string,
  action: string,
): Promise<void> {
  await page
    .getByRole('button', { name: `More actions: ${customerName}` })
    .tap();
  await chooseOption(page, action);
}

export async function checkIn(
  page: Page,
  customerName: string,
  roomName: string,
): Promise<void> {
  await page.getByRole('button', { name: `Check in: ${customerName}` }).tap();
  await chooseOption(page, roomName);
  await expect(page.getByText(`${customerName} checked in`)).toBeVisible();
}

async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  await expect(locator).toBeVisible();
  return locator.evaluate(element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

/** Long-presses `source` and moves the finger to `target`. Returns the function that lifts it. */
export async function startTouchDrag(
  source: Locator,
  target: Locator,
): Promise<() => Promise<unknown>> {
  const page = source.page();
  const [from, to] = [await getCenter(source), await getCenter(target)];
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [from],
  });
  await expect(page.getByText('Drop on a status or a room')).toBeVisible();
  // Horizontal first: a browser, unlike a phone, turns a vertical start into scrolling.
  const path = Array.from({ length: DRAG_STEP_COUNT }, (_, index) => ({
    x: from.x + ((to.x - from.x) * (index + 1)) / DRAG_STEP_COUNT,
    y: from.y,
  }));
  for (const point of [...path, to]) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [point],
    });
  }
  return () =>
    session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
}

export async function swipeUp(
  source: Locator,
  distance: number,
): Promise<void> {
  const page = source.page();
  const { x, y } = await getCenter(source);
  const session = await page.context().newCDPSession(page);
  // Sent together, because awaiting each event on a slow machine would make this a long press.
  await Promise.all([
    session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x, y }],
    }),
    ...Array.from({ length: DRAG_STEP_COUNT }, (_, index) =>
      session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [{ x, y: y - (distance * (index + 1)) / DRAG_STEP_COUNT }],
      }),
    ),
  ]);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}
