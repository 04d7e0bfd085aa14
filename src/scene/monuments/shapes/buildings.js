import { DEG_TO_RAD, interpolateLinear } from '../../../astronomy/angles';
import { createRoundRings, createScaledRings, createSquareRings, scaleProfile } from './rings';
import { addWall } from './walls';

// Pairs of [height fraction, width fraction].
// prettier-ignore
const COLUMN_PROFILES = {
  post: [[-0.05, 1], [1, 0.85]],
  papyrus: [[0, 0.88], [0.08, 1], [0.78, 0.86], [0.86, 1], [0.92, 1.35], [0.945, 1.85], [0.95, 0.85], [1, 0.85]],
  bud: [[0, 0.85], [0.1, 1], [0.72, 0.8], [0.78, 1.06], [0.94, 0.72], [1, 0.78]],
};

const MAX_PARAPET_HEIGHT_M = 0.4;
const SIDE_BEARINGS_DEG = { front: 0, right: 90, back: 180, left: 270 };

function rotatePoint([x, y, z], bearingDeg) {
  const sine = Math.sin(bearingDeg * DEG_TO_RAD);
  const cosine = Math.cos(bearingDeg * DEG_TO_RAD);
  return [x * cosine + y * sine, y * cosine - x * sine, z];
}

export function addBox(builder, { size: [width, depth, height], top = [width, depth], cornice }) {
  const sections = [
    [0, width, depth],
    [height - (cornice ?? 0), ...top],
  ];
  if (cornice) {
    // prettier-ignore
    [[0.55, 0.25], [0.2, 0.9], [0, 0.9]].forEach(([drop, flare]) =>
      sections.push([height - drop * cornice, top[0] + flare * cornice, top[1] + flare * cornice]),
    );
  }
  builder.addLoft(createSquareRings(sections));
}

export function addColumn(builder, { size, style = 'post', sides = 8 }) {
  const rings = createRoundRings(scaleProfile(COLUMN_PROFILES[style], size), sides);
  builder.addLoft(rings, { isSmooth: true });
}

/** Adds a flight that climbs from y = footY to y = headY, turned to face `bearingDeg`. */
function addFlight(builder, flight) {
  const { width, height, footY, headY, steps, balustrade, bearingDeg, landing = 0 } = flight;
  const addExtrusion = (profile, leftX, rightX, options) =>
    builder.addLoft(
      [rightX, leftX].map((x) => profile.map(([y, z]) => rotatePoint([x, y, z], bearingDeg))),
      options,
    );
  const stepCount = steps ?? Math.min(60, Math.ceil(height / 0.3));
  const riseM = height / stepCount;
  const treads = [[footY, 0]];
  for (let index = 1; index <= stepCount; index += 1) {
    treads.push([treads[treads.length - 1][0], index * riseM]);
    treads.push([interpolateLinear(footY, headY, index / stepCount), index * riseM]);
  }
  if (landing) treads.push([headY - landing, height]);
  const sideWidth = balustrade ?? 0.08 * width;
  const innerX = width / 2 - sideWidth;
  addExtrusion(treads, -innerX, innerX, { isClosed: false });
  const sideTopZ = height + Math.min(1.5 * riseM, MAX_PARAPET_HEIGHT_M);
  const sideTopY = interpolateLinear(footY, headY, (sideTopZ - 1.5 * riseM) / height);
  // prettier-ignore
  const side = [[footY, 0], [footY, 1.5 * riseM], [sideTopY, sideTopZ], [headY - landing, sideTopZ], [headY - landing, 0]];
  addExtrusion(side, innerX, width / 2);
  addExtrusion(side, -width / 2, -innerX);
}

export function addStairs(builder, { size: [width, depth, height], steps, balustrade }) {
  const run = { footY: depth / 2, headY: -depth / 2 };
  addFlight(builder, { width, height, ...run, steps, balustrade, bearingDeg: 0 });
}

