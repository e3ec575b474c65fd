import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useState } from 'react';
import { Column, Icon, Row, ScoreBadge, Text, type WidthClass } from '../../../components/ui';
import type { ScoredHour } from '../../../domain/scoring';
import {
  formatPercent,
  formatTemperature,
  formatWindValue,
  type Units,
} from '../../../domain/units';
import type { ColorName } from '../../../theme';
import { describeHour } from '../utils/hourText';
import { getHourIcon } from '../utils/weatherAppearance';
import {
  COLUMN_FLEX,
  IconCell,
  RowButton,
  RowCells,
  ScoreCell,
  StackedLines,
  TimeCell,
  ValueCell,
  WarningMark,
} from './HourTable.styles';

const HIGHLIGHTS = {
  none: { fill: 'surface', spokenSuffix: '' },
  window: { fill: 'windowTint', spokenSuffix: ', in a shooting window' },
  best: { fill: 'successTint', spokenSuffix: ', in the best window' },
} as const;

type Highlight = keyof typeof HIGHLIGHTS;

export function getRowFill(highlight: Highlight, isStale: boolean): ColorName {
  return isStale && highlight !== 'none' ? 'neutralTint' : HIGHLIGHTS[highlight].fill;
}

interface HourRowProps {
  hour: ScoredHour;
  timeLabel: string;
  highlight: Highlight;
  units: Units;
  isStale: boolean;
  widthClass: WidthClass;
  isStacked: boolean;
  onPress: (start: number) => void;
}

function HourRowContent({
  hour,
  timeLabel,
  highlight,
  units,
  isStale,
  widthClass,
  isStacked,
  onPress,
}: HourRowProps) {
  const [isPressed, setIsPressed] = useState(false);
  const { weather, warnings } = hour;
  const variant = widthClass === 'regular' ? 'small' : 'caption';
  const valueColor = isStale ? 'textMuted' : 'text';
  const warningColor = isStale ? 'textMuted' : 'danger';
  // Half of all hours have no usable light. Outside a window they get a grey score and no mark.
  const isUnlit = highlight === 'none' && warnings.includes('light');
  const hasWarningMark = warnings.some(warning => warning !== 'light' || !isUnlit);
  // "6:45 PM" is too wide for the time column.
  const timeLines = timeLabel.includes(':') ? timeLabel.split(' ') : [timeLabel];

  function renderValue(column: keyof typeof COLUMN_FLEX, value: string) {
    const hasWarning = warnings.some(warning => warning === column);
    return (
      <ValueCell
        $flex={COLUMN_FLEX[column]}
        $isStacked={isStacked}
        variant={variant}
        weight={hasWarning ? 'semibold' : 'regular'}
        color={hasWarning ? warningColor : valueColor}
      >
        {value}
      </ValueCell>
    );
  }

  const scoreCell = (
    <ScoreCell $isStacked={isStacked}>
      <ScoreBadge
        size={isStacked ? 'regular' : 'small'}
        score={hour.score}
        solid={highlight === 'best'}
        muted={isStale || isUnlit || hour.isLowConfidence}
      />
      {hasWarningMark && (
        <WarningMark>
          <Icon fixed icon={TriangleAlert} size={12} color={warningColor} />
        </WarningMark>
      )}
    </ScoreCell>
  );
  const valueCells = (
    <>
      {renderValue('rain', formatPercent(weather.precipProb))}
      {renderValue('cloud', formatPercent(weather.cloud))}
      {renderValue('wind', formatWindValue(weather.wind, units))}
      {renderValue('temp', formatTemperature(weather.temp, units))}
      {renderValue('humidity', formatPercent(weather.humidity))}
    </>
  );

  return (
    <Column>
      <RowButton
        aria-label={`${timeLabel}, ${describeHour(hour, units)}${HIGHLIGHTS[highlight].spokenSuffix}`}
        $fill={isPressed ? 'track' : getRowFill(highlight, isStale)}
        $hasDivider={highlight === 'none'}
        onPress={() => onPress(hour.start)}
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
      />
      <RowCells aria-hidden>
        {isStacked ? (
          <StackedLines>
            <Row justify="space-between">
              <Row gap="sm">
                <Text variant="heading">{timeLabel}</Text>
                <Icon size={20} {...getHourIcon(hour)} />
              </Row>
              {scoreCell}
            </Row>
            <Row>{valueCells}</Row>
          </StackedLines>
        ) : (
          <>
            <TimeCell variant={variant} weight="semibold" numberOfLines={timeLines.length}>
              {timeLines.join('\n')}
            </TimeCell>
            {widthClass !== 'narrow' && (
              <IconCell>
                <Icon fixed size={18} {...getHourIcon(hour)} />
              </IconCell>
            )}
            {scoreCell}
            {valueCells}
          </>
        )}
      </RowCells>
    </Column>
  );
}

export const HourRow = memo(HourRowContent);
