import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

const HALF_SUN = 'M23 57a27 27 0 0 1 54 0Z';
const CLAPPERBOARD_STRIPES = 'M23 65h16l-8 13H15ZM47 65h16l-8 13H39ZM71 65h16l-8 13H63Z';

export function BrandMark({ size = 52 }: { size?: number }) {
  const { colors, illustration } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={24} fill={illustration.brandBackground} />
        <Path d={HALF_SUN} fill={illustration.sunGlow} />
        <Path d={CLAPPERBOARD_STRIPES} fill={colors.onSky} />
      </Svg>
    </View>
  );
}
