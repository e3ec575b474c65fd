import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, type Ref, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import styled from 'styled-components/native';
import type { ColorName } from '../../theme';
import { fieldFrame, Input } from './Field.styles';
import { FieldError } from './FieldError';
import { Column } from './Flex';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** Shown under the field while there is no `error`. */
  hint?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  trailing,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const validBorderColor = isFocused ? 'primary' : 'border';
  const { value, defaultValue, placeholder } = inputProps;
  const isBlank = !isFocused && !value && !defaultValue && !placeholder;

  return (
    <Column gap="sm">
      <Frame $borderColor={error ? 'danger' : validBorderColor}>
        <Column flex>
          <Label aria-hidden variant="caption" color="textMuted">
            {isBlank ? ' ' : label}
          </Label>
          {isBlank && (
            <CenteredLabel aria-hidden>
              <Text color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
                {label}
              </Text>
            </CenteredLabel>
          )}
          <LabelledInput
            aria-label={label}
            secureTextEntry={secureTextEntry && !isRevealed}
            // iOS moves a multiline input above the keyboard only when the input itself cannot scroll.
            scrollEnabled={!inputProps.multiline}
            textAlignVertical="top"
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...inputProps}
          />
        </Column>
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            color="textMuted"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </Frame>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const Frame = styled.View<{ $borderColor: ColorName }>`
  ${fieldFrame}
`;

const Label = styled(Text)`
  padding: 9px 14px 0;
`;

const CenteredLabel = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 14px;
  justify-content: center;
  pointer-events: none;
`;

// The negative margin extends the input under the label, so that a press on the label focuses it.
const LabelledInput = styled(Input)`
  min-height: ${({ multiline }) => (multiline ? 112 : 56)}px;
  margin-top: -25px;
  padding: 26px 14px 8px;
`;
