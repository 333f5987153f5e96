import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';

import {scaleText, waitForStableDocument} from './pageScripts';

const OUTPUT_DIRECTORY = 'output/screenshots';
const NARROW_VIEWPORT = {width: 320, height: 693};
const LARGE_FONT_SCALE = 2;
const MIN_DOCUMENT_HEIGHT = 560;
const DOCUMENT_VARIANTS = {
  wide: {colorScheme: 'light', width: 820},
  narrow: {colorScheme: 'light', width: NARROW_VIEWPORT.width},
  dark: {colorScheme: 'dark', width: 390},
  light: {colorScheme: 'light', width: 390},
};
const FAILING_IMPACTS = ['serious', 'critical'];
// This rule concerns a browser's keyboard scrolling, which a phone does not have.
const INAPPLICABLE_RULES = ['scrollable-region-focusable'];

async function saveScreenshot(page, fileName, options) {
  await page.evaluate(waitForStableDocument);
  await page.screenshot({
    path: `${OUTPUT_DIRECTORY}/${fileName}.png`,
    animations: 'disabled',
    ...options,
  });
}

async function setFontScale(page, fontScale) {
  // A public page has no simulated device.
  await page.evaluate(scale => window.lapelDevice?.setFontScale(scale), fontScale);
  await page.evaluate(waitForStableDocument);
}

async function checkAccessibility(page, description) {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .disableRules(INAPPLICABLE_RULES)
    .analyze();
  const failures = violations
    .filter(({impact}) => FAILING_IMPACTS.includes(impact))
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
  expect.soft(failures, `accessibility violations in ${description}`).toEqual([]);
}

/**
 * Saves the current screen as `<name>.<variant>.png`, and fails the test on a serious accessibility
 * violation. Waits for the skeletons to disappear unless `isLoading` is set.
 */
export async function captureScreen(page, name, {isLoading = false} = {}) {
  const skeleton = page.getByRole('progressbar', {name: 'Loading', exact: true}).first();
  await page.evaluate(waitForStableDocument);
  await expect(skeleton).toBeVisible({visible: isLoading});

  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({colorScheme});
    await saveScreenshot(page, `${name}.${colorScheme}`);
    // A held request would reach the app's timeout during the analysis.
    if (!isLoading) {
      await checkAccessibility(page, `${name}.${colorScheme}`);
    }
  }

  const originalViewport = page.viewportSize();
  await page.setViewportSize(NARROW_VIEWPORT);
  await saveScreenshot(page, `${name}.narrow`);
  await setFontScale(page, LARGE_FONT_SCALE);
  const restoreTextHandle = await page.evaluateHandle(scaleText, LARGE_FONT_SCALE);
  await saveScreenshot(page, `${name}.large-text`);
  await restoreTextHandle.evaluate(restoreText => restoreText());
  await page.setViewportSize(originalViewport);
  await setFontScale(page, 1);
}

/** Like `captureScreen`, for the full length of a mail or a public page. */
export async function captureDocument(page, name) {
  for (const [variant, {colorScheme, width}] of Object.entries(DOCUMENT_VARIANTS)) {
    await page.emulateMedia({colorScheme});
    await page.setViewportSize({width, height: MIN_DOCUMENT_HEIGHT});
    await saveScreenshot(page, `${name}.${variant}`, {fullPage: true});
    if (variant === colorScheme) {
      await checkAccessibility(page, `${name}.${variant}`);
    }
  }
}
