import { expect } from '@playwright/test';

const TABLET_VIEWPORT = { width: 1000, height: 800 };
const CONTENT_COLUMN = { left: 200, right: 800 };

function listControlsOutsideColumn(page) {
  const roles = ['button', 'checkbox', 'heading', 'radio', 'searchbox', 'tab', 'textbox'];
  const controls = roles.map((role) => page.getByRole(role)).reduce((union, locator) => union.or(locator));
  return controls.evaluateAll(
    (elements, column) =>
      elements
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          return left < column.left || right > column.right;
        })
        .map((element) => element.ariaLabel ?? element.textContent),
    CONTENT_COLUMN,
  );
}

/** Resizes the page to a tablet, and fails the test on a heading or control outside the centered column. */
export async function expectCenteredOnTablet(page) {
  await page.setViewportSize(TABLET_VIEWPORT);
  await expect.poll(() => listControlsOutsideColumn(page)).toEqual([]);
}
