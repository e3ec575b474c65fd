import { getCompassPoint } from '../geo';
import {
  getScreenAngle,
  projectDirection,
  toDirection,
  type Point,
  type Vector,
  type Viewpoint,
} from '../projection';
import type { SkyMarker, SkyPath } from './skyPath';

const HORIZON = Array.from({ length: 73 }, (_, index) =>
  toDirection({ altitude: 0, azimuth: index * 5 }),
);

const COMPASS_POINTS = Array.from({ length: 8 }, (_, index) => ({
  label: getCompassPoint(index * 45),
  direction: toDirection({ altitude: 0, azimuth: index * 45 }),
}));

/** Returns SVG path data through `directions`, with a gap wherever `projectToPoint` returns null. */
export function traceLine(
  directions: Vector[],
  projectToPoint: (direction: Vector) => Point | null,
): string {
  let pathData = '';
  let command = 'M';
  for (const direction of directions) {
    const point = projectToPoint(direction);
    if (point) {
      pathData += `${command}${point.x.toFixed(1)} ${point.y.toFixed(1)}`;
    }
    command = point ? 'L' : 'M';
  }
  return pathData;
}

function isInViewport({ x, y }: Point, { width, height }: Viewpoint): boolean {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

/**
 * Projects a path and a marker onto the screen. It runs for every frame, so it does no
 * astronomy. Angles are in degrees clockwise from the top of the screen.
 */
export function projectFrame(path: SkyPath, marker: SkyMarker, viewpoint: Viewpoint) {
  const projectToPoint = (direction: Vector) => projectDirection(viewpoint, direction);

  function projectItems<Item extends { direction: Vector }>(items: Item[]) {
    return items.flatMap(item => {
      const point = projectToPoint(item.direction);
      return point && isInViewport(point, viewpoint)
        ? { item, point, poleAngle: getScreenAngle(viewpoint, item.direction, path.pole) }
        : [];
    });
  }

  const markerPoint = projectToPoint(marker.direction);
  return {
    horizonPathData: traceLine(HORIZON, projectToPoint),
    segments: path.segments.map(({ style, directions }) => ({
      style,
      pathData: traceLine(directions, projectToPoint),
    })),
    compassPoints: projectItems(COMPASS_POINTS),
    hours: projectItems(path.hours),
    events: projectItems(path.events),
    /** Null when the marker is off the screen. */
    markerPoint: markerPoint && isInViewport(markerPoint, viewpoint) ? markerPoint : null,
    /** The shortest way to turn the phone to the marker. */
    markerAngle: getScreenAngle(viewpoint, viewpoint.forward, marker.direction),
    litSideAngle: getScreenAngle(viewpoint, marker.direction, marker.sunDirection),
  };
}
