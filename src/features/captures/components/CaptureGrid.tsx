import styled from 'styled-components/native';
import { joinPhrases, Row, Text, Touchable, useWidthClass } from '../../../components/ui';
import type { CaptureItem } from '../hooks/useCaptureItems';
import { CaptureImage } from './CaptureImage';

const THUMBNAIL_HEIGHT = 144;

interface CaptureGridProps {
  items: CaptureItem[];
  disabled?: boolean;
  onSelect: (item: CaptureItem) => void;
}

export function CaptureGrid({ items, disabled, onSelect }: CaptureGridProps) {
  const columnCount = useWidthClass() === 'regular' ? 3 : 2;
  return (
    <Grid wrap align="flex-start">
      {items.map(item => (
        <Cell
          key={item.capture.id}
          aria-label={`Capture of ${item.capture.locationName}, ${item.timeLabel}`}
          disabled={disabled}
          $columnCount={columnCount}
          onPress={() => onSelect(item)}
        >
          <CaptureImage imageUri={item.imageUri} height={THUMBNAIL_HEIGHT} isThumbnail />
          <Name variant="caption" weight="semibold" numberOfLines={2}>
            {item.capture.locationName}
          </Name>
          <Text variant="caption" color="textMuted">
            {joinPhrases(item.timeLabel)}
          </Text>
        </Cell>
      ))}
    </Grid>
  );
}

const Grid = styled(Row)`
  margin: -${({ theme }) => theme.spacing.xs}px;
`;

const Cell = styled(Touchable)<{ $columnCount: number }>`
  width: ${({ $columnCount }) => (100 / $columnCount).toFixed(2)}%;
  padding: ${({ theme }) => theme.spacing.xs}px;
`;

const Name = styled(Text)`
  margin-top: 6px;
`;
