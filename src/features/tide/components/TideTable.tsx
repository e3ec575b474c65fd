import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useWindowDimensions } from 'react-native';
import {
  Column,
  Icon,
  ListGroup,
  Row,
  Text,
  TextButton,
  useIsStacked,
} from '../../../components/ui';
import { LIGHT_PHASE_LABELS } from '../../../domain/astronomy';
import { formatHeight } from '../../../domain/units';
import {
  ActionRow,
  HeightCell,
  KindCell,
  LIGHT_TONES,
  TableRow,
  TimeCell,
} from '../screens/TideScreen.styles';
import type { TideExtreme } from '../tideDays';
import type { ExtremesProps } from '../types';

/** The highs and lows of one day. */
export function TideTable({ extremes, now, formatters, onPlan }: ExtremesProps) {
  const { fontScale } = useWindowDimensions();
  const isStacked = useIsStacked();

  function renderRow({ time, height, kind, lightMatch }: TideExtreme) {
    const isPast = time < now;
    const textColor = isPast ? 'textMuted' : 'text';
    const timeLabel = formatters.formatTime(time);
    const planButton = lightMatch && !isPast && (
      <TextButton
        label="Plan"
        aria-label={`Plan a shoot at ${timeLabel}`}
        onPress={() => onPlan(kind, lightMatch.shootRange)}
      />
    );
    return (
      <Column key={time}>
        <TableRow gap="sm">
          <Row flex accessible gap="sm">
            <Icon
              icon={kind === 'High' ? ArrowUp : ArrowDown}
              size={18}
              color={isPast ? 'textMuted' : 'primary'}
            />
            <KindCell $fontScale={fontScale} variant="label" color={textColor}>
              {kind}
            </KindCell>
            <TimeCell flex>
              <Text variant="small" color={textColor}>
                {timeLabel}
              </Text>
              {lightMatch && (
                <Text
                  variant="caption"
                  weight="semibold"
                  color={isPast ? 'textMuted' : LIGHT_TONES[lightMatch.phase]}
                >
                  {LIGHT_PHASE_LABELS[lightMatch.phase]}
                </Text>
              )}
            </TimeCell>
          </Row>
          {!isStacked && planButton}
          <HeightCell variant="small" color="textMuted" align="right">
            {formatHeight(height, formatters.units)}
          </HeightCell>
        </TableRow>
        {isStacked && planButton && <ActionRow justify="flex-end">{planButton}</ActionRow>}
      </Column>
    );
  }

  return (
    <ListGroup>
      {extremes.map(renderRow)}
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
