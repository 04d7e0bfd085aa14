import fs from 'node:fs';
import path from 'node:path';
import {
  SECONDS_PER_DAY,
  computeSeparationDeg,
  convertEquatorialToVector,
  convertJulianDayToEpochYear,
} from '../src/astronomy';

export const REFERENCE_ERAS = [
  { startYear: -13000, endYear: -8000 },
  { startYear: -8000, endYear: -3000 },
  { startYear: -3000, endYear: 1900 },
  { startYear: 1900, endYear: 2101 },
];

function parseCell(text) {
  if (text === '') {
    return null;
  }
  return Number.isNaN(Number(text)) ? text : Number(text);
}

/** Reads test/reference/<name>.csv as objects keyed by column name. An empty cell is null. */
export function readReferenceTable(name) {
  const text = fs.readFileSync(path.resolve('test/reference', `${name}.csv`), 'utf8');
  const [columnNames, ...rows] = text
    .trim()
    .split('\n')
    .map((line) => line.split(','));
  return rows.map((cells) =>
    Object.fromEntries(cells.map((cell, index) => [columnNames[index], parseCell(cell)])),
  );
}

export function readEraRows(name, { startYear, endYear }) {
  return readReferenceTable(name).filter((row) => {
    const year = convertJulianDayToEpochYear(row.jd_tt ?? row.jd_ut ?? row.start_jd_ut);
    return year >= startYear && year < endYear;
  });
}

/** Uses the row's own ΔT, which separates errors of geometry from the ΔT model. */
export function getRowTime(row) {
  return { jdUt: row.jd_ut, jdTt: row.jd_ut + row.delta_t_s / SECONDS_PER_DAY };
}

export function getRowObserver(row) {
  return { lat: row.lat_deg, lon: row.lon_deg, elevationM: row.elevation_m ?? 0 };
}

/** Converts the row's `event`, such as 'june_solstice', to a key of findSeasonEvents. */
export function getRowSeasonName(row) {
  return row.event.replace(/_(.)/, (_, letter) => letter.toUpperCase());
}

/** Returns the separation of two [longitudeDeg, latitudeDeg] pairs of any one spherical frame. */
export function computeErrorArcmin(actual, expected) {
  return (
    60 *
    computeSeparationDeg(
      convertEquatorialToVector(...actual),
      convertEquatorialToVector(...expected),
    )
  );
}
