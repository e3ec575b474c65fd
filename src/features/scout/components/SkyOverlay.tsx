import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Icon } from '../../../components/ui';
import {
  createViewpoint,
  offsetPoint,
  toSkyPosition,
  type Point,
  type Size,
  type Viewpoint,
} from '../../../domain/projection';
import { BODY_LABELS, projectFrame, RISE_SET_LABELS, type SkyPath } from '../../../domain/scout';
import { formatCompactTime } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import { getTrueAttitude, type AttitudeStore } from '../attitudeStore';
import type { Scene } from '../types';
import { Anchor, BodyDisc, DrawnText, PathDot, PathSegment } from './PathParts';

const EVENT_LABEL_HALF_WIDTH = 76;
const HOUR_LABEL_HALF_WIDTH = 30;
const LABEL_OFFSET_Y = 35;
const TURN_DIRECTIONS = ['up', 'right', 'down', 'left'];

const Tag = memo(({ text, isGolden }: { text: string; isGolden?: boolean }) => (
  <TagPill $isGolden={isGolden}>
    <DrawnText variant="caption" weight="bold" color={isGolden ? 'onSkyInverse' : 'onSky'}>
      {text}
    </DrawnText>
  </TagPill>
));

// Memoized, because useFormatters calls native code and the overlay renders every frame.
const HourTag = memo(({ time, timezone }: { time: number; timezone: string }) => {
  const { formatHour } = useFormatters(timezone);
  return <Tag text={formatHour(time)} />;
});

const EventTag = memo(
  ({ event, timezone }: { event: SkyPath['events'][number]; timezone: string }) => {
    const { clock } = useFormatters(timezone);
    const azimuth = Math.round(toSkyPosition(event.direction).azimuth);
    const text = `${RISE_SET_LABELS[event.type]} ${formatCompactTime(event.time, clock)} · ${azimuth}°`;
    return <Tag isGolden text={text} />;
  },
);

function clampLabelX(x: number, halfWidth: number, screenWidth: number): number {
  return Math.min(screenWidth - halfWidth, Math.max(halfWidth, x));
}

function getHourLabelPoint(point: Point, poleAngle: number, width: number): Point {
  const { x, y } = offsetPoint(point, poleAngle, 46, 28);
  return { x: clampLabelX(x, HOUR_LABEL_HALF_WIDTH, width), y };
}

/** Puts the label across the path from the hour labels. */
function getEventLabelPoint(point: Point, poleAngle: number, width: number): Point {
  const { x } = offsetPoint(point, poleAngle + 180, EVENT_LABEL_HALF_WIDTH + 12);
  return { x: clampLabelX(x, EVENT_LABEL_HALF_WIDTH, width), y: point.y + LABEL_OFFSET_Y };
}

function TurnArrow({ name, angle, size }: { name: string; angle: number; size: Size }) {
  const centre = { x: size.width / 2, y: size.height * 0.46 };
  const point = offsetPoint(centre, angle, size.width / 2 - 40, size.height * 0.12);
  return (
    <>
      <Anchor point={point} angle={angle}>
        <ArrowDisc
          accessible
          role="img"
          aria-label={`${name} is out of view. Turn ${TURN_DIRECTIONS[Math.round(angle / 90) % 4]}.`}
        >
          <Icon fixed icon={ArrowUp} size={22} color="onSkyInverse" />
        </ArrowDisc>
      </Anchor>
      <Anchor point={{ x: point.x, y: point.y + LABEL_OFFSET_Y }}>
        <Tag text={name} />
      </Anchor>
    </>
  );
}

interface SkyOverlayProps {
  scene: Scene;
  viewpoint: Viewpoint;
  /** Points to a marker that is off the screen. */
  showsTurnArrow?: boolean;
}

/** Draws `scene` as `viewpoint` sees it, over the live camera or a photo. */
export function SkyOverlay({ scene, viewpoint, showsTurnArrow }: SkyOverlayProps) {
  const { colors } = useTheme();
  const { timezone } = scene.place;
  const frame = projectFrame(scene.path, scene.marker, viewpoint);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={viewpoint.width} height={viewpoint.height}>
        <Path
          d={frame.horizonPathData}
          fill="none"
          stroke={colors.onSky}
          strokeOpacity={0.75}
          strokeDasharray="3 5"
        />
        {frame.segments.map((segment, index) => (
          <PathSegment key={index} {...segment} />
        ))}
        {frame.hours.map(({ item, point }) => (
          <PathDot key={item.time} point={point} radius={5.5} />
        ))}
        {frame.events.map(({ item, point }) => (
          <PathDot key={item.time} point={point} radius={7} isGolden />
        ))}
      </Svg>
      {frame.compassPoints.map(({ item, point }) => (
        <Anchor key={item.label} point={{ x: point.x, y: point.y + 12 }}>
          <DrawnText variant="caption" weight="bold" color="onSky">
            {item.label}
          </DrawnText>
        </Anchor>
      ))}
      {frame.markerPoint && (
        <Anchor point={frame.markerPoint}>
          <BodyDisc marker={scene.marker} litSideAngle={frame.litSideAngle} />
        </Anchor>
      )}
      {frame.hours.map(({ item, point, poleAngle }) => (
        <Anchor key={item.time} point={getHourLabelPoint(point, poleAngle, viewpoint.width)}>
          <HourTag time={item.time} timezone={timezone} />
        </Anchor>
      ))}
      {frame.events.map(({ item, point, poleAngle }) => (
        <Anchor key={item.time} point={getEventLabelPoint(point, poleAngle, viewpoint.width)}>
          <EventTag event={item} timezone={timezone} />
        </Anchor>
      ))}
      {!frame.markerPoint && showsTurnArrow && (
        <TurnArrow
          name={BODY_LABELS[scene.marker.body]}
          angle={frame.markerAngle}
          size={viewpoint}
        />
      )}
    </View>
  );
}

interface LiveSkyOverlayProps {
  scene: Scene;
  attitudeStore: AttitudeStore;
  focalLength: number;
  size: Size;
}

export function LiveSkyOverlay({ scene, attitudeStore, focalLength, size }: LiveSkyOverlayProps) {
  const attitude = getTrueAttitude(useStore(attitudeStore));
  return (
    attitude && (
      <SkyOverlay
        showsTurnArrow
        scene={scene}
        viewpoint={createViewpoint(attitude, focalLength, size)}
      />
    )
  );
}

const TagPill = styled.View<{ $isGolden?: boolean }>`
  padding: 3px ${({ theme }) => theme.spacing.sm}px;
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ theme, $isGolden }) => ($isGolden ? theme.lightPhases.golden : theme.colors.overlay)};
`;

const ArrowDisc = styled.View`
  padding: 7px;
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ theme }) => theme.colors.onSkyGolden};
`;
