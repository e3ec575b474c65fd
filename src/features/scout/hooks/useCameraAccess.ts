import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useServices } from '../../../services';
import type { CameraStatus } from '../types';

/** Asks for the camera once, and checks again whenever the screen or the app regains focus. */
export function useCameraAccess(isFocused: boolean) {
  const { camera } = useServices();
  const hasAsked = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);

  const { data, isError, refetch } = useQuery({
    queryKey: ['cameraAccess'],
    async queryFn() {
      // Android's prompt takes the app's focus, so asking on every focus would never end.
      const permission = hasAsked.current ? camera.checkPermission() : camera.requestPermission();
      hasAsked.current = true;
      const isGranted = await permission;
      return { isGranted, lenses: isGranted ? await camera.listLenses() : [] };
    },
    enabled: isFocused,
    staleTime: 0,
    meta: { persist: false },
  });

  function getStatus(): CameraStatus {
    if (hasFailed || isError) {
      return 'failed';
    }
    if (!data) {
      return 'pending';
    }
    if (!data.isGranted) {
      return 'denied';
    }
    return data.lenses.length > 0 ? 'ready' : 'absent';
  }

  return {
    status: getStatus(),
    lenses: data?.lenses ?? [],
    reportFailure: () => setHasFailed(true),
    retry() {
      setHasFailed(false);
      void refetch();
    },
  };
}
