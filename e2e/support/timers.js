/** Disables the page's new timers of `disabledDelayMs`, so that a temporary state persists for its capture. */
export function disableTimers(page, disabledDelayMs) {
  return page.evaluate((ignoredDelayMs) => {
    const setBrowserTimeout = window.setTimeout;
    window.setTimeout = (callback, delayMs, ...parameters) =>
      delayMs === ignoredDelayMs ? 0 : setBrowserTimeout(callback, delayMs, ...parameters);
  }, disabledDelayMs);
}
