import { DEG_TO_RAD } from '../../astronomy/angles';
import { computeSmoothstep } from '../../astronomy/interpolation';

/**
 * Returns getHeightM(eastM, northM) for a layout's `ground`. Each of `ground.levels`, in order,
 * sets the height inside an ellipse and blends into the previous result over `falloff` metres.
 */
export function createHeightFunction({ height: baseHeightM = 0, levels = [] }) {
  const ellipses = levels.map(({ at = [0, 0], size, azimuthDeg = 0, height, falloff }) => ({
    eastM: at[0],
    northM: at[1],
    radiusX: size[0] / 2,
    radiusY: size[1] / 2,
    sine: Math.sin(azimuthDeg * DEG_TO_RAD),
    cosine: Math.cos(azimuthDeg * DEG_TO_RAD),
    height,
    falloff,
  }));

  return function getHeightM(eastM, northM) {
    let heightM = baseHeightM;
    for (let index = 0; index < ellipses.length; index += 1) {
      const ellipse = ellipses[index];
      const offsetEast = eastM - ellipse.eastM;
      const offsetNorth = northM - ellipse.northM;
      const x = (offsetEast * ellipse.cosine - offsetNorth * ellipse.sine) / ellipse.radiusX;
      const y = (offsetEast * ellipse.sine + offsetNorth * ellipse.cosine) / ellipse.radiusY;
      const radiusRatio = Math.sqrt(x * x + y * y);
      const outsideM =
        radiusRatio > 1 ? Math.hypot(offsetEast, offsetNorth) * (1 - 1 / radiusRatio) : 0;
      if (outsideM < ellipse.falloff) {
        const weight = computeSmoothstep(1 - outsideM / ellipse.falloff);
        heightM += (ellipse.height - heightM) * weight;
      }
    }
    return heightM;
  };
}
