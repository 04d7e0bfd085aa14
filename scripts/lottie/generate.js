// Writes assets/lottie/generated/. Frame 0 of each animation is its still for reduced motion.
// Usage: node scripts/lottie/generate.js
const fs = require('node:fs');
const path = require('node:path');
const {
  LINEAR,
  createAnimation,
  createCircle,
  createGroup,
  createKeyframes,
  createPath,
  listRadialPoints,
} = require('./elements');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/lottie/generated');
const LOOP_FRAME_COUNT = 240;
const AMBER = '#fbbf24';
const BLUE = '#5aa9ff';
const EMERALD = '#34d399';
const SLATE = '#3d4a75';
const WHITE = '#fafafa';

const createRotation = (startDeg, changeDeg) =>
  createKeyframes({ 0: startDeg, [LOOP_FRAME_COUNT]: startDeg + changeDeg }, LINEAR);

function createSparkle({ radius, ...options }) {
  return createPath({
    points: listRadialPoints([radius, 0.27 * radius], 4),
    color: WHITE,
    ...options,
  });
}

function createTwinkle(dimmestFrame) {
  return createKeyframes({
    [dimmestFrame - 40]: [100, 100],
    [dimmestFrame]: [45, 45],
    [dimmestFrame + 40]: [100, 100],
  });
}

function createOrbit(primary, satellite) {
  return [
    createCircle({ radius: 34, color: SLATE, strokeWidth: 2.5 }),
    createCircle(primary),
    createGroup([createCircle({ ...satellite, position: [34, 0] })], {
      rotation: createRotation(-40, -360),
    }),
  ];
}

function createGear({ toothCount, color, position, rotation }) {
  const [rootRadius, tipRadius] = [-3, 2.5].map((offset) => 2 * toothCount + offset);
  const points = listRadialPoints([tipRadius, tipRadius, rootRadius, rootRadius], toothCount);
  return createGroup(
    [createPath({ points, color }), createCircle({ radius: toothCount / 1.6, color: '#0d1533' })],
    { position, rotation },
  );
}

const TOPIC_ITEMS = {
  seasons: createOrbit({ radius: 16, color: AMBER }, { radius: 8, color: BLUE }),
  precession: [
    createCircle({
      radius: 18,
      color: AMBER,
      strokeWidth: 4,
      position: [0, -33],
      scale: [100, 32],
    }),
    createPath({
      points: [
        [0, -41],
        [0, 35],
      ],
      color: WHITE,
      strokeWidth: 3.5,
      position: [0, 5],
      rotation: createKeyframes({ 0: 25, 120: -25, 240: 25 }),
    }),
    createCircle({ radius: 23, color: BLUE, position: [0, 5] }),
  ],
  calendars: [
    createGear({
      toothCount: 12,
      color: EMERALD,
      position: [-11, 11],
      rotation: createRotation(11.25, 120),
    }),
    createGear({
      toothCount: 8,
      color: AMBER,
      position: [18, -18],
      rotation: createRotation(16.9, -180),
    }),
  ],
  moon: createOrbit({ radius: 19, color: BLUE }, { radius: 7, color: WHITE }),
  'star-lore': [
    createPath({
      points: [
        [-25, 20],
        [-4, -16],
        [26, 8],
      ],
      color: SLATE,
      strokeWidth: 2.5,
    }),
    createSparkle({ radius: 14, position: [-25, 20], scale: createTwinkle(40) }),
    createSparkle({ radius: 22, position: [-4, -16], scale: createTwinkle(120), color: AMBER }),
    createSparkle({ radius: 16, position: [26, 8], scale: createTwinkle(200) }),
  ],
};

const COMPLETION_ITEMS = [
  ...listRadialPoints([42], 8).map((position) =>
    createSparkle({
      radius: 8,
      color: AMBER,
      position: createKeyframes({ 6: [0, 0], 30: position }),
      opacity: createKeyframes({ 24: 100, 44: 0 }),
    }),
  ),
  createGroup(
    [
      createCircle({ radius: 30, color: EMERALD }),
      createPath({
        points: [
          [-13, 1],
          [-4, 10],
          [13, -10],
        ],
        color: '#03130d',
        strokeWidth: 6,
      }),
    ],
    { scale: createKeyframes({ 0: [100, 100], 6: [75, 75], 16: [115, 115], 28: [100, 100] }) },
  ),
];

function writeAnimation(name, animation) {
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.json`), `${JSON.stringify(animation)}\n`);
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [topicId, items] of Object.entries(TOPIC_ITEMS)) {
  writeAnimation(topicId, createAnimation(LOOP_FRAME_COUNT, items));
}
writeAnimation('completion', createAnimation(46, COMPLETION_ITEMS));
