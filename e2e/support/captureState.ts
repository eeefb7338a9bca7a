import type { Page } from '@playwright/test';
import { expect, test } from './preview';

const OUTPUT_DIRECTORY = 'screenshots';
const SMALL_VIEWPORT = { width: 320, height: 568 };
const LARGE_TEXT_SCALE = 1.3;
const REDRAW_DELAY_MS = 900;

/** Scales every text style, as the system's text size setting does on a phone. */
function scaleText(scale: number): void {
  const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]);
  for (const { style } of rules.filter(rule => rule instanceof CSSStyleRule)) {
    for (const property of ['font-size', 'line-height']) {
      const value = style.getPropertyValue(property);
      if (value.endsWith('px')) {
        style.setProperty(property, `${parseFloat(value) * scale}px`);
      }
    }
  }
}

async function saveScreenshot(
  page: Page,
  variant: string,
  name: string,
): Promise<void> {
  await page.waitForTimeout(REDRAW_DELAY_MS);
  await expect(page.locator('.map [aria-busy=true]:visible')).toHaveCount(0);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant}/${name}.png` });
}

/**
 * Declares a state to capture in light and dark. `showState` must wait until the
 * state is visible. A main screen is also captured small, and with large text.
 */
export function captureState(
  name: string,
  showState: (page: Page) => Promise<void>,
  { isMainScreen = false } = {},
): void {
  test(name, async ({ page }) => {
    await showState(page);
    await saveScreenshot(page, 'light', name);
    await page.emulateMedia({ colorScheme: 'dark' });
    await saveScreenshot(page, 'dark', name);
  });

  if (isMainScreen) {
    test.describe('small phone', () => {
      test.use({ viewport: SMALL_VIEWPORT });
      test(name, async ({ page }) => {
        await showState(page);
        await saveScreenshot(page, 'small', name);
        await page.evaluate(scaleText, LARGE_TEXT_SCALE);
        await saveScreenshot(page, 'small-large-text', name);
      });
    });
  }
}
