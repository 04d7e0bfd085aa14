import { interpolateLinear } from '../astronomy/angles';

/** Converts '#rrggbb' or '#rrggbbaa' to its display-space channels, each in [0, 1]. */
export function parseHexColor(hexColor) {
  return hexColor.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255);
}

function formatChannel(value) {
  return Math.round(255 * value)
    .toString(16)
    .padStart(2, '0');
}

/** The inverse of parseHexColor. */
export function formatHexColor(channels) {
  return `#${channels.map(formatChannel).join('')}`;
}

/** Returns the hex colour at `fraction` of the way from `channels` to `otherChannels`. */
export function mixColors(channels, otherChannels, fraction) {
  return formatHexColor(
    channels.map((value, index) => interpolateLinear(value, otherChannels[index], fraction)),
  );
}

/** Appends `opacity`, in [0, 1], to '#rrggbb'. */
export function addOpacity(hexColor, opacity) {
  return hexColor + formatChannel(opacity);
}
