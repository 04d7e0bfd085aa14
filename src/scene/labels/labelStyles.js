import { ANNOTATION_COLORS as COLORS } from '../colors';

export const LABEL_STYLES = {
  emphasized: { fontSizePt: 13, color: COLORS.selection },
  body: { fontSizePt: 13, color: COLORS.planet },
  star: { fontSizePt: 11.5, color: COLORS.star },
  constellation: {
    fontSizePt: 10.5,
    color: COLORS.constellation,
    letterSpacingPt: 2,
    isUpperCase: true,
  },
  userConstellation: { fontSizePt: 13, color: COLORS.userConstellation },
  deepSky: { fontSizePt: 11, color: COLORS.deepSky },
  reference: { fontSizePt: 11.5, color: COLORS.reference },
  cardinalPoint: { fontSizePt: 13, color: COLORS.sun },
  intercardinalPoint: { fontSizePt: 11, color: COLORS.compass, letterSpacingPt: 0.6 },
};

/** Keyed by a marker's `kind`. */
export const MARKER_STYLES = {
  sun: { fontSizePt: 11.5, color: COLORS.sun },
  moon: { fontSizePt: 11.5, color: COLORS.moon },
  today: { fontSizePt: 11.5, color: COLORS.selection },
  landmark: { fontSizePt: 11.5, color: COLORS.star },
};
