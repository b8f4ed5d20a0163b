/** Activates dev/polyfills/fontScale.js on each load of `page`. */
export async function enableFontScaling(page) {
  await page.addInitScript(() => localStorage.setItem('preview.fontScale', 1));
}

/** Changes the simulated system text size. It has no effect without enableFontScaling. */
export async function setFontScale(page, fontScale) {
  await page.evaluate((value) => {
    if (!localStorage.getItem('preview.fontScale')) return;
    // Not setItem, which a test of full storage replaces.
    localStorage['preview.fontScale'] = value;
    visualViewport.dispatchEvent(new Event('resize'));
  }, fontScale);
}
