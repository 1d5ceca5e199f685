import {
  test as baseTest,
  type BrowserContext,
  expect,
  type Page,
} from '@playwright/test';
import { userInfo } from 'node:os';
import { defaults, Pool } from 'pg';

import { Clinic } from './Clinic';
import { databaseUrl } from './environment';
import { signIn } from './signIn';

// As libpq and pgx do when the URL names no user.
defaults.user = userInfo().username;

interface TestFixtures {
  /** A clinic of this test's own, with staff, rooms, procedure types and opening hours. */
  clinic: Clinic;
  /** The seeded clinic, which all tests share. Only read from it. */
  demoClinic: Clinic;
  /** Opens the app on a new approved device, in its own browser context, and signs in if given a staff ID. */
  openDevice(clinic: Clinic, staffId?: string): Promise<Page>;
}

export const test = baseTest.extend<TestFixtures, { pool: Pool }>({
  pool: [
    async ({}, provide) => {
      const pool = new Pool({ connectionString: databaseUrl, max: 2 });
      await provide(pool);
      await pool.end();
    },
    { scope: 'worker' },
  ],
  clinic: async ({ pool }, provide) => provide(await Clinic.create(pool)),
  demoClinic: async ({ pool }, provide) =>
    provide(await Clinic.find(pool, 'RIVERSIDE')),
  async openDevice({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (clinic, staffId) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error));
      await page.addInitScript(
        secret => sessionStorage.setItem('test/keychain/device-secret', secret),
        await clinic.insertApprovedDevice(),
      );
      await page.goto('/?device=test');
      if (staffId) {
        await signIn(page, staffId);
      }
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
