import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { bakerBeach } from '../../../../dev/fixtures/locations';
import { buildRadarReport, RADAR_NOW } from '../../../../dev/fixtures/radar';
import { buildTool } from '../../../../dev/fixtures/tools';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import type { RadarMapProps } from '../../../services/radarMap';
import { RadarView } from '../screens/RadarScreen.view';

const LATEST_PAST_INDEX = 8;
const report = buildRadarReport({ forecastHours: 1 });
const RadarMap = jest.fn((_props: RadarMapProps) => null);

function buildView(data = report) {
  const tool = buildTool('Radar', { status: 'loaded', place: bakerBeach, data });
  return <RadarView tool={tool} now={RADAR_NOW} />;
}

/** Advances in steps, because each frame's timer starts only after a render. */
async function advanceTime(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 50) {
    await act(() => jest.advanceTimersByTimeAsync(50));
  }
}

async function renderRadar(prefetchImage = async () => true) {
  const prefetch = jest.spyOn(Image, 'prefetch').mockReset().mockImplementation(prefetchImage);
  renderWithProviders(buildView(), { services: { RadarMap } });
  const layout = { width: 390, height: 600 };
  fireEvent(screen.getByTestId('radar-map'), 'layout', { nativeEvent: { layout } });
  await advanceTime(50);
  return prefetch;
}

function getFrameIndex(): number {
  return screen.getByLabelText('Radar time').props['aria-valuenow'];
}

async function stepFrames(actionName: 'increment' | 'decrement', stepCount: number) {
  for (let step = 0; step < stepCount; step++) {
    fireEvent(screen.getByLabelText('Radar time'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }
  await advanceTime(50);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('playback starts from the newest observation', async () => {
  await renderRadar();
  expect(getFrameIndex()).toBe(LATEST_PAST_INDEX);

  await advanceTime(400);

  expect(getFrameIndex()).toBe(LATEST_PAST_INDEX + 1);
});

test('Pause holds the frame', async () => {
  await renderRadar();

  fireEvent.press(screen.getByRole('button', { name: 'Pause' }));
  await advanceTime(1000);

  expect(getFrameIndex()).toBe(LATEST_PAST_INDEX);
});

test('playback returns to the first frame after the last', async () => {
  await renderRadar();
  await stepFrames('increment', 10);

  fireEvent.press(screen.getByRole('button', { name: 'Play' }));
  await advanceTime(1500);

  expect(getFrameIndex()).toBe(0);
});

test('playback waits for the tiles of the frame', async () => {
  await renderRadar(() => new Promise(() => {}));

  await advanceTime(1000);

  expect(getFrameIndex()).toBe(LATEST_PAST_INDEX);
  expect(screen.getByLabelText('Loading this frame')).toBeVisible();
});

test('every frame is preloaded', async () => {
  const prefetch = await renderRadar();
  const tilesPerFrame = prefetch.mock.calls.length;

  await advanceTime(300);

  expect(tilesPerFrame).toBeGreaterThan(0);
  expect(new Set(prefetch.mock.calls.flat()).size).toBe(tilesPerFrame * report.frames.length);
});

test('a frame that fails to load is reported until Retry succeeds', async () => {
  const prefetch = await renderRadar(() => Promise.reject(new Error('status 503')));
  expect(screen.getByText('This frame didn’t load')).toBeOnTheScreen();
  prefetch.mockResolvedValue(true);

  fireEvent.press(screen.getByRole('button', { name: /Retry$/ }));
  await advanceTime(50);

  expect(screen.queryByText('This frame didn’t load')).toBeNull();
});

test('a failed refresh is reported and can be retried', async () => {
  await renderRadar();
  const state = {
    status: 'loaded',
    place: bakerBeach,
    data: report,
    refreshFailure: 'error',
  } as const;
  const tool = {
    ...buildTool('Radar', state),
    onRefresh: jest.fn(),
  };
  screen.rerender(<RadarView tool={tool} now={RADAR_NOW} />);

  fireEvent.press(screen.getByRole('button', { name: 'Couldn’t refresh. Retry' }));

  expect(tool.onRefresh).toHaveBeenCalledTimes(1);
});

test.each([
  ['increment', /In 30 min, Forecast$/],
  ['decrement', /30 min ago, Observed$/],
] as const)('the %s action steps through the frames', async (actionName, text) => {
  await renderRadar();

  await stepFrames(actionName, 2);

  expect(screen.getByLabelText('Radar time')).toHaveAccessibilityValue({ text });
});

test('only the selected frame is visible on the map', async () => {
  await renderRadar();

  await stepFrames('decrement', 1);

  const visibleLayers = RadarMap.mock.lastCall?.[0].layers.filter(layer => layer.opacity > 0);
  expect(visibleLayers).toMatchObject([{ tileUrl: report.frames[LATEST_PAST_INDEX - 1]?.tileUrl }]);
});

test('a refresh keeps the selected time', async () => {
  await renderRadar();
  await stepFrames('increment', 2);

  screen.rerender(buildView({ ...report, frames: report.frames.slice(1) }));

  expect(screen.getByText(/^In 30 min/)).toBeOnTheScreen();
});
