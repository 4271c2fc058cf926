import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

/** Saves a screenshot at each width, and fails on a serious accessibility violation. */
export async function checkScreen(page: Page, name: string) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    // Layout callbacks run in the frames after a resize.
    await page.evaluate(
      () => new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
    await page.screenshot({ path: `build/screenshots/${viewport.width}/${name}.png` });
  }
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
  expect(seriousViolations).toEqual([]);
}
