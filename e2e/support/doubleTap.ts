import type { Locator } from '@playwright/test';

const TAP_INTERVAL_MS = 150;

/** Taps the middle of `control` twice. The page's timers are controlled, so load cannot lengthen the interval. */
export async function doubleTap(control: Locator): Promise<void> {
  const page = control.page();
  await control.tap({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);

  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(60_000);
  await tap();
  await page.clock.runFor(TAP_INTERVAL_MS);
  await tap();
  await page.clock.resume();
}
