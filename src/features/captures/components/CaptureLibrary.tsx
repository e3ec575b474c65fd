import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ScoutCapture, Shoot } from '../../../api/generated';
import { isShootActive } from '../../../domain/shoots';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useNow } from '../../../hooks/useNow';
import { buildShootPrefill } from '../buildShootPrefill';
import { useAttachCapture } from '../hooks/useAttachCapture';
import { useStoredCaptureItems } from '../hooks/useCaptureItems';
import { deleteStoredCapture } from '../useCaptureStore';
import { DeleteCaptureDialog } from './CaptureDialogs';
import { CaptureListSheet } from './CaptureListSheet';
import { CaptureSheet } from './CaptureSheet';
import { ShootPickerSheet } from './ShootPickerSheet';
import { StoredCaptureActions } from './StoredCaptureActions';

type Selection = { captureId: string; step: 'view' | 'attach' | 'delete' };

interface AttachCaptureSheetProps {
  capture: ScoutCapture;
  shoots: Shoot[];
  /** Called after attaching, and before leaving to plan a shoot. */
  onFinish: () => void;
  onCancel: () => void;
}

function AttachCaptureSheet({ capture, shoots, onFinish, onCancel }: AttachCaptureSheetProps) {
  const navigation = useNavigation();
  const now = useNow();
  const upload = useAttachCapture(onFinish);
  return (
    <ShootPickerSheet
      shoots={shoots
        .filter(shoot => shoot.canEdit && isShootActive(shoot, now))
        .sort((first, second) => Date.parse(first.start) - Date.parse(second.start))}
      upload={upload}
      onSelect={shoot => upload.submit({ capture, shootId: shoot.id })}
      onPlanShoot={() => {
        onFinish();
        navigation.navigate('ShootEditor', { prefill: buildShootPrefill(capture, now) });
      }}
      onClose={onCancel}
    />
  );
}

/** The sheets in which the user views, deletes and attaches this phone's captures. */
export function CaptureLibrary({ shoots, onClose }: { shoots: Shoot[]; onClose: () => void }) {
  const { id: userId } = useCurrentUser();
  const items = useStoredCaptureItems();
  const [selection, setSelection] = useState<Selection>();
  const item = items.find(({ capture }) => capture.id === selection?.captureId);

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

  const showStep = (step: Selection['step']) => setSelection({ ...selection, step });

  if (selection.step === 'attach') {
    return (
      <AttachCaptureSheet
        capture={item.capture}
        shoots={shoots}
        onFinish={onClose}
        onCancel={() => showStep('view')}
      />
    );
  }

  if (selection.step === 'delete') {
    return (
      <DeleteCaptureDialog
        onConfirm={() => deleteStoredCapture(userId, selection.captureId)}
        onClose={() => showStep('view')}
      />
    );
  }

  return (
    <CaptureSheet
      item={item}
      footer={
        <StoredCaptureActions
          onDelete={() => showStep('delete')}
          onAttach={() => showStep('attach')}
        />
      }
      onClose={() => setSelection(undefined)}
    />
  );
}
