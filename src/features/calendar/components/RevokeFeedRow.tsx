import Link2Off from 'lucide-react-native/icons/link-2-off';
import { useState } from 'react';
import { ConfirmRequestDialog } from '../../../components/ConfirmRequestDialog';
import { ListRow } from '../../../components/ui';

export function RevokeFeedRow({ onRevoke }: { onRevoke: () => Promise<void> }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        destructive
        icon={Link2Off}
        title="Revoke private link"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmRequestDialog
          title="Revoke this link?"
          message="Calendars that subscribe to it stop updating. You can create a new link afterwards."
          confirmLabel="Revoke"
          onConfirm={onRevoke}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
