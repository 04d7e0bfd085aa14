// Surface markings as [colour, opacity, path data], on a disc of radius 50 around the origin.

function createEllipse(x, y, radiusX, radiusY = radiusX) {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

/** A cloud belt between two heights, bowed as on a globe that is seen from slightly above. */
function createBelt(top, bottom) {
  return `M-52 ${top}Q0 ${top + 8} 52 ${top}V${bottom}Q0 ${bottom + 8} -52 ${bottom}Z`;
}

// [x, y, radius]
// prettier-ignore
const MERCURY_CRATERS = [
  [-17, -21, 11], [17, -6, 7], [-5, 20, 9], [-33, 7, 5], [12, -33, 5], [25, 23, 5], [-3, -1, 3],
  [-25, 29, 3], [32, -20, 3],
];

const createCraters = (offset) =>
  MERCURY_CRATERS.map(([x, y, radius]) => createEllipse(x + offset, y + offset, radius)).join('');

/** `color` also marks the planet in charts and graphs. */
export const PLANET_ART = {
  mercury: {
    color: '#c2b8ac',
    tiltDeg: 0,
    markings: [
      ['#6f675f', 0.25, 'M-50 -6Q-24 -14 -8 2T34 4T50 22L30 46Q8 24 -14 34T-50 14Z'],
      ['#f0e9df', 0.6, createCraters(1.3)],
      ['#857c73', 0.9, createCraters(0)],
    ],
  },
  venus: {
    color: '#fbefcf',
    tiltDeg: -14,
    markings: [
      ['#dcb56e', 0.4, 'M52 -36Q-2 -34 -32 -1Q-2 32 52 36V25Q8 22 -14 -1Q8 -22 52 -24Z'],
      ['#dcb56e', 0.32, 'M52 -13Q22 -12 6 0Q22 12 52 13Z'],
      ['#e5c588', 0.35, 'M8 -42Q-32 -32 -52 -4V8Q-30 36 8 43Q-28 26 -43 1Q-28 -26 8 -42Z'],
    ],
  },
  mars: {
    color: '#ec8552',
    tiltDeg: 18,
    markings: [
      ['#f7b583', 0.45, createEllipse(-20, -16, 17, 11) + createEllipse(12, 36, 13, 7)],
      [
        '#5f3327',
        0.6,
        'M-52 6Q-38 2 -28 9T-6 8Q2 4 5 -8Q9 -21 15 -16T22 1Q30 9 52 3V22Q36 28 20 22T-8 25Q-18 32 -30 24T-52 22Z',
      ],
      ['#6b3a2a', 0.35, 'M-34 -34Q-10 -28 8 -33T38 -30L26 -44H-24Z'],
      ['#fff6ee', 0.95, createEllipse(0, -48, 19, 9)],
    ],
  },
  jupiter: {
    color: '#f0dcbd',
    tiltDeg: -6,
    markings: [
      ['#96806a', 0.7, createBelt(-56, -39) + createBelt(35, 52)],
      ['#bb9470', 0.7, createBelt(-33, -28) + createBelt(24, 29)],
      ['#a9623a', 0.9, createBelt(-21, -10) + createBelt(2, 13)],
      ['#dcae78', 0.6, createBelt(-5, -3)],
      ['#f7e9d2', 1, createEllipse(12, 18, 14, 8.5)],
      ['#cb5630', 1, createEllipse(12, 18.5, 10.5, 6)],
    ],
  },
  saturn: {
    color: '#ebd08f',
    tiltDeg: -24,
    globeScale: 0.56,
    // [colour, inner radius, outer radius]; the gap is the Cassini Division.
    rings: [
      ['#e3d2a6', 61, 80],
      ['#b5a37e', 83, 95],
    ],
    markings: [
      ['#9c8a62', 0.6, createBelt(-56, -41)],
      ['#c09c5c', 0.55, createBelt(-33, -27) + createBelt(-19, -11) + createBelt(30, 38)],
      ['#2a2113', 0.5, 'M-52 6Q0 27 52 6V12Q0 34 -52 12Z'],
    ],
  },
  uranus: {
    color: '#a3e3e6',
    tiltDeg: 100,
    globeScale: 0.74,
    rings: [['#c9e4e8', 62, 67]],
    markings: [['#e6fbfa', 0.35, createBelt(18, 52)]],
  },
  neptune: {
    color: '#5f8ff5',
    tiltDeg: -20,
    markings: [
      ['#2c4fc0', 0.4, createBelt(-56, -34) + createBelt(22, 34)],
      ['#233f9f', 0.75, createEllipse(-10, 2, 13, 7.5)],
      ['#eaf2ff', 0.75, createEllipse(-5, 12, 13, 1.6) + createEllipse(15, -19, 15, 1.4)],
    ],
  },
};

const LUMINARY_COLORS = { sun: '#ffd35c', moon: '#e4e8f4' };

export function getBodyColor(body) {
  return LUMINARY_COLORS[body] ?? PLANET_ART[body].color;
}
