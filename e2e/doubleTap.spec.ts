import type { Page } from '@playwright/test';
import {
  expect,
  getButton,
  openScenario,
  openTab,
  test,
} from './support/preview';
import { planRoute, tapDepartureSlider } from './support/routes';

/**
 * Taps the button `name`, and returns whether its successor `nextName` would take a
 * second tap at the moment it appears. Two real taps would depend on the machine's speed.
 */
async function isSuccessorExposed(
  page: Page,
  name: string,
  nextName: string,
): Promise<boolean> {
  const result = await page.evaluateHandle(
    label => ({
      isExposed: new Promise<boolean>(resolve => {
        new MutationObserver(() => {
          const button = document.querySelector(`[aria-label="${label}"]`);
          if (button) {
            const { x, y, width, height } = button.getBoundingClientRect();
            const target = document.elementFromPoint(
              x + width / 2,
              y + height / 2,
            );
            resolve(button.contains(target));
          }
        }).observe(document.body, {
          subtree: true,
          childList: true,
          attributes: true,
        });
      }),
    }),
    nextName,
  );
  await getButton(page, name).tap();
  return result.evaluate(({ isExposed }) => isExposed);
}

test('a double tap on "Plan for now" does not reach Start', async ({
  page,
}) => {
  await openScenario(page, 'empty');
  await planRoute(page, 'Town Hall');
  await tapDepartureSlider(page, 0.5);

  expect(await isSuccessorExposed(page, 'Plan for now', 'Start')).toBe(false);
});

test('a double tap does not reach the screen that it opens', async ({
  page,
}) => {
  await openScenario(page, 'first-launch');

  expect(await isSuccessorExposed(page, 'Skip', 'Use my location')).toBe(false);
});

test('a double tap does not answer the dialog that it opens', async ({
  page,
}) => {
  await openScenario(page, 'empty');
  await openTab(page, 'Settings');

  expect(await isSuccessorExposed(page, 'Delete all data', 'Delete')).toBe(
    false,
  );
});
