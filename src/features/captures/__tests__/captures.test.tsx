import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { fakeViewCapture } from '../../../../dev/fakes/viewCapture';
import { buildCapture } from '../../../../dev/fixtures/captures';
import { buildShoot } from '../../../../dev/fixtures/shoots';
import { buildSession, buildUser } from '../../../../dev/fixtures/user';
import { mockServer } from '../../../../dev/testing/mockServer';
import { pressButton } from '../../../../dev/testing/pressButton';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { endSession, startSession } from '../../../api/session';
import { CaptureLibrary, recordCapture, ShootCaptures } from '..';
import {
  MAX_STORED_CAPTURES,
  readStoredImage,
  selectCaptures,
  useCaptureStore,
} from '../useCaptureStore';

const IMAGE_URI = 'data:image/jpeg;base64,/9j/';
const userId = buildUser().id;
const capture = buildCapture();
const schedule = { start: '2099-01-01T10:00:00Z', end: '2099-01-01T12:00:00Z' };

async function openStoredCapture(shoots = [buildShoot(schedule)]) {
  const viewCapture = { ...fakeViewCapture, createFormPart: async () => new Blob() };
  renderWithProviders(<CaptureLibrary shoots={shoots} onClose={jest.fn()} />, {
    services: { viewCapture },
  });
  await pressButton('Capture of Baker Beach, Oct 14 · Sunset');
}

/** A closed sheet stays mounted in Jest, where its exit animation never ends. */
function withinLastSheet(title: string) {
  return within(screen.getAllByLabelText(title).at(-1) ?? screen.root);
}

beforeEach(async () => {
  useCaptureStore.setState({ capturesByUserId: {} });
  await recordCapture(userId, capture, IMAGE_URI);
});

test('the oldest capture and its image are dropped beyond the limit', async () => {
  for (let index = 0; index < MAX_STORED_CAPTURES; index++) {
    await recordCapture(userId, buildCapture({ id: `newer-${index}` }), IMAGE_URI);
  }

  expect(selectCaptures(useCaptureStore.getState(), userId)).toHaveLength(MAX_STORED_CAPTURES);
  expect(await readStoredImage(capture.id)).toBeNull();
});

test.each([
  ['signedOut', null],
  ['expired', IMAGE_URI],
] as const)('after the session ends as %s, the stored image is %s', async (reason, expected) => {
  startSession(buildSession());

  await endSession(reason);

  expect(await readStoredImage(capture.id)).toBe(expected);
});

test('only active shoots that the user can edit are offered', async () => {
  await openStoredCapture([
    buildShoot({ ...schedule, id: 'editable', title: 'Editable shoot' }),
    buildShoot({ ...schedule, id: 'viewed', title: 'Viewed shoot', canEdit: false }),
    buildShoot({ ...schedule, id: 'cancelled', title: 'Cancelled shoot', status: 'cancelled' }),
  ]);

  await pressButton('Attach to a shoot');

  expect(await screen.findByText('Editable shoot')).toBeOnTheScreen();
  expect(screen.queryByText(/(Viewed|Cancelled) shoot/)).toBeNull();
});

test('a failed upload shows its cause and keeps the capture', async () => {
  await openStoredCapture();

  await pressButton('Attach to a shoot');
  await pressButton(/Engagement session/);

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  expect(await readStoredImage(capture.id)).toBe(IMAGE_URI);
});

test('a failed upload is not shown again in the next attempt', async () => {
  await openStoredCapture();
  await pressButton('Attach to a shoot');
  await pressButton(/Engagement session/);
  await screen.findByText('Not attached');

  await userEvent.press(
    withinLastSheet('Attach to a shoot').getByRole('button', { name: 'Close' }),
  );
  await userEvent.press(
    withinLastSheet('Baker Beach').getByRole('button', { name: 'Attach to a shoot' }),
  );

  await waitFor(() => expect(screen.getAllByLabelText('Attach to a shoot')).toHaveLength(2));
  expect(withinLastSheet('Attach to a shoot').queryByText('Not attached')).toBeNull();
});

test('deleting the last capture shows the empty state', async () => {
  await openStoredCapture();

  await pressButton('Delete capture');
  await pressButton('Delete');

  expect(await screen.findByText('No captures yet')).toBeOnTheScreen();
});

test('a viewer sees who added a capture, and can neither add nor remove one', async () => {
  mockServer(() => ({ body: [{ capture, uploaderName: 'Jonas', canRemove: false }] }));
  renderWithProviders(<ShootCaptures shootId="engagement" canEdit={false} isSynced />);

  await pressButton(/^Capture of Baker Beach/);

  expect(await screen.findByText(/Added by Jonas$/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Add capture|Remove/ })).toBeNull();
});
