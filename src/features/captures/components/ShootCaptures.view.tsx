import {
  Card,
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

function Note({ text }: { text: string }) {
  return (
    <Text variant="small" color="textMuted">
      {text}
    </Text>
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
    return <Note text="Captures need a connection." />;
  }
  if (!isSynced) {
    return <Note text="You can add captures once this shoot has synced." />;
  }
  if (items) {
    return <Note text="Add a SunScout capture to show where the light will be." />;
  }
  return errorMessage ? (
    <Row gap="md" justify="space-between">
      <Note text={errorMessage} />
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
