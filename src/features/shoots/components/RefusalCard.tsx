import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import styled from 'styled-components/native';
import { Column, Dialog, Icon, Row, Text, TextButton } from '../../../components/ui';
import { withOpacity } from '../../../theme';
import type { Refusal } from '../hooks/useRefusals';

interface RefusalCardProps {
  refusal: Refusal;
  /** Omitted when the user can no longer edit the shoot. */
  onEdit?: () => void;
}

export function RefusalCard({ refusal, onEdit }: RefusalCardProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Container gap="md" align="flex-start">
      <Icon icon={CircleAlert} color="danger" />
      <Column flex>
        <Column accessible role="alert">
          <Text variant="label" color="danger">
            Not saved: {refusal.shootTitle}
          </Text>
          <Text variant="small" color="danger">
            {refusal.message}
          </Text>
        </Column>
        <Row gap="lg" wrap>
          <TextButton
            label={refusal.needsUpgrade ? 'Upgrade' : 'Try again'}
            color="danger"
            onPress={refusal.retry}
          />
          {onEdit && <TextButton label="Fix it" color="danger" onPress={onEdit} />}
          <TextButton label="Discard" color="danger" onPress={() => setIsConfirming(true)} />
        </Row>
      </Column>
      <Dialog
        visible={isConfirming}
        title={refusal.isNewShoot ? 'Discard this shoot?' : 'Discard this change?'}
        message={
          refusal.isNewShoot
            ? 'It exists only on this phone, so it will be gone for good.'
            : 'The shoot goes back to how it was last saved.'
        }
        confirmLabel="Discard"
        cancelLabel="Keep"
        destructive
        onConfirm={refusal.discard}
        onCancel={() => setIsConfirming(false)}
      />
    </Container>
  );
}

const Container = styled(Row)`
  padding: ${({ theme }) => theme.spacing.md}px 14px 0;
  border: 1px solid ${({ theme }) => withOpacity(theme.colors.danger, 0.14)};
  border-radius: ${({ theme }) => theme.radii.control}px;
  background-color: ${({ theme }) => theme.colors.dangerTint};
`;
