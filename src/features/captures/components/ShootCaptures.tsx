import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { removeCapture, type ShootCapture } from '../../../api/generated';
import { queryClient } from '../../../api/queryClient';
import { Button } from '../../../components/ui';
import { useLoadState } from '../../../hooks/useLoadState';
import { useAttachCapture } from '../hooks/useAttachCapture';
import { useCaptureItems, useStoredCaptureItems } from '../hooks/useCaptureItems';
import { getShootCapturesQuery } from '../queries';
import { RemoveCaptureDialog } from './CaptureDialogs';
import { CaptureListSheet } from './CaptureListSheet';
import { CaptureSheet } from './CaptureSheet';
import { ShootCapturesView } from './ShootCaptures.view';

interface SheetProps {
  shootId: string;
  onClose: () => void;
}

function AddCaptureSheet({ shootId, onClose }: SheetProps) {
  const navigation = useNavigation();
  const items = useStoredCaptureItems();
  const upload = useAttachCapture(onClose);

  function openSunScout() {
    onClose();
    navigation.navigate('Main', { screen: 'SunScout' }, { pop: true });
  }

  return (
    <CaptureListSheet
      title="Add a capture"
      items={items}
      upload={upload}
      emptyAction={{ label: 'Open SunScout', onPress: openSunScout }}
      onSelect={({ capture }) => upload.submit({ capture, shootId })}
      onClose={onClose}
    />
  );
}

function AttachedCaptureSheet({ shootId, entry, onClose }: SheetProps & { entry: ShootCapture }) {
  // Mounting retries an image that failed to load.
  const [item] = useCaptureItems([entry.capture], shootId);
  const [isRemoving, setIsRemoving] = useState(false);

  async function handleRemove() {
    await removeCapture(shootId, entry.capture.id);
    await queryClient.invalidateQueries(getShootCapturesQuery(shootId));
  }

  if (isRemoving) {
    return <RemoveCaptureDialog onConfirm={handleRemove} onClose={onClose} />;
  }
  const removeButton = (
    <Button label="Remove from shoot" variant="dangerTinted" onPress={() => setIsRemoving(true)} />
  );
  return (
    item && (
      <CaptureSheet
        item={item}
        uploaderName={entry.uploaderName}
        footer={entry.canRemove && removeButton}
        onClose={onClose}
      />
    )
  );
}

interface ShootCapturesProps {
  shootId: string;
  canEdit: boolean;
  /** False while the shoot has queued edits, when it may not exist on the server yet. */
  isSynced: boolean;
}

/** The section of a shoot's detail screen that shows its captures. */
export function ShootCaptures({ shootId, canEdit, isSynced }: ShootCapturesProps) {
  const query = useQuery({ ...getShootCapturesQuery(shootId), enabled: isSynced });
  const loadState = useLoadState(query);
  const items = useCaptureItems(query.data?.map(({ capture }) => capture) ?? [], shootId);
  const [isAdding, setIsAdding] = useState(false);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedEntry = query.data?.find(({ capture }) => capture.id === selectedId);

  return (
    <>
      <ShootCapturesView
        {...loadState}
        items={query.data && items}
        canEdit={canEdit}
        isSynced={isSynced}
        onAdd={() => setIsAdding(true)}
        onSelect={({ capture }) => setSelectedId(capture.id)}
      />
      {isAdding && <AddCaptureSheet shootId={shootId} onClose={() => setIsAdding(false)} />}
      {selectedEntry && (
        <AttachedCaptureSheet
          shootId={shootId}
          entry={selectedEntry}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </>
  );
}
