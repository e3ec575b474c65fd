import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import type { RadarLegendStop } from '../../../api/generated';
import { ThemeTint } from '../../../components/ThemeTint';
import { Row, Text } from '../../../components/ui';
import { useServices } from '../../../services';

export function Legend({ stops }: { stops: RadarLegendStop[] }) {
  const { LinearGradient } = useServices();
  return (
    <Row accessible role="img" aria-label="Colour scale, from light to heavy rain or snow" gap="sm">
      <Text variant="caption" color="textMuted">
        Light
      </Text>
      <Scale>
        <LinearGradient
          colors={stops.map(stop => stop.color)}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
        <ThemeTint />
      </Scale>
      <Text variant="caption" color="textMuted">
        Heavy
      </Text>
    </Row>
  );
}

const Scale = styled.View`
  flex: 1;
  height: 6px;
  overflow: hidden;
  border-radius: 3px;
`;
