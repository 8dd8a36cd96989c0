import { useCallback, useEffect } from 'react';
import { showToast } from '../toast';
import { useOnForeground } from '../useAppState';
import { useServices } from '../useStore';

/** Keeps the cached entitlement in step with the store, and says when Premium lapses. */
export function useEntitlementCheck(): void {
  const { premium } = useServices();

  useEffect(() => {
    let hadPremium = premium.state.get().premium;
    return premium.state.subscribe(entitlement => {
      if (hadPremium && !entitlement.premium) {
        showToast('Premium has ended. Everything you made is still here.');
      }
      hadPremium = entitlement.premium;
    });
  }, [premium]);
  useEffect(() => premium.watchStore(), [premium]);
  useOnForeground(useCallback(() => premium.check(), [premium]));
}
