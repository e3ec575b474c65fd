import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { PlanCatalog } from '../../../api/generated';
import { SkyHero, SkyScreen } from '../../../components/SkyScreen';
import { Banner, Button, Column, ScreenHeader, Text } from '../../../components/ui';
import { CheckoutNotice } from '../components/CheckoutNotice';
import { OfferNotice } from '../components/OfferNotice';
import { ProductPicker, ProductPickerSkeleton } from '../components/ProductPicker';
import { ProFeatureList } from '../components/ProFeatureList';
import type { CheckoutState } from '../hooks/useCheckout';
import type { Offer } from '../hooks/useOffer';
import { Body, Headline } from './PaywallScreen.styles';

/** A second purchase in these states could charge the user twice. */
const STATUSES_WITHOUT_OFFER: CheckoutState['status'][] = [
  'pending',
  'activationFailed',
  'activating',
];
const BUSY_STATUSES: CheckoutState['status'][] = ['purchasing', 'restoring', 'activating'];

/** The height of the header, the offer and the footer. The sky takes the rest of a tall screen. */
const CONTENT_HEIGHT = 700;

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
  const { height, fontScale } = useWindowDimensions();
  const skyHeight = Math.max(0, height - CONTENT_HEIGHT * Math.max(1, fontScale));
  const { status } = checkout;
  const restoreAction = {
    label: status === 'restoring' ? 'Restoring…' : 'Restore',
    disabled: BUSY_STATUSES.includes(status),
    onPress: onRestore,
  };
  const [selectedProductId, setSelectedProductId] = useState<string>();
  const hasOffer = !proStatus && !STATUSES_WITHOUT_OFFER.includes(status);
  const products = hasOffer && offer.status === 'ready' ? offer.products : [];
  const product = products.find(({ id }) => id === selectedProductId) ?? products[0];

  const footer = (
    <>
      <CheckoutNotice checkout={checkout} onRestore={onRestore} />
      {hasOffer && <OfferNotice offer={offer} />}
      {product && (
        <>
          <Button
            label="Purchase"
            loading={status === 'purchasing'}
            onPress={() => onPurchase(product.id)}
          />
          <Text variant="caption" color="textMuted" align="center">
            Renews automatically at {product.displayPrice} a {product.period}.
          </Text>
        </>
      )}
      {proStatus && <Button label="Done" onPress={onClose} />}
    </>
  );

  return (
    <SkyScreen
      header={
        <ScreenHeader onSky action={proStatus ? undefined : restoreAction} onClose={onClose} />
      }
      footer={footer}
    >
      <SkyHero showSun ridgeHeight={10} sceneryScale={0.7} style={{ minHeight: skyHeight }}>
        <Headline>
          <Text role="heading" variant="largeTitle" color="onSky">
            Sunslate Pro
          </Text>
          <Text weight="medium" color="onSky">
            {reason}
          </Text>
        </Headline>
      </SkyHero>
      <Body>
        {proStatus && (
          <Banner
            tone="success"
            icon={BadgeCheck}
            title="You already have Pro"
            message={`${proStatus}. Change or cancel a subscription in your store account.`}
          />
        )}
        <ProFeatureList plans={plans} />
        {hasOffer && offer.status === 'loading' && <ProductPickerSkeleton />}
        {product && (
          <Column gap="sm">
            <ProductPicker
              products={products}
              selectedProductId={product.id}
              onSelect={setSelectedProductId}
            />
            <Text variant="caption" color="textMuted" align="center">
              Cancel in your store account at least 24 hours before renewal.
            </Text>
          </Column>
        )}
      </Body>
    </SkyScreen>
  );
}
