import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { MoonDisc } from '../../../components/MoonDisc';
import { Text } from '../../../components/ui';
import type { Point } from '../../../domain/projection';
import type { SegmentStyle, SkyMarker } from '../../../domain/scout';
import { withOpacity } from '../../../theme';

const ANCHOR_SIZE = 240;

/** Text that is part of a drawing, and so keeps its size. */
export const DrawnText = styled(Text).attrs({ allowFontScaling: false })``;

/** Centres its children on `point`. */
export function Anchor({
  point,
  angle = 0,
  children,
}: PropsWithChildren<{ point: Point; angle?: number }>) {
  const transform = [{ translateX: point.x }, { translateY: point.y }, { rotate: `${angle}deg` }];
  return <View style={[styles.anchor, { transform }]}>{children}</View>;
}

export function PathSegment({ style, pathData }: { style: SegmentStyle; pathData: string }) {
  const { colors, lightPhases, map } = useTheme();
  if (!pathData) {
    return null;
  }
  const line = { d: pathData, fill: 'none', strokeLinejoin: 'round' } as const;
  if (style === 'belowHorizon') {
    return (
      <Path
        {...line}
        stroke={colors.onSky}
        strokeOpacity={0.4}
        strokeWidth={2}
        strokeDasharray="2 7"
      />
    );
  }
  // The width sets golden and blue hour apart in a theme with one hue.
  const strokeWidth = style === 'plain' ? 3 : 5.5;
  return (
    <>
      {/* The outline keeps the line visible against white cloud, and against a tinted image. */}
      <Path
        {...line}
        stroke={colors.onSkyInverse}
        strokeOpacity={map.tint ? 0.9 : 0.2}
        strokeWidth={strokeWidth + 2.5}
      />
      <Path
        {...line}
        stroke={style === 'plain' ? colors.onSky : lightPhases[style]}
        strokeWidth={strokeWidth}
      />
    </>
  );
}

export function PathDot({
  point,
  radius,
  isGolden,
}: {
  point: Point;
  radius: number;
  isGolden?: boolean;
}) {
  const { colors } = useTheme();
  return (
    <Circle
      cx={point.x}
      cy={point.y}
      r={radius}
      fill={isGolden ? colors.onSkyGolden : colors.onSky}
    />
  );
}

export function BodyDisc({ marker, litSideAngle }: { marker: SkyMarker; litSideAngle: number }) {
  const { colors, illustration, map } = useTheme();
  const isSun = marker.body === 'sun';
  const glowColor = withOpacity(isSun ? illustration.sunGlow : illustration.moon, 0.35);
  return (
    // A glow would vanish in a tinted image, which has the same hue.
    <Halo $isSun={isSun} $color={map.tint ? colors.overlay : glowColor}>
      {isSun ? (
        <SunDisc />
      ) : (
        <MoonDisc size={32} illumination={marker.moonIllumination} litSideAngle={litSideAngle} />
      )}
    </Halo>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    top: -ANCHOR_SIZE / 2,
    left: -ANCHOR_SIZE / 2,
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

const Halo = styled.View<{ $isSun: boolean; $color: string }>`
  padding: ${({ $isSun }) => ($isSun ? 11 : 7)}px;
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ $color }) => $color};
`;

const SunDisc = styled.View`
  width: 26px;
  height: 26px;
  border-radius: 13px;
  background-color: ${({ theme }) => theme.colors.onSkyGolden};
`;
