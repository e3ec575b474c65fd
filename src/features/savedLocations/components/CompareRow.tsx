import { memo } from 'react';
import { useTheme } from 'styled-components/native';
import type { Location } from '../../../api/generated';
import { Row, Skeleton, SkeletonBlock, Text } from '../../../components/ui';
import { getLocalDate } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ComparisonRow } from '../comparison';
import { CompareCell } from './CompareCell';
import { CardRow, Inset, Unavailable } from './CompareGrid.styles';
import { RowCaption } from './RowCaption';
import { WeekdayLabels } from './WeekdayLabels';

interface CompareRowProps extends ComparisonRow {
  /** The first date of the grid's header. A row that starts on another date labels its own days. */
  headerDate: string;
  isLast: boolean;
  isInset: boolean;
  now: number;
  onOpenDay: (location: Location, date: string) => void;
}

function CompareRowContent({
  location,
  cells,
  bestCell,
  staleFetchedAt,
  hasFailed,
  headerDate,
  isLast,
  isInset,
  now,
  onOpenDay,
}: CompareRowProps) {
  const { sizes } = useTheme();
  const formatters = useFormatters(location.timezone);
  const firstDate = cells?.[0]?.date ?? headerDate;
  return (
    <CardRow $isLast={isLast} $isInset={isInset}>
      <Inset>
        <Text role="heading" variant="label" numberOfLines={2}>
          {location.name}
        </Text>
        <RowCaption timezone={location.timezone} staleFetchedAt={staleFetchedAt} now={now} />
      </Inset>
      {firstDate !== headerDate && (
        <WeekdayLabels firstDate={firstDate} today={getLocalDate(now, location.timezone)} />
      )}
      {cells ? (
        <Row align="stretch">
          {cells.map(cell => (
            <CompareCell
              key={cell.date}
              cell={cell}
              locationName={location.name}
              isStale={Boolean(staleFetchedAt)}
              isBestDay={cell.date === bestCell?.date}
              formatters={formatters}
              onPress={() => onOpenDay(location, cell.date)}
            />
          ))}
        </Row>
      ) : (
        <Inset>
          {hasFailed ? (
            <Unavailable>
              <Text variant="small" color="textMuted" align="center">
                No forecast
              </Text>
            </Unavailable>
          ) : (
            <Skeleton label={`Loading ${location.name}`}>
              <SkeletonBlock height={sizes.touchTarget} />
            </Skeleton>
          )}
        </Inset>
      )}
    </CardRow>
  );
}

/** Memoized, so that an arriving forecast draws only its own row. */
export const CompareRow = memo(CompareRowContent);
