import NativeSlider from '@react-native-community/slider';
import { View, type AccessibilityActionEvent } from 'react-native';
import { useTheme } from 'styled-components/native';

const THUMB_SIZE = 24;
/** A screen reader crosses any range in about this many swipes. */
const MAX_SWIPE_COUNT = 48;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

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

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const swipeStep = step * Math.max(1, Math.round((max - min) / MAX_SWIPE_COUNT / step));
    const nextValue = value + (nativeEvent.actionName === 'increment' ? swipeStep : -swipeStep);
    onChange(Math.min(max, Math.max(min, nextValue)));
  }

  // The native slider ignores aria-* props, and on iOS any label, so a View stands in for it.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <View aria-hidden>
        <NativeSlider
          // The library treats a value of 0 as unset, so it is given the offset from `min`.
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
      </View>
    </View>
  );
}
