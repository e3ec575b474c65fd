import styled from 'styled-components/native';
import { Row, Text, Touchable } from '../../../components/ui';
import { getMonthName } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import { withOpacity } from '../../../theme';
import { EmptyChart } from '../../tools';
import type { Metric, MonthSummary } from '../monthMetrics';

const CHART_HEIGHT = 140;
const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 4;
const VALUE_LABEL_HEIGHT = 22;
const MAX_FONT_SCALE = 1.2;

interface YearChartProps {
  months: readonly MonthSummary[];
  metric: Metric;
  selectedMonth: number;
  onSelectMonth: (month: number) => void;
}

/** A bar for each month, which selects that month. */
export function YearChart({ months, metric, selectedMonth, onSelectMonth }: YearChartProps) {
  const { units } = useFormatters();
  const bars = months.map(summary => {
    const value = metric.getValue(summary);
    const base = metric.getBase ? metric.getBase(summary) : 0;
    return { month: summary.month, extent: value === null ? null : { base: base ?? value, value } };
  });
  const extents = bars.flatMap(({ extent }) => extent ?? []);
  if (extents.length === 0) {
    return <EmptyChart message="No records for this place" minHeight={CHART_HEIGHT} />;
  }

  const axisMin = Math.min(...extents.map(({ base }) => base));
  const axisMax = Math.max(...extents.map(({ value }) => value));
  const pointsPerUnit = axisMax > axisMin ? MAX_BAR_HEIGHT / (axisMax - axisMin) : 0;

  return (
    <Row role="radiogroup" aria-label={`${metric.title} by month`}>
      {bars.map(({ month, extent }) => {
        const isSelected = month === selectedMonth;
        const valueText = extent ? metric.formatValue(extent.value, units) : 'No data';
        return (
          <MonthColumn
            key={month}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${getMonthName(month)}, ${valueText}`}
            onPress={() => onSelectMonth(month)}
          >
            <Track>
              {isSelected && (
                <ValueLabel
                  variant="caption"
                  weight="bold"
                  color="primary"
                  align="center"
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                  {valueText}
                </ValueLabel>
              )}
              {extent && (
                <Bar
                  $isSelected={isSelected}
                  style={{
                    height: Math.max(MIN_BAR_HEIGHT, (extent.value - extent.base) * pointsPerUnit),
                    marginBottom: (extent.base - axisMin) * pointsPerUnit,
                  }}
                />
              )}
            </Track>
            <Text
              variant="caption"
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'primary' : 'textMuted'}
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {getMonthName(month).charAt(0)}
            </Text>
          </MonthColumn>
        );
      })}
    </Row>
  );
}

const MonthColumn = styled(Touchable)`
  flex: 1;
  gap: 6px;
`;

const Track = styled.View`
  height: ${MAX_BAR_HEIGHT + VALUE_LABEL_HEIGHT}px;
  align-items: center;
  justify-content: flex-end;
  gap: 2px;
`;

const ValueLabel = styled(Text)`
  width: 56px;
  flex-shrink: 0;
  pointer-events: none;
`;

const Bar = styled.View<{ $isSelected: boolean }>`
  width: 78%;
  border-radius: 6px;
  background-color: ${({ theme, $isSelected }) => withOpacity(theme.colors.primary, $isSelected ? 1 : 0.24)};
`;
