import Aperture from 'lucide-react-native/icons/aperture';
import { EmptyState, Text, type Action } from '../../../components/ui';
import type { CaptureItem } from '../hooks/useCaptureItems';
import { MAX_STORED_CAPTURES } from '../useCaptureStore';
import { CaptureGrid } from './CaptureGrid';
import { UploadSheet, type UploadState } from './UploadSheet';

interface CaptureListSheetProps {
  title: string;
  items: CaptureItem[];
  upload?: UploadState;
  emptyAction: Action;
  onSelect: (item: CaptureItem) => void;
  onClose: () => void;
}

/** Lists the captures made on this phone. */
export function CaptureListSheet({
  items,
  upload,
  emptyAction,
  onSelect,
  ...sheetProps
}: CaptureListSheetProps) {
  return (
    <UploadSheet upload={upload} {...sheetProps}>
      {items.length === 0 ? (
        <EmptyState
          icon={Aperture}
          title="No captures yet"
          message="Frame the light in SunScout and tap the shutter."
          action={emptyAction}
        />
      ) : (
        <>
          <CaptureGrid items={items} disabled={upload?.isPending} onSelect={onSelect} />
          <Text variant="caption" color="textMuted">
            Sunslate keeps your latest {MAX_STORED_CAPTURES}. The originals are in your photo
            library.
          </Text>
        </>
      )}
    </UploadSheet>
  );
}
