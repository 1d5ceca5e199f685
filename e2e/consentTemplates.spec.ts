import type { Page } from '@playwright/test';

import { openAdminSection } from './support/admin';
import { getButton, insertTemplates, TEMPLATE_TITLE } from './support/consent';
import { expect, test } from './support/fixtures';

async function openTemplate(page: Page): Promise<void> {
  await openAdminSection(page, 'Consent templates');
  await page.getByText(TEMPLATE_TITLE).tap();
}

test('an administrator writes a template without seeing HTML', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice(clinic, 'dana');
  await openAdminSection(page, 'Consent templates');
  await getButton(page, 'New template').tap();

  await page.getByLabel('Title').fill('Peel consent');
  await page.getByLabel('1. Paragraph').fill('If a<b, I, ');
  await getButton(page, 'Insert name').tap();
  await page.getByRole('switch', { name: 'Bold' }).tap();
  await getButton(page, '+ List item').tap();
  await page.getByLabel('2. List item').fill('Redness');
  await page.getByLabel('Check 1', { exact: true }).fill('I agree.');
  await getButton(page, 'Save').tap();

  await expect(page.getByText('Version 1 · 1 required check')).toBeVisible();
  expect(
    await clinic.query(
      'SELECT body_html FROM consent_templates WHERE clinic_id = $1',
      [clinic.id],
    ),
  ).toEqual([
    {
      body_html:
        '<p><strong>If a&lt;b, I, [Customer name]</strong></p><ul><li>Redness</li></ul>',
    },
  ]);
});

test.describe('an existing template', () => {
  test.beforeEach(({ clinic }) => insertTemplates(clinic));

  test('an edit increments the version', async ({ clinic, openDevice }) => {
    const page = await openDevice(clinic, 'dana');
    await openTemplate(page);
    await getButton(page, 'Edit').tap();

    await getButton(page, 'Move down').tap();
    await getButton(page, 'Save').tap();

    await expect(page.getByText('Version 2', { exact: true })).toBeVisible();
  });

  test('saving without an edit keeps the desktop program’s HTML', async ({
    clinic,
    openDevice,
  }) => {
    const bodyHtml = '<p>Avoid the <b>sun</b>.</p>';
    await clinic.query(
      'UPDATE consent_templates SET body_html = $2 WHERE clinic_id = $1',
      [clinic.id, bodyHtml],
    );
    const page = await openDevice(clinic, 'dana');
    await openTemplate(page);
    await getButton(page, 'Edit').tap();

    await getButton(page, 'Save').tap();

    await expect(getButton(page, 'Deactivate')).toBeVisible();
    expect(
      await clinic.query(
        'SELECT DISTINCT body_html FROM consent_templates WHERE clinic_id = $1',
        [clinic.id],
      ),
    ).toEqual([{ body_html: bodyHtml }]);
  });

  test('an edit keeps the desktop program’s struck text', async ({
    clinic,
    openDevice,
  }) => {
    await clinic.query(
      `UPDATE consent_templates SET body_html = '<p>I <del>do not</del> agree</p>' WHERE clinic_id = $1`,
      [clinic.id],
    );
    const page = await openDevice(clinic, 'dana');
    await openTemplate(page);
    await getButton(page, 'Edit').tap();

    await page.getByLabel('1. Paragraph').fill('I do not agree today');
    await getButton(page, 'Save').tap();

    await expect(getButton(page, 'Deactivate')).toBeVisible();
    expect(
      await clinic.query(
        'SELECT body_html FROM consent_templates WHERE clinic_id = $1 AND title = $2',
        [clinic.id, TEMPLATE_TITLE],
      ),
    ).toEqual([{ body_html: '<p>I <s>do not</s> agree today</p>' }]);
  });

  test('saving names a character that cannot be printed', async ({
    clinic,
    openDevice,
  }) => {
    const page = await openDevice(clinic, 'dana');
    await openTemplate(page);
    await getButton(page, 'Edit').tap();

    await page.getByLabel('1. Heading').fill('Risks 😀');
    await getButton(page, 'Save').tap();

    await expect(
      page.getByText('The PDF can’t print these characters: 😀').first(),
    ).toBeVisible();
  });

  test('it can be deactivated', async ({ clinic, openDevice }) => {
    const page = await openDevice(clinic, 'dana');
    await openTemplate(page);

    await getButton(page, 'Deactivate').tap();

    await expect(getButton(page, 'Activate')).toBeVisible();
  });
});
