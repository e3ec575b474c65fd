import { attachCapture, type ScoutCapture } from '../../../api/generated';
import { queryClient } from '../../../api/queryClient';
import { showToast } from '../../../components/ui';
import { useSubmission } from '../../../hooks/useSubmission';
import { useServices } from '../../../services';
import { getShootCapturesQuery, IMAGE_TIMEOUT_MS } from '../queries';
import { readStoredImage } from '../useCaptureStore';

interface Attachment {
  capture: ScoutCapture;
  shootId: string;
}

/** Uploads one of this phone's captures to a shoot. */
export function useAttachCapture(onAttached: () => void) {
  const { haptics, viewCapture } = useServices();

  return useSubmission(async ({ capture, shootId }: Attachment) => {
    const dataUri = await readStoredImage(capture.id);
    if (!dataUri) {
      throw new Error(`No image is stored for capture ${capture.id}.`);
    }
    const image = await viewCapture.createFormPart(dataUri);
    await attachCapture(shootId, capture.id, { ...capture, image }, { timeout: IMAGE_TIMEOUT_MS });
    await queryClient.invalidateQueries(getShootCapturesQuery(shootId));
    haptics.playFeedback('success');
    showToast({ tone: 'success', message: 'Capture attached' });
    onAttached();
  });
}
