import type { Meta, StoryObj } from '@storybook/react-native';
import { Image, StyleSheet, useWindowDimensions } from 'react-native';
import { buildLens } from '../../../../dev/fakes/camera';
import { drawScene, toSvgDataUri } from '../../../../dev/fakes/cameraScene';
import { buildAttitude, type Pose } from '../../../../dev/fixtures/attitude';
import { FORECAST_NOW } from '../../../../dev/fixtures/forecast';
import { bakerBeach } from '../../../../dev/fixtures/locations';
import { noop } from '../../../../dev/fixtures/noop';
import type { Place } from '../../../api/generated';
import { createViewpoint } from '../../../domain/projection';
import {
  buildSkyMarker,
  buildSkyPath,
  findUpcomingEvents,
  getTracedRange,
  type SkyBody,
} from '../../../domain/scout';
import { getLocalDate } from '../../../domain/time';
import { createAttitudeStore } from '../attitudeStore';
import { CaptureCanvas } from '../components/CaptureCanvas';
import { CountdownSheetView } from '../components/CountdownSheet.view';
import { DateSheet } from '../components/DateSheet';
import { CameraNotice, NoPlaceNotice } from '../components/ScoutNotices';
import type { Scene } from '../types';
import { SunScoutView, type SunScoutViewProps } from './SunScoutScreen.view';

const SUNSET = Date.parse('2027-10-12T18:37-07:00');
const TROMSO = {
  name: 'Fjellheisen cable car upper station, Storsteinen, Tromsø',
  lat: 69.66,
  lon: 18.82,
  timezone: 'Europe/Oslo',
};

function buildScene(body: SkyBody, time: number, place: Place = bakerBeach): Scene {
  const localDate = getLocalDate(time, place.timezone);
  const path = buildSkyPath(body, place, localDate, getTracedRange(body, place, time));
  return { place, path, marker: buildSkyMarker(body, place, time) };
}

function PosedView({ pose, ...props }: SunScoutViewProps & { pose: Pose }) {
  const attitude = buildAttitude(pose);
  const viewpoint = createViewpoint(attitude, props.lens?.focalLength ?? 26, useWindowDimensions());
  const photo = props.lens && { uri: toSvgDataUri(drawScene(viewpoint)), viewpoint };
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
const target = { title: 'Sunset', detail: 'Baker Beach · 6:37 PM', time: SUNSET, isRunning: true };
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
export const SavedDiagram: Story = {
  args: { ...compassArgs, scene: moonScene, isCapturing: true },
};
export const PickingDate: Story = {
  args: { children: <DateSheet {...sheetProps} scene={sunsetScene} onOpenPicker={noop} /> },
};
export const Countdown: Story = {
  args: { children: <CountdownSheetView {...countdownProps} target={target} /> },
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
