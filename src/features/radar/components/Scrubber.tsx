import { memo } from 'react';
import type { TextStyle } from 'react-native';
import styled from 'styled-components/native';
import type { RadarFrame } from '../../../api/generated';
import { ScrubArea } from '../../../components/charts/ScrubArea';
import { Column, Row, Text } from '../../../components/ui';
import { getLocalTime } from '../../../domain/time';
import { useServices } from '../../../services';
import type { ColorName } from '../../../theme';
import { listTimelineLabels } from '../timeline';

const TICK_WIDTH = 3;
const THUMB_WIDTH = 5;
const TICKS_HEIGHT = 32;
const AXIS_HEIGHT = 20;

interface ScrubberProps {
  frames: RadarFrame[];
  frameIndex: number;
  /** The selected frame as a screen reader says it. */
  valueText: string;
  now: number;
  timezone: string;
  onSelect: (index: number) => void;
}

export function Scrubber({
  frames,
  frameIndex,
  valueText,
  now,
  timezone,
  onSelect,
}: ScrubberProps) {
  const { haptics } = useServices();
  const lastIndex = frames.length - 1;

  function selectIndex(requestedIndex: number) {
    const index = Math.min(Math.max(Math.round(requestedIndex), 0), lastIndex);
    if (index !== frameIndex) {
      haptics.playFeedback('selection');
    }
    onSelect(index);
  }

  return (
    <Column flex>
      <ScrubArea
        height={TICKS_HEIGHT + AXIS_HEIGHT}
        aria-label="Radar time"
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={frameIndex}
        aria-valuetext={valueText}
        onScrub={fraction => selectIndex(fraction * lastIndex)}
        onStep={direction => selectIndex(frameIndex + direction)}
      >
        {width => (
          <Column flex>
            <Scale frames={frames} now={now} timezone={timezone} />
            <Thumb style={{ left: (frameIndex / Math.max(lastIndex, 1)) * (width - TICK_WIDTH) }} />
          </Column>
        )}
      </ScrubArea>
    </Column>
  );
}

/** Centres a label under its tick, and keeps the two outer ones within the track. */
function getLabelStyle(fraction: number): TextStyle {
  if (fraction === 0 || fraction === 1) {
    return { position: 'absolute', [fraction === 0 ? 'left' : 'right']: 0 };
  }
  return { position: 'absolute', left: `${fraction * 100}%`, transform: [{ translateX: '-50%' }] };
}

type ScaleProps = Pick<ScrubberProps, 'frames' | 'now' | 'timezone'>;

// Memoized, because playback re-renders the scrubber three times a second.
const Scale = memo(({ frames, now, timezone }: ScaleProps) => (
  <>
    <Ticks justify="space-between">
      {frames.map(({ time, kind }) => (
        <Tick
          key={time}
          $color={kind === 'past' ? 'textMuted' : 'primary'}
          $isWholeHour={getLocalTime(time, timezone).minute === 0}
        />
      ))}
    </Ticks>
    <Axis>
      {listTimelineLabels(frames, now).map(({ text, fraction }) => (
        <Text
          key={fraction}
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={1.2}
          style={getLabelStyle(fraction)}
        >
          {text}
        </Text>
      ))}
    </Axis>
  </>
));

const Ticks = styled(Row)`
  height: ${TICKS_HEIGHT}px;
`;

const Tick = styled.View<{ $color: ColorName; $isWholeHour: boolean }>`
  width: ${TICK_WIDTH}px;
  height: ${({ $isWholeHour }) => ($isWholeHour ? 20 : 11)}px;
  border-radius: 2px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

const Axis = styled.View`
  height: ${AXIS_HEIGHT}px;
`;

const Thumb = styled.View`
  position: absolute;
  width: ${THUMB_WIDTH}px;
  height: ${TICKS_HEIGHT}px;
  margin-left: ${(TICK_WIDTH - THUMB_WIDTH) / 2}px;
  border-radius: 3px;
  background-color: ${({ theme }) => theme.colors.text};
`;
