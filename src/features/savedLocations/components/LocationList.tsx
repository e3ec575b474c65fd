import { useMemo, type ReactElement } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { useTheme } from 'styled-components/native';
import type { ComparisonRow } from '../comparison';
import { LocationCard, type LocationHandlers } from './LocationCard';

interface LocationListProps extends LocationHandlers {
  rows: ComparisonRow[];
  now: number;
  footer: ReactElement;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export function LocationList({ rows, footer, onMove, ...cardProps }: LocationListProps) {
  const { sizes } = useTheme();
  // Confined to the column of drag handles, so that it leaves the swipe-back gesture alone.
  const panGesture = useMemo(
    () => Gesture.Pan().hitSlop({ right: 0, width: sizes.touchTarget }),
    [sizes],
  );
  return (
    <ReorderableList
      data={rows}
      keyExtractor={row => row.location.id}
      panGesture={panGesture}
      showsVerticalScrollIndicator={false}
      ListFooterComponent={footer}
      renderItem={({ item, index }) => (
        <LocationCard row={item} index={index} locationCount={rows.length} {...cardProps} />
      )}
      onReorder={({ from, to }) => onMove(from, to)}
    />
  );
}
