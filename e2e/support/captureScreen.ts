import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

/** Saves screenshots/<size>/<name>.png, and fails on a serious accessibility violation. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await expect(
    page.getByRole('dialog').last().or(page.locator('body')).last(),
  ).toBeInViewport({ ratio: 0.999 });
  await page.screenshot({
    path: `screenshots/${test.info().project.metadata.size}/${name}.png`,
  });

  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations
    .filter(
      violation =>
        violation.impact === 'serious' || violation.impact === 'critical',
    )
    .flatMap(violation =>
      violation.nodes.map(
        node =>
          `${violation.id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')}`,
      ),
    );
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}
