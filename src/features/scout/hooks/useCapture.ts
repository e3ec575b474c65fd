import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type { ScoutCapture } from '../../../api/generated';
import { showToast, type Action } from '../../../components/ui';
import { createViewpoint, type Size } from '../../../domain/projection';
import { findRiseSetAt } from '../../../domain/scout';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useSubmission } from '../../../hooks/useSubmission';
import { useServices } from '../../../services';
import type { CameraPreviewHandle, Lens } from '../../../services/camera';
import { recordCapture } from '../../captures';
import { getTrueAttitude, type AttitudeStore } from '../attitudeStore';
import type { CaptureCanvasProps } from '../components/CaptureCanvas';
import type { Scene } from '../types';

/** The width in pixels of the copy that the app keeps and uploads. */
const COPY_WIDTH = 900;

interface CaptureRequest {
  scene: Scene;
  size: Size;
  /** Undefined captures the compass diagram. */
  lens?: Lens;
}

function buildCapture({ place, marker }: Scene): ScoutCapture {
  const event = findRiseSetAt(marker.body, place, marker.time);
  return {
    id: createUuid(),
    locationName: place.name,
    lat: place.lat,
    lon: place.lon,
    timezone: place.timezone,
    eventType: event?.type ?? 'custom',
    eventTime: new Date(marker.time).toISOString(),
    savedAt: new Date().toISOString(),
  };
}

/** The caller gives `previewRef` to the camera preview, and renders a CaptureCanvas while `canvas` is set. */
export function useCapture(attitudeStore: AttitudeStore, onViewCaptures: () => void) {
  const { haptics, photoLibrary, systemSettings, viewCapture } = useServices();
  const { id: userId } = useCurrentUser();
  const previewRef = useRef<CameraPreviewHandle>(null);
  const [canvas, setCanvas] = useState<CaptureCanvasProps>();

  async function takePhoto({ lens, size }: CaptureRequest): Promise<CaptureCanvasProps['photo']> {
    if (!lens || !previewRef.current) {
      return undefined;
    }
    // The attitude is read at the shutter, because the phone moves while the photo is processed.
    const attitude = getTrueAttitude(attitudeStore.getState());
    const uri = await previewRef.current.takePhoto();
    return { uri, lens, viewpoint: attitude && createViewpoint(attitude, lens.focalLength, size) };
  }

  function reportFailure(advice: string, action?: Action) {
    haptics.playFeedback('error');
    showToast({ tone: 'danger', message: `Not saved. ${advice}`, action });
  }

  async function saveCapture(request: CaptureRequest) {
    if (!(await photoLibrary.requestPermission())) {
      reportFailure('Allow Sunslate to add to your photo library.', {
        label: 'Settings',
        onPress: () => systemSettings.openAppSettings(),
      });
      return;
    }
    haptics.playFeedback('impact');
    const { scene, size } = request;
    const photo = await takePhoto(request).catch(() => null);
    if (photo === null) {
      reportFailure('The camera didn’t take the picture. Try again.');
      return;
    }
    const view = await new Promise<View>((onReady, onError) =>
      setCanvas({ scene, photo, onReady, onError }),
    );
    const copySize = {
      width: COPY_WIDTH,
      height: Math.round((COPY_WIDTH * size.height) / size.width),
    };
    const copyUri = await viewCapture.captureToDataUri(view, copySize);
    await photoLibrary.savePhoto(await viewCapture.captureToFile(view));
    // The photo is saved by now, also when the app's own copy cannot be stored.
    const [copy] = await Promise.allSettled([recordCapture(userId, buildCapture(scene), copyUri)]);
    haptics.playFeedback('success');
    showToast({
      tone: 'success',
      message: 'Saved to your photo library',
      action: copy.status === 'fulfilled' ? { label: 'View', onPress: onViewCaptures } : undefined,
    });
  }

  const { submit, isPending } = useSubmission(async (request: CaptureRequest) => {
    try {
      await saveCapture(request);
    } catch {
      reportFailure('Check your free storage and try again.');
    } finally {
      setCanvas(undefined);
    }
  });

  return { previewRef, canvas, isCapturing: isPending, startCapture: submit };
}
