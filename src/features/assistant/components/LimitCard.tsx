import Sparkles from 'lucide-react-native/icons/sparkles';
import { Button, Card, Column, IconTile, Row, Text, useIsStacked } from '../../../components/ui';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Allowance } from '../hooks/useAllowance';

interface LimitCardProps {
  allowance: Allowance;
  /** Absent for a Pro user. */
  onUpgrade?: () => void;
}

export function LimitCard({ allowance, onUpgrade }: LimitCardProps) {
  const { formatHour } = useFormatters();
  const isStacked = useIsStacked();
  return (
    <Card>
      <Column gap="md">
        <Row gap="md" align="flex-start">
          {!isStacked && <IconTile icon={Sparkles} gradient="sunset" />}
          <Column flex>
            <Text variant="heading">You’ve used today’s {allowance.limit} questions</Text>
            <Text variant="small" color="textMuted">
              {`You get ${allowance.limit} more at ${formatHour(allowance.resetsAt)}`}
              {onUpgrade ? ', or keep going now with Pro.' : '.'}
            </Text>
          </Column>
        </Row>
        {onUpgrade && <Button label="Upgrade to Pro" onPress={onUpgrade} />}
      </Column>
    </Card>
  );
}
