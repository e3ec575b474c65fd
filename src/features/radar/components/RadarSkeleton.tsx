import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeProvider, useTheme } from 'styled-components/native';
import { Column, Row, Skeleton, SkeletonBlock } from '../../../components/ui';
import { themes } from '../../../theme';
import type { Tool } from '../../tools';
import { MapArea, Panel } from '../screens/RadarScreen.styles';
import { MapHeader } from './MapHeader';
import { MapPage } from './MapPage';

export function RadarSkeleton({ tool }: { tool: Tool }) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { touchTarget } = theme.sizes;
  return (
    <MapPage>
      <MapArea>
        {/* The map is dark in every theme, so its shimmer is too. */}
        <ThemeProvider theme={theme.isDark ? theme : themes.dark}>
          <Skeleton label="Loading the radar" style={StyleSheet.absoluteFill}>
            <SkeletonBlock height="100%" radius={0} />
          </Skeleton>
        </ThemeProvider>
        <MapHeader tool={tool} />
      </MapArea>
      <Panel aria-hidden $bottomInset={insets.bottom}>
        <SkeletonBlock width={96} height={28} />
        <SkeletonBlock width={64} height={18} />
        <Row gap="lg">
          <SkeletonBlock width={touchTarget} height={touchTarget} radius={touchTarget / 2} />
          <Column flex>
            <SkeletonBlock height={28} />
          </Column>
        </Row>
        <SkeletonBlock height={12} />
        <Row justify="center">
          <SkeletonBlock width="60%" height={12} />
        </Row>
      </Panel>
    </MapPage>
  );
}
