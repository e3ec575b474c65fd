import styled from 'styled-components/native';
import { Row, Text, Touchable } from '../../../components/ui';
import type { ForecastTab } from '../types';

const MAX_FONT_SCALE = 1.4;

export const FORECAST_TABS: { name: ForecastTab; label: string }[] = [
  { name: 'Hourly', label: 'Hourly' },
  { name: 'Week', label: '7-day' },
  { name: 'Month', label: '30-day' },
];

interface ForecastTabBarProps {
  selectedIndex: number;
  onSelect: (tab: ForecastTab) => void;
}

export function ForecastTabBar({ selectedIndex, onSelect }: ForecastTabBarProps) {
  return (
    <Bar role="tablist" gap="sm">
      {FORECAST_TABS.map(({ name, label }, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Tab key={name} role="tab" aria-selected={isSelected} onPress={() => onSelect(name)}>
            <Pill $isSelected={isSelected}>
              <Text
                variant="label"
                color={isSelected ? 'onSolid' : 'text'}
                align="center"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {label}
              </Text>
            </Pill>
          </Tab>
        );
      })}
    </Bar>
  );
}

const Bar = styled(Row)`
  padding: ${({ theme }) => `${theme.spacing.xs}px ${theme.spacing.lg}px`};
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Tab = styled(Touchable)`
  flex: 1;
  padding: ${({ theme }) => theme.spacing.xs}px 0;
`;

const Pill = styled.View<{ $isSelected: boolean }>`
  padding: ${({ theme }) => theme.spacing.sm}px;
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primary' : 'neutralTint']};
`;
