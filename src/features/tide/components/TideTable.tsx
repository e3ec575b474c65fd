import { ListGroup, Text } from '../../../components/ui';
import { TableRow } from '../screens/TideScreen.styles';
import type { ExtremesProps } from '../types';
import { TideRow } from './TideRow';

/** The highs and lows of one day. */
export function TideTable({ extremes, now, formatters, onPlan }: ExtremesProps) {
  return (
    <ListGroup>
      {extremes.map(extreme => (
        <TideRow
          key={extreme.time}
          extreme={extreme}
          isPast={extreme.time < now}
          formatters={formatters}
          onPlan={onPlan}
        />
      ))}
      {extremes.length === 0 && (
        <TableRow>
          <Text variant="small" color="textMuted">
            No high or low tide on this day
          </Text>
        </TableRow>
      )}
    </ListGroup>
  );
}
