import styled from 'styled-components/native';
import {
  Column,
  ListGroup,
  Row,
  ScoreBadge,
  SectionTitle,
  Text,
  useFontScale,
  useIsStacked,
  useWidthClass,
} from '../../../../components/ui';
import type { Factor, ScoredHour } from '../../../../domain/scoring';
import {
  formatPercent,
  formatTemperature,
  formatWind,
  formatWindValue,
  getWindUnit,
  type Units,
} from '../../../../domain/units';
import { useFormatters } from '../../../../hooks/useFormatters';

const TIME_COLUMN_FLEX = 1.25;
/** At the default text size. Two phrases that would be narrower take a line each. */
const MIN_PHRASE_WIDTH = 88;

interface Reading {
  factor: Factor;
  /** The table cell, under a heading that supplies the name or unit. */
  value: string;
  /** The value with its name and unit. */
  phrase: string;
}

function listHeadings(units: Units): string[] {
  return ['Rain', 'Cloud', getWindUnit(units), 'Temp'];
}

/** Returns the readings in the order of `listHeadings`. */
function listReadings({ weather }: ScoredHour, units: Units): Reading[] {
  const rain = formatPercent(weather.precipProb);
  const cloud = formatPercent(weather.cloud);
  const temp = formatTemperature(weather.temp, units);
  return [
    { factor: 'rain', value: rain, phrase: `Rain ${rain}` },
    { factor: 'cloud', value: cloud, phrase: `Cloud ${cloud}` },
    {
      factor: 'wind',
      value: formatWindValue(weather.wind, units),
      phrase: `Wind ${formatWind(weather.wind, units)}`,
    },
    { factor: 'temp', value: temp, phrase: `Temp ${temp}` },
  ];
}

interface HourOptions {
  timezone: string;
  /** False for another member's shoot, whose owner's preferences this phone does not have. */
  showScores: boolean;
  isStale: boolean;
}

function HourRow({ hour, timezone, showScores, isStale }: HourOptions & { hour: ScoredHour }) {
  const { units, formatHour } = useFormatters(timezone);
  const isStacked = useIsStacked();
  const minPhraseWidth = MIN_PHRASE_WIDTH * useFontScale();
  const cellVariant = useWidthClass() === 'narrow' ? 'caption' : 'small';
  const time = formatHour(hour.start);
  const readings = listReadings(hour, units);
  const scoreBadge = showScores && <ScoreBadge score={hour.score} size="small" muted={isStale} />;
  const label = [
    time,
    ...(showScores ? [`score ${hour.score ?? 'unknown'}`] : []),
    ...readings.map(({ phrase }) => phrase),
  ].join(', ');

  function getEmphasis(factor: Factor) {
    return showScores && hour.warnings.includes(factor)
      ? ({ weight: 'semibold', color: 'danger' } as const)
      : ({ color: isStale ? 'textMuted' : 'text' } as const);
  }

  if (isStacked) {
    return (
      <StackedRow accessible role="group" aria-label={label} gap="xs">
        <Row justify="space-between">
          <Text variant="label">{time}</Text>
          {scoreBadge}
        </Row>
        <Phrases wrap align="flex-start">
          {readings.map(({ factor, phrase }) => (
            <Phrase
              key={factor}
              variant="small"
              $minWidth={minPhraseWidth}
              {...getEmphasis(factor)}
            >
              {phrase}
            </Phrase>
          ))}
        </Phrases>
      </StackedRow>
    );
  }
  return (
    <TableRow accessible role="group" aria-label={label}>
      <TimeCell variant={cellVariant} weight="semibold">
        {time}
      </TimeCell>
      {scoreBadge && (
        <Column flex align="center">
          {scoreBadge}
        </Column>
      )}
      {readings.map(({ factor, value }) => (
        <Cell key={factor} variant={cellVariant} align="right" {...getEmphasis(factor)}>
          {value}
        </Cell>
      ))}
    </TableRow>
  );
}

/** A table of the shoot's hours. With large text, each hour is a block that names its values. */
export function ShootHours({ hours, ...options }: HourOptions & { hours: ScoredHour[] }) {
  const { units } = useFormatters();
  const isStacked = useIsStacked();
  return (
    <>
      <SectionTitle title="Hour by hour" />
      <ListGroup>
        {!isStacked && (
          <TableRow aria-hidden>
            <Column flex={TIME_COLUMN_FLEX} />
            {options.showScores && (
              <Cell variant="caption" color="textMuted" align="center">
                Score
              </Cell>
            )}
            {listHeadings(units).map(heading => (
              <Cell key={heading} variant="caption" color="textMuted" align="right">
                {heading}
              </Cell>
            ))}
          </TableRow>
        )}
        {hours.map(hour => (
          <HourRow key={hour.start} hour={hour} {...options} />
        ))}
      </ListGroup>
    </>
  );
}

const TableRow = styled(Row)`
  padding: ${({ theme }) => `${theme.spacing.sm}px ${theme.spacing.lg}px`};
`;

const Cell = styled(Text).attrs({ numberOfLines: 1, adjustsFontSizeToFit: true })`
  flex: 1;
`;

const TimeCell = styled(Cell)`
  flex: ${TIME_COLUMN_FLEX};
`;

const StackedRow = styled(Column)`
  padding: ${({ theme }) => `${theme.spacing.md}px ${theme.spacing.lg}px`};
`;

const Phrases = styled(Row)`
  column-gap: ${({ theme }) => theme.spacing.sm}px;
`;

const Phrase = styled(Text)<{ $minWidth: number }>`
  min-width: ${({ $minWidth }) => $minWidth}px;
  flex: 1 1 40%;
`;
