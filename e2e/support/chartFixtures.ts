import type { Page } from '@playwright/test';

import { openChart, selectChartTab } from './chart';
import { test as baseTest } from './fixtures';

export const CUSTOMER_NAME = 'Mira Holt';

interface ChartFixtures {
  /** A customer of `clinic` named CUSTOMER_NAME, whose chart is empty. */
  customerId: string;
  /** Signs in on a new device and opens that customer's chart, on the role's default tab unless given one. */
  openChartAs(staffId: string, tabName?: string): Promise<Page>;
}

export const test = baseTest.extend<ChartFixtures>({
  customerId: [
    async ({ clinic }, provide) =>
      provide(await clinic.insertCustomer(CUSTOMER_NAME)),
    { auto: true },
  ],
  openChartAs: ({ clinic, openDevice }, provide) =>
    provide(async (staffId, tabName) => {
      const page = await openDevice(clinic, staffId);
      await openChart(page, CUSTOMER_NAME);
      if (tabName) {
        await selectChartTab(page, tabName);
      }
      return page;
    }),
});

export { expect } from './fixtures';
