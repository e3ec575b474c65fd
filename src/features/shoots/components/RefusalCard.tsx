import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import styled from 'styled-components/native';
import { Button, Column, FirstLineIcon, Row, Text } from '../../../components/ui';
import { withOpacity } from '../../../theme';
import type { Refusal } from '../hooks/useRefusals';
import { DiscardRefusalDialog } from './DiscardRefusalDialog';

interface RefusalCardProps {
  refusal: Refusal;
  /** Omitted when the user can no longer edit the shoot. */
  onEdit?: () => void;
}

export function RefusalCard({ refusal, onEdit }: RefusalCardProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Container gap="md">
      <Row gap="md" align="flex-start">
        <FirstLineIcon variant="label" icon={CircleAlert} color="danger" />
        <Column flex accessible role="alert">
          <Text variant="label" color="danger" numberOfLines={3}>
            Not saved: {refusal.shootTitle}
          </Text>
          <Text variant="small" color="danger">
            {refusal.message}
          </Text>
        </Column>
      </Row>
      <Row gap="sm" wrap>
        <ActionButton
          label={refusal.needsUpgrade ? 'Upgrade' : 'Try again'}
          onPress={refusal.retry}
        />
        {onEdit && <ActionButton label="Fix it" onPress={onEdit} />}
        <ActionButton label="Discard" onPress={() => setIsConfirming(true)} />
      </Row>
      {isConfirming && (
        <DiscardRefusalDialog refusal={refusal} onCancel={() => setIsConfirming(false)} />
      )}
    </Container>
  );
}

const Container = styled(Column)`
  padding: ${({ theme }) => theme.spacing.md}px 14px;
  border: 1px solid ${({ theme }) => withOpacity(theme.colors.danger, 0.14)};
  border-radius: ${({ theme }) => theme.radii.control}px;
  background-color: ${({ theme }) => theme.colors.dangerTint};
`;

const ActionButton = styled(Button).attrs({ variant: 'secondary', size: 'small' })`
  flex-grow: 1;
  padding-right: ${({ theme }) => theme.spacing.md}px;
  padding-left: ${({ theme }) => theme.spacing.md}px;
`;
