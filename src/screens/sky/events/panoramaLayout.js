import {
  MINUTES_PER_DAY,
  computeBodyState,
  createAstronomicalTime,
  normalizeDegrees,
  normalizeSignedDegrees,
} from '../../../astronomy';
import { getSkylineAltitude } from '../../../content/sites';
import { sampleRange } from '../../../utils/ranges';

export const PANORAMA_HEIGHT = 112;
export const HORIZON_Y = 84;

const CENTER_AZIMUTHS_DEG = { rise: 90, set: 270 };
// The two equinox points coincide at this scale, so March stands for both.
const DRAWN_SEASONS = ['juneSolstice', 'decemberSolstice', 'marchEquinox'];
const MIN_HALF_SPAN_DEG = 45;
const EDGE_PADDING = 36;
const MIN_LABEL_SPACING = 58;
const SKYLINE_SEGMENT_COUNT = 120;
const TRACK_SEGMENT_COUNT = 8;
const TRACK_DURATIONS_MINUTES = { rise: 110, set: -110 };

/**
 * Lays out the horizon about due east (`event` 'rise') or due west ('set'), with one scale for
 * azimuth and altitude. Returns { skylinePoints, compassPoints: [{ azimuthDeg, x }],
 * suns: [{ season, point, trackPoints, isDiscVisible, hasLabel }] }.
 */
export function layoutPanorama({ seasonEvents, event, place, width }) {
  const centerDeg = CENTER_AZIMUTHS_DEG[event];
  const computeOffsetDeg = ({ azimuthDeg }) => normalizeSignedDegrees(azimuthDeg - centerDeg);
  const drawnEvents = DRAWN_SEASONS.map((name) =>
    seasonEvents.find(({ season }) => season === name),
  );
  const halfSpanDeg = Math.max(
    MIN_HALF_SPAN_DEG,
    ...drawnEvents.map(computeOffsetDeg).map(Math.abs),
  );
  const pointsPerDegree = (width / 2 - EDGE_PADDING) / halfSpanDeg;
  const projectOffset = (offsetDeg, altitudeDeg) => ({
    x: width / 2 + offsetDeg * pointsPerDegree,
    y: HORIZON_Y - altitudeDeg * pointsPerDegree,
  });

  function listTrackPoints(seasonEvent) {
    return sampleRange(0, TRACK_DURATIONS_MINUTES[event], TRACK_SEGMENT_COUNT, (minutes) => {
      const time = createAstronomicalTime(seasonEvent.jdUt + minutes / MINUTES_PER_DAY);
      const { azimuthDeg, altitudeDeg } = computeBodyState('sun', time, place);
      const travelDeg = normalizeSignedDegrees(azimuthDeg - seasonEvent.azimuthDeg);
      return projectOffset(computeOffsetDeg(seasonEvent) + travelDeg, altitudeDeg);
    });
  }

  const tracks = drawnEvents.map(listTrackPoints);
  const suns = tracks.map((trackPoints, index) => ({
    season: DRAWN_SEASONS[index],
    point: trackPoints[0],
    trackPoints,
    isDiscVisible: drawnEvents[index].outcome !== 'alwaysDown',
    hasLabel: tracks
      .slice(0, index)
      .every(([{ x }]) => Math.abs(x - trackPoints[0].x) >= MIN_LABEL_SPACING),
  }));

  const edgeOffsetDeg = width / 2 / pointsPerDegree;
  const skylinePoints = sampleRange(
    -edgeOffsetDeg,
    edgeOffsetDeg,
    SKYLINE_SEGMENT_COUNT,
    (offsetDeg) =>
      projectOffset(offsetDeg, getSkylineAltitude(place, normalizeDegrees(centerDeg + offsetDeg))),
  );
  const compassPoints = [-90, -45, 0, 45, 90]
    .filter((offsetDeg) => Math.abs(offsetDeg) <= (halfSpanDeg + edgeOffsetDeg) / 2)
    .map((offsetDeg) => ({
      azimuthDeg: normalizeDegrees(centerDeg + offsetDeg),
      x: projectOffset(offsetDeg, 0).x,
    }));

  return { skylinePoints, compassPoints, suns };
}
