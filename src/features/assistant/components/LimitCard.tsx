import Sparkles from 'lucide-react-native/icons/sparkles';
import { Button, Card, Column, IconTile, Row, Text, useIsStacked } from '../../../components/ui';
import { getLocalDate } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Allowance } from '../hooks/useAllowance';

interface LimitCardProps {
  allowance: Allowance;
  now: number;
  /** Absent for a Pro user. */
  onUpgrade?: () => void;
}

export function LimitCard({ allowance, now, onUpgrade }: LimitCardProps) {
  const { clock, formatHour } = useFormatters();
  const isStacked = useIsStacked();
  const { limit, resetsAt } = allowance;
  const isResetToday = getLocalDate(resetsAt, clock.timezone) === getLocalDate(now, clock.timezone);
  const resetTime = `${isResetToday ? 'at' : 'tomorrow at'} ${formatHour(resetsAt)}`;
  return (
    <Card>
      <Column gap="md">
        <Row gap="md" align="flex-start">
          {!isStacked && <IconTile icon={Sparkles} gradient="sunset" />}
          <Column flex>
            <Text variant="heading">You’ve used today’s {limit} questions</Text>
            <Text variant="small" color="textMuted">
              You get {limit} more {resetTime}
              {onUpgrade ? ', or keep going now with Pro.' : '.'}
            </Text>
          </Column>
        </Row>
        {onUpgrade && <Button label="Upgrade to Pro" onPress={onUpgrade} />}
      </Column>
    </Card>
  );
}
