import type { Meta, StoryObj } from '@storybook/react-native';
import { Image, StyleSheet, useWindowDimensions } from 'react-native';
import { buildLens } from '../../../../dev/fakes/camera';
import { drawScene, toSvgDataUri } from '../../../../dev/fakes/cameraScene';
import { buildAttitude, type Pose } from '../../../../dev/fixtures/attitude';
import { FORECAST_NOW } from '../../../../dev/fixtures/forecast';
import { bakerBeach } from '../../../../dev/fixtures/locations';
import { LONG_TEXT } from '../../../../dev/fixtures/longText';
import { noop } from '../../../../dev/fixtures/noop';
import { buildScene } from '../../../../dev/fixtures/scene';
import { createViewpoint } from '../../../domain/projection';
import { findUpcomingEvents } from '../../../domain/scout';
import { DAY_MS } from '../../../domain/time';
import { createAttitudeStore } from '../attitudeStore';
import { CaptureCanvas } from '../components/CaptureCanvas';
import { CountdownSheetView } from '../components/CountdownSheet.view';
import { DateSheet } from '../components/DateSheet';
import { CameraNotice, NoPlaceNotice } from '../components/ScoutNotices';
import { SunScoutView, type SunScoutViewProps } from './SunScoutScreen.view';

const SUNSET = Date.parse('2027-10-12T18:37-07:00');
const TROMSO = {
  name: 'Fjellheisen cable car upper station, Storsteinen, Tromsø',
  lat: 69.66,
  lon: 18.82,
  timezone: 'Europe/Oslo',
};

function PosedView({ pose, ...props }: SunScoutViewProps & { pose: Pose }) {
  const attitude = buildAttitude(pose);
  const viewpoint = createViewpoint(attitude, props.lens?.focalLength ?? 26, useWindowDimensions());
  const photo = props.lens && {
    uri: toSvgDataUri(drawScene(viewpoint)),
    lens: props.lens,
    viewpoint,
  };
  return (
    <SunScoutView
      {...props}
      attitudeStore={createAttitudeStore(props.missingHardware ? null : attitude)}
      preview={photo && <Image source={{ uri: photo.uri }} style={StyleSheet.absoluteFill} />}
    >
      {props.isCapturing && (
        <CaptureCanvas scene={props.scene} photo={photo} onReady={noop} onError={noop} />
      )}
      {props.children}
    </SunScoutView>
  );
}

const sunsetScene = buildScene('sun', SUNSET);
const moonScene = buildScene('moon', SUNSET);
const target = { title: 'Sunset', detail: '6:37 PM · Baker Beach', time: SUNSET, isRunning: true };
const longNameLens = { ...buildLens(1), phoneModel: 'Motorola moto g stylus 5G (2024)' };
const longNameArgs = {
  scene: buildScene('sun', SUNSET + DAY_MS, { ...bakerBeach, name: LONG_TEXT.placeName }),
  lens: longNameLens,
};
const compassArgs = { showsCompass: true, lens: undefined };
const noticeProps = {
  onOpenSettings: noop,
  onRetry: noop,
  onShowCompass: noop,
};
const sheetProps = { now: FORECAST_NOW, onSelect: noop, onClose: noop };
const countdownProps = {
  ...sheetProps,
  events: findUpcomingEvents(bakerBeach, FORECAST_NOW),
  timezone: bakerBeach.timezone,
  onStop: noop,
  onOpenSettings: noop,
};

const meta: Meta<typeof PosedView> = {
  title: 'SunScout/Screen',
  component: PosedView,
  args: {
    scene: sunsetScene,
    pose: { azimuth: 251, altitude: 7 },
    now: FORECAST_NOW,
    lenses: [0.5, 1, 2, 3].map(buildLens),
    lens: buildLens(1),
  },
};
export default meta;

type Story = StoryObj<typeof PosedView>;

export const Sunset: Story = {};
export const UltraWideRolled: Story = {
  args: {
    lens: buildLens(0.5),
    pose: { azimuth: 240, altitude: 14, roll: 12 },
    countdownTarget: target,
  },
};
export const LongNames: Story = { args: longNameArgs };
export const OneLens: Story = { args: { lenses: [buildLens(1)] } };
export const Moon: Story = { args: { scene: moonScene, pose: { azimuth: 99, altitude: 8 } } };
export const SunOutOfView: Story = { args: { pose: { azimuth: 108, altitude: 7 } } };
export const Aligning: Story = {
  args: {
    isAligning: true,
    scene: buildScene('sun', FORECAST_NOW),
    pose: { azimuth: 216, altitude: 30 },
  },
};
export const CameraStarting: Story = { args: { lens: undefined } };
export const Compass: Story = { args: { ...compassArgs, scene: buildScene('sun', FORECAST_NOW) } };
export const NoSensors: Story = {
  args: { ...compassArgs, scene: moonScene, missingHardware: 'compass' },
};
export const MidnightSun: Story = {
  args: { ...compassArgs, scene: buildScene('sun', Date.parse('2027-07-16T20:30Z'), TROMSO) },
};
export const SavedImage: Story = { args: { isCapturing: true } };
export const SavedImageLongNames: Story = { args: { ...longNameArgs, isCapturing: true } };
export const SavedDiagram: Story = {
  args: { ...compassArgs, scene: moonScene, isCapturing: true },
};
export const PickingDate: Story = {
  args: { children: <DateSheet {...sheetProps} scene={sunsetScene} onOpenPicker={noop} /> },
};
export const Countdown: Story = {
  args: { children: <CountdownSheetView {...countdownProps} target={target} /> },
};
export const CountdownReminder: Story = {
  args: {
    children: (
      <CountdownSheetView
        {...countdownProps}
        target={{
          title: 'Sunrise',
          detail: `7:16 AM · ${LONG_TEXT.placeName}`,
          time: Date.parse('2027-10-13T07:16-07:00'),
          isRunning: false,
        }}
      />
    ),
  },
};
export const CountdownWithoutEvents: Story = {
  args: {
    children: <CountdownSheetView {...countdownProps} events={[]} timezone={TROMSO.timezone} />,
  },
};
export const CountdownDenied: Story = {
  args: { children: <CountdownSheetView {...countdownProps} failure="denied" /> },
};
export const CameraDenied: Story = {
  render: () => <CameraNotice {...noticeProps} status="denied" />,
};
export const CameraFailed: Story = {
  render: () => <CameraNotice {...noticeProps} status="failed" />,
};
export const Locating: Story = {
  render: () => <NoPlaceNotice isLocating onPickPlace={noop} />,
};
export const NoPlace: Story = {
  render: () => <NoPlaceNotice isLocating={false} onPickPlace={noop} />,
};
