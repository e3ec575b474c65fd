import {
  convertCoreMotionAttitude,
  createViewpoint,
  getCameraAxes,
  getDeclination,
  getDragCorrection,
  getHeading,
  getScreenAngle,
  projectDirection,
  smoothAttitude,
  toDirection,
  rotateAttitude,
  type Attitude,
} from '..';

/** With a 26 mm lens this viewport has 20 points per millimetre, so a focal length of 520 points. */
const SIZE = { width: 390, height: 692.4 };
const CENTRE = { x: 195, y: 346.2 };
/** 520 × tan 10°. Offsets are compared within 0.5 points, which is 0.06°. */
const TEN_DEGREES = 91.69;

function buildAxisRotation([x, y, z]: [number, number, number], degrees: number): Attitude {
  const halfAngle = (degrees * Math.PI) / 360;
  const scale = Math.sin(halfAngle) / Math.hypot(x, y, z);
  return { x: x * scale, y: y * scale, z: z * scale, w: Math.cos(halfAngle) };
}

// Each pose is the rotation of a cube that takes the phone's axes to the platform's world axes.
const ANDROID_POSES = {
  north: buildAxisRotation([1, 0, 0], 90),
  east: buildAxisRotation([1, -1, -1], 120),
  south: buildAxisRotation([0, 1, 1], 180),
  west: buildAxisRotation([1, 1, 1], 120),
  upWithTopSouth: buildAxisRotation([1, 0, 0], 180),
  northWithTopEast: buildAxisRotation([1, 1, -1], 120),
};
const IOS_POSES: typeof ANDROID_POSES = {
  north: buildAxisRotation([1, -1, -1], 120),
  east: buildAxisRotation([0, 1, 1], 180),
  south: buildAxisRotation([1, 1, 1], 120),
  west: buildAxisRotation([1, 0, 0], 90),
  upWithTopSouth: buildAxisRotation([1, -1, 0], 180),
  northWithTopEast: buildAxisRotation([1, 0, -1], 180),
};

function projectOffset(attitude: Attitude, azimuth: number, altitude: number, focalLength = 26) {
  const viewpoint = createViewpoint(attitude, focalLength, SIZE);
  const point = projectDirection(viewpoint, toDirection({ azimuth, altitude }));
  return point && { right: point.x - CENTRE.x, up: CENTRE.y - point.y };
}

function matchOffset(right: number, up: number) {
  return { right: expect.closeTo(right, 0), up: expect.closeTo(up, 0) };
}

describe.each([
  { platform: 'Android', poses: ANDROID_POSES, convert: (attitude: Attitude) => attitude },
  { platform: 'iOS', poses: IOS_POSES, convert: convertCoreMotionAttitude },
])('with the axes of $platform', ({ poses, convert }) => {
  describe.each([
    ['north', 0],
    ['east', 90],
    ['south', 180],
    ['west', 270],
  ] as const)('facing %s', (pose, azimuth) => {
    const attitude = convert(poses[pose]);

    test('the horizon ahead is at the centre', () => {
      expect(projectOffset(attitude, azimuth, 0)).toEqual(matchOffset(0, 0));
    });

    test('a point 15° right and 25° up follows perspective', () => {
      // 520 × tan 15°, and 520 × tan 25° ÷ cos 15°.
      expect(projectOffset(attitude, azimuth + 15, 25)).toEqual(matchOffset(139.33, 251.03));
    });

    test('a point behind the camera is not projected', () => {
      expect(projectOffset(attitude, azimuth + 180, 0)).toBeNull();
    });
  });

  test('azimuths on both sides of north are adjacent', () => {
    expect(projectOffset(convert(poses.north), 350, 0)).toEqual(matchOffset(-TEN_DEGREES, 0));
    expect(projectOffset(convert(poses.north), 10, 0)).toEqual(matchOffset(TEN_DEGREES, 0));
  });

  test('pointing straight up has no singularity', () => {
    const attitude = convert(poses.upWithTopSouth);

    expect(projectOffset(attitude, 123, 90)).toEqual(matchOffset(0, 0));
    expect(projectOffset(attitude, 180, 80)).toEqual(matchOffset(0, TEN_DEGREES));
    expect(projectOffset(attitude, 90, 80)).toEqual(matchOffset(TEN_DEGREES, 0));
  });

  test('rolling the phone clockwise puts the sky on the left of the screen', () => {
    const attitude = convert(poses.northWithTopEast);

    expect(projectOffset(attitude, 0, 10)).toEqual(matchOffset(-TEN_DEGREES, 0));
    expect(projectOffset(attitude, 10, 0)).toEqual(matchOffset(0, TEN_DEGREES));
  });

  test('facing magnetic north in Sydney, the midwinter noon sun is up and to the left', () => {
    // The declination is 12.8° east, and the sun is due north at 90° − 33.87° − 23.44° = 32.69°.
    const declination = getDeclination({ lat: -33.87, lon: 151.21 }, '2025-06-21T02:00:00Z');
    const attitude = rotateAttitude(convert(poses.north), declination);

    // −520 × tan 12.8°, and 520 × tan 32.69° ÷ cos 12.8°.
    expect(projectOffset(attitude, 0, 32.69)).toEqual(matchOffset(-118.14, 342.21));
  });
});

