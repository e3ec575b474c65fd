import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

const FIRST_ANDROID_API_WITH_BLEND_MODES = 29;

/** Recolours the images under it, in a theme that has a map tint. */
export function ThemeTint() {
  const { map, colors } = useTheme();
  if (!map.tint) {
    return null;
  }
  if (Platform.OS === 'android' && Platform.Version < FIRST_ANDROID_API_WITH_BLEND_MODES) {
    return <View style={[styles.cover, { backgroundColor: colors.shadow }]} />;
  }
  // Without desaturation, a red tint would turn green rain black.
  return (
    <>
      <View style={[styles.cover, styles.desaturate, { backgroundColor: map.water }]} />
      <View style={[styles.cover, styles.multiply, { backgroundColor: map.tint }]} />
    </>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  desaturate: { mixBlendMode: 'saturation' },
  multiply: { mixBlendMode: 'multiply' },
});
