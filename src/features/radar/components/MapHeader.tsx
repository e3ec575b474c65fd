import { StyleSheet, View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { SkyStatusBar } from '../../../components/SkyStatusBar';
import { ScreenHeader } from '../../../components/ui';
import { useServices } from '../../../services';
import { withOpacity } from '../../../theme';
import { PlaceSwitcher, type Tool } from '../../tools';

/** The navigation bar and place switcher over the map. */
export function MapHeader({ tool }: { tool: Tool }) {
  const { LinearGradient } = useServices();
  const { water } = useTheme().map;
  const { place } = tool.state;
  return (
    <View style={styles.header}>
      <SkyStatusBar />
      <View>
        <LinearGradient
          colors={[water, water, withOpacity(water, 0)]}
          locations={[0, 0.6, 1]}
          style={styles.scrim}
        />
        <ScreenHeader onSky title="Radar" onBack={tool.onBack} />
      </View>
      {place && (
        <PlacePill>
          <PlaceSwitcher
            label={place.name}
            variant="label"
            color="onSky"
            onPress={tool.onOpenPicker}
          />
        </PlacePill>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  scrim: { position: 'absolute', width: '100%', height: '140%', pointerEvents: 'none' },
});

const PlacePill = styled.View`
  max-width: 80%;
  align-self: center;
  padding: ${({ theme }) => `0 ${theme.spacing.md}px 0 ${theme.spacing.lg}px`};
  border-radius: ${({ theme }) => theme.radii.pill}px;
  border: 1px solid ${({ theme }) => theme.map.outline};
  background-color: ${({ theme }) => theme.map.water};
`;
