import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Banner, Sheet, Text } from '../../../components/ui';
import type { CaptureItem } from '../hooks/useCaptureItems';
import { CaptureImage } from './CaptureImage';

const IMAGE_SHARE_OF_WINDOW = 0.64;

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
      {item.imageUri === null && (
        <Banner message="The image didn’t load. Check your connection and open it again." />
      )}
      <CaptureImage
        imageUri={item.imageUri}
        height={height * IMAGE_SHARE_OF_WINDOW}
        resizeMode="contain"
      />
      <Text variant="small" color="textMuted" align="center">
        {uploaderName ? `${item.timeLabel} · Added by ${uploaderName}` : item.timeLabel}
      </Text>
    </Sheet>
  );
}
