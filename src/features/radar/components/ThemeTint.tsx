import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

const FIRST_ANDROID_API_WITH_BLEND_MODES = 29;

/** Recolours the images under it, in a theme that has a map tint. */
export function ThemeTint() {
  const { map, colors } = useTheme();
  if (!map.tint) {
    return null;
  }
  const fill: ViewStyle =
    Platform.OS === 'android' && Platform.Version < FIRST_ANDROID_API_WITH_BLEND_MODES
      ? { backgroundColor: colors.shadow }
      : { backgroundColor: map.tint, mixBlendMode: 'multiply' };
  return <View style={[styles.cover, fill]} />;
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
