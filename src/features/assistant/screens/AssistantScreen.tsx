import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { showToast } from '../../../components/ui';
import { useIsPro } from '../../../hooks/useCurrentUser';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { usePaywall } from '../../../hooks/usePaywall';
import { useSelectedPlace } from '../../../hooks/useSelectedPlace';
import type { ScreenProps } from '../../../types/routes';
import { LocationPickerSheet } from '../../locations';
import { ClearChatDialog } from '../components/ClearChatDialog';
import { useAllowance } from '../hooks/useAllowance';
import { useSendQuestion } from '../hooks/useSendQuestion';
import { clearChat, isSending, useChatStore } from '../useChatStore';
import { AssistantView } from './AssistantScreen.view';

const LIMIT_REASON = 'You’ve used all of today’s questions.';

export function AssistantScreen({ navigation }: ScreenProps<'Assistant'>) {
  const { place, selectPlace, isLoading: isPlaceLoading } = useSelectedPlace();
  const exchanges = useChatStore(state => state.exchanges);
  const allowance = useAllowance();
  const sendQuestion = useSendQuestion();
  const { openPaywall } = usePaywall();
  const isPro = useIsPro();
  const isOnline = useIsOnline();
  const now = useNow();
  const [draft, setDraft] = useState('');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [isClearDialogVisible, setIsClearDialogVisible] = useState(false);

  async function handleAsk(question: string) {
    // The store is read directly so that a double tap, which precedes the next render, sends once.
    if (!place || useChatStore.getState().exchanges.some(isSending)) {
      return;
    }
    if (allowance?.remainingCount === 0 && isPro) {
      showToast({ message: LIMIT_REASON });
      return;
    }
    if (allowance?.remainingCount === 0 && !(await openPaywall(LIMIT_REASON))) {
      return;
    }
    setDraft(current => (current.trim() === question ? '' : current));
    await sendQuestion({ id: createUuid(), question, place });
  }

  return (
    <>
      <AssistantView
        placeName={place?.name}
        isPlaceLoading={isPlaceLoading}
        exchanges={exchanges}
        allowance={allowance}
        draft={draft}
        now={now}
        isOnline={isOnline}
        onChangeDraft={setDraft}
        onAsk={handleAsk}
        onRetry={sendQuestion}
        onPlan={window => navigation.navigate('ShootEditor', { prefill: window })}
        onOpenShoot={shootId => navigation.navigate('ShootDetail', { shootId })}
        onChoosePlace={() => setIsPickerVisible(true)}
        onClear={() => setIsClearDialogVisible(true)}
        onUpgrade={isPro ? undefined : () => openPaywall(LIMIT_REASON)}
        onBack={navigation.goBack}
      />
      <ClearChatDialog
        visible={isClearDialogVisible}
        onConfirm={() => {
          setIsClearDialogVisible(false);
          clearChat();
        }}
        onCancel={() => setIsClearDialogVisible(false)}
      />
      <LocationPickerSheet
        visible={isPickerVisible}
        place={place}
        onSelect={selectPlace}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
