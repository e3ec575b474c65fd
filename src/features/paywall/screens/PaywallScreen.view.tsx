import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { PlanCatalog } from '../../../api/generated';
import { Banner, Button, Column, Screen, ScreenHeader, Text } from '../../../components/ui';
import { CheckoutNotice } from '../components/CheckoutNotice';
import { OfferPanel } from '../components/OfferPanel';
import { ProFeatureList } from '../components/ProFeatureList';
import type { CheckoutState } from '../hooks/useCheckout';
import type { Offer } from '../hooks/useOffer';
import { Body, Headline, Hero } from './PaywallScreen.styles';

const STATUSES_WITHOUT_NOTICE: CheckoutState['status'][] = ['idle', 'purchasing', 'restoring'];
/** A second purchase in these states could charge the user twice. */
const STATUSES_WITHOUT_OFFER: CheckoutState['status'][] = ['pending', 'activationFailed'];

interface PaywallViewProps {
  reason?: string;
  /** Set for a user who already has Pro, such as "Active until Oct 12, 2028". */
  proStatus?: string;
  plans?: PlanCatalog;
  offer: Offer;
  checkout: CheckoutState;
  onPurchase: (productId: string) => void;
  onRestore: () => void;
  onClose: () => void;
}

export function PaywallView({
  reason = 'Every tool for chasing the light.',
  proStatus,
  plans,
  offer,
  checkout,
  onPurchase,
  onRestore,
  onClose,
}: PaywallViewProps) {
  const { status } = checkout;
  const restoreAction = {
    label: status === 'restoring' ? 'Restoring…' : 'Restore',
    disabled: status === 'restoring' || status === 'purchasing',
    onPress: onRestore,
  };
  const notice = !STATUSES_WITHOUT_NOTICE.includes(status) && (
    <CheckoutNotice checkout={checkout} onRestore={onRestore} />
  );

  return (
    <Screen background="surface" padded={false} footer={notice}>
      <Hero sky="golden" ridgeHeight={10} sceneryScale={0.7}>
        <ScreenHeader onSky action={proStatus ? undefined : restoreAction} onClose={onClose} />
        <Headline>
          <Text role="heading" variant="largeTitle" color="onSky">
            Sunslate Pro
          </Text>
          <Text weight="medium" color="onSky">
            {reason}
          </Text>
        </Headline>
      </Hero>
      <Body>
        <ProFeatureList plans={plans} />
        {proStatus ? (
          <Column gap="md">
            <Banner
              tone="success"
              icon={BadgeCheck}
              title="You already have Pro"
              message={`${proStatus}. Change or cancel a subscription in your store account.`}
            />
            <Button label="Done" onPress={onClose} />
          </Column>
        ) : (
          !STATUSES_WITHOUT_OFFER.includes(status) && (
            <OfferPanel
              offer={offer}
              isPurchasing={status === 'purchasing'}
              onPurchase={onPurchase}
            />
          )
        )}
      </Body>
    </Screen>
  );
}
