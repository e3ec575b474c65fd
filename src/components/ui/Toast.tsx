import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import styled from 'styled-components/native';
import type { Tone } from '../../theme';
import { AdaptiveRow } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import type { Action, IconComponent } from './types';
import { useIsStacked } from './useIsStacked';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;
/** Clears the tab bars, a pinned footer and SunScout's shutter. */
const BOTTOM_OFFSET = 144;
/** A toast cannot scroll, so its longest message must fit above BOTTOM_OFFSET. */
const MAX_FONT_SCALE = 1.5;

const ICONS: Partial<Record<Tone, IconComponent>> = {
  success: CircleCheck,
  warning: CircleAlert,
  danger: CircleAlert,
};

interface ToastOptions {
  message: string;
  tone?: Tone;
  action?: Action;
}

export function showToast(options: ToastOptions): void {
  Toast.show({
    type: 'message',
    props: options,
    visibilityTime: options.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(options.message);
}

function ToastMessage({ message, tone = 'neutral', action }: ToastOptions) {
  const isStacked = useIsStacked();
  const icon = isStacked ? undefined : ICONS[tone];
  return (
    <Container role="status" gap={isStacked ? undefined : 'md'} $isDanger={tone === 'danger'}>
      {icon && <Icon icon={icon} color="onSolid" />}
      <Message
        variant="small"
        weight="medium"
        color="onSolid"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {message}
      </Message>
      {action && (
        <ActionButton
          maxFontScale={MAX_FONT_SCALE}
          $isStacked={isStacked}
          label={action.label}
          color="onSolid"
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </Container>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
  message: ({ isVisible, props }: ToastConfigParams<ToastOptions>) =>
    isVisible && <ToastMessage {...props} />,
};

/** Displays the toasts of `showToast`. Render it once, after the navigator. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const Container = styled(AdaptiveRow)<{ $isDanger: boolean }>`
  width: 92%;
  padding: 0 ${({ theme }) => theme.spacing.lg}px;
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme, $isDanger }) => theme.colors[$isDanger ? 'danger' : 'text']};
`;

const Message = styled(Text)`
  flex-grow: 1;
  padding: 14px 0;
`;

const ActionButton = styled(TextButton)<{ $isStacked: boolean }>`
  align-items: flex-end;
  margin-top: ${({ $isStacked }) => ($isStacked ? -14 : 0)}px;
`;
