import { useEffect, useRef } from 'react';
import { useIsPro } from '../../../hooks/useCurrentUser';

/** Calls `onPlanChange` after each upgrade and expiry, but not on mount. */
export function usePlanChangeEffect(onPlanChange: (isPro: boolean) => void): void {
  const isPro = useIsPro();
  const wasPro = useRef(isPro);

  useEffect(() => {
    if (isPro !== wasPro.current) {
      wasPro.current = isPro;
      onPlanChange(isPro);
    }
  }, [isPro, onPlanChange]);
}
