/** Joins the non-empty parts of a detail line. */
export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}
