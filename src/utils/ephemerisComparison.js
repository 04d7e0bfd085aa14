import { convertUnixMsToJulianDay, findRiseSet, SECONDS_PER_DAY } from '../astronomy';

// A request has no location, so the server always answers for this observer.
const REFERENCE_OBSERVER = { lat: 0, lon: 0, elevationM: 0 };

const convertIsoToJulianDay = (isoText) => convertUnixMsToJulianDay(Date.parse(isoText));

function computeEventDifferenceDays({ body, dateKey }, referenceIso, eventField) {
  const findEvent = (startJdUt) => findRiseSet(body, startJdUt, REFERENCE_OBSERVER)[eventField];

  if (referenceIso !== null) {
    // A window centred on the reference finds the same event on either side of midnight.
    const referenceJdUt = convertIsoToJulianDay(referenceIso);
    const startJdUt = referenceJdUt - 0.5;
    return Math.abs((findEvent(startJdUt) ?? startJdUt) - referenceJdUt);
  }
  // The reference's event is outside the day, so at least as far away as the nearer midnight.
  const dayStartJdUt = convertIsoToJulianDay(dateKey);
  const eventJdUt = findEvent(dayStartJdUt);
  return eventJdUt === null ? 0 : Math.min(eventJdUt - dayStartJdUt, dayStartJdUt + 1 - eventJdUt);
}

/**
 * Returns the larger difference between the app's rise and set times and those of `reference`,
 * { body, dateKey, riseISO, setISO }.
 */
export function computeReferenceDifferenceSeconds(reference) {
  const riseDifferenceDays = computeEventDifferenceDays(reference, reference.riseISO, 'riseJdUt');
  const setDifferenceDays = computeEventDifferenceDays(reference, reference.setISO, 'setJdUt');
  return Math.max(riseDifferenceDays, setDifferenceDays) * SECONDS_PER_DAY;
}
