import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createSkyPreset } from './model/skyPreset';

/** Returns a function that opens Sky View on a sight, which is { objectIds, view }. */
export function useOpenSight() {
  const { navigateToSkyView } = useAppNavigation();
  return (sight) => navigateToSkyView(createSkyPreset(sight));
}
