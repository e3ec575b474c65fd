import { useId } from 'react';
import { Defs, Ellipse, G, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

const RAY_COUNT = 44;

// Overlapping soft ellipses along a wave read as a curtain, without the cost of a blur filter.
const RAYS = Array.from({ length: RAY_COUNT }, (_, index) => {
  const progress = index / (RAY_COUNT - 1);
  return {
    cx: 14 + progress * 152,
    cy: 58 - 24 * progress + 9 * Math.sin(progress * 10.5 - 1.4),
    ry: 15 + 7 * ((index * 0.618) % 1),
    opacity: Math.min(1, 0.1 + progress * 1.5),
  };
});

/** An aurora for an SVG whose view box is 160 by 100. */
export function AuroraCurtain({ opacity = 1 }: { opacity?: number }) {
  const { illustration } = useTheme();
  const id = useId();
  const layers = [
    { id: `${id}high`, color: illustration.auroraHigh, offsetY: -15, peakOpacity: 0.26 },
    { id: `${id}low`, color: illustration.auroraLow, offsetY: 0, peakOpacity: 0.42 },
  ];
  return layers.map(layer => (
    <G key={layer.id} fill={`url(#${layer.id})`}>
      <Defs>
        <RadialGradient id={layer.id}>
          <Stop offset={0} stopColor={layer.color} stopOpacity={layer.peakOpacity * opacity} />
          <Stop offset={1} stopColor={layer.color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {RAYS.map(ray => (
        <Ellipse
          key={ray.cx}
          cx={ray.cx}
          cy={ray.cy + layer.offsetY}
          rx={8}
          ry={ray.ry}
          fillOpacity={ray.opacity}
        />
      ))}
    </G>
  ));
}
