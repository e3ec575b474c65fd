import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import styled from 'styled-components/native';
import type { SkyName } from '../../theme';
import { Button } from './Button';
import { Column } from './Flex';
import { StateIllustration } from './StateIllustration';
import { Text } from './Text';
import type { Action, IconComponent } from './types';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
  sky?: SkyName;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
  sky = 'golden',
}: EmptyStateProps) {
  return (
    <Container gap="lg" align="center" justify="center">
      <StateIllustration icon={icon} sky={sky} />
      <Copy gap="sm">
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text
            color="textMuted"
            align="center"
            textBreakStrategy="balanced"
            lineBreakStrategyIOS="push-out"
          >
            {message}
          </Text>
        ) : null}
      </Copy>
      {action && (
        <Actions gap="xs">
          <Button {...action} />
          {secondaryAction && <Button variant="plain" {...secondaryAction} />}
        </Actions>
      )}
    </Container>
  );
}

interface ErrorStateProps {
  title?: string;
  /** The cause of the failure. */
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title = 'Something went wrong', message, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon={CloudAlert}
      sky="overcast"
      title={title}
      message={message}
      action={{ label: 'Retry', onPress: () => onRetry() }}
    />
  );
}

export function OfflineState({ message, onRetry }: { message: string; onRetry?: () => void }) {
  return (
    <EmptyState
      icon={WifiOff}
      sky="night"
      title="Offline"
      message={message}
      action={onRetry && { label: 'Retry', onPress: () => onRetry() }}
    />
  );
}

interface ProLockedStateProps {
  icon?: IconComponent;
  title: string;
  message: string;
  onUpgrade: () => void;
}

export function ProLockedState({ icon = Lock, onUpgrade, ...copy }: ProLockedStateProps) {
  return (
    <EmptyState
      icon={icon}
      sky="blue"
      action={{ label: 'See Sunslate Pro', onPress: onUpgrade }}
      {...copy}
    />
  );
}

const Container = styled(Column)`
  flex-grow: 1;
  padding: ${({ theme }) => `${theme.spacing.xl}px ${theme.spacing.lg}px`};
`;

const Copy = styled(Column)`
  width: 100%;
  max-width: 320px;
`;

const Actions = styled(Column)`
  min-width: 208px;
  margin-top: ${({ theme }) => theme.spacing.xs}px;
`;
