import styled from 'styled-components/native';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { SelectorProps } from './types';

/** The options share one line. */
const MAX_FONT_SCALE = 1.5;

interface SegmentedControlProps<Value extends string> extends SelectorProps<Value> {
  /** The accessible name of the group. */
  label?: string;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <Track role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Segment
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
        >
          <Text
            variant="label"
            color={option.value === value ? 'onSolid' : 'text'}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {option.label}
          </Text>
        </Segment>
      ))}
    </Track>
  );
}

const Track = styled.View`
  flex-direction: row;
  padding: 2px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: ${({ theme }) => theme.radii.control + 3}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Segment = styled(Touchable)`
  flex: 1 1 auto;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  justify-content: center;
  padding: ${({ theme }) => theme.spacing.xs}px;
  border-radius: ${({ theme }) => theme.radii.control}px;
  background-color: ${props => (props['aria-checked'] ? props.theme.colors.primary : 'transparent')};
`;
