import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Check from 'lucide-react-native/icons/check';
import styled from 'styled-components/native';
import { Badge, Button, IconButton, IconTile, useIsStacked } from '../../../components/ui';

interface SaveControlProps {
  /** The name of the place. */
  name: string;
  isSaved?: boolean;
  isSaving?: boolean;
  onSave: () => void;
}

/** The Save button or Saved mark of a row. With large text, icons leave the width to the name. */
export function SaveControl({ name, isSaved, isSaving, onSave }: SaveControlProps) {
  const isStacked = useIsStacked();
  if (isSaved) {
    return (
      <Container accessible role="img" aria-label="Saved">
        {isStacked ? (
          <IconTile icon={Check} tone="success" />
        ) : (
          <Badge label="Saved" tone="success" icon={Check} />
        )}
      </Container>
    );
  }

  const label = `Save ${name}`;
  return (
    <Container>
      {isStacked ? (
        <IconButton
          icon={BookmarkPlus}
          label={label}
          variant="solid"
          disabled={isSaving}
          onPress={onSave}
        />
      ) : (
        <Button
          label="Save"
          aria-label={label}
          variant="tinted"
          size="small"
          loading={isSaving}
          onPress={onSave}
        />
      )}
    </Container>
  );
}

const Container = styled.View`
  margin-right: ${({ theme }) => theme.spacing.md}px;
`;