export function addSteppedPyramid(builder, { size, top, tiers, batter = 0.45, cornice, stairs }) {
  const [width, depth, height] = size;
  const createSection = (tierLevel, insetLevel, overhang = 0) => {
    const fraction = insetLevel / (tiers - 1 + batter);
    return [
      (height * tierLevel) / tiers,
      interpolateLinear(width, top[0], fraction) + 2 * overhang,
      interpolateLinear(depth, top[1], fraction) + 2 * overhang,
    ];
  };
  const CORNICE_LEVEL = 0.76;
  const sections = [];
  for (let tier = 0; tier < tiers; tier += 1) {
    sections.push(createSection(tier, tier));
    if (cornice) {
      sections.push(createSection(tier + CORNICE_LEVEL, tier + CORNICE_LEVEL * batter));
      sections.push(createSection(tier + CORNICE_LEVEL, tier + CORNICE_LEVEL * batter, cornice));
    }
    sections.push(createSection(tier + 1, tier + batter, cornice));
  }
  builder.addLoft(createSquareRings(sections));

  stairs?.sides.forEach((sideName) => {
    const bearingDeg = SIDE_BEARINGS_DEG[sideName];
    const axis = bearingDeg % 180 === 0 ? 1 : 0;
    const footY = size[axis] / 2 + (stairs.projection ?? height / tiers);
    addFlight(builder, {
      ...stairs,
      height,
      footY,
      headY: top[axis] / 2 + (stairs.landing ?? 0),
      bearingDeg,
    });
  });
}

// One quadrant of a square with twice-indented corners, the plan of a Khmer tower.
// prettier-ignore
const REDENTED_QUADRANT = [[0.2, 0.5], [0.2, 0.4], [0.38, 0.38], [0.4, 0.2], [0.5, 0.2]];
const REDENTED_RING = Object.values(SIDE_BEARINGS_DEG).flatMap((bearingDeg) =>
  REDENTED_QUADRANT.map((point) => rotatePoint(point, bearingDeg)),
);
// prettier-ignore
const LOTUS_TIERS = [[0.34, 1], [0.46, 0.99], [0.57, 0.92], [0.67, 0.8], [0.76, 0.65], [0.835, 0.48], [0.895, 0.31], [0.94, 0.17]];

export function addLotusTower(builder, { size }) {
  const [width, depth, height] = size;
  const profile = [[0, 0.92]];
  LOTUS_TIERS.forEach(([level, scale]) =>
    profile.push([level - 0.03, 0.88 * scale], [level, 1.04 * scale], [level, 0.86 * scale]),
  );
  profile.push([1, 0.02]);
  builder.addLoft(createScaledRings(REDENTED_RING, scaleProfile(profile, size)));

  // Antefixes on each tier produce the serrated silhouette.
  LOTUS_TIERS.slice(0, -2).forEach(([level, scale]) => {
    for (let bearingDeg = 0; bearingDeg < 360; bearingDeg += 45) {
      const [x, y] = rotatePoint([0, 0.47 * scale], bearingDeg);
      const baseWidth = 0.17 * width * scale;
      const sections = [
        [level * height, baseWidth, baseWidth, y * depth, x * width],
        [(level + 0.095) * height, 0, 0, 0.98 * y * depth, 0.98 * x * width],
      ];
      builder.addLoft(createSquareRings(sections), { hasCaps: false });
    }
  });
}

export function addHouse(builder, part, { getMaterial }) {
  const [width, depth, height] = part.size;
  const { gable = 0.55 * depth, roof = 'thatch', doors = 1 } = part;
  const THICKNESS_M = 0.6;
  const rectangle = [width - THICKNESS_M, depth - THICKNESS_M];
  const spacing = rectangle[0] / (doors + 1);
  const door = { width: 1, topWidth: 0.75, height: Math.min(1.9, 0.8 * height) };
  const openings = [{ ...door, at: spacing, count: doors, spacing }];
  addWall(builder, { rectangle, height, thickness: THICKNESS_M, openings });

  const addTriangularPrism = (leftX, rightX, halfDepth, baseZ, apexZ) =>
    builder.addLoft(
      // prettier-ignore
      [leftX, rightX].map((x) => [[x, -halfDepth, baseZ], [x, 0, apexZ], [x, halfDepth, baseZ]]),
    );
  [-width / 2, width / 2 - THICKNESS_M].forEach((leftX) =>
    addTriangularPrism(leftX, leftX + THICKNESS_M, depth / 2, height, height + gable),
  );
  if (!roof) return;
  builder.beginPart(part, getMaterial(roof));
  const halfLength = width / 2 - 0.15;
  addTriangularPrism(-halfLength, halfLength, depth / 2 + 0.6, height - 0.2, height + gable + 0.45);
}
