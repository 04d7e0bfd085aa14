import { computeMoonAppearance } from '../astronomy/moonAppearance';
import { MoonFigure } from './svg/MoonFigure';
import { SvgPicture } from './svg/SvgPicture';

/**
 * The Moon in a square of `size`: as `observer` sees it at `time`, or else with the
 * `illuminatedFraction` and angles of MoonFigure. It is decorative.
 */
export function MoonDisc({ size, time, observer, style, ...givenAppearance }) {
  const appearance = time ? computeMoonAppearance(time, observer) : givenAppearance;
  return (
    <SvgPicture width={size} height={size} style={style}>
      <MoonFigure x={size / 2} y={size / 2} radius={size / 2} {...appearance} />
    </SvgPicture>
  );
}
