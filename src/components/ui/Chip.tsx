import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { UserColorDot } from '../ColorDot';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import type { IconComponent } from './types';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Omit on a chip that performs an action instead of holding a state. */
  selected?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  dotColor?: string;
}

export function Chip({
  label,
  selected,
  icon,
  trailingIcon,
  dotColor,
  ...touchableProps
}: ChipProps) {
  const contentColor = selected ? 'onSolid' : 'text';
  return (
    <Target
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      {...touchableProps}
    >
      <Pill gap="xs" $isSelected={selected}>
        {dotColor ? <Dot $color={dotColor} $size={8} /> : null}
        {icon && <Icon icon={icon} size={16} color={contentColor} />}
        <Text variant="label" color={contentColor} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={contentColor} />}
      </Pill>
    </Target>
  );
}

/** One line of chips that scrolls to the edges of a padded screen. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <Scroller horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
      <ScrollerContent gap="sm">{children}</ScrollerContent>
    </Scroller>
  );
}

const Target = styled(Touchable)`
  max-width: 260px;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  flex-shrink: 1;
  justify-content: center;
  padding: 3px 0;
`;

const Pill = styled(Row)<{ $isSelected?: boolean }>`
  padding: ${({ theme }) => theme.spacing.sm}px 14px;
  border: 1px solid ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'text' : 'border']};
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'text' : 'surface']};
`;

const Dot = styled(UserColorDot)`
  margin-right: 2px;
`;

const Scroller = styled.ScrollView`
  flex-grow: 0;
  flex-shrink: 0;
  margin: 0 -${({ theme }) => theme.spacing.lg}px;
`;

const ScrollerContent = styled(Row)`
  padding: 0 ${({ theme }) => theme.spacing.lg}px;
`;
