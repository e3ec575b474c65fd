import styled from 'styled-components/native';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { SelectorProps } from './types';

/** The options share one line. */
const MAX_FONT_SCALE = 1.3;

export function UnderlineTabs<Value extends string>({
  options,
  value,
  onChange,
}: SelectorProps<Value>) {
  return (
    <TabList role="tablist">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Tab
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant="label"
              color={isSelected ? 'primary' : 'textMuted'}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {option.label}
            </Text>
            {isSelected && <Underline />}
          </Tab>
        );
      })}
    </TabList>
  );
}

const TabList = styled.View`
  flex-direction: row;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.border};
`;

const Tab = styled(Touchable)`
  flex: 1 1 auto;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  justify-content: center;
  padding: 0 ${({ theme }) => theme.spacing.xs}px;
`;

const Underline = styled.View`
  position: absolute;
  right: 0;
  bottom: -1px;
  left: 0;
  height: 2px;
  background-color: ${({ theme }) => theme.colors.primary};
`;
