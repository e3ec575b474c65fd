import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useReorderableDrag } from 'react-native-reorderable-list';
import styled from 'styled-components/native';
import type { Location } from '../../../api/generated';
import {
  AdaptiveRow,
  Card,
  Column,
  IconButton,
  ScoreBadge,
  SkeletonBlock,
  Text,
  Touchable,
  useIsStacked,
} from '../../../components/ui';
import { useFormatters, type Formatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../services';
import type { ComparisonRow } from '../comparison';
import { describePeak } from '../describePeak';
import { listLocationActions, type LocationAction } from './LocationMenu';
import { RowCaption } from './RowCaption';

export interface LocationHandlers {
  onOpen: (location: Location) => void;
  onOpenMenu: (location: Location) => void;
  onAction: (location: Location, action: LocationAction) => void;
}

interface LocationCardProps extends LocationHandlers {
  row: ComparisonRow;
  index: number;
  locationCount: number;
  now: number;
}

function describeToday({ cells, hasFailed }: ComparisonRow, formatters: Formatters): string {
  const peak = cells?.[0]?.peak;
  if (!peak) {
    return cells || hasFailed ? 'No forecast for today' : 'Loading…';
  }
  const description = describePeak(peak, formatters);
  return peak.recommendedRange ? `Best ${description}` : description;
}

export function LocationCard({
  row,
  index,
  locationCount,
  now,
  onOpen,
  onOpenMenu,
  onAction,
}: LocationCardProps) {
  const { location, cells, staleFetchedAt, hasFailed } = row;
  const peak = cells?.[0]?.peak;
  const { haptics } = useServices();
  const formatters = useFormatters(location.timezone);
  const isStacked = useIsStacked();
  const startDrag = useReorderableDrag();
  const actions = listLocationActions(index, locationCount);

  return (
    <Container padded={false}>
      <Summary
        $isStacked={isStacked}
        accessibilityActions={actions.map(({ value, label }) => ({ name: value, label }))}
        onAccessibilityAction={({ nativeEvent }) => {
          const action = actions.find(({ value }) => value === nativeEvent.actionName);
          if (action) {
            onAction(location, action.value);
          }
        }}
        onPress={() => onOpen(location)}
      >
        <Column flex={!isStacked}>
          <Text variant="heading" numberOfLines={isStacked ? 3 : 2}>
            {location.name}
          </Text>
          <Text variant="small" color="textMuted">
            {describeToday(row, formatters)}
          </Text>
          <RowCaption timezone={location.timezone} staleFetchedAt={staleFetchedAt} now={now} />
        </Column>
        {cells || hasFailed ? (
          <ScoreBadge
            score={peak?.score ?? null}
            muted={Boolean(staleFetchedAt) || !peak?.recommendedRange}
          />
        ) : (
          <SkeletonBlock width={42} height={30} />
        )}
      </Summary>
      <AdaptiveRow>
        <IconButton
          icon={Ellipsis}
          label={`Edit ${location.name}`}
          color="textMuted"
          onPress={() => onOpenMenu(location)}
        />
        <IconButton
          icon={GripVertical}
          label={`Drag to reorder ${location.name}`}
          color="textMuted"
          // A screen reader reorders with the row's actions instead.
          accessibilityElementsHidden
          importantForAccessibility="no-hide-descendants"
          onPressIn={() => {
            haptics.playFeedback('selection');
            startDrag();
          }}
        />
      </AdaptiveRow>
    </Container>
  );
}

const Container = styled(Card)`
  flex-direction: row;
  align-items: center;
  margin-bottom: ${({ theme }) => theme.spacing.sm}px;
`;

const Summary = styled(Touchable)<{ $isStacked: boolean }>`
  flex: 1;
  flex-direction: ${({ $isStacked }) => ($isStacked ? 'column' : 'row')};
  align-items: ${({ $isStacked }) => ($isStacked ? 'flex-start' : 'center')};
  gap: ${({ theme }) => theme.spacing.sm}px;
  padding: 14px 0 14px ${({ theme }) => theme.spacing.lg}px;
`;
