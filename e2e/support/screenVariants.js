const PHONE_VIEWPORT = { width: 390, height: 844 };

function buildVariant(name, overrides) {
  return { name, colorScheme: 'light', viewport: PHONE_VIEWPORT, fontScale: 1, ...overrides };
}

/** The variant that a page opens in. */
export const INITIAL_VARIANT = buildVariant('light');
export const AUDITED_VARIANTS = [buildVariant('dark', { colorScheme: 'dark' }), INITIAL_VARIANT];

const VARIANTS = [
  buildVariant('narrow', { viewport: { width: 320, height: 640 } }),
  buildVariant('wide', { viewport: { width: 430, height: 932 } }),
  buildVariant('tablet', { viewport: { width: 820, height: 1180 } }),
  buildVariant('large-text', { fontScale: 2 }),
  ...AUDITED_VARIANTS,
];

function findVariant(name) {
  const variant = VARIANTS.find((candidate) => candidate.name === name);
  if (variant) return variant;
  const knownNames = VARIANTS.map((candidate) => candidate.name).join(', ');
  throw new Error(`SCREEN_VARIANTS has the unknown name "${name}"; expected one of ${knownNames}`);
}

export const CAPTURED_VARIANTS = (process.env.SCREEN_VARIANTS || 'narrow,dark,light')
  .split(',')
  .map(findVariant);
