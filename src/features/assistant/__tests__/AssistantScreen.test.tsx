import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { buildExchange, buildReply } from '../../../../dev/fixtures/assistant';
import { FORECAST_PLACE } from '../../../../dev/fixtures/forecast';
import { bakerBeach } from '../../../../dev/fixtures/locations';
import { mockServer, type MockResponse } from '../../../../dev/testing/mockServer';
import { renderStack, TestStack } from '../../../../dev/testing/renderStack';
import { endSession } from '../../../api/session';
import { Text } from '../../../components/ui';
import { deviceStorage } from '../../../store/storage';
import { useSelectedPlaceStore } from '../../../store/useSelectedPlaceStore';
import type { ScreenProps } from '../../../types/routes';
import { AssistantScreen } from '..';
import { appendExchange, clearChat, useChatStore } from '../useChatStore';

const reply = buildReply();

function PaywallStub({ route }: ScreenProps<'Paywall'>) {
  return <Text>Paywall: {route.params?.reason}</Text>;
}

/** Renders the screen against a server that gives `responses` in order. Returns the sent bodies. */
async function renderAssistant(...responses: MockResponse[]): Promise<unknown[]> {
  const messages: unknown[] = [];
  mockServer(({ route, body }) => {
    if (route === 'POST /assistant/messages') {
      return responses[messages.push(body) - 1] ?? 'networkError';
    }
    return { body: route === 'GET /assistant/usage' ? { ...reply.usage, messageCount: 0 } : [] };
  });
  renderStack(
    <>
      <TestStack.Screen name="Assistant" component={AssistantScreen} />
      <TestStack.Screen name="Paywall" component={PaywallStub} />
    </>,
  );
  await screen.findByText('5 of 5 left today');
  return messages;
}

function submitQuestion(text: string) {
  fireEvent.changeText(screen.getByLabelText('Your question'), text);
  fireEvent(screen.getByLabelText('Your question'), 'submitEditing');
}

beforeEach(() => {
  clearChat();
  useSelectedPlaceStore.setState({ place: FORECAST_PLACE });
});

test('a reply is shown and counted', async () => {
  await renderAssistant({ body: reply });

  submitQuestion('When is sunset?');

  expect(await screen.findByText('4 of 5 left today')).toBeOnTheScreen();
  expect(screen.getByText(reply.text)).toBeOnTheScreen();
});

test('the history scrolls to the start of the latest exchange', async () => {
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
  appendExchange(buildExchange('When is sunset?', { reply }));
  appendExchange(buildExchange('And tomorrow?', { reply }));
  await renderAssistant();

  fireEvent(screen.getByText('And tomorrow?'), 'layout', { nativeEvent: { layout: { y: 212 } } });
  fireEvent(screen.getByText('When is sunset?'), 'layout', { nativeEvent: { layout: { y: 12 } } });

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 200, animated: false });
});

test('no place is asked for while the saved locations load', async () => {
  useSelectedPlaceStore.setState({ place: undefined });
  mockServer(({ route }) => ({ body: route === 'GET /locations' ? [bakerBeach] : reply.usage }));

  renderStack(<TestStack.Screen name="Assistant" component={AssistantScreen} />);

  expect(screen.queryByText('Where are you shooting?')).toBeNull();
  expect(await screen.findByText('Baker Beach')).toBeOnTheScreen();
});

test('Clear chat removes the history after a confirmation', async () => {
  appendExchange(buildExchange('When is sunset?', { reply }));
  await renderAssistant();
  fireEvent.press(screen.getByRole('button', { name: 'Clear chat' }));

  fireEvent.press(screen.getByRole('button', { name: 'Clear' }));

  expect(screen.queryByText('When is sunset?')).toBeNull();
});

test('Retry sends the same message again', async () => {
  const messages = await renderAssistant('networkError', { body: reply });
  submitQuestion('When is sunset?');

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  await screen.findByText('4 of 5 left today');
  expect(messages).toEqual([messages[0], messages[0]]);
});

test('a question over 500 characters is refused and kept', async () => {
  const messages = await renderAssistant();

  submitQuestion('a'.repeat(501));

  expect(screen.getByText(/Use at most 500 characters/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('a'.repeat(501));
  expect(messages).toEqual([]);
});

test('a limit reached on another phone opens the Paywall', async () => {
  await renderAssistant({ status: 403, body: { code: 'plan_limit', message: 'Free includes 5.' } });

  submitQuestion('When is sunset?');

  expect(await screen.findByText('Paywall: Free includes 5.')).toBeOnTheScreen();
});

test('a question that was in flight when the app closed can be retried', async () => {
  appendExchange(buildExchange('When is sunset?'));
  await useChatStore.persist.rehydrate();

  await renderAssistant();

  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('a corrupt stored history is dropped', async () => {
  await deviceStorage.setItem(
    'assistantChat',
    JSON.stringify({ state: { exchanges: [{ id: 1 }] }, version: 0 }),
  );

  await useChatStore.persist.rehydrate();

  expect(useChatStore.getState().exchanges).toEqual([]);
});

test('signing out clears the history', async () => {
  appendExchange(buildExchange('When is sunset?', { reply }));
  await renderAssistant();
  screen.unmount();

  await act(() => endSession('signedOut'));

  expect(useChatStore.getState().exchanges).toEqual([]);
});
