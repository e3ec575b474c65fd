import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { bakerBeach, mountTamalpais } from '../../../../dev/fixtures/locations';
import { buildUser } from '../../../../dev/fixtures/user';
import { type MockResponse, mockServer } from '../../../../dev/testing/mockServer';
import { renderStack, TestStack } from '../../../../dev/testing/renderStack';
import { getClimate, type Plan } from '../../../api/generated';
import { queryClient } from '../../../api/queryClient';
import { Button, Text } from '../../../components/ui';
import { DAY_MS } from '../../../domain/time';
import { useSelectedPlaceStore } from '../../../store/useSelectedPlaceStore';
import { ToolFrame, ToolPage, useTool } from '..';
import type { ProToolName } from '../proTools';

const OUTAGE = {
  status: 503,
  body: { code: 'provider_unavailable', message: 'The source is down.' },
};

function TestTool({ name }: { name: ProToolName }) {
  const tool = useTool(name, {
    fetchData: ({ lat, lon }) => getClimate({ lat, lon }),
    refreshIntervalMs: DAY_MS,
  });
  return (
    <>
      <ToolFrame tool={tool} loading={<Text>Loading</Text>}>
        {({ place }) => (
          <ToolPage tool={tool}>
            <Text>{`Data for ${place.name}`}</Text>
            <Button label="Refresh" onPress={tool.onRefresh} />
          </ToolPage>
        )}
      </ToolFrame>
      <Button label="Switch place" onPress={() => tool.onSelectPlace(mountTamalpais)} />
    </>
  );
}

interface Scenario {
  name?: ProToolName;
  plan?: Plan;
  locationsResponse?: MockResponse;
  /** The first responses to the tool's request. Later ones succeed. */
  responses?: MockResponse[];
}

function renderTool({
  name = 'Tide',
  plan = 'pro',
  locationsResponse = { body: [bakerBeach] },
  responses = [],
}: Scenario) {
  const requests = mockServer(({ route }) =>
    route === 'GET /locations' ? locationsResponse : (responses.shift() ?? { body: {} }),
  );
  renderStack(<TestStack.Screen name={name}>{() => <TestTool name={name} />}</TestStack.Screen>, {
    user: buildUser({ plan }),
  });
  return requests;
}

beforeEach(() => {
  onlineManager.setOnline(true);
  useSelectedPlaceStore.setState({ place: undefined, locationId: undefined });
});

it('locks the tool for a Free user without requesting its data', async () => {
  const requests = renderTool({ plan: 'free' });

  expect(await screen.findByText('Tide is a Pro tool')).toBeOnTheScreen();
  expect(requests.map(({ route }) => route)).toEqual(['GET /locations']);
});

it('locks the tool when the server says that Pro has ended', async () => {
  renderTool({ responses: [{ status: 403, body: { code: 'pro_required', message: 'Upgrade.' } }] });

  expect(await screen.findByText('Tide is a Pro tool')).toBeOnTheScreen();
});

it('shows Offline instead of the lock', async () => {
  onlineManager.setOnline(false);
  renderTool({ plan: 'free' });

  await screen.findByText('Baker Beach');

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

it.each<[ProToolName, string]>([
  ['Tide', 'Showing the last data received.'],
  ['Radar', 'Radar needs a connection.'],
])('%s says "%s" when the connection drops', async (name, expected) => {
  renderTool({ name });
  await screen.findByText('Data for Baker Beach');

  act(() => onlineManager.setOnline(false));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('Aurora keeps its data for another place while offline', async () => {
  renderTool({ name: 'Aurora' });
  await screen.findByText('Data for Baker Beach');
  act(() => onlineManager.setOnline(false));

  fireEvent.press(screen.getByText('Switch place'));

  expect(screen.getByText('Data for Mount Tamalpais')).toBeOnTheScreen();
});

it.each<[ProToolName, number[]]>([
  ['Radar', [bakerBeach.lat, bakerBeach.lon]],
  ['Tide', [bakerBeach.lat, bakerBeach.lon]],
  ['Aurora', []],
])('%s hides week-old data while it loads', async (name, placeKey) => {
  const updatedAt = Date.now() - 7 * DAY_MS;
  useSelectedPlaceStore.setState({ place: bakerBeach });
  queryClient.setQueryData(['tools', name, ...placeKey], {}, { updatedAt });

  renderTool({ name });

  expect(screen.queryByText('Data for Baker Beach')).toBeNull();
  expect(await screen.findByText('Data for Baker Beach')).toBeOnTheScreen();
});

it('asks for a place when there is none', async () => {
  renderTool({ locationsResponse: { body: [] } });

  expect(await screen.findByText('Choose a place')).toBeOnTheScreen();
});

it('loads a searched place although the saved locations failed', async () => {
  renderTool({ name: 'SeasonalPlanner', locationsResponse: OUTAGE });
  await screen.findByText('The source is down.');

  fireEvent.press(screen.getByText('Switch place'));

  expect(screen.getByText('Loading')).toBeOnTheScreen();
  expect(await screen.findByText('Data for Mount Tamalpais')).toBeOnTheScreen();
});

it('recovers from an outage with Retry', async () => {
  renderTool({ responses: [OUTAGE] });
  await screen.findByText('The source is down.');

  fireEvent.press(screen.getByText('Retry'));

  expect(await screen.findByText('Data for Baker Beach')).toBeOnTheScreen();
});

it('keeps the data when a refresh fails', async () => {
  renderTool({ responses: [{ body: {} }, OUTAGE] });

  fireEvent.press(await screen.findByText('Refresh'));

  expect(await screen.findByText('Couldn’t refresh')).toBeOnTheScreen();
  expect(screen.getByText('Data for Baker Beach')).toBeOnTheScreen();
});

it.each<[ProToolName, string | undefined]>([
  ['Tide', 'Mount Tamalpais'],
  ['SeasonalPlanner', undefined],
])("switching place in %s leaves the app's selection at %s", async (name, expectedName) => {
  renderTool({ name });
  await screen.findByText('Data for Baker Beach');

  fireEvent.press(screen.getByText('Switch place'));

  await screen.findByText('Data for Mount Tamalpais');
  expect(useSelectedPlaceStore.getState().place?.name).toBe(expectedName);
});
