import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Minus from 'lucide-react-native/icons/minus';
import styled from 'styled-components/native';
import { ScoreBars } from '../../../components/charts/ScoreBars';
import {
  Column,
  Icon,
  IconButton,
  joinPhrases,
  Row,
  ScoreBadge,
  Text,
  Touchable,
  useIsStacked,
} from '../../../components/ui';
import type { DaySummary, ScoredHour } from '../../../domain/scoring';
import { useFormatters } from '../../../hooks/useFormatters';
import type { DayListProps } from '../types';
import {
  describeDay,
  describeGusts,
  formatDayName,
  formatWindow,
  summarizeDay,
} from '../utils/dayText';
import { getWeatherIcon } from '../utils/weatherAppearance';

/** Keeps a date such as "Wed, Oct 20" on one line beside the score. */
const MAX_FONT_SCALE = 1.6;

interface DayRowProps extends DayListProps {
  day: DaySummary;
  showSparkline?: boolean;
}

/** Returns 05:00 to 21:00 (17:00 to 09:00 for astro), or all hours if that cuts the best window. */
function getSparklineHours(day: DaySummary): ScoredHour[] {
  const centralHours = day.hours.slice(5, -3);
  const isWindowShown = day.bestWindow?.hours.every(hour => centralHours.includes(hour)) ?? true;
  return isWindowShown ? centralHours : day.hours;
}

/** A day's best window and score. The row opens the day, and its button plans the window. */
export function DayRow({
  forecast: { scored, isStale },
  day,
  now,
  showSparkline,
  onOpenDay,
  onPlan,
}: DayRowProps) {
  const { clock, units } = useFormatters(scored.location.timezone);
  const isStacked = useIsStacked();
  const { bestWindow, peakHour, score } = day;
  const name = formatDayName(scored, day, now, showSparkline ? 'weekdayDay' : 'medium');
  const description = describeDay(day, clock);
  // Every wind within the limit scores the same, so the score cannot show the calmest day.
  const gustText =
    bestWindow && scored.profile.shootType === 'drone' ? describeGusts(bestWindow, units) : null;

  return (
    <Row>
      <DayButton
        aria-label={summarizeDay(name, day, clock, gustText)}
        onPress={() => onOpenDay(day.localDate)}
      >
        {!isStacked && <Icon icon={peakHour ? getWeatherIcon(peakHour) : Minus} size={22} />}
        <Column flex>
          <Row gap="sm" justify="space-between" align="flex-end">
            <Text variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {name}
            </Text>
            {showSparkline && (
              <Sparkline aria-hidden>
                <ScoreBars
                  height={22}
                  muted={isStale}
                  summary={description}
                  bars={getSparklineHours(day).map(hour => ({
                    score: hour.score,
                    highlighted: bestWindow?.hours.includes(hour),
                  }))}
                />
              </Sparkline>
            )}
          </Row>
          <Description variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {joinPhrases(description)}
          </Description>
          {gustText && (
            <Text variant="caption" weight="semibold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {gustText}
            </Text>
          )}
        </Column>
        <Row>
          <ScoreBadge score={score} muted={isStale || !bestWindow} />
          {!bestWindow && (
            <ChevronCell>
              <Icon fixed icon={ChevronRight} size={18} />
            </ChevronCell>
          )}
        </Row>
      </DayButton>
      {bestWindow && (
        <PlanButton
          icon={CalendarPlus}
          color="primary"
          label={`Plan ${name}, ${formatWindow(day, bestWindow, clock)}`}
          onPress={() => onPlan(bestWindow)}
        />
      )}
    </Row>
  );
}

const TRAILING_WIDTH = 46;

const DayButton = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 10px;
  padding: 10px 0 10px 14px;
`;

const Sparkline = styled.View`
  width: 92px;
`;

const Description = styled(Text)`
  margin-top: 3px;
`;

const ChevronCell = styled.View`
  width: ${TRAILING_WIDTH}px;
  align-items: center;
`;

const PlanButton = styled(IconButton)`
  width: ${TRAILING_WIDTH}px;
`;
