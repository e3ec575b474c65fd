import CameraOff from 'lucide-react-native/icons/camera-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ComponentProps } from 'react';
import { ThemeProvider, useTheme } from 'styled-components/native';
import { SkyStatusBar } from '../../../components/SkyStatusBar';
import { EmptyState, Screen, ScreenHeader } from '../../../components/ui';
import { themes } from '../../../theme';

/** Dark in every theme, like the camera view that it stands in for and the tab bar under it. */
function NoticePage(props: ComponentProps<typeof EmptyState>) {
  const theme = useTheme();
  return (
    <ThemeProvider theme={theme.isDark ? theme : themes.dark}>
      <SkyStatusBar />
      <Screen header={<ScreenHeader large title="SunScout" />}>
        <EmptyState {...props} />
      </Screen>
    </ThemeProvider>
  );
}

export function NoPlaceNotice({
  isLocating,
  onPickPlace,
}: {
  isLocating: boolean;
  onPickPlace: () => void;
}) {
  return (
    <NoticePage
      icon={MapPin}
      title={isLocating ? 'Finding your position…' : 'Where are you scouting?'}
      message="SunScout needs a place to draw the path of the sun and moon."
      action={{ label: 'Choose a place', onPress: onPickPlace }}
    />
  );
}

interface CameraNoticeProps {
  status: 'denied' | 'failed';
  onOpenSettings: () => void;
  onRetry: () => void;
  onShowCompass: () => void;
}

export function CameraNotice({
  status,
  onOpenSettings,
  onRetry,
  onShowCompass,
}: CameraNoticeProps) {
  const secondaryAction = { label: 'Use the compass instead', onPress: onShowCompass };
  return status === 'denied' ? (
    <NoticePage
      icon={CameraOff}
      sky="blue"
      title="Camera access is off"
      message="SunScout draws the path of the sun and moon over what your camera sees. Allow the camera in Settings to use it."
      action={{ label: 'Open Settings', onPress: onOpenSettings }}
      secondaryAction={secondaryAction}
    />
  ) : (
    <NoticePage
      icon={CameraOff}
      sky="overcast"
      title="The camera didn’t start"
      message="Another app may be using it."
      action={{ label: 'Retry', onPress: onRetry }}
      secondaryAction={secondaryAction}
    />
  );
}
