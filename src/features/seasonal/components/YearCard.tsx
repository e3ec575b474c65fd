import styled from 'styled-components/native';
import { Badge, Card, Column, Row, SegmentedControl, Text } from '../../../components/ui';
import { describeBestMonths, type MetricName, METRICS, type MonthSummary } from '../monthMetrics';
import { YearChart } from './YearChart';

const METRIC_OPTIONS = (Object.keys(METRICS) as MetricName[]).map(value => ({
  value,
  label: METRICS[value].label,
}));

interface YearCardProps {
  months: readonly MonthSummary[];
  metricName: MetricName;
  selectedMonth: number;
  onSelectMetric: (name: MetricName) => void;
  onSelectMonth: (month: number) => void;
}

/** Compares the twelve months by one metric. */
export function YearCard({ metricName, onSelectMetric, ...chartProps }: YearCardProps) {
  const metric = METRICS[metricName];
  const bestMonths = describeBestMonths(chartProps.months, metric);
  return (
    <Card>
      <Column gap="md">
        <Heading wrap gap="xs" justify="space-between">
          <Text role="heading" variant="heading">
            {metric.title}
          </Text>
          {bestMonths ? <Badge label={bestMonths} tone="success" /> : null}
        </Heading>
        <YearChart metric={metric} {...chartProps} />
        <SegmentedControl
          label="Compare months by"
          options={METRIC_OPTIONS}
          value={metricName}
          onChange={onSelectMetric}
        />
      </Column>
    </Card>
  );
}

// As high without the badge as with it, so that the chart stays in place between metrics.
const Heading = styled(Row)`
  min-height: 24px;
`;
