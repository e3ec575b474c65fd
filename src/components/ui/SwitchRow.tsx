import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { ListRow } from './ListRow';
import type { IconComponent } from './types';

const THUMB_TRAVEL = 20;
const THUMB_DURATION_MS = 150;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  truncate?: boolean;
  icon?: IconComponent;
  leading?: ReactNode;
  value: boolean;
  disabled?: boolean;
  onValueChange: (value: boolean) => void;
}

/** A row that is a switch as a whole, so that its entire area toggles the value. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: THUMB_DURATION_MS }) },
    ],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      accessory="none"
      onPress={() => onValueChange(!value)}
      trailing={
        <Track $isOn={value}>
          <Animated.View style={thumbStyle}>
            <Thumb $isOn={value} />
          </Animated.View>
        </Track>
      }
      {...rowProps}
    />
  );
}

const Track = styled.View<{ $isOn: boolean }>`
  width: 50px;
  align-items: flex-start;
  padding: 3px;
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ theme, $isOn }) => theme.colors[$isOn ? 'primary' : 'track']};
`;

const Thumb = styled.View<{ $isOn: boolean }>`
  width: 24px;
  height: 24px;
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ theme, $isOn }) => theme.colors[$isOn ? 'onSolid' : 'thumb']};
`;
