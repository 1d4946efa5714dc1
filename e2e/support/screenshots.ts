import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { resolve } from 'node:path';

import { REPOSITORY_DIRECTORY } from '../../dev/scripts/processes';
import { getVisible } from './onboarding';
import { findTextDefects } from './text-defects';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const TRANSITION_DURATION_MS = 400;
// react-native-web removes the role of a modal that another modal covers; a phone has no such element.
const COVERED_MODAL_SELECTOR = '[aria-modal]:not([role])';

/** Saves screenshots/<language>/<name>.png and reports WCAG violations and text defects without ending the test. */
export async function captureScreen(page: Page, name: string) {
  const variant = test.info().project.name.replace('screenshots-', '');
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.screenshot({ path: resolve(REPOSITORY_DIRECTORY, 'screenshots', variant, `${name}.png`) });
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .exclude(COVERED_MODAL_SELECTOR)
    .setLegacyMode()
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
  );
  expect.soft(descriptions, `Accessibility violations on screen=${name}`).toEqual([]);
  expect.soft(await page.evaluate(findTextDefects), `Text defects on screen=${name}`).toEqual([]);
}

/** Scrolls the topmost screen's `testId` into view, then captures the screen. */
export async function captureScreenAt(
  page: Page,
  testId: string,
  name: string,
  block: ScrollLogicalPosition = 'center',
) {
  await getVisible(page, testId).evaluate((element, options) => element.scrollIntoView(options), { block });
  await captureScreen(page, name);
}
