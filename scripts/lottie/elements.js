// Builds Lottie shape layers on a square canvas whose origin is at its centre.
const SIZE = 100;
const FRAME_RATE = 30;

const LINEAR = { o: { x: 0, y: 0 }, i: { x: 1, y: 1 } };
const EASED = { o: { x: 0.4, y: 0 }, i: { x: 0.4, y: 1 } };

const createConstant = (value) => ({ a: 0, k: value });

/** `valuesByFrame` maps frame numbers to a number or a vector. */
function createKeyframes(valuesByFrame, easing = EASED) {
  const keyframes = Object.entries(valuesByFrame).map(([frame, value]) => ({
    t: Number(frame),
    s: [value].flat(),
    ...easing,
  }));
  return { a: 1, k: keyframes };
}

function createTransform({ position = [0, 0], scale = [100, 100], rotation = 0, opacity = 100 }) {
  const [p, s, r, o] = [position, scale, rotation, opacity].map((value) =>
    value.a === 1 ? value : createConstant(value),
  );
  return { a: createConstant([0, 0]), p, s, r, o };
}

function createPaint(hexColor, strokeWidth) {
  const channels = hexColor
    .match(/\w\w/g)
    .map((digits) => +(parseInt(digits, 16) / 255).toFixed(3));
  const paint = { c: createConstant([...channels, 1]), o: createConstant(100) };
  return strokeWidth
    ? { ty: 'st', ...paint, w: createConstant(strokeWidth), lc: 2, lj: 2 }
    : { ty: 'fl', ...paint };
}

/** `items` are listed back to front. */
function createGroup(items, transform = {}) {
  return { ty: 'gr', it: [...[...items].reverse(), { ty: 'tr', ...createTransform(transform) }] };
}

/** Filled, or outlined if `strokeWidth` is given. */
function createCircle({ radius, color, strokeWidth, ...transform }) {
  const shape = {
    ty: 'el',
    p: createConstant([0, 0]),
    s: createConstant([2 * radius, 2 * radius]),
  };
  return createGroup([createPaint(color, strokeWidth), shape], transform);
}

/** A filled polygon, or an open line if `strokeWidth` is given. */
function createPath({ points, color, strokeWidth, ...transform }) {
  const tangents = points.map(() => [0, 0]);
  const shape = {
    ty: 'sh',
    ks: createConstant({ c: !strokeWidth, v: points, i: tangents, o: tangents }),
  };
  return createGroup([createPaint(color, strokeWidth), shape], transform);
}

/** Returns a star or gear outline that repeats the sequence `radii` `repeatCount` times. */
function listRadialPoints(radii, repeatCount) {
  const pointCount = radii.length * repeatCount;
  return Array.from({ length: pointCount }, (_, index) =>
    [Math.cos, Math.sin].map(
      (component) =>
        +(radii[index % radii.length] * component((2 * Math.PI * index) / pointCount)).toFixed(1),
    ),
  );
}

function createAnimation(frameCount, items) {
  const frameRange = { ip: 0, op: frameCount };
  const layer = {
    ty: 4,
    ind: 1,
    st: 0,
    ...frameRange,
    ks: createTransform({ position: [SIZE / 2, SIZE / 2] }),
    shapes: [createGroup(items)],
  };
  return {
    v: '5.7.0',
    fr: FRAME_RATE,
    w: SIZE,
    h: SIZE,
    ...frameRange,
    assets: [],
    layers: [layer],
  };
}

module.exports = {
  LINEAR,
  createAnimation,
  createCircle,
  createGroup,
  createKeyframes,
  createPath,
  listRadialPoints,
};