describe('field of view', () => {
  test.each([0.5, 2, 3])('a %s× lens scales every offset', magnification => {
    expect(projectOffset(ANDROID_POSES.north, 0, 10, 26 * magnification)).toEqual(
      matchOffset(0, TEN_DEGREES * magnification),
    );
  });

  test('a square viewport keeps the width of the frame and crops its height', () => {
    const viewpoint = createViewpoint(ANDROID_POSES.north, 26, { width: 400, height: 400 });

    // atan(12.98 mm ÷ 26 mm) = 26.53°.
    const point = projectDirection(viewpoint, toDirection({ azimuth: 0, altitude: 26.53 }));

    expect(point?.y).toBeCloseTo(0, 0);
  });
});

test.each([
  { azimuth: 170, altitude: 0, expectedAngle: 90 },
  { azimuth: 190, altitude: 0, expectedAngle: 270 },
  { azimuth: 180, altitude: -60, expectedAngle: 180 },
])('the shortest turn from north to $azimuth°, $altitude° is $expectedAngle°', target => {
  const viewpoint = createViewpoint(ANDROID_POSES.north, 26, SIZE);

  const angle = getScreenAngle(viewpoint, viewpoint.forward, toDirection(target));

  expect(angle).toBeCloseTo(target.expectedAngle, 1);
});

test('a drag across north moves the sky to the end of the drag', () => {
  const viewpoint = createViewpoint(ANDROID_POSES.north, 26, SIZE);

  const correction = getDragCorrection(viewpoint, CENTRE, { ...CENTRE, x: CENTRE.x - TEN_DEGREES });

  expect(correction).toBeCloseTo(10, 1);
  expect(projectOffset(rotateAttitude(ANDROID_POSES.north, correction), 0, 0)).toEqual(
    matchOffset(-TEN_DEGREES, 0),
  );
});

test('the heading of a phone lying flat is that of its top edge', () => {
  expect(getHeading(getCameraAxes(buildAxisRotation([0, 0, 1], -90)))).toBeCloseTo(90, 1);
});

describe('smoothAttitude', () => {
  const { east } = ANDROID_POSES;
  const smoothHeading = (reading: Attitude) =>
    getHeading(getCameraAxes(smoothAttitude(east, reading)));

  test('passes a fifth of a 0.5° jitter', () => {
    expect(smoothHeading(rotateAttitude(east, 0.5))).toBeCloseTo(90.1, 1);
  });

  test('follows a fast pan without lag', () => {
    expect(smoothHeading(rotateAttitude(east, 20))).toBeCloseTo(110, 1);
  });

  test('treats a negated quaternion as the same rotation', () => {
    expect(smoothHeading(rotateAttitude(east, 363))).toBeCloseTo(
      smoothHeading(rotateAttitude(east, 3)),
    );
  });
});
