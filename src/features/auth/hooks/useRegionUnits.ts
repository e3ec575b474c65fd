import type { Units } from '../../../api/generated';
import { useServices } from '../../../services';

/** Returns the units of the phone's region, which a new account starts with. */
export function useRegionUnits(): Units {
  return useServices().regionalSettings.usesMetricSystem() ? 'metric' : 'imperial';
}
