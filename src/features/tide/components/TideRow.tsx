import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import styled from 'styled-components/native';
import {
  Column,
  Icon,
  Row,
  Text,
  Touchable,
  useFontScale,
  useIsStacked,
} from '../../../components/ui';
import { LIGHT_PHASE_LABELS } from '../../../domain/astronomy';
import { formatHeight } from '../../../domain/units';
import type { Formatters } from '../../../hooks/useFormatters';
import { getShootRange } from '../lightMatch';
import { LIGHT_TONES, TableRow } from '../screens/TideScreen.styles';
import type { TideExtreme } from '../tideDays';
import type { PlanTide } from '../types';

/** At the default text size. */
const KIND_COLUMN_WIDTH = 34;
const CHEVRON_SIZE = 18;

interface TideRowProps {
  extreme: TideExtreme;
  isPast: boolean;
  formatters: Formatters;
  onPlan: PlanTide;
}

/** A high or low. Until it has passed, a press plans a shoot at it. */
export function TideRow({ extreme, isPast, formatters, onPlan }: TideRowProps) {
  const { time, height, kind, lightMatch } = extreme;
  const fontScale = useFontScale();
  const isStacked = useIsStacked();
  const textColor = isPast ? 'textMuted' : 'text';
  const heightText = (
    <Text variant="small" color="textMuted">
      {formatHeight(height, formatters.units)}
    </Text>
  );

  const row = (
    <TableRow accessible={isPast} gap="sm">
      {!isStacked && (
        <Icon
          icon={kind === 'High' ? ArrowUp : ArrowDown}
          size={18}
          color={isPast ? 'textMuted' : 'primary'}
        />
      )}
      <Text variant="label" color={textColor} style={{ minWidth: KIND_COLUMN_WIDTH * fontScale }}>
        {kind}
      </Text>
      <Column flex>
        <Text variant="small" color={textColor}>
          {formatters.formatTime(time)}
        </Text>
        {isStacked && heightText}
        {lightMatch && (
          <Text
            variant="caption"
            weight="semibold"
            color={isPast ? 'textMuted' : LIGHT_TONES[lightMatch.phase]}
          >
            {LIGHT_PHASE_LABELS[lightMatch.phase]}
          </Text>
        )}
      </Column>
      {!isStacked && heightText}
      <ChevronSlot>{!isPast && <Icon icon={ChevronRight} size={CHEVRON_SIZE} fixed />}</ChevronSlot>
    </TableRow>
  );

  return isPast ? (
    row
  ) : (
    <Touchable
      accessibilityHint="Plans a shoot"
      onPress={() => onPlan(kind, getShootRange(time, lightMatch))}
    >
      {row}
    </Touchable>
  );
}

// A past row keeps the space, so that all heights are in one column.
const ChevronSlot = styled(Row)`
  width: ${CHEVRON_SIZE}px;
  margin-right: ${({ theme }) => -theme.spacing.xs}px;
`;
