import { z } from 'zod';
import { CaptureEventType, type ScoutCapture } from '../../api/generated';
import { onSessionEnd } from '../../api/session';
import { createPersistedStore } from '../../store/createPersistedStore';
import { deviceStorage } from '../../store/storage';

/** Older captures remain in the photo library only. */
export const MAX_STORED_CAPTURES = 24;

const NO_CAPTURES: ScoutCapture[] = [];

const captureSchema = z.object({
  id: z.string(),
  locationName: z.string(),
  lat: z.number(),
  lon: z.number(),
  timezone: z.string(),
  eventType: z.enum(CaptureEventType),
  eventTime: z.iso.datetime(),
  savedAt: z.iso.datetime(),
});
const stateSchema = z.object({ capturesByUserId: z.record(z.string(), z.array(captureSchema)) });

type CaptureState = z.infer<typeof stateSchema>;

/** The captures made on this phone, newest first. Each image is a storage row of its own. */
export const useCaptureStore = createPersistedStore('scoutCaptures', stateSchema, {
  capturesByUserId: {},
});

export function selectCaptures(state: CaptureState, userId: string): ScoutCapture[] {
  return state.capturesByUserId[userId] ?? NO_CAPTURES;
}

function getImageKey(captureId: string): string {
  return `scoutCaptureImage:${captureId}`;
}

/** Resolves to a data URI, or to null for a capture that this phone does not have. */
export function readStoredImage(captureId: string): Promise<string | null> {
  return deviceStorage.getItem(getImageKey(captureId));
}

/** Also deletes the images of the captures that `update` drops. */
async function updateCaptures(
  userId: string,
  update: (captures: ScoutCapture[]) => ScoutCapture[],
) {
  const state = useCaptureStore.getState();
  const previousCaptures = selectCaptures(state, userId);
  const captures = update(previousCaptures);
  useCaptureStore.setState({ capturesByUserId: { ...state.capturesByUserId, [userId]: captures } });
  const droppedCaptures = previousCaptures.filter(capture => !captures.includes(capture));
  await Promise.all(droppedCaptures.map(({ id }) => deviceStorage.removeItem(getImageKey(id))));
}

export async function recordCapture(userId: string, capture: ScoutCapture, imageDataUri: string) {
  await deviceStorage.setItem(getImageKey(capture.id), imageDataUri);
  await updateCaptures(userId, captures => [capture, ...captures].slice(0, MAX_STORED_CAPTURES));
}

export function deleteStoredCapture(userId: string, captureId: string): Promise<void> {
  return updateCaptures(userId, captures => captures.filter(({ id }) => id !== captureId));
}

onSessionEnd(({ userId, reason }) => {
  if (reason === 'signedOut') {
    void updateCaptures(userId, () => []);
  }
});
