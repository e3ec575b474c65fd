import Link2Off from 'lucide-react-native/icons/link-2-off';
import { useState } from 'react';
import { ListRow } from '../../../components/ui';
import { RevokeFeedDialog } from './RevokeFeedDialog';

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
        <RevokeFeedDialog onConfirm={onRevoke} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
