import { formatDegrees } from '../../../utils/formatSky';

/** "+25°" or "−3.4°": a small correction keeps one decimal. */
export function formatOffset(offsetDeg) {
  const text = formatDegrees(offsetDeg, Math.abs(offsetDeg) < 9.95 ? 1 : 0);
  return offsetDeg > 0 ? `+${text}` : text;
}
