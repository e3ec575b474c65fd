import { queryOptions } from '@tanstack/react-query';
import { getCaptureImage, listShootCaptures } from '../../api/generated';
import { SHOOTS_QUERY_KEY } from '../../api/shootsQueryKey';
import { MINUTE_MS } from '../../domain/time';
import { readAsDataUri } from '../../utils/readAsDataUri';
import { readStoredImage } from './useCaptureStore';

/** An image needs longer than the default timeout on a weak signal. */
export const IMAGE_TIMEOUT_MS = MINUTE_MS;

/** The key's prefix makes live shoot events refetch it. */
export function getShootCapturesQuery(shootId: string) {
  return queryOptions({
    queryKey: [...SHOOTS_QUERY_KEY, 'captures', shootId],
    queryFn: ({ signal }) => listShootCaptures(shootId, { signal }),
  });
}

/** Loads a data URI from this phone's storage, or else from the shoot `shootId`. */
export function getImageQuery(captureId: string, shootId?: string) {
  return queryOptions({
    queryKey: ['captureImages', captureId],
    async queryFn({ signal }) {
      const storedImage = await readStoredImage(captureId);
      if (storedImage || !shootId) {
        return storedImage;
      }
      return readAsDataUri(
        await getCaptureImage(shootId, captureId, { signal, timeout: IMAGE_TIMEOUT_MS }),
      );
    },
    staleTime: Infinity,
    gcTime: 5 * MINUTE_MS,
    meta: { persist: false },
  });
}
