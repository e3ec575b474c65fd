import styled from 'styled-components/native';
import { Row, Text, Touchable } from '../../../components/ui';
import type { CaptureItem } from '../hooks/useCaptureItems';
import { CaptureImage } from './CaptureImage';

const THUMBNAIL_HEIGHT = 144;

interface CaptureGridProps {
  items: CaptureItem[];
  disabled?: boolean;
  onSelect: (item: CaptureItem) => void;
}

export function CaptureGrid({ items, disabled, onSelect }: CaptureGridProps) {
  return (
    <Grid wrap align="flex-start">
      {items.map(item => (
        <Cell
          key={item.capture.id}
          aria-label={`Capture of ${item.capture.locationName}, ${item.timeLabel}`}
          disabled={disabled}
          onPress={() => onSelect(item)}
        >
          <CaptureImage imageUri={item.imageUri} height={THUMBNAIL_HEIGHT} resizeMode="cover" />
          <Name variant="caption" weight="semibold" numberOfLines={1}>
            {item.capture.locationName}
          </Name>
          <Text variant="caption" color="textMuted">
            {item.timeLabel}
          </Text>
        </Cell>
      ))}
    </Grid>
  );
}

const Grid = styled(Row)`
  margin: -${({ theme }) => theme.spacing.xs}px;
`;

const Cell = styled(Touchable)`
  width: 33.33%;
  padding: ${({ theme }) => theme.spacing.xs}px;
`;

const Name = styled(Text)`
  margin-top: 6px;
`;
