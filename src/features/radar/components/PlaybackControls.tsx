import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { RadarFrame } from '../../../api/generated';
import { Badge, Column, IconButton, Row, Text } from '../../../components/ui';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Playback } from '../hooks/usePlayback';
import { describeOffset } from '../timeline';
import { Scrubber } from './Scrubber';

const KIND_BADGES = {
  past: { label: 'Observed', tone: 'neutral' },
  forecast: { label: 'Forecast', tone: 'primary' },
} as const;

interface PlaybackControlsProps {
  playback: Playback;
  frames: RadarFrame[];
  timezone: string;
  now: number;
}

export function PlaybackControls({ playback, frames, timezone, now }: PlaybackControlsProps) {
  const { frame, isPlaying } = playback;
  const { formatTime, formatZoneLabel } = useFormatters(timezone);
  const time = formatTime(frame.time);
  const offset = describeOffset(frame, now);
  const badge = KIND_BADGES[frame.kind];

  return (
    <>
      <Column>
        <Row gap="sm" justify="space-between">
          <Text variant="title">{time}</Text>
          <Badge {...badge} />
        </Row>
        <Text variant="small" color="textMuted" numberOfLines={1}>
          {[offset, formatZoneLabel(frame.time)].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <Row gap="lg">
        <IconButton
          variant="solid"
          icon={isPlaying ? Pause : Play}
          label={isPlaying ? 'Pause' : 'Play'}
          onPress={playback.togglePlayback}
        />
        <Scrubber
          frames={frames}
          frameIndex={playback.frameIndex}
          valueText={`${time}, ${offset}, ${badge.label}`}
          now={now}
          timezone={timezone}
          onSelect={playback.selectFrame}
        />
      </Row>
    </>
  );
}
