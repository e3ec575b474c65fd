import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { Place } from '../../../api/generated';
import { SkyStatusBar } from '../../../components/SkyStatusBar';
import { showToast } from '../../../components/ui';
import { buildSkyMarker, buildSkyPath, getTracedRange, type SkyBody } from '../../../domain/scout';
import { getLocalDate } from '../../../domain/time';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../services';
import { LocationPickerSheet } from '../../locations';
import { CaptureCanvas } from '../components/CaptureCanvas';
import { CameraNotice, NoPlaceNotice } from '../components/ScoutNotices';
import { ScoutSheets } from '../components/ScoutSheets';
import { useAttitude } from '../hooks/useAttitude';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { useCapture } from '../hooks/useCapture';
import { useCountdown } from '../hooks/useCountdown';
import { useIsInForeground } from '../hooks/useIsInForeground';
import { useScoutPlace } from '../hooks/useScoutPlace';
import type { Scene, SheetName } from '../types';
import { SunScoutView } from './SunScoutScreen.view';

function useScene(body: SkyBody, place: Place, time: number): Scene {
  const localDate = getLocalDate(time, place.timezone);
  const { start, end } = getTracedRange(body, place, time);
  const path = useMemo(
    () => buildSkyPath(body, place, localDate, { start, end }),
    [body, place, localDate, start, end],
  );
  return { place, path, marker: buildSkyMarker(body, place, time) };
}

interface ScoutProps {
  place: Place;
  /** Where the phone is, which can be far from `place`. */
  currentPlace: Place;
  cameraAccess: ReturnType<typeof useCameraAccess>;
  isActive: boolean;
  onPickPlace: () => void;
}

function Scout({ place, currentPlace, cameraAccess, isActive, onPickPlace }: ScoutProps) {
  const { camera, systemSettings } = useServices();
  const now = useNow();
  const [body, setBody] = useState<SkyBody>('sun');
  const [chosenTime, setChosenTime] = useState<number>();
  const [magnification, setMagnification] = useState(1);
  const [prefersCompass, setPrefersCompass] = useState(false);
  const [isAligning, setIsAligning] = useState(false);
  const [sheetName, setSheetName] = useState<SheetName>();

  // Only the marker for the current position and time has a real sun or moon to match.
  const scenePlace = isAligning ? currentPlace : place;
  const scene = useScene(body, scenePlace, isAligning ? now : (chosenTime ?? now));
  const { attitudeStore, hasSensors } = useAttitude(currentPlace, isActive);
  const { target: countdownTarget } = useCountdown();
  const { previewRef, canvas, isCapturing, startCapture } = useCapture(attitudeStore, () =>
    setSheetName('captures'),
  );

  const { status, lenses } = cameraAccess;
  const missingCamera = status === 'absent' ? 'camera' : undefined;
  const missingHardware = hasSensors ? missingCamera : 'compass';
  const showsCompass = prefersCompass || missingHardware !== undefined;
  const lens = showsCompass
    ? undefined
    : lenses.find(option => option.magnification === magnification);

  function startAligning() {
    if (buildSkyMarker(body, currentPlace, now).direction.z > 0) {
      setIsAligning(true);
    } else {
      showToast({ message: `The ${body} is below the horizon now. Align the path when it is up.` });
    }
  }

  function showCompass() {
    setIsAligning(false);
    setPrefersCompass(true);
  }

  if (!showsCompass && (status === 'denied' || status === 'failed')) {
    return (
      <CameraNotice
        status={status}
        onOpenSettings={() => systemSettings.openAppSettings()}
        onRetry={cameraAccess.retry}
        onShowCompass={showCompass}
      />
    );
  }

  return (
    <>
      <SkyStatusBar />
      <SunScoutView
        scene={scene}
        now={now}
        attitudeStore={attitudeStore}
        showsCompass={showsCompass}
        missingHardware={missingHardware}
        lenses={lenses}
        lens={lens}
        preview={
          lens && (
            <camera.Preview
              ref={previewRef}
              lens={lens}
              isActive={isActive}
              onError={cameraAccess.reportFailure}
            />
          )
        }
        countdownTarget={countdownTarget}
        isAligning={isAligning && isActive}
        isCapturing={isCapturing}
        onPickPlace={onPickPlace}
        onChangeBody={setBody}
        onChangeLens={setMagnification}
        onChangeTime={setChosenTime}
        onOpenSheet={setSheetName}
        onAlign={startAligning}
        onFinishAligning={() => setIsAligning(false)}
        onCapture={size => startCapture({ scene, size, lens })}
        onToggleCompass={() => setPrefersCompass(!prefersCompass)}
      >
        {canvas && <CaptureCanvas {...canvas} />}
      </SunScoutView>
      <ScoutSheets
        scene={scene}
        sheetName={sheetName}
        onChangeSheet={setSheetName}
        onChangeTime={setChosenTime}
      />
    </>
  );
}

export function SunScoutScreen() {
  const isFocused = useIsFocused();
  const isActive = useIsInForeground() && isFocused;
  const cameraAccess = useCameraAccess(isFocused);
  // Android shows one permission prompt at a time, so the position waits for the camera's.
  const { place, currentPlace, isPending, choosePlace } = useScoutPlace(
    isActive && cameraAccess.status !== 'pending',
  );
  const [isPickingPlace, setIsPickingPlace] = useState(false);
  const pickPlace = () => setIsPickingPlace(true);

  return (
    <>
      {place ? (
        <Scout
          place={place}
          currentPlace={currentPlace ?? place}
          cameraAccess={cameraAccess}
          isActive={isActive}
          onPickPlace={pickPlace}
        />
      ) : (
        <NoPlaceNotice isLocating={isPending} onPickPlace={pickPlace} />
      )}
      <LocationPickerSheet
        visible={isPickingPlace}
        place={place}
        onSelect={selectedPlace => choosePlace(selectedPlace)}
        onClose={() => setIsPickingPlace(false)}
      />
    </>
  );
}
