/** Reloads `page` with a 12-hour clock and weeks from Sunday, in the fields that expo-localization reads. */
export async function reloadWithUsCalendar(page) {
  await page.addInitScript(() => {
    const { resolvedOptions } = Intl.DateTimeFormat.prototype;
    Intl.DateTimeFormat.prototype.resolvedOptions = function resolveUsOptions() {
      return { hourCycle: 'h12', weekInfo: { firstDay: 1 }, ...resolvedOptions.call(this) };
    };
  });
  await page.reload();
}
