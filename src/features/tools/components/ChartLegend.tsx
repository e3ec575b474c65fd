import styled from 'styled-components/native';
import { ColorDot } from '../../../components/ColorDot';
import { Row, Text } from '../../../components/ui';
import { withOpacity } from '../../../theme';

/** The same as the labels of a chart's axes. */
const MAX_FONT_SCALE = 1.2;

interface LegendItem {
  label: string;
  color: string;
  /** Describes a line in the chart instead of an area. */
  isLine?: boolean;
}

export function ChartLegend({ items }: { items: LegendItem[] }) {
  return (
    <Items aria-hidden wrap justify="center">
      {items.map(({ label, color, isLine }) => (
        <Row key={label} gap="xs">
          {isLine ? <LineSwatch $color={color} /> : <AreaSwatch $color={color} $size={10} />}
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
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
const AreaSwatch = styled(ColorDot)`
  border: 1px solid ${({ theme }) => withOpacity(theme.colors.text, 0.25)};
`;

const LineSwatch = styled.View<{ $color: string }>`
  width: 12px;
  height: 2px;
  background-color: ${({ $color }) => $color};
`;
