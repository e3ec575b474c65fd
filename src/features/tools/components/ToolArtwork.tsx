import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { AuroraCurtain } from './AuroraCurtain';

// Each artwork draws into a view box of 160 by 100, over a sky.

function Ridge() {
  const { illustration } = useTheme();
  return (
    <G fill={illustration.ridge}>
      <Path d="M0 84L22 72L40 80L66 66L92 82L116 74L138 83L160 76V101H0Z" opacity={0.55} />
      <Path d="M0 92C28 84 50 88 76 92S128 86 160 89V101H0Z" />
    </G>
  );
}

export function RadarArtwork() {
  const { illustration, lightPhases } = useTheme();
  return (
    <>
      <Path
        d="M14 62C8 46 24 40 28 28S54 8 66 18S66 40 68 52S56 70 48 80S20 80 14 62Z"
        fill={lightPhases.blue}
      />
      <Path
        d="M24 60C22 50 33 46 36 36S52 21 58 28S56 44 57 52S48 63 43 70S27 70 24 60Z"
        fill={illustration.auroraLow}
      />
      <Path
        d="M33 58C33 51 40 48 43 42S51 42 49 50S44 58 41 62S33 63 33 58Z"
        fill={illustration.sunGlow}
      />
      <Circle cx={41} cy={54} r={3.5} fill={illustration.horizon} />
      <Ellipse cx={134} cy={82} rx={13} ry={8} fill={lightPhases.blue} />
      <Ellipse cx={132} cy={82} rx={6} ry={3.5} fill={illustration.auroraLow} />
      <Path d="M96 52L127 -2A62 62 0 0 1 156 36Z" fill={illustration.star} opacity={0.12} />
      {[20, 41, 62].map(radius => (
        <Circle
          key={radius}
          cx={96}
          cy={52}
          r={radius}
          fill="none"
          stroke={illustration.star}
          opacity={0.24}
        />
      ))}
      <Circle
        cx={96}
        cy={52}
        r={4.5}
        fill={lightPhases.blue}
        stroke={illustration.star}
        strokeWidth={2}
      />
    </>
  );
}

export function TideArtwork() {
  const { illustration, skies } = useTheme();
  const crest = 'M-4 80C14 80 22 54 44 54S76 84 100 84S140 62 164 62';
  return (
    <>
      <Circle cx={108} cy={58} r={27} fill={illustration.sun} opacity={0.2} />
      <Circle cx={108} cy={58} r={16} fill={illustration.sun} />
      <Rect y={64} width={160} height={37} fill={skies.blue[2]} />
      <Path
        d="M95 68H121M101 73H115"
        stroke={illustration.sun}
        strokeWidth={2}
        strokeLinecap="round"
        opacity={0.7}
      />
      <Path d={`${crest}V101H-4Z`} fill={skies.blue[0]} />
      <Path d={crest} fill="none" stroke={illustration.star} strokeWidth={2} />
      <Circle
        cx={44}
        cy={54}
        r={4.5}
        fill={illustration.sunGlow}
        stroke={illustration.star}
        strokeWidth={2}
      />
    </>
  );
}

export function AuroraArtwork() {
  const { illustration } = useTheme();
  return (
    <>
      <Path
        d="M14 40h.1M30 16h.1M52 28h.1M70 9h.1M104 62h.1M146 58h.1M10 12h.1"
        stroke={illustration.star}
        strokeWidth={1.4}
        strokeLinecap="round"
        opacity={0.7}
      />
      <AuroraCurtain />
      <Ridge />
    </>
  );
}

const MONTH_BAR_HEIGHTS = [26, 30, 38, 47, 57, 66, 62, 54, 47, 39, 31, 26];
const PEAK_MONTH_INDEX = 5;

export function SeasonalArtwork() {
  const { illustration } = useTheme();
  return (
    <>
      <Path
        d="M10 62Q76 -24 150 62"
        fill="none"
        stroke={illustration.star}
        strokeWidth={1.5}
        strokeDasharray="1 5"
        strokeLinecap="round"
      />
      <Circle cx={74} cy={19} r={12} fill={illustration.sun} opacity={0.25} />
      <Circle cx={74} cy={19} r={7.5} fill={illustration.sun} />
      {MONTH_BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={index}
          x={10 + index * 12}
          y={102 - height}
          width={8}
          height={height + 4}
          rx={3}
          fill={index === PEAK_MONTH_INDEX ? illustration.sun : illustration.cloud}
          opacity={index === PEAK_MONTH_INDEX ? 1 : 0.5}
        />
      ))}
    </>
  );
}

const COMPARE_CELL_OPACITIES = [
  [0.3, 0.55, 0.16, 0.3, 0.55],
  [0.55, 0.3, 0.55, 1, 0.3],
  [0.16, 0.3, 0.3, 0.55, 0.16],
];

export function CompareArtwork() {
  const { illustration } = useTheme();
  return COMPARE_CELL_OPACITIES.map((opacities, rowIndex) => (
    <G key={rowIndex} transform={`translate(16 ${18 + rowIndex * 23})`}>
      <Path
        d="M7 18C2 12 0 10 0 7A7 7 0 0 1 14 7C14 10 12 12 7 18ZM7 4.5A2.5 2.5 0 1 0 7.01 4.5Z"
        fill={illustration.sun}
        fillRule="evenodd"
      />
      {opacities.map((opacity, columnIndex) => (
        <Rect
          key={columnIndex}
          x={22 + columnIndex * 22}
          width={18}
          height={18}
          rx={5}
          fill={opacity === 1 ? illustration.auroraLow : illustration.cloud}
          opacity={opacity}
        />
      ))}
    </G>
  ));
}

export function AssistantArtwork() {
  const { illustration } = useTheme();
  return (
    <G strokeLinecap="round">
      <Ridge />
      <Rect x={66} y={13} width={78} height={20} rx={10} fill={illustration.ridge} opacity={0.6} />
      <Path d="M78 23H132" stroke={illustration.cloud} strokeWidth={4} opacity={0.8} />
      <Rect x={16} y={40} width={100} height={34} rx={12} fill={illustration.cloud} />
      <Path d="M27 61A9 9 0 0 1 45 61Z" fill={illustration.horizon} />
      <Path d="M55 52H104M55 62H88" stroke={illustration.ridge} strokeWidth={4} opacity={0.3} />
    </G>
  );
}
