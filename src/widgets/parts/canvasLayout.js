/** Every canvas has this many units across. One unit is about one point on a 360-point screen. */
export const CANVAS_WIDTH = 320;

/** Returns a function from a data { x, y } to a canvas point. A domain is [minimum, maximum]. */
export function createPlotProjection({ frame, xDomain, yDomain }) {
  return ({ x, y }) => ({
    x: frame.x + (frame.width * (x - xDomain[0])) / (xDomain[1] - xDomain[0]),
    y: frame.y + (frame.height * (yDomain[1] - y)) / (yDomain[1] - yDomain[0]),
  });
}

/** Returns the data x at `canvasX`: the inverse of createPlotProjection along that axis. */
export function unprojectPlotX({ frame, xDomain }, canvasX) {
  return xDomain[0] + ((xDomain[1] - xDomain[0]) * (canvasX - frame.x)) / frame.width;
}
