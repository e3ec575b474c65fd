import styled from 'styled-components/native';
import { ColorDot } from '../../../components/ColorDot';
import { Row, Text } from '../../../components/ui';
import { withOpacity } from '../../../theme';

export function ChartLegend({ items }: { items: { label: string; color: string }[] }) {
  return (
    <Items aria-hidden wrap justify="center">
      {items.map(({ label, color }) => (
        <Row key={label} gap="xs">
          <Swatch $color={color} $size={10} />
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Row>
      ))}
    </Items>
  );
}

const Items = styled(Row)`
  column-gap: ${({ theme }) => theme.spacing.md}px;
`;

// The outline keeps a dark colour visible on a dark card.
const Swatch = styled(ColorDot)`
  border: 1px solid ${({ theme }) => withOpacity(theme.colors.text, 0.25)};
`;
