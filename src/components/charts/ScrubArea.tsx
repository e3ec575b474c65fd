import { type ReactNode, useState } from 'react';
import type { AccessibilityProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import styled from 'styled-components/native';

const SCRUB_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ScrubAreaProps extends AccessibilityProps {
  height: number;
  /** Receives the position of a tap or drag as a share of the width, which a drag can exceed. */
  onScrub: (fraction: number) => void;
  /** Called when a screen reader adjusts the value. */
  onStep: (direction: 1 | -1) => void;
  children: (width: number) => ReactNode;
}

/** The plot of a chart whose selection follows a tap or a horizontal drag. */
export function ScrubArea({
  height,
  onScrub,
  onStep,
  children,
  ...accessibilityProps
}: ScrubAreaProps) {
  const [width, setWidth] = useState(0);
  const reportScrubPosition = ({ x }: { x: number }) => onScrub(x / width);
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SCRUB_THRESHOLD, SCRUB_THRESHOLD])
      .onUpdate(reportScrubPosition)
      .onEnd(reportScrubPosition),
    Gesture.Tap().runOnJS(true).onEnd(reportScrubPosition),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Plot
        accessible
        // iOS gives role="slider" no trait, so VoiceOver could not adjust it.
        accessibilityRole="adjustable"
        {...accessibilityProps}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        $height={height}
      >
        {children(width)}
      </Plot>
    </GestureDetector>
  );
}

const Plot = styled.View<{ $height: number }>`
  height: ${({ $height }) => $height}px;
  flex-direction: row;
  align-items: flex-end;
`;
