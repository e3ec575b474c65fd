import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { getCompassPoint } from '../../../domain/geo';
import {
  getCameraAxes,
  getClockwiseAngle,
  getHeading,
  offsetPoint,
  toSkyPosition,
  type Point,
  type Vector,
} from '../../../domain/projection';
import { describeMarker, traceLine } from '../../../domain/scout';
import { getLocalTime } from '../../../domain/time';
import { useFormatters } from '../../../hooks/useFormatters';
import { getTrueAttitude, type AttitudeStore } from '../attitudeStore';
import type { Scene } from '../types';
import { Anchor, BodyDisc, DrawnText, PathDot, PathSegment } from './PathParts';

/** The room outside the horizon for twilight and the compass points. */
const RIM_WIDTH = 30;
/** A body lower than this, in degrees, is drawn at this altitude. */
const MIN_ALTITUDE = -8;
const CARDINAL_AZIMUTHS = [0, 90, 180, 270];
const TICK_AZIMUTHS = Array.from({ length: 72 }, (_, index) => index * 5);
const WEDGE_HALF_ANGLE = 20;
/** A smaller diagram labels every sixth hour instead of every third. */
const MIN_DETAILED_DIAMETER = 280;

interface Dial {
  centre: Point;
  radius: number;
}

function traceRay({ centre, radius }: Dial, azimuth: number, length = radius): string {
  const outer = offsetPoint(centre, azimuth, radius);
  const inner = offsetPoint(centre, azimuth, radius - length);
  return `M${inner.x} ${inner.y}L${outer.x} ${outer.y}`;
}

function DialFace(dial: Dial) {
  const { colors } = useTheme();
  const { centre, radius } = dial;
  const ring = { cx: centre.x, cy: centre.y, stroke: colors.onSky };
  const ticks = TICK_AZIMUTHS.map(azimuth => traceRay(dial, azimuth, azimuth % 45 === 0 ? 10 : 4));
  return (
    <>
      <Circle {...ring} r={radius} fill={colors.overlay} strokeOpacity={0.5} />
      <Circle {...ring} r={(radius * 2) / 3} fill="none" strokeOpacity={0.14} />
      <Circle {...ring} r={radius / 3} fill="none" strokeOpacity={0.14} />
      <Path d={ticks.join('')} stroke={colors.onSky} strokeOpacity={0.45} />
    </>
  );
}

function FacingWedge({ attitudeStore, ...dial }: Dial & { attitudeStore: AttitudeStore }) {
  const { colors } = useTheme();
  const attitude = getTrueAttitude(useStore(attitudeStore));
  if (!attitude) {
    return null;
  }
  const heading = getHeading(getCameraAxes(attitude));
  const end = offsetPoint(dial.centre, heading + WEDGE_HALF_ANGLE, dial.radius);
  return (
    <Path
      d={`${traceRay(dial, heading - WEDGE_HALF_ANGLE)}A${dial.radius} ${dial.radius} 0 0 1 ${end.x} ${end.y}Z`}
      fill={colors.onSkyBlue}
      fillOpacity={0.2}
    />
  );
}

interface CompassDiagramProps {
  scene: Scene;
  /** Adds a wedge in the direction that the phone faces. */
  attitudeStore?: AttitudeStore;
  diameter: number;
}

/** The sky seen from above: north is up, the rim is the horizon and the centre is overhead. */
export function CompassDiagram({ scene, attitudeStore, diameter }: CompassDiagramProps) {
  const { colors } = useTheme();
  const { place, path, marker } = scene;
  const { formatHour } = useFormatters(place.timezone);
  const dial = { centre: { x: diameter / 2, y: diameter / 2 }, radius: diameter / 2 - RIM_WIDTH };

  function projectToPoint(direction: Vector): Point {
    const { altitude, azimuth } = toSkyPosition(direction);
    return offsetPoint(
      dial.centre,
      azimuth,
      dial.radius * (1 - Math.max(altitude, MIN_ALTITUDE) / 90),
    );
  }

  function getAngle(origin: Vector, target: Vector): number {
    const [from, to] = [projectToPoint(origin), projectToPoint(target)];
    return getClockwiseAngle(to.x - from.x, from.y - to.y);
  }

  const isBelowHorizon = toSkyPosition(marker.direction).altitude < -1;
  const eventRays = path.events.map(({ direction }) =>
    traceRay(dial, toSkyPosition(direction).azimuth),
  );
  const labelStepHours = diameter < MIN_DETAILED_DIAMETER ? 6 : 3;
  const labelledHours = path.hours.filter(
    ({ time }) => getLocalTime(time, place.timezone).hour % labelStepHours === 0,
  );

  return (
    <View accessible role="img" aria-label={`Compass diagram. ${describeMarker(marker)}`}>
      <Svg width={diameter} height={diameter}>
        <DialFace {...dial} />
        {attitudeStore && <FacingWedge {...dial} attitudeStore={attitudeStore} />}
        <Path
          d={eventRays.join('')}
          stroke={colors.onSkyGolden}
          strokeOpacity={0.6}
          strokeDasharray="3 4"
        />
        {path.segments
          .filter(({ style }) => style !== 'belowHorizon')
          .map(({ style, directions }, index) => (
            <PathSegment
              key={index}
              style={style}
              pathData={traceLine(directions, projectToPoint)}
            />
          ))}
        {path.hours.map(({ time, direction }) => (
          <PathDot key={time} point={projectToPoint(direction)} radius={3.5} />
        ))}
        <PathDot point={dial.centre} radius={3} isGolden />
      </Svg>
      {CARDINAL_AZIMUTHS.map(azimuth => (
        <Anchor key={azimuth} point={offsetPoint(dial.centre, azimuth, dial.radius + 20)}>
          <DrawnText variant="label" color={azimuth === 0 ? 'onSkyGolden' : 'onSky'}>
            {getCompassPoint(azimuth)}
          </DrawnText>
        </Anchor>
      ))}
      {labelledHours.map(({ time, direction }) => (
        <Anchor
          key={time}
          point={offsetPoint(projectToPoint(direction), getAngle(direction, path.pole), 32, 22)}
        >
          <DrawnText variant="caption" weight="semibold" color="onSkyMuted">
            {formatHour(time)}
          </DrawnText>
        </Anchor>
      ))}
      <Anchor point={projectToPoint(marker.direction)}>
        <View style={[styles.marker, isBelowHorizon && styles.dimmed]}>
          <BodyDisc
            marker={marker}
            litSideAngle={getAngle(marker.direction, marker.sunDirection)}
          />
        </View>
      </Anchor>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { transform: [{ scale: 0.6 }] },
  dimmed: { opacity: 0.45 },
});
