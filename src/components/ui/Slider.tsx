import NativeSlider from '@react-native-community/slider';
import { useTheme } from 'styled-components/native';

const THUMB_SIZE = 24;

export interface SliderProps {
  label: string;
  value: number;
  /** `value` with its unit, as a screen reader says it. */
  valueText: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function Slider({ label, value, valueText, min, max, step = 1, onChange }: SliderProps) {
  const { colors, sizes } = useTheme();
  // The library treats a value of 0 as unset, so it is given the offset from `min`.
  return (
    <NativeSlider
      // On a phone only View, Text, TextInput and Pressable translate the aria-* props.
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      value={value - min}
      maximumValue={max - min}
      step={step}
      tapToSeek
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.track}
      thumbTintColor={colors.primary}
      thumbSize={THUMB_SIZE}
      style={{ height: sizes.touchTarget }}
      onValueChange={offset => onChange(min + offset)}
    />
  );
}
