import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import styled from 'styled-components/native';
import { Icon } from '../../../components/ui';
import { HudPanel, HudTarget, HudText } from './Hud';

const WARNING = 'Never look directly at the sun';

export function SunWarning({ onDismiss }: { onDismiss: () => void }) {
  return (
    <Target aria-label={`${WARNING}. Dismiss`} onPress={onDismiss}>
      <Pill>
        <Icon icon={TriangleAlert} size={14} color="onSkyGolden" />
        <HudText variant="caption" weight="medium">
          {WARNING}
        </HudText>
        <Icon icon={X} size={14} color="onSkyMuted" />
      </Pill>
    </Target>
  );
}

const Target = styled(HudTarget)`
  max-width: 100%;
  align-self: center;
  padding: 0;
  margin-top: -${({ theme }) => theme.spacing.md}px;
`;

const Pill = styled(HudPanel)`
  flex-shrink: 1;
  flex-direction: row;
  align-items: center;
  gap: 6px;
  padding: 5px 10px;
`;
