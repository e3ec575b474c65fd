import Aperture from 'lucide-react-native/icons/aperture';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {
  Card,
  Icon,
  type IconComponent,
  Row,
  SectionTitle,
  Skeleton,
  SkeletonBlock,
  Text,
  TextButton,
} from '../../../components/ui';
import type { LoadState } from '../../../hooks/useLoadState';
import type { CaptureItem } from '../hooks/useCaptureItems';
import { CaptureGrid } from './CaptureGrid';

interface ShootCapturesViewProps extends LoadState {
  /** Undefined until the list has loaded. */
  items?: CaptureItem[];
  canEdit: boolean;
  isSynced: boolean;
  onAdd: () => void;
  onSelect: (item: CaptureItem) => void;
}

function Note({ icon, text }: { icon: IconComponent; text: string }) {
  return (
    <Row gap="md">
      <Icon icon={icon} />
      <Text variant="small" color="textMuted">
        {text}
      </Text>
    </Row>
  );
}

function Content({
  items,
  isSynced,
  isOnline,
  errorMessage,
  onRetry,
  onSelect,
}: ShootCapturesViewProps) {
  if (items?.length) {
    return <CaptureGrid items={items} onSelect={onSelect} />;
  }
  if (!isOnline) {
    return <Note icon={WifiOff} text="Captures need a connection." />;
  }
  if (!isSynced) {
    return <Note icon={CloudUpload} text="You can add captures once this shoot has synced." />;
  }
  if (items) {
    return <Note icon={Aperture} text="Add a SunScout capture to show where the light will be." />;
  }
  return errorMessage ? (
    <Row gap="md" justify="space-between">
      <Text variant="small" color="textMuted">
        {errorMessage}
      </Text>
      <TextButton label="Retry" aria-label="Retry loading captures" onPress={onRetry} />
    </Row>
  ) : (
    <Skeleton label="Loading captures">
      <SkeletonBlock height={40} />
    </Skeleton>
  );
}

export function ShootCapturesView(props: ShootCapturesViewProps) {
  const { items, canEdit, isOnline, isSynced, onAdd } = props;
  if (!canEdit && items?.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle
        title="Scouting"
        action={
          canEdit && isOnline && isSynced ? { label: 'Add capture', onPress: onAdd } : undefined
        }
      />
      <Card>
        <Content {...props} />
      </Card>
    </>
  );
}
