import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { getPlans } from '../../../api/generated';
import { showToast } from '../../../components/ui';
import { useUserRefresh } from '../../../hooks/useUserRefresh';
import { useServices } from '../../../services';
import { reportPaywallOutcome } from '../../../store/paywallOutcome';
import type { ScreenProps } from '../../../types/routes';
import { useCheckout } from '../hooks/useCheckout';
import { useOffer } from '../hooks/useOffer';
import { usePlanChangeEffect } from '../hooks/usePlanChangeEffect';
import { useProStatus } from '../hooks/useProStatus';
import { PaywallView } from './PaywallScreen.view';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { haptics } = useServices();
  const proStatus = useProStatus();
  const offer = useOffer();
  const checkout = useCheckout();
  const { data: plans } = useQuery({
    queryKey: ['billing', 'plans'],
    queryFn: ({ signal }) => getPlans({ signal }),
  });
  // The server's refusal can be the first sign that the stored plan is out of date.
  useUserRefresh();

  const hasUpgraded = useRef(false);
  usePlanChangeEffect(isPro => {
    if (isPro) {
      hasUpgraded.current = true;
      haptics.playFeedback('success');
      showToast({ message: 'Welcome to Sunslate Pro.', tone: 'success' });
      navigation.goBack();
    }
  });
  // Reporting on unmount covers every way of leaving, and lets the caller navigate afterwards.
  useEffect(() => () => reportPaywallOutcome(hasUpgraded.current), []);

  return (
    <PaywallView
      reason={route.params?.reason}
      proStatus={proStatus}
      plans={plans}
      offer={offer}
      checkout={checkout.state}
      onPurchase={checkout.purchase}
      onRestore={checkout.restore}
      onClose={navigation.goBack}
    />
  );
}
