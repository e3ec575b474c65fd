import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Banner, joinPhrases, Sheet, Text } from '../../../components/ui';
import type { CaptureItem } from '../hooks/useCaptureItems';
import { CaptureImage } from './CaptureImage';

// The image leaves this much for the rest of the sheet, so that its watermark is in view.
const CONTROLS_HEIGHT = 130;
const TEXT_HEIGHT = 70;
const UPLOADER_HEIGHT = 32;
const MIN_IMAGE_HEIGHT = 280;

interface CaptureSheetProps {
  item: CaptureItem;
  uploaderName?: string;
  footer?: ReactNode;
  onClose: () => void;
}

export function CaptureSheet({ item, uploaderName, ...sheetProps }: CaptureSheetProps) {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const textHeight = (TEXT_HEIGHT + (uploaderName ? UPLOADER_HEIGHT : 0)) * fontScale;
  const imageHeight = Math.max(
    MIN_IMAGE_HEIGHT,
    height - top - bottom - CONTROLS_HEIGHT - textHeight,
  );
  return (
    <Sheet visible title={item.capture.locationName} {...sheetProps}>
      <Subtitle variant="small" color="textMuted">
        {joinPhrases(item.timeLabel)}
      </Subtitle>
      {item.imageUri === null ? (
        <Banner
          tone="warning"
          icon={ImageOff}
          message="The image didn’t load. Check your connection and open it again."
        />
      ) : (
        <CaptureImage imageUri={item.imageUri} height={imageHeight} />
      )}
      {uploaderName && (
        <Text variant="small" color="textMuted" numberOfLines={1}>
          Added by {uploaderName}
        </Text>
      )}
    </Sheet>
  );
}

const Subtitle = styled(Text)`
  margin-top: ${({ theme }) => -theme.spacing.md}px;
`;
