import styled from 'styled-components/native';
import { RadioCard } from '../../../components/RadioCard';
import { Badge, Column, Row, Skeleton, SkeletonBlock, Text } from '../../../components/ui';
import type { BillingProduct } from '../../../services/billing';
import { describeBilling, getSavingPercent } from '../pricing';

const PERIOD_LABELS = { year: 'Yearly', month: 'Monthly' };

interface ProductPickerProps {
  products: BillingProduct[];
  selectedProductId?: string;
  onSelect: (productId: string) => void;
}

export function ProductPicker({ products, selectedProductId, onSelect }: ProductPickerProps) {
  return (
    <Row role="radiogroup" aria-label="Billing period" gap="md" align="stretch" wrap>
      {products.map(product => {
        const savingPercent = getSavingPercent(product, products);
        return (
          <RadioCard
            key={product.id}
            checked={product.id === selectedProductId}
            onPress={() => onSelect(product.id)}
          >
            <Text variant="label">{PERIOD_LABELS[product.period]}</Text>
            <Text variant="title">{product.displayPrice}</Text>
            <Text variant="caption" color="textMuted">
              {describeBilling(product)}
            </Text>
            {savingPercent > 0 && (
              <Corner>
                <Badge label={`Save ${savingPercent}%`} tone="success" />
              </Corner>
            )}
          </RadioCard>
        );
      })}
    </Row>
  );
}

export function ProductPickerSkeleton() {
  return (
    <Skeleton label="Loading prices">
      <Row gap="md">
        {Object.keys(PERIOD_LABELS).map(period => (
          <Column key={period} flex>
            <SkeletonBlock height={92} radius={16} />
          </Column>
        ))}
      </Row>
    </Skeleton>
  );
}

const Corner = styled.View`
  position: absolute;
  top: -13px;
  right: ${({ theme }) => theme.spacing.md}px;
`;
