import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { Banner, Button, Column, Row, Skeleton, SkeletonBlock, Text } from '../../../components/ui';
import type { BillingProduct } from '../../../services/billing';
import type { Offer } from '../hooks/useOffer';
import { ProductPicker } from './ProductPicker';

interface PurchaseProps {
  isPurchasing: boolean;
  onPurchase: (productId: string) => void;
}

export function OfferPanel({ offer, ...purchaseProps }: PurchaseProps & { offer: Offer }) {
  switch (offer.status) {
    case 'ready':
      return <PurchaseForm products={offer.products} {...purchaseProps} />;
    case 'loading':
      return <OfferSkeleton />;
    case 'offline':
      return (
        <Banner
          tone="warning"
          icon={WifiOff}
          title="Offline"
          message="Connect to see prices and subscribe."
        />
      );
    case 'unavailable':
      return (
        <Banner
          tone="warning"
          icon={Store}
          title="The store is unavailable"
          message="Pro cannot be purchased on this device right now."
        />
      );
    case 'failed':
      return (
        <Banner
          tone="danger"
          icon={CircleAlert}
          title="Prices did not load"
          message="The store did not answer."
          action={{ label: 'Retry', onPress: offer.retry }}
        />
      );
  }
}

function PurchaseForm({
  products,
  isPurchasing,
  onPurchase,
}: PurchaseProps & { products: BillingProduct[] }) {
  const [selectedProductId, setSelectedProductId] = useState<string>();
  const product = products.find(({ id }) => id === selectedProductId) ?? products[0];
  if (!product) {
    return null;
  }
  return (
    <Column gap="md">
      <ProductPicker
        products={products}
        selectedProductId={product.id}
        onSelect={setSelectedProductId}
      />
      <Button label="Purchase" loading={isPurchasing} onPress={() => onPurchase(product.id)} />
      <Text variant="caption" color="textMuted" align="center">
        Renews automatically at {product.displayPrice} a {product.period}. Cancel any time in your
        store account, at least 24 hours before it renews.
      </Text>
    </Column>
  );
}

function OfferSkeleton() {
  const productCard = (
    <Column flex>
      <SkeletonBlock height={96} radius={16} />
    </Column>
  );
  return (
    <Skeleton label="Loading prices">
      <Row gap="md">
        {productCard}
        {productCard}
      </Row>
      <SkeletonBlock height={52} radius={12} />
      <SkeletonBlock height={32} />
    </Skeleton>
  );
}
