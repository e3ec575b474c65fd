import { Column, Row, Text, useIsStacked, useWidthClass } from '../../../components/ui';
import { getWindUnit, type Units } from '../../../domain/units';
import { COLUMN_FLEX, DateCell, HeadingRow, ScoreHeading, ValueCell } from './HourTable.styles';

const TEXT_PROPS = { variant: 'caption', color: 'textMuted', 'aria-hidden': true } as const;

export function ColumnHeadings({ dateLabel, units }: { dateLabel: string; units: Units }) {
  const isNarrow = useWidthClass() === 'narrow';
  const isStacked = useIsStacked();
  const valueHeadings = [
    { label: 'Rain', flex: COLUMN_FLEX.rain },
    { label: 'Cloud', flex: COLUMN_FLEX.cloud },
    { label: getWindUnit(units), flex: COLUMN_FLEX.wind },
    { label: 'Temp', flex: COLUMN_FLEX.temp },
    { label: 'Hum.', flex: COLUMN_FLEX.humidity },
  ].map(({ label, flex }) => (
    <ValueCell key={label} $flex={flex} $isStacked={isStacked} {...TEXT_PROPS}>
      {label}
    </ValueCell>
  ));

  if (isStacked) {
    return (
      <HeadingRow>
        <Column flex gap="xs">
          <Text role="heading" variant="heading" weight="bold">
            {dateLabel}
          </Text>
          <Row>{valueHeadings}</Row>
        </Column>
      </HeadingRow>
    );
  }
  return (
    <HeadingRow>
      <DateCell $isNarrow={isNarrow} role="heading" variant="caption" weight="bold">
        {dateLabel}
      </DateCell>
      {!isNarrow && <ScoreHeading {...TEXT_PROPS}>Score</ScoreHeading>}
      {valueHeadings}
    </HeadingRow>
  );
}
