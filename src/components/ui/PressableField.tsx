import styled from 'styled-components/native';
import type { ColorName } from '../../theme';
import { fieldFrame } from './Field.styles';
import { FieldError } from './FieldError';
import { Column } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { IconComponent } from './types';

interface PressableFieldProps {
  label: string;
  value?: string;
  placeholder?: string;
  error?: string;
  /** Marks the field as invalid when its error is shown elsewhere. */
  invalid?: boolean;
  icon?: IconComponent;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a TextField and opens a picker. */
export function PressableField({
  label,
  value,
  placeholder = '',
  error,
  invalid,
  icon,
  disabled,
  onPress,
}: PressableFieldProps) {
  const displayedValue = value || placeholder;
  return (
    <Column gap="sm">
      <Frame
        aria-label={`${label}, ${displayedValue}`}
        $borderColor={error || invalid ? 'danger' : 'border'}
        disabled={disabled}
        onPress={onPress}
      >
        <Column flex>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text color={value ? 'text' : 'textMuted'} numberOfLines={2}>
            {displayedValue}
          </Text>
        </Column>
        {icon && <Icon icon={icon} />}
      </Frame>
      <FieldError message={error} />
    </Column>
  );
}

const Frame = styled(Touchable)<{ $borderColor: ColorName }>`
  ${fieldFrame}
  gap: ${({ theme }) => theme.spacing.sm}px;
  padding: 9px 14px;
`;
