import Trash from 'lucide-react-native/icons/trash';
import { Button, Column, IconButton, Row } from '../../../components/ui';

interface StoredCaptureActionsProps {
  onDelete: () => void;
  onAttach: () => void;
}

export function StoredCaptureActions({ onDelete, onAttach }: StoredCaptureActionsProps) {
  return (
    <Row gap="sm">
      <IconButton icon={Trash} label="Delete capture" color="danger" onPress={onDelete} />
      <Column flex>
        <Button label="Attach to a shoot" onPress={onAttach} />
      </Column>
    </Row>
  );
}
