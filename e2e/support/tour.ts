import { AxeBuilder } from '@axe-core/playwright';
import { layoutFaults, withLargeText } from './layout';
import { expect, test } from './test';

export const LONG_NAME = 'Sir Bartholomew Wigglesworth of Pembroke';

const LAYOUT_DELAY_MS = 200;
const SIZES = {
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
};
/** A catalogue key, a placeholder or a missing value that reached the screen. */
const RAW_TEXT = /\b[a-z]+\.[a-z]+[A-Z.]\w+|\{\{|\bundefined\b|\bNaN\b|\[object/;

async function captureScreenshots(page, name) {
  for (const [size, viewport] of Object.entries(SIZES)) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `${process.env.SCREENSHOTS}/${size}/${name}.png` });
  }
  await withLargeText(page, async () => {
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `${process.env.SCREENSHOTS}/large-text/${name}.png` });
  });
}

async function inspect(page, name) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], preload: false })
    .analyze();
  expect
    .soft(
      violations.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`),
      name,
    )
    .toEqual([]);
  expect.soft(await page.locator('body').innerText(), name).not.toMatch(RAW_TEXT);
  expect.soft(await layoutFaults(page), name).toEqual([]);
  expect.soft(await withLargeText(page, () => layoutFaults(page)), `${name} with text at 200%`).toEqual([]);
}

/**
 * A walk through a feature's screens and states. At each `stop`, `npm test` checks accessibility
 * and layout, and `npm run screenshots` takes a picture at each size.
 */
export function tour(feature, walk) {
  test(`tour: ${feature}`, { tag: '@a11y' }, async ({ app, model, page, context }) => {
    test.slow();
    const stop = (state) =>
      (process.env.SCREENSHOTS ? captureScreenshots : inspect)(page, `${feature}-${state}`);
    await walk({ app, model, page, context, stop });
  });
}
