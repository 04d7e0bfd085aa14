/** Every canvas has this many units across. One unit is about one point on a 360-point screen. */
export const CANVAS_WIDTH = 320;

/** Returns a function from a data { x, y } to a canvas point. A domain is [minimum, maximum]. */
export function createPlotProjection({ frame, xDomain, yDomain }) {
  return ({ x, y }) => ({
    x: frame.x + (frame.width * (x - xDomain[0])) / (xDomain[1] - xDomain[0]),
    y: frame.y + (frame.height * (yDomain[1] - y)) / (yDomain[1] - yDomain[0]),
  });
}
