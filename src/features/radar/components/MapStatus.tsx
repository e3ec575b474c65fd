import CircleAlert from 'lucide-react-native/icons/circle-alert';
import styled, { css } from 'styled-components/native';
import { Icon, Skeleton, Text, Touchable } from '../../../components/ui';
import { withOpacity } from '../../../theme';
import type { Tool } from '../../tools';
import type { Playback } from '../hooks/usePlayback';

interface MapStatusProps {
  tool: Tool;
  frameTiles: Playback['frameTiles'];
}

/** Reports a frame that is missing, loading or out of date, in a pill that leaves the map visible. */
export function MapStatus({ tool, frameTiles }: MapStatusProps) {
  if (frameTiles.isError) {
    return <FailurePill message="This frame didn’t load" onRetry={() => frameTiles.refetch()} />;
  }
  if (tool.state.status === 'loaded' && tool.state.refreshFailure) {
    return (
      <FailurePill
        message="Couldn’t refresh"
        disabled={tool.isRefreshing}
        onRetry={tool.onRefresh}
      />
    );
  }
  // Skeleton's delay keeps the pill from flashing on a frame that loads quickly.
  return frameTiles.isLoading ? (
    <LoadingPill label="Loading this frame">
      <Text variant="label" color="onSky">
        Loading…
      </Text>
    </LoadingPill>
  ) : null;
}

interface FailurePillProps {
  message: string;
  disabled?: boolean;
  onRetry: () => void;
}

function FailurePill({ message, disabled, onRetry }: FailurePillProps) {
  return (
    <RetryTarget aria-label={`${message}. Retry`} disabled={disabled} onPress={onRetry}>
      <Icon icon={CircleAlert} size={16} color="warning" />
      <Text variant="caption" weight="semibold" color="warning">
        {message}
      </Text>
      <RetryLabel variant="caption" weight="bold">
        Retry
      </RetryLabel>
    </RetryTarget>
  );
}

// The width leaves room for CameraControls on the narrowest phone.
const pillLayout = css`
  position: absolute;
  bottom: ${({ theme }) => theme.radii.sheet + theme.spacing.md}px;
  left: ${({ theme }) => theme.spacing.md}px;
  max-width: 75%;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.sm}px;
  padding: ${({ theme }) => `${theme.spacing.xs}px ${theme.spacing.md}px`};
  border-radius: ${({ theme }) => theme.radii.card}px;
`;

const LoadingPill = styled(Skeleton)`
  ${pillLayout}
  background-color: ${({ theme }) => theme.colors.overlay};
`;

const RetryTarget = styled(Touchable)`
  ${pillLayout}
  border: 1px solid ${({ theme }) => withOpacity(theme.colors.warning, 0.4)};
  background-color: ${({ theme }) => theme.colors.warningTint};
`;

const RetryLabel = styled(Text)`
  flex-shrink: 0;
`;
