import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Banner, Sheet, Text } from '../../../components/ui';
import type { CaptureItem } from '../hooks/useCaptureItems';
import { CaptureImage } from './CaptureImage';

const IMAGE_SHARE_OF_WINDOW = 0.62;

interface CaptureSheetProps {
  item: CaptureItem;
  uploaderName?: string;
  footer?: ReactNode;
  onClose: () => void;
}

export function CaptureSheet({ item, uploaderName, ...sheetProps }: CaptureSheetProps) {
  const { height } = useWindowDimensions();
  return (
    <Sheet visible title={item.capture.locationName} {...sheetProps}>
      <Subtitle variant="small" color="textMuted">
        {uploaderName ? `${item.timeLabel} · Added by ${uploaderName}` : item.timeLabel}
      </Subtitle>
      {item.imageUri === null && (
        <Banner message="The image didn’t load. Check your connection and open it again." />
      )}
      <CaptureImage imageUri={item.imageUri} height={height * IMAGE_SHARE_OF_WINDOW} />
    </Sheet>
  );
}

const Subtitle = styled(Text)`
  margin-top: ${({ theme }) => -theme.spacing.md}px;
`;
