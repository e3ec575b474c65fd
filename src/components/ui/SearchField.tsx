import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { TextInputProps } from 'react-native';
import styled from 'styled-components/native';
import type { ColorName } from '../../theme';
import { fieldFrame, Input } from './Field.styles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** The placeholder cannot wrap. */
const MAX_FONT_SCALE = 1.6;

interface SearchFieldProps extends TextInputProps {
  /** The accessible name, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  return (
    <Frame $borderColor="border">
      <Icon icon={Search} />
      <SearchInput
        aria-label={label}
        placeholder={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label="Clear"
          color="textMuted"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Frame>
  );
}

const Frame = styled.View<{ $borderColor: ColorName }>`
  ${fieldFrame}
  min-height: 48px;
  padding-left: 14px;
`;

const SearchInput = styled(Input)`
  flex: 1;
  min-width: 0;
  align-self: stretch;
  padding: 0 ${({ theme }) => theme.spacing.sm}px;
`;
