import { AccessibilityInfo } from 'react-native';
import { getErrorMessage, isPaywallError } from '../../../api/errors';
import { sendAssistantMessage } from '../../../api/generated';
import { queryClient } from '../../../api/queryClient';
import { hasActivePro } from '../../../hooks/useCurrentUser';
import { usePaywall } from '../../../hooks/usePaywall';
import { useServices } from '../../../services';
import { useSessionStore } from '../../../store/useSessionStore';
import { appendExchange, settleExchange, type Exchange } from '../useChatStore';
import { usageQuery } from './useAllowance';

/** Returns a function that sends a question. A retry keeps its id, so the server counts it once. */
export function useSendQuestion() {
  const { regionalSettings } = useServices();
  const { openPaywall } = usePaywall();

  return async function sendQuestion({
    id,
    question,
    place,
  }: Pick<Exchange, 'id' | 'question' | 'place'>): Promise<void> {
    appendExchange({ id, question, place, sentAt: Date.now() });
    try {
      const reply = await sendAssistantMessage({
        id,
        text: question,
        lat: place.lat,
        lon: place.lon,
        placeName: place.name,
        is24Hour: regionalSettings.uses24HourClock(),
      });
      settleExchange(id, { reply });
      AccessibilityInfo.announceForAccessibility(reply.text);
      await queryClient.cancelQueries(usageQuery);
      queryClient.setQueryData(usageQuery.queryKey, reply.usage);
    } catch (error) {
      const errorMessage = getErrorMessage(error);
      settleExchange(id, { errorMessage });
      void queryClient.invalidateQueries(usageQuery);
      const canUpgrade =
        isPaywallError(error) && !hasActivePro(useSessionStore.getState().session?.user);
      if (canUpgrade && (await openPaywall(errorMessage))) {
        await sendQuestion({ id, question, place });
      }
    }
  };
}
