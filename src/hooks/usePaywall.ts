import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { getErrorMessage, isPaywallError } from '../api/errors';
import { waitForPaywallOutcome } from '../store/paywallOutcome';
import { useSessionStore } from '../store/useSessionStore';
import { hasActivePro } from './useCurrentUser';

/** Each `reason` is a sentence for the user that says what was refused. */
export function usePaywall() {
  const navigation = useNavigation();

  return useMemo(() => {
    /** Resolves when the Paywall closes, to true if the user upgraded. */
    function openPaywall(reason?: string): Promise<boolean> {
      navigation.navigate('Paywall', { reason });
      return waitForPaywallOutcome();
    }

    /** Resolves to true for a Pro user, and to the Paywall's outcome for a Free one. */
    async function requirePro(reason: string): Promise<boolean> {
      return hasActivePro(useSessionStore.getState().session?.user) || openPaywall(reason);
    }

    /**
     * Runs `action`. If the server refuses it because of the plan, opens the Paywall and runs it
     * again after an upgrade. Resolves to undefined when the user does not upgrade.
     */
    async function runWithPaywall<Result>(
      action: () => Promise<Result>,
    ): Promise<Result | undefined> {
      try {
        return await action();
      } catch (error) {
        if (!isPaywallError(error)) {
          throw error;
        }
        const hasUpgraded = await openPaywall(getErrorMessage(error));
        return hasUpgraded ? action() : undefined;
      }
    }

    return { openPaywall, requirePro, runWithPaywall };
  }, [navigation]);
}
