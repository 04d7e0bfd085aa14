import { formatHexColor, parseHexColor } from '../utils/hexColor';

const COLORS = {
  background: '#07080d',
  card: '#14151b',
  raised: '#23242b',
  selected: '#383940',
  track: '#383940',
  hairline: '#ffffff1a',
  overlay: '#05060ab8',
  panel: '#07080de6',
  backdrop: '#000000b3',
  text: '#fafafa',
  textSecondary: '#a1a1aa',
  accent: '#10b981',
  accentText: '#34d399',
  accentTint: '#10b98124',
  accentBorder: '#10b98166',
  accentOverlay: '#06291fd9',
  onAccent: '#03130d',
  amber: '#fbbf24',
  amberTint: '#fbbf241f',
  amberBorder: '#fbbf2459',
  amberOverlay: '#1f1806e6',
  amberPanel: '#1f1a0ef2',
  danger: '#fb7185',
  dangerTint: '#fb71851f',
  nightSky: '#0d1533',
  canvas: '#090d1f',
  constellation: '#8fb0e8',
  userConstellation: '#f9a8d4',
};

// Green and blue as fractions of red. Enough to lift text over a contrast of 4.5 on black.
const RED_MODE_CHANNEL_GAINS = [1, 0.14, 0.1];
export const LUMA_WEIGHTS = [0.299, 0.587, 0.114];

// Red has a fifth of white's luminance, so converted mid-tones would be too dim for text.
const RED_MODE_OVERRIDES = {
  background: '#000000',
  card: '#110201',
  raised: '#1d0403',
  selected: '#300705',
  track: '#520b08',
  hairline: '#ff241938',
  panel: '#000000e6',
  text: '#ff2419',
  textSecondary: '#f02218',
  accent: '#f02218',
  accentText: '#ff2419',
  onAccent: '#000000',
  amber: '#ff2419',
  danger: '#ff2419',
  constellation: '#f02218',
  userConstellation: '#ff2419',
};

const FONTS = {
  display: 'Marcellus_400Regular',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
};

const RADII = { sheet: 28, panel: 24, card: 20, button: 16, chip: 10 };

export const TOUCH_TARGET_SIZE = 44;
export const SCREEN_PADDING = 16;

/** Maps '#rrggbb' or '#rrggbbaa' to the red of the same luma, and keeps the alpha digits. */
function convertToRed(hexColor) {
  const channels = parseHexColor(hexColor);
  const luma = LUMA_WEIGHTS.reduce((sum, weight, index) => sum + weight * channels[index], 0);
  return formatHexColor(RED_MODE_CHANNEL_GAINS.map((gain) => gain * luma)) + hexColor.slice(7);
}

export const NORMAL_THEME = {
  isRed: false,
  colors: COLORS,
  fonts: FONTS,
  radii: RADII,
  convertColor: (hexColor) => hexColor,
};

export const RED_THEME = {
  ...NORMAL_THEME,
  isRed: true,
  colors: {
    ...Object.fromEntries(Object.entries(COLORS).map(([name, hex]) => [name, convertToRed(hex)])),
    ...RED_MODE_OVERRIDES,
  },
  convertColor: convertToRed,
};
