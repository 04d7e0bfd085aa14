import { applyRefraction, createAstronomicalTime } from '../../astronomy';
import { computeSkylineClearance } from '../../astronomy/horizonEvents';
import { getConstellation } from '../../content/constellations';
import { getSkyline } from '../../content/sites';
import {
  computeObjectState,
  findObjectRiseSet,
  formatStarDesignation,
  getSkyObject,
} from '../../content/skyObjects';
import { i18n } from '../../localization/i18n';
import { formatCompassPoint, formatDegrees, formatMagnitude } from '../../utils/formatSky';
import { formatClockTime } from '../../utils/formatTime';

const t = i18n.getFixedT(null, 'sky', 'info');

export function formatObjectType({ kind, record }, { illuminatedFraction }) {
  const type = t(`types.${kind === 'deepSky' ? record.type : kind}`);
  if (kind === 'moon')
    return `${type} · ${t('percentLit', { percent: Math.round(100 * illuminatedFraction) })}`;
  if (kind === 'constellation') return `${type} · ${t('meaning', { meaning: record.meaning })}`;
  if (kind === 'star' && record.name) return `${type} · ${formatStarDesignation(record)}`;
  if (!record?.constellationId) return type;
  return t('typeInConstellation', {
    type,
    constellation: getConstellation(record.constellationId).name,
  });
}

/** Returns the next rise and set, earlier first. A second day covers the Moon's 25-hour cycle. */
function listRiseSetFigures({ id, record }, jdUt, place, isAboveHorizon) {
  const firstDay = findObjectRiseSet(id, jdUt, place);
  if (firstDay.riseJdUt === null && firstDay.setJdUt === null) {
    // The Sun, Moon and planets change declination, so "never" would be wrong for them.
    const key = `${isAboveHorizon ? 'alwaysUp' : 'alwaysDown'}.${record ? 'fixed' : 'body'}`;
    return [{ label: t('riseAndSet'), value: t(key) }];
  }
  return ['riseJdUt', 'setJdUt']
    .map((field) => ({
      field,
      eventJdUt: firstDay[field] ?? findObjectRiseSet(id, jdUt + 1, place)[field],
    }))
    .filter(({ eventJdUt }) => eventJdUt !== null)
    .sort((first, second) => first.eventJdUt - second.eventJdUt)
    .map(({ field, eventJdUt }) => ({
      label: t(field === 'riseJdUt' ? 'rises' : 'sets'),
      value: formatClockTime(eventJdUt, place),
    }));
}

/** Returns the text of the info card: { name, type, figures: [{ label, value }] }. */
export function buildObjectInfo(objectId, jdUt, place) {
  const object = getSkyObject(objectId);
  const state = computeObjectState(objectId, createAstronomicalTime(jdUt), place);
  const altitudeDeg = applyRefraction(state.altitudeDeg);
  const figures = [
    { label: t('altitude'), value: formatDegrees(altitudeDeg, 1) },
    {
      label: t('azimuth'),
      value: `${formatDegrees(state.azimuthDeg, 1)} ${formatCompassPoint(state.azimuthDeg)}`,
    },
    ...listRiseSetFigures(
      object,
      jdUt,
      place,
      computeSkylineClearance(state, getSkyline(place)) > 0,
    ),
  ];
  if (state.magnitude !== null)
    figures.unshift({ label: t('magnitude'), value: formatMagnitude(state.magnitude) });
  return { name: object.name, type: formatObjectType(object, state), figures };
}
