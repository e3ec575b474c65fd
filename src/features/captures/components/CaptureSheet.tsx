import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Banner, Sheet, Text } from '../../../components/ui';
import type { CaptureItem } from '../hooks/useCaptureItems';
import { CaptureImage } from './CaptureImage';

// The image leaves this much for the rest of the sheet, so that its watermark is in view.
const CONTROLS_HEIGHT = 130;
const HEADING_HEIGHT = 70;

interface CaptureSheetProps {
  item: CaptureItem;
  uploaderName?: string;
  footer?: ReactNode;
  onClose: () => void;
}

export function CaptureSheet({ item, uploaderName, ...sheetProps }: CaptureSheetProps) {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const imageHeight = height - top - bottom - CONTROLS_HEIGHT - HEADING_HEIGHT * fontScale;
  return (
    <Sheet visible title={item.capture.locationName} {...sheetProps}>
      <Subtitle variant="small" color="textMuted">
        {uploaderName ? `${item.timeLabel} · Added by ${uploaderName}` : item.timeLabel}
      </Subtitle>
      {item.imageUri === null && (
        <Banner message="The image didn’t load. Check your connection and open it again." />
      )}
      <CaptureImage imageUri={item.imageUri} height={imageHeight} />
    </Sheet>
  );
}

const Subtitle = styled(Text)`
  margin-top: ${({ theme }) => -theme.spacing.md}px;
`;
