import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';
import styled, { css } from 'styled-components/native';
import { Column } from './Flex';
import { Icon } from './Icon';
import { getSingleWordProps } from './lineBreaks';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { IconComponent } from './types';
import { useIsStacked } from './useIsStacked';

const MAX_INLINE_VALUE_LENGTH = 24;

const ACCESSORIES = {
  chevron: <Icon icon={ChevronRight} size={18} fixed />,
  lock: <Icon icon={Lock} size={16} fixed />,
  check: <Icon icon={Check} color="primary" />,
  none: null,
};

interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  /** Limits a name to two lines and `subtitle`, such as an email address, to one or two. */
  truncate?: boolean;
  icon?: IconComponent;
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  /** Defaults to a chevron on a pressable row that is not `destructive`. */
  accessory?: keyof typeof ACCESSORIES;
  destructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  truncate,
  icon,
  leading,
  value,
  trailing,
  destructive,
  disabled,
  onPress,
  accessory = onPress && !destructive ? 'chevron' : 'none',
  ...accessibilityProps
}: ListRowProps) {
  const hasLargeText = useIsStacked();
  const subtitleLineCount = hasLargeText ? 2 : 1;
  const isStacked = hasLargeText || (value?.length ?? 0) > MAX_INLINE_VALUE_LENGTH;
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={destructive ? 'danger' : 'textMuted'} />}
      <Column flex>
        <Text
          weight="medium"
          color={destructive ? 'danger' : 'text'}
          numberOfLines={truncate ? 2 : undefined}
          {...getSingleWordProps(title)}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="small"
            color="textMuted"
            numberOfLines={truncate ? subtitleLineCount : undefined}
            // Android truncates in the middle only on a single line.
            ellipsizeMode={hasLargeText ? 'tail' : 'middle'}
          >
            {subtitle}
          </Text>
        ) : null}
        {value && isStacked ? (
          <Text variant="small" color="textMuted">
            {value}
          </Text>
        ) : null}
      </Column>
      {value && !isStacked ? (
        <Value variant="small" color="textMuted" align="right" numberOfLines={2}>
          {value}
        </Value>
      ) : null}
      {trailing}
      {ACCESSORIES[accessory]}
    </>
  );
  return onPress ? (
    <PressableContainer
      accessibilityHint={accessory === 'lock' ? 'Needs Sunslate Pro' : undefined}
      disabled={disabled}
      onPress={onPress}
      {...accessibilityProps}
    >
      {content}
    </PressableContainer>
  ) : (
    <Container {...accessibilityProps}>{content}</Container>
  );
}

const rowLayout = css`
  min-height: 54px;
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.md}px;
  padding: 10px ${({ theme }) => theme.spacing.lg}px;
`;

const Container = styled.View`
  ${rowLayout}
`;

const PressableContainer = styled(Touchable)`
  ${rowLayout}
`;

const Value = styled(Text)`
  max-width: 45%;
`;
