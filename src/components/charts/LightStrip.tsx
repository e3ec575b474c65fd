import { StyleSheet } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { LightInterval } from '../../domain/astronomy';
import { MINUTE_MS } from '../../domain/time';
import { useServices } from '../../services';

const MAX_BLEND_MS = 25 * MINUTE_MS;

interface LightStripProps {
  /** Consecutive intervals, in time order. */
  intervals: readonly LightInterval[];
  /** Marked when it lies within `intervals`. */
  now: number;
  /** What a screen reader says in place of the strip. */
  summary: string;
}

export function LightStrip({ intervals, now, summary }: LightStripProps) {
  const { LinearGradient } = useServices();
  const { lightPhases } = useTheme();
  const start = intervals[0]?.start ?? 0;
  const end = intervals[intervals.length - 1]?.end ?? 0;
  const getFraction = (time: number) => (time - start) / (end - start);

  const stops = intervals.flatMap(interval => {
    const blendMs = Math.min(MAX_BLEND_MS, (interval.end - interval.start) / 6);
    return [interval.start + blendMs, interval.end - blendMs].map(time => ({
      color: lightPhases[interval.phase],
      location: getFraction(time),
    }));
  });

  return (
    <Container accessible role="img" aria-label={summary}>
      <LinearGradient
        colors={stops.map(stop => stop.color)}
        locations={stops.map(stop => stop.location)}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.strip}
      />
      {now >= start && now < end && <Marker style={{ left: `${getFraction(now) * 100}%` }} />}
    </Container>
  );
}

const styles = StyleSheet.create({ strip: { height: 10, borderRadius: 5 } });

const Container = styled.View`
  height: 22px;
  justify-content: center;
`;

const Marker = styled.View`
  position: absolute;
  width: 8px;
  height: 22px;
  margin-left: -4px;
  border: 2px solid ${({ theme }) => theme.illustration.ridge};
  border-radius: 4px;
  background-color: ${({ theme }) => theme.colors.onSky};
`;
