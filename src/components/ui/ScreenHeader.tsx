import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Row } from './Flex';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextButton } from './TextButton';
import type { Action } from './types';

/** The title and the buttons share one line. */
const MAX_FONT_SCALE = 1.2;

interface ScreenHeaderProps {
  title?: string;
  onBack?: () => void;
  onClose?: () => void;
  /** A text button at the trailing edge. */
  action?: Action;
  /** Icon buttons at the trailing edge. */
  right?: ReactNode;
  /** The leading, large title of a main tab. */
  large?: boolean;
  onSky?: boolean;
}

/** The navigation bar of a screen, including the top safe-area inset. */
export function ScreenHeader({
  title,
  onBack,
  onClose,
  action,
  right,
  large,
  onSky,
}: ScreenHeaderProps) {
  const insets = useSafeAreaInsets();
  const color = onSky ? 'onSky' : 'text';
  const trailingControls = (
    <>
      {right}
      {action && (
        <ActionButton
          color={onSky ? 'onSky' : 'primary'}
          maxFontScale={MAX_FONT_SCALE}
          {...action}
        />
      )}
    </>
  );

  if (large) {
    return (
      <LargeBar $topInset={insets.top}>
        <LargeTitle
          role="heading"
          variant="largeTitle"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {title}
        </LargeTitle>
        {trailingControls}
      </LargeBar>
    );
  }
  return (
    <Bar $topInset={insets.top}>
      <Side>
        {onBack && <IconButton icon={ChevronLeft} label="Back" color={color} onPress={onBack} />}
        {onClose && <IconButton icon={X} label="Close" color={color} onPress={onClose} />}
      </Side>
      {title ? (
        <Title
          role="heading"
          variant="heading"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Title>
      ) : null}
      <Side justify="flex-end">{trailingControls}</Side>
    </Bar>
  );
}

const Bar = styled(Row)<{ $topInset: number }>`
  padding: ${({ theme }) => theme.spacing.xs}px;
  padding-top: ${({ theme, $topInset }) => $topInset + theme.spacing.xs}px;
`;

const LargeBar = styled(Row)<{ $topInset: number }>`
  padding: ${({ theme }) => `${theme.spacing.sm}px ${theme.spacing.lg}px`};
  padding-top: ${({ theme, $topInset }) => $topInset + theme.spacing.sm}px;
`;

const Side = styled(Row)`
  flex: 1;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
`;

const Title = styled(Text)`
  max-width: 56%;
`;

const LargeTitle = styled(Text)`
  flex: 1;
  padding: 5px 0;
`;

const ActionButton = styled(TextButton)`
  padding: 0 ${({ theme }) => theme.spacing.md}px;
`;
