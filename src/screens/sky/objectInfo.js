import { applyRefraction, createAstronomicalTime } from '../../astronomy';
import { computeSolarObscuration } from '../../astronomy/eclipses';
import { formatObjectType } from '../../content/formatSkyObject';
import { isAboveHorizon } from '../../content/objectStatus';
import { findObjectRiseSet, findObjectTransit } from '../../content/skyObjectEvents';
import { computeObjectState, getSkyObject } from '../../content/skyObjects';
import { i18n } from '../../localization/i18n';
import {
  formatAzimuth,
  formatCompassPoint,
  formatDegrees,
  formatMagnitude,
} from '../../utils/formatSky';
import { formatEventTime } from '../../utils/formatTime';

const t = i18n.getFixedT(null, 'sky', 'info');

/** Formats a map of translation key to jdUt, earliest first. It leaves out absent events. */
function formatEventTimes(eventTimes, place) {
  return Object.entries(eventTimes)
    .filter(([, eventJdUt]) => eventJdUt !== null)
    .sort(([, firstJdUt], [, secondJdUt]) => firstJdUt - secondJdUt)
    .map(([key, eventJdUt]) => ({ label: t(key), value: formatEventTime(eventJdUt, place) }));
}

/** Returns the last rise in the 24 hours before `jdUt`, or null. A star can have two in that time. */
function findPreviousRise(objectId, jdUt, place) {
  for (const offsetDays of [0.5, 1]) {
    const { riseJdUt } = findObjectRiseSet(objectId, jdUt - offsetDays, place);
    if (riseJdUt !== null && riseJdUt <= jdUt) return riseJdUt;
  }
  return null;
}

/**
 * Returns the rise, transit and set of one pass: the current one if `isUp`, or else the next. A
 * second day covers the Moon's 25-hour cycle.
 */
function listEvents({ id, record }, jdUt, place, isUp) {
  const firstDay = findObjectRiseSet(id, jdUt, place);
  if (firstDay.riseJdUt === null && firstDay.setJdUt === null) {
    // The Sun, Moon and planets change declination, so "never" would be wrong for them.
    const value = t(record ? 'never' : 'notToday');
    if (!isUp) return [{ label: t('rises'), value }];
    const highest = findObjectTransit(id, jdUt - 0.5, place);
    return [...formatEventTimes({ highest }, place), { label: t('sets'), value }];
  }
  const rises = isUp ? findPreviousRise(id, jdUt, place) : firstDay.riseJdUt;
  const sets = firstDay.setJdUt ?? findObjectRiseSet(id, jdUt + 1, place).setJdUt;
  const transitJdUt = findObjectTransit(id, rises ?? jdUt - 0.5, place);
  const highest = sets === null || transitJdUt < sets ? transitJdUt : null;
  return formatEventTimes({ rises, highest, sets }, place);
}

/** The Sun's magnitude ignores the Moon, so in an eclipse the covered fraction replaces it. */
function listBrightnessFigures(objectId, state, time, place) {
  const obscuration =
    objectId === 'sun'
      ? computeSolarObscuration(state, computeObjectState('moon', time, place))
      : 0;
  if (obscuration > 0) {
    return [
      { label: t('covered'), value: t('percent', { percent: Math.floor(100 * obscuration) }) },
    ];
  }
  return state.magnitude === null
    ? []
    : [{ label: t('magnitude'), value: formatMagnitude(state.magnitude) }];
}

/**
 * Returns the text of the info card: { name, type, figures, events }. A figure or event is
 * { label, value }.
 */
export function formatObjectInfo(objectId, jdUt, place) {
  const object = getSkyObject(objectId);
  const time = createAstronomicalTime(jdUt);
  const state = computeObjectState(objectId, time, place);
  const altitudeDeg = applyRefraction(state.altitudeDeg);
  const figures = [
    ...listBrightnessFigures(objectId, state, time, place),
    { label: t('altitude'), value: formatDegrees(altitudeDeg, 1) },
    {
      label: t('azimuth'),
      value: `${formatAzimuth(state.azimuthDeg, 1)} ${formatCompassPoint(state.azimuthDeg)}`,
    },
  ];
  const events = listEvents(object, jdUt, place, isAboveHorizon(state, place));
  return { name: object.name, type: formatObjectType(object, state), figures, events };
}
