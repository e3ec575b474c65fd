import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { RefObject } from 'react';
import styled from 'styled-components/native';
import { IconButton } from '../../../components/ui';
import { ZOOM_LEVELS } from '../../../domain/map';
import type { RadarMapHandle } from '../../../services/radarMap';

interface CameraControlsProps {
  mapRef: RefObject<RadarMapHandle | null>;
  zoom: number;
}

export function CameraControls({ mapRef, zoom }: CameraControlsProps) {
  return (
    <Container>
      <IconButton
        icon={Plus}
        label="Zoom in"
        color="onSky"
        disabled={zoom >= ZOOM_LEVELS.max}
        onPress={() => mapRef.current?.zoomBy(1)}
      />
      <IconButton
        icon={Minus}
        label="Zoom out"
        color="onSky"
        disabled={zoom <= ZOOM_LEVELS.min}
        onPress={() => mapRef.current?.zoomBy(-1)}
      />
      <IconButton
        icon={LocateFixed}
        label="Recentre the map"
        color="onSky"
        onPress={() => mapRef.current?.resetCamera()}
      />
    </Container>
  );
}

const Container = styled.View`
  position: absolute;
  right: ${({ theme }) => theme.spacing.md}px;
  bottom: ${({ theme }) => theme.radii.sheet + theme.spacing.md}px;
  border-radius: ${({ theme }) => theme.radii.card}px;
  border: 1px solid ${({ theme }) => theme.map.outline};
  background-color: ${({ theme }) => theme.map.water};
`;
