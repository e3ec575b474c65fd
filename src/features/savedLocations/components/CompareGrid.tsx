import type { ReactElement, ReactNode } from 'react';
import { SectionList, useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Location } from '../../../api/generated';
import { RefreshControl, Skeleton, SkeletonBlock } from '../../../components/ui';
import { getLocalDate } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import { findBestPick, type ComparisonRow } from '../comparison';
import { BEST_PICK_HEIGHT, BestPickCard } from './BestPickCard';
import {
  CardTop,
  FullWidthArea,
  MIN_INSET_GRID_WIDTH,
  PageMargins,
  StickyArea,
  Summary,
} from './CompareGrid.styles';
import { CompareRow } from './CompareRow';
import { WeekdayLabels } from './WeekdayLabels';

interface CompareGridProps {
  rows: ComparisonRow[];
  now: number;
  /** A remark about the scores, shown under the best pick. */
  note?: ReactNode;
  header: ReactElement;
  footer: ReactElement;
  isRefreshing: boolean;
  onRefresh: () => void;
  /** Must keep its identity between renders, or every row is drawn again. */
  onOpenDay: (location: Location, date: string) => void;
}

/** Rows are kept mounted for this many screen heights. */
const WINDOW_SIZE = 5;

export function CompareGrid({
  rows,
  now,
  note,
  header,
  footer,
  isRefreshing,
  onRefresh,
  onOpenDay,
}: CompareGridProps) {
  const { radii } = useTheme();
  const isInset = useWindowDimensions().width >= MIN_INSET_GRID_WIDTH;
  const { clock } = useFormatters(rows[0]?.location.timezone);
  const today = getLocalDate(now, clock.timezone);
  const headerDate = rows[0]?.cells?.[0]?.date ?? today;
  const pick = findBestPick(rows);
  const isLoading = rows.some(row => !row.cells && !row.hasFailed);

  return (
    <FullWidthArea>
      <SectionList
        stickySectionHeadersEnabled
        sections={[{ data: rows }]}
        keyExtractor={row => row.location.id}
        windowSize={WINDOW_SIZE}
        showsVerticalScrollIndicator={false}
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
        ListHeaderComponent={
          <PageMargins>
            {header}
            <Summary>
              {pick && (
                <BestPickCard
                  pick={pick}
                  now={now}
                  onPress={() => onOpenDay(pick.row.location, pick.date)}
                />
              )}
              {!pick && isLoading && (
                <Skeleton label="Finding the best pick">
                  <SkeletonBlock height={BEST_PICK_HEIGHT} radius={radii.card} />
                </Skeleton>
              )}
              {note}
            </Summary>
          </PageMargins>
        }
        renderSectionHeader={() => (
          <StickyArea>
            <CardTop $isInset={isInset}>
              <WeekdayLabels firstDate={headerDate} today={today} />
            </CardTop>
          </StickyArea>
        )}
        renderItem={({ item, index }) => (
          <CompareRow
            {...item}
            headerDate={headerDate}
            isLast={index === rows.length - 1}
            isInset={isInset}
            now={now}
            onOpenDay={onOpenDay}
          />
        )}
        ListFooterComponent={<PageMargins>{footer}</PageMargins>}
      />
    </FullWidthArea>
  );
}
