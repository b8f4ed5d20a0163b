import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { BUTTON_APPEARANCE, SCAN_APPEARANCE, TONES } from './tones';

const MIN_CONTRAST_RATIO = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
const STATUS_COLORS = ['booked', 'checkedIn', 'noShow', 'rejected'];

function combineColors(textColors, backgrounds) {
  return textColors.flatMap((color) => backgrounds.map((background) => ({ color, background })));
}

const TEXT_PAIRS = [
  ...combineColors(['text', 'textMuted', 'onPrimaryContainer', ...STATUS_COLORS], ['background', 'surface']),
  ...combineColors(['primary'], ['surface']),
  ...combineColors(['text'], ['surfaceVariant']),
  ...combineColors(['onHero', 'onHeroMuted'], ['heroStart', 'heroEnd', 'camera']),
  ...combineColors(['passText', 'passTextMuted'], ['passPaper']),
  ...['neutral', 'primary', 'info', 'success', 'warning', 'error'].map((name) => TONES[name]),
  ...['filled', 'destructive', 'camera', 'cameraSelected'].map((name) => BUTTON_APPEARANCE[name]),
  ...Object.values(SCAN_APPEARANCE),
];

/** The WCAG relative luminance of an opaque '#RRGGBB' color. */
function calculateLuminance(hexColor) {
  return hexColor
    .match(/[0-9A-F]{2}/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4))
    .reduce((sum, channel, index) => sum + channel * LUMINANCE_WEIGHTS[index], 0);
}

function calculateContrastRatio(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('has a contrast ratio of at least 4.5 for every text pair of the %s theme', (_, colors) => {
  const readablePairs = TEXT_PAIRS.filter(
    ({ color, background }) =>
      calculateContrastRatio(colors[color], colors[background]) >= MIN_CONTRAST_RATIO,
  );

  expect(readablePairs).toEqual(TEXT_PAIRS);
});
