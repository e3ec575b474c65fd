import { useNavigation } from '@react-navigation/native';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { Shoot } from '../../../api/generated';
import { ConfirmRequestDialog } from '../../../components/ConfirmRequestDialog';
import { Button, Column, IconButton, Row } from '../../../components/ui';
import { isShootActive } from '../../../domain/shoots';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useNow } from '../../../hooks/useNow';
import { useAttachCapture } from '../hooks/useAttachCapture';
import { useStoredCaptureItems } from '../hooks/useCaptureItems';
import { deleteStoredCapture } from '../useCaptureStore';
import { CaptureListSheet } from './CaptureListSheet';
import { CaptureSheet } from './CaptureSheet';
import { ShootPickerSheet } from './ShootPickerSheet';

type Selection = { captureId: string; step: 'view' | 'attach' | 'delete' };

/** The sheets in which the user views, deletes and attaches this phone's captures. */
export function CaptureLibrary({ shoots, onClose }: { shoots: Shoot[]; onClose: () => void }) {
  const navigation = useNavigation();
  const { id: userId } = useCurrentUser();
  const now = useNow();
  const items = useStoredCaptureItems();
  const upload = useAttachCapture(onClose);
  const [selection, setSelection] = useState<Selection>();
  const item = items.find(({ capture }) => capture.id === selection?.captureId);
  const showList = () => setSelection(undefined);

  if (!selection || !item) {
    return (
      <CaptureListSheet
        title="Captures"
        items={items}
        emptyAction={{ label: 'Back to SunScout', onPress: onClose }}
        onSelect={({ capture }) => setSelection({ captureId: capture.id, step: 'view' })}
        onClose={onClose}
      />
    );
  }

  if (selection.step === 'attach') {
    return (
      <ShootPickerSheet
        shoots={shoots
          .filter(shoot => shoot.canEdit && isShootActive(shoot, now))
          .sort((a, b) => Date.parse(a.start) - Date.parse(b.start))}
        upload={upload}
        onSelect={shoot => upload.submit({ capture: item.capture, shootId: shoot.id })}
        onPlanShoot={() => {
          onClose();
          navigation.navigate('ShootEditor');
        }}
        onClose={showList}
      />
    );
  }

  if (selection.step === 'delete') {
    return (
      <ConfirmRequestDialog
        title="Delete this capture?"
        message="It stays in your photo library and on any shoot you attached it to."
        confirmLabel="Delete"
        onConfirm={() => deleteStoredCapture(userId, selection.captureId)}
        onClose={showList}
      />
    );
  }

  return (
    <CaptureSheet
      item={item}
      footer={
        <Row gap="sm">
          <IconButton
            icon={Trash}
            label="Delete capture"
            color="danger"
            onPress={() => setSelection({ ...selection, step: 'delete' })}
          />
          <Column flex>
            <Button
              label="Attach to a shoot"
              icon={Paperclip}
              onPress={() => setSelection({ ...selection, step: 'attach' })}
            />
          </Column>
        </Row>
      }
      onClose={showList}
    />
  );
}
