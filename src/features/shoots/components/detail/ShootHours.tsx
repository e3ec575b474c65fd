import styled from 'styled-components/native';
import {
  Column,
  ListGroup,
  Row,
  ScoreBadge,
  SectionTitle,
  Text,
  useWidthClass,
} from '../../../../components/ui';
import type { Factor, ScoredHour, WeatherHour } from '../../../../domain/scoring';
import {
  formatPercent,
  formatTemperature,
  formatWindValue,
  getWindUnit,
  type Units,
} from '../../../../domain/units';
import { useFormatters } from '../../../../hooks/useFormatters';

const TIME_COLUMN_FLEX = 1.25;
const MAX_FONT_SCALE = 1.15;

interface WeatherColumn {
  factor: Factor;
  heading: string;
  formatValue: (weather: WeatherHour) => string;
}

function getColumns(units: Units): WeatherColumn[] {
  return [
    { factor: 'rain', heading: 'Rain', formatValue: ({ precipProb }) => formatPercent(precipProb) },
    { factor: 'cloud', heading: 'Cloud', formatValue: ({ cloud }) => formatPercent(cloud) },
    {
      factor: 'wind',
      heading: getWindUnit(units),
      formatValue: ({ wind }) => formatWindValue(wind, units),
    },
    { factor: 'temp', heading: 'Temp', formatValue: ({ temp }) => formatTemperature(temp, units) },
  ];
}

interface ShootHoursProps {
  hours: ScoredHour[];
  timezone: string;
  /** False for another member's shoot, whose owner's preferences this phone does not have. */
  showScores: boolean;
  isStale: boolean;
}

export function ShootHours({ hours, timezone, showScores, isStale }: ShootHoursProps) {
  const { units, formatHour } = useFormatters(timezone);
  const columns = getColumns(units);
  const variant = useWidthClass() === 'narrow' ? 'caption' : 'small';
  const valueColor = isStale ? 'textMuted' : 'text';

  return (
    <>
      <SectionTitle title="Hour by hour" />
      <ListGroup>
        <TableRow aria-hidden>
          <Column flex={TIME_COLUMN_FLEX} />
          {showScores && (
            <Cell variant="caption" color="textMuted" align="center">
              Score
            </Cell>
          )}
          {columns.map(({ heading }) => (
            <Cell key={heading} variant="caption" color="textMuted" align="right">
              {heading}
            </Cell>
          ))}
        </TableRow>
        {hours.map(({ start, score, warnings, weather }) => (
          <TableRow
            key={start}
            accessible
            role="group"
            aria-label={[
              formatHour(start),
              ...(showScores ? [`score ${score ?? 'unknown'}`] : []),
              ...columns.map(({ heading, formatValue }) => `${formatValue(weather)} ${heading}`),
            ].join(', ')}
          >
            <TimeCell variant={variant} weight="semibold">
              {formatHour(start)}
            </TimeCell>
            {showScores && (
              <Column flex align="center">
                <ScoreBadge score={score} size="small" muted={isStale} />
              </Column>
            )}
            {columns.map(({ factor, formatValue }) => {
              const hasWarning = showScores && warnings.includes(factor);
              return (
                <Cell
                  key={factor}
                  variant={variant}
                  weight={hasWarning ? 'semibold' : 'regular'}
                  color={hasWarning ? 'danger' : valueColor}
                  align="right"
                >
                  {formatValue(weather)}
                </Cell>
              );
            })}
          </TableRow>
        ))}
      </ListGroup>
    </>
  );
}

const TableRow = styled(Row)`
  padding: ${({ theme }) => `${theme.spacing.sm}px ${theme.spacing.lg}px`};
`;

const Cell = styled(Text).attrs({
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: MAX_FONT_SCALE,
})`
  flex: 1;
`;

const TimeCell = styled(Cell)`
  flex: ${TIME_COLUMN_FLEX};
`;
