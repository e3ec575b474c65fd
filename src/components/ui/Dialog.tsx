import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { Button } from './Button';
import { Column } from './Flex';
import { Text } from './Text';

interface DialogProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function Dialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  loading,
  onConfirm,
  onCancel,
  children,
}: DialogProps) {
  // A modal is drawn above every screen, so it hides while another screen covers its own.
  const isFocused = useIsFocused();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={visible && isFocused}
      onRequestClose={onCancel}
    >
      <Scrim behavior="padding">
        <ScrollView contentContainerStyle={styles.centered} keyboardShouldPersistTaps="handled">
          <Panel>
            <Column gap="sm">
              <Text role="heading" variant="title">
                {title}
              </Text>
              {message ? <Text color="textMuted">{message}</Text> : null}
            </Column>
            {children}
            <Column gap="sm">
              <Button
                label={confirmLabel}
                variant={destructive ? 'danger' : 'primary'}
                loading={loading}
                onPress={onConfirm}
              />
              <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
            </Column>
          </Panel>
        </ScrollView>
      </Scrim>
    </Modal>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 64 },
});

const Scrim = styled.KeyboardAvoidingView`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const Panel = styled.View`
  width: 88%;
  max-width: 340px;
  gap: ${({ theme }) => theme.spacing.lg}px;
  padding: ${({ theme }) => theme.spacing.xl}px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: ${({ theme }) => theme.radii.sheet}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
