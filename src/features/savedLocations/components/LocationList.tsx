import { useMemo, useState, type ReactElement } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from 'styled-components/native';
import { RefreshControl } from '../../../components/ui';
import type { ComparisonRow } from '../comparison';
import { LocationCard, type LocationHandlers } from './LocationCard';

interface LocationListProps extends LocationHandlers {
  rows: ComparisonRow[];
  now: number;
  header: ReactElement;
  footer: ReactElement;
  isRefreshing: boolean;
  onRefresh: () => void;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export function LocationList({
  rows,
  header,
  footer,
  isRefreshing,
  onRefresh,
  onMove,
  ...cardProps
}: LocationListProps) {
  const { sizes } = useTheme();
  const [isDragging, setIsDragging] = useState(false);
  // Confined to the column of drag handles, so that it leaves swiping back and refreshing alone.
  const panGesture = useMemo(
    () => Gesture.Pan().hitSlop({ right: 0, width: sizes.touchTarget }),
    [sizes],
  );
  const dragHandlers = useMemo(
    () => ({
      onDragStart: () => {
        'worklet';
        scheduleOnRN(setIsDragging, true);
      },
      onDragEnd: () => {
        'worklet';
        scheduleOnRN(setIsDragging, false);
      },
    }),
    [],
  );

  return (
    <ReorderableList
      data={rows}
      keyExtractor={row => row.location.id}
      panGesture={panGesture}
      showsVerticalScrollIndicator={false}
      refreshControl={
        <RefreshControl
          // Android would take a card dragged down for a pull.
          enabled={isRefreshing || !isDragging}
          refreshing={isRefreshing}
          onRefresh={onRefresh}
        />
      }
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item, index }) => (
        <LocationCard row={item} index={index} locationCount={rows.length} {...cardProps} />
      )}
      onReorder={({ from, to }) => onMove(from, to)}
      {...dragHandlers}
    />
  );
}
