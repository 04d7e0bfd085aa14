import { listIntegers } from '../../../utils/ranges';

/** The integers within `radius` of `center` that lie in [minimum, maximum]. */
export function listWheelValues({ center, radius, minimum, maximum }) {
  return listIntegers(Math.max(minimum, center - radius), Math.min(maximum, center + radius));
}
