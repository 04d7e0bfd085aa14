import { PRO_START_YEAR } from '../../../store/accessPolicy';

// [first astronomical year, name]. These are landmarks of world history, not regional periods.
const ERAS = [
  [-Infinity, 'iceAge'],
  [-9699, 'firstFarmers'],
  [-3999, 'firstCities'],
  [-2699, 'pyramids'],
  [-1699, 'earlyEmpires'],
  [-699, 'antiquity'],
  [500, 'middleAges'],
  [1450, 'renaissance'],
  [1609, 'telescope'],
  [1957, 'spaceAge'],
];

export function getEraName(year) {
  return ERAS.findLast(([firstYear]) => year >= firstYear)[1];
}

// The scrubber is quadratic in age, so recorded history takes more than half of its length.

/** Returns the scrubber position of `year`: 0 at 15,000 BC and 1 at `currentYear`. */
export function convertYearToPosition(year, currentYear) {
  return 1 - Math.sqrt(Math.max(0, currentYear - year) / (currentYear - PRO_START_YEAR));
}

export function convertPositionToYear(position, currentYear) {
  return Math.round(currentYear - (1 - position) ** 2 * (currentYear - PRO_START_YEAR));
}
