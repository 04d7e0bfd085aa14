import { NORMAL_THEME, RED_THEME } from './theme';

// WCAG 2.2 relative luminance and contrast ratio.
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...hexColors) {
  const luminances = hexColors.map((hexColor) => computeLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['normal', NORMAL_THEME],
  ['red', RED_THEME],
])('the %s theme', (_, { colors }) => {
  test.each([
    ['text', 'selected'],
    ['textSecondary', 'raised'],
    ['accentText', 'raised'],
    ['amber', 'raised'],
    ['danger', 'raised'],
    ['onAccent', 'accent'],
  ])('has a contrast of 4.5 for %s on %s', (foreground, background) => {
    expect(computeContrastRatio(colors[foreground], colors[background])).toBeGreaterThan(4.5);
  });
});
