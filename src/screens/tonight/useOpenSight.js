import { createSightPreset } from '../../content/sightPreset';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Returns a function that opens Sky View on a sight, which is { objectIds, view }. */
export function useOpenSight() {
  const { navigateToSkyView } = useAppNavigation();
  return (sight) => navigateToSkyView(createSightPreset(sight));
}
