import styled from 'styled-components/native';
import { RadioCard } from '../../../components/RadioCard';
import { Badge, Row, Text } from '../../../components/ui';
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
    <Row role="radiogroup" aria-label="Billing period" gap="md" align="stretch">
      {products.map(product => {
        const savingPercent = getSavingPercent(product, products);
        return (
          <RadioCard
            key={product.id}
            checked={product.id === selectedProductId}
            onPress={() => onSelect(product.id)}
          >
            <PeriodRow gap="xs" justify="space-between" wrap>
              <Text variant="label">{PERIOD_LABELS[product.period]}</Text>
              {savingPercent > 0 && <Badge label={`Save ${savingPercent}%`} tone="success" />}
            </PeriodRow>
            <Text variant="title">{product.displayPrice}</Text>
            <Text variant="caption" color="textMuted">
              {describeBilling(product)}
            </Text>
          </RadioCard>
        );
      })}
    </Row>
  );
}

// Growing keeps both prices on one line when a narrow screen wraps the badge.
const PeriodRow = styled(Row)`
  flex-grow: 1;
  min-height: 24px;
`;
