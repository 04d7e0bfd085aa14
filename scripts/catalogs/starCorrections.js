// Figures that the source packages lack, keyed by HIP number. docs/data.md names their sources.

/** Replaces fields of the Hipparcos solution, which omits the first four stars. */
const MOTION_OVERRIDES = {
  31067: { pmRa: 0, pmDec: 0, parallaxMas: 0 },
  55203: { pmRa: -453.7, pmDec: -591.4, parallaxMas: 0 },
  78727: { pmRa: -63.2, pmDec: -27, parallaxMas: 0 },
  115125: { pmRa: 265.6, pmDec: -44.9, parallaxMas: 0 },
  // The barycentre of Alpha Centauri: the catalogue values include the 80-year orbit.
  71683: { pmRa: -3608, pmDec: 686, parallaxMas: 742 },
  71681: { pmRa: -3608, pmDec: 686, parallaxMas: 742 },
};

/** Radial velocities in km/s of stars faster than 1″ a year that sefstars.txt omits. */
const RADIAL_VELOCITY_OVERRIDES = {
  171: -37.6,
  2941: 18.6,
  3765: -10.0,
  10138: 53.1,
  10644: -6.6,
  12114: 26.0,
  15371: 11.5,
  23311: 22.2,
  26394: 9.4,
  37853: 102.6,
  40693: 30.5,
  41926: 15.7,
  56452: -22.6,
  57443: 15.3,
  57939: -99.1,
  59750: 8.0,
  64924: -8.4,
  73184: 29.1,
  75181: -69.4,
  84405: 0.9,
  84709: 0.9,
  84720: 23.0,
  84862: -79.1,
  98959: -12.2,
  99461: -129.8,
  99825: -54.4,
  110618: 25.2,
  114622: -18.2,
};

/**
 * Maps the fainter star of a physical pair to its primary, whose motion it takes. Orbital motion
 * and measurement error, extrapolated over 17,000 years, would otherwise separate the pair.
 */
const PRIMARY_BY_COMPANION = {
  2487: 2484, // β Tucanae
  5743: 5737, // ζ Piscium
  15330: 15371, // ζ Reticuli
  26220: 26221, // θ¹ Orionis
  62561: 62572, // 32 Camelopardalis
  71681: 71683, // α Centauri
  72603: 72622, // α Librae
  84478: 84405, // 36 Ophiuchi
  86620: 86614, // ψ¹ Draconis
  91919: 91926, // ε Lyrae
  96901: 96895, // 16 Cygni
  104217: 104214, // 61 Cygni
};

const NAME_OVERRIDES = {
  20535: { bayer: 'υ3' }, // The source has "undefined3".
  72603: { name: '' }, // The IAU gives "Zubenelgenubi" to HIP 72622 alone.
};

module.exports = {
  MOTION_OVERRIDES,
  NAME_OVERRIDES,
  PRIMARY_BY_COMPANION,
  RADIAL_VELOCITY_OVERRIDES,
};
